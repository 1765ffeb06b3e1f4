// Package phone normalizes typed phone numbers.
package phone

import (
	"fmt"

	"github.com/nyaruka/phonenumbers"

	"thirdrow/server/internal/apperror"
)

// defaultRegion applies to a number without a country code. The app adds the device's own code.
const defaultRegion = "US"

var errInvalidPhone = apperror.New(apperror.Invalid, "invalid_phone",
	"That phone number doesn’t look right. Include the area code, or start with + and the country code.")

// Normalize returns text in E.164 form.
func Normalize(text string) (string, error) {
	number, err := phonenumbers.Parse(text, defaultRegion)
	if err != nil || phonenumbers.IsPossibleNumberWithReason(number) != phonenumbers.IS_POSSIBLE {
		return "", fmt.Errorf("phone=%q: %w", text, errInvalidPhone)
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}

// Format returns a number from Normalize as people in its country write it.
func Format(normalizedPhone string) string {
	number, err := phonenumbers.Parse(normalizedPhone, defaultRegion)
	if err != nil {
		return normalizedPhone
	}
	return phonenumbers.Format(number, phonenumbers.NATIONAL)
}
