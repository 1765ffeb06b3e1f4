package notifications_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/internal/timezone"
	"thirdrow/server/test/testserver"
)

// Dana is in Chicago, where clocks change on March 14. Sam is in London, where they change on March 28.
// Maya practices on Thursdays from 17:00 to 18:30 in Chicago, 30 minutes from either home. Sam drives
// every drop-off with no buffer, and Dana every pick-up but that of March 25.
func TestMonthInTwoTimeZonesGivesExactlyTheExpectedMessages(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.Guardian.DeleteEvent(f.EventID).RequireSuccess()
	f.Member.Patch("/me", JSON{"timeZone": "Europe/London", "leadBufferMin": 0}).RequireSuccess()
	createPractice(f, "2027-03-11 17:00", JSON{
		"travelDurationMinutes": 30, "recurrenceRule": JSON{"weekdays": []int{4}, "until": "2027-04-01"},
	})
	rows := f.Guardian.SyncRows()
	for _, event := range rows.Events {
		f.Member.TakeSlot(rows.ListSlots(event.ID, api.DirectionTo)[0].ID).RequireSuccess()
		if testserver.FormatLocalTime(event.Start) != "2027-03-25 17:00" {
			f.Guardian.TakeSlot(rows.ListSlots(event.ID, api.DirectionFrom)[0].ID).RequireSuccess()
		}
	}

	deliveries := simulateUntil(f, "2027-04-07 00:00", map[string]string{
		f.Guardian.Email: "America/Chicago", f.Member.Email: "Europe/London", f.Organizer.Email: "America/Chicago",
	})

	require.Equal(t, map[string][]string{
		"dana@example.com": {
			"Thu Mar 11 17:00 CST drive_reminder",
			"Sun Mar 14 18:00 CDT weekly_overview",
			"Thu Mar 18 17:00 CDT drive_reminder",
			"Sun Mar 21 18:00 CDT weekly_overview",
			"Tue Mar 23 17:00 CDT needs_driver",
			"Wed Mar 24 07:00 CDT needs_driver",
			"Thu Mar 25 07:00 CDT needs_driver",
			"Sun Mar 28 18:00 CDT weekly_overview",
			"Thu Apr 1 17:00 CDT drive_reminder",
			"Sun Apr 4 18:00 CDT weekly_overview",
		},
		"sam@example.com": {
			"Thu Mar 11 21:30 GMT drive_reminder",
			"Sun Mar 14 18:00 GMT weekly_overview",
			"Thu Mar 18 20:30 GMT drive_reminder",
			"Sun Mar 21 18:00 GMT weekly_overview",
			"Thu Mar 25 20:30 GMT drive_reminder",
			"Sun Mar 28 18:00 BST weekly_overview",
			"Thu Apr 1 21:30 BST drive_reminder",
			"Sun Apr 4 18:00 BST weekly_overview",
		},
		// Every event is look-ahead for Olga.
		"olga@example.com": {
			"Sun Mar 14 18:00 CDT weekly_overview",
			"Sun Mar 21 18:00 CDT weekly_overview",
			"Sun Mar 28 18:00 CDT weekly_overview",
			"Sun Apr 4 18:00 CDT weekly_overview",
		},
	}, deliveries)
}

// simulateUntil moves the clock in half hours. For each address it returns the local time at which
// the gateway got each message, and its kind.
func simulateUntil(f testserver.Circle, localEnd string, timeZonesByEmail map[string]string) map[string][]string {
	f.WaitForJobs()
	require.NoError(f.T, f.App.JobClient.Stop(f.T.Context()))
	for email := range timeZonesByEmail {
		f.PushGateway.FireItems(email)
	}
	deliveries := map[string][]string{}
	for end := testserver.ParseLocalTime(localEnd); f.Clock.Now().Before(end); f.Clock.Advance(30 * time.Minute) {
		require.NoError(f.T, f.App.Notifications.RunDueWork(f.T.Context()))
		for email, timeZone := range timeZonesByEmail {
			for _, item := range f.PushGateway.FireItems(email) {
				localTime := timezone.ToLocal(f.Clock.Now(), timeZone).Format("Mon Jan 2 15:04 MST")
				deliveries[email] = append(deliveries[email], localTime+" "+string(item.Kind))
			}
		}
	}
	return deliveries
}
