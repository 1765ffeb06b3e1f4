package portal

import (
	"net/http"
	"strings"
	"time"

	"thirdrow/server/internal/pages"
)

// alarmBeforeDuty puts a guest's alarm at 18:00 the day before, when members get their reminder.
const alarmBeforeDuty = 6 * time.Hour

var errNoClaims = &pages.MessageError{
	Status: http.StatusNotFound, Icon: "calendar", Heading: "Nothing to add yet",
	Text: "Claim a slot in this browser first, then tap Add to calendar.",
}

func listCalendarEntries(sheet guestSheet, pageURL string) []pages.CalendarEntry {
	var entries []pages.CalendarEntry
	for _, slot := range sheet.slots {
		if slot.findOwnClaim() != nil && !slot.isCancelled {
			entries = append(entries, pages.CalendarEntry{
				ID:          slot.id,
				Title:       slot.label + " for " + sheet.teamName,
				Description: strings.TrimSpace(sheet.title+"\n"+sheet.note) + "\nCheck for changes: " + pageURL,
				Start:       slot.date, End: slot.date.AddDate(0, 0, 1), IsAllDay: true,
				AlarmBeforeStart: alarmBeforeDuty,
			})
		}
	}
	return entries
}
