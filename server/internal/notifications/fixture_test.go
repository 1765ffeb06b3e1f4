package notifications_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/dev/fakes"
	"thirdrow/server/test/testserver"
)

type JSON = testserver.JSON

// startCircle works jobs for the usual circle. It is Monday, March 8, at 09:00, and Maya's practice
// is on Tuesday from 17:00 to 18:30.
func startCircle(t *testing.T, options ...testserver.Option) testserver.Circle {
	t.Helper()
	f := testserver.StartWithCircle(t, options...)
	f.StartJobs()
	return f
}

// createPractice has Dana add an event for Maya.
func createPractice(f testserver.Circle, localStart string, overrides JSON) uuid.UUID {
	fields := testserver.MergeJSON(testserver.BuildPracticeTimes(localStart), JSON{"kidIds": []uuid.UUID{f.KidID}})
	return f.Guardian.CreateEvent(f.CircleID, testserver.MergeJSON(fields, overrides))
}

func releaseSlot(driver *testserver.Client, slotID uuid.UUID) {
	driver.AssignSlot(slotID, JSON{"expectedDriverId": driver.UserID}).RequireSuccess()
}

func acceptCoverage(client *testserver.Client, requestID uuid.UUID) {
	client.Post(fmt.Sprintf("/coverage/%s/accept", requestID), JSON{}).RequireSuccess()
}

func unseatKid(f testserver.Circle, client *testserver.Client) {
	client.SetRide(f.EventID, api.DirectionTo, f.KidID, JSON{"driveSlotId": nil}).RequireSuccess()
}

// listNotices returns the delivered messages about changes to plans.
func listNotices(client *testserver.Client) []fakes.PushItem {
	return client.ListPushItems("schedule_changed", "driver_changed", "coverage_requested", "coverage_accepted")
}

func listTitles(items []fakes.PushItem) []string {
	var titles []string
	for _, item := range items {
		titles = append(titles, item.Title)
	}
	return titles
}

func listSendTimes(items []fakes.PushItem) []string {
	var sendTimes []string
	for _, item := range items {
		sendTimes = append(sendTimes, testserver.FormatLocalTime(item.SendAt))
	}
	return sendTimes
}

func requireOne[Item any](t *testing.T, items []Item) Item {
	t.Helper()
	require.Len(t, items, 1)
	return items[0]
}

func getDriveReminder(t *testing.T, client *testserver.Client) api.Notification {
	t.Helper()
	return requireOne(t, client.ListNotifications("drive_reminder"))
}

// startWithReminder gives Sam the drop-off, whose reminder is due on Tuesday at 15:25.
func startWithReminder(t *testing.T, options ...testserver.Option) testserver.Circle {
	t.Helper()
	f := startCircle(t, options...)
	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()
	f.WaitForJobs()
	return f
}
