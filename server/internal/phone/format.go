package phone

import "github.com/nyaruka/phonenumbers"

// Format returns a number from Normalize as people in its country write it.
func Format(normalizedPhone string) string {
	number, err := phonenumbers.Parse(normalizedPhone, defaultRegion)
	if err != nil {
		return normalizedPhone
	}
	return phonenumbers.Format(number, phonenumbers.NATIONAL)
}
