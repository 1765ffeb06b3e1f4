package notifications_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

// uploadFeed has Olga import events for Maya. The same feedID again is a refresh.
func uploadFeed(f testserver.Circle, feedID uuid.UUID, events ...string) {
	f.Organizer.UploadFeed(f.CircleID, feedID, []uuid.UUID{f.KidID}, testserver.BuildCalendar(events...)).RequireSuccess()
}

func buildGame(localStart string, properties ...string) string {
	return testserver.BuildFeedEvent("game-1", "Game vs Eagles", localStart, properties...)
}

// importGame imports a game on Saturday, March 13, at 09:00.
func importGame(f testserver.Circle) (feedID, eventID uuid.UUID) {
	feedID = uuid.New()
	uploadFeed(f, feedID, buildGame("2027-03-13 09:00"))
	return feedID, f.Organizer.SyncRows().Events[1].ID
}

func claimGameSnacks(f testserver.Circle, feedID uuid.UUID) {
	sheetID := f.Organizer.CreateSheet(f.Organizer.CreateTeam(f.CircleID))
	f.Organizer.Post(fmt.Sprintf("/sheets/%s/season-import", sheetID), JSON{"feedId": feedID, "label": "Snacks", "needed": 1}).
		RequireSuccess()
	f.Organizer.PublishSheet(sheetID)
	f.Member.ClaimSlot(f.Member.SyncRows().SignupSlots[0].ID, nil).RequireSuccess()
}

func buildDailyPractices(count int) []string {
	var events []string
	for index := range count {
		start := testserver.ParseLocalTime("2027-03-10 17:00").AddDate(0, 0, index)
		events = append(events, testserver.BuildFeedEvent(fmt.Sprint(index), "Practice", testserver.FormatLocalTime(start)))
	}
	return events
}

func TestImportOf200EventsGivesOneShortMessage(t *testing.T) {
	t.Parallel()
	f := startCircle(t)

	uploadFeed(f, uuid.New(), buildDailyPractices(200)...)

	notice := requireOne(t, listNotices(f.Guardian))
	require.Equal(t, "Practice: 200 events added", notice.Title)
	require.Equal(t, `• Practice: Wed, Mar 10 at 5:00 PM.
• Practice: Thu, Mar 11 at 5:00 PM.
• Practice: Fri, Mar 12 at 5:00 PM.
• Practice: Sat, Mar 13 at 5:00 PM.
…and 196 more in Thirdrow.`, notice.Body)
}

func TestCancellationIsListedBeforeNewEvents(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	feedID, _ := importGame(f)
	f.WaitForJobs() // Only the notices about one event are delivered in order.

	uploadFeed(f, feedID, buildDailyPractices(20)...)

	require.Regexp(t, "^• Game vs Eagles on Sat, Mar 13 at 9:00 AM is cancelled", f.Guardian.ListPushItems("schedule_changed")[1].Body)
}

func TestTomorrowsMoveIsListedBeforeDistantCancellations(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	feedID := uuid.New()
	uploadFeed(f, feedID, append(buildDailyPractices(5), buildGame("2027-03-09 12:00"))...)
	f.WaitForJobs()

	uploadFeed(f, feedID, buildGame("2027-03-09 10:00"))

	require.Regexp(t, "^• Game vs Eagles moved", f.Guardian.ListPushItems("schedule_changed")[1].Body)
}

func TestCancellationTellsTheDriver(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	feedID, eventID := importGame(f)
	f.Member.TakeSlot(f.Member.GetSlotID(eventID, api.DirectionTo)).RequireSuccess()

	uploadFeed(f, feedID, buildGame("2027-03-13 09:00", "STATUS:CANCELLED"))

	require.Equal(t, []string{"Game vs Eagles is cancelled"}, listTitles(listNotices(f.Member)))
}

func TestCancellationDeletesTheReminder(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	feedID, eventID := importGame(f)
	f.Member.TakeSlot(f.Member.GetSlotID(eventID, api.DirectionTo)).RequireSuccess()

	uploadFeed(f, feedID, buildGame("2027-03-13 09:00", "STATUS:CANCELLED"))

	require.Empty(t, f.Member.ListNotifications("drive_reminder"))
}

func TestRestoredEventRepeatsAReminderThatTheDriverWasToldToIgnore(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	feedID, eventID := importGame(f)
	f.Member.TakeSlot(f.Member.GetSlotID(eventID, api.DirectionTo)).RequireSuccess()
	f.DeliverNotificationsAt("2027-03-13 07:25")
	uploadFeed(f, feedID, buildGame("2027-03-13 09:00", "STATUS:CANCELLED"))
	f.DeliverNotificationsAt("2027-03-13 07:45")

	uploadFeed(f, feedID, buildGame("2027-03-13 09:00"))
	f.DeliverDueNotifications()

	require.Equal(t, []string{"2027-03-13 07:25", "2027-03-13 07:45"}, listSendTimes(f.Member.ListPushItems("drive_reminder")))
}

func TestPickUpReminderLabelsAnEstimatedEndAsAGuess(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	_, eventID := importGame(f)

	f.Member.TakeSlot(f.Member.GetSlotID(eventID, api.DirectionFrom)).RequireSuccess()

	require.Contains(t, getDriveReminder(t, f.Member).Body, "Sat, Mar 13 at 10:00 AM (a guess)")
}

func TestGameWithNoTimeGivesAnAlert(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.Guardian.DeleteEvent(f.EventID).RequireSuccess()

	uploadFeed(f, uuid.New(), "BEGIN:VEVENT", "UID:1", "SUMMARY:Game vs Eagles", "DTSTART;VALUE=DATE:20270309", "END:VEVENT")

	require.Contains(t, requireOne(t, deliverAlertsAt(f, "2027-03-08 09:05")).Body, "Set a time so that someone can drive.")
}

func TestClaimantHearsOfANewGameTime(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	feedID, _ := importGame(f)
	claimGameSnacks(f, feedID)

	uploadFeed(f, feedID, buildGame("2027-03-13 11:00"))

	require.Contains(t, requireOne(t, listNotices(f.Member)).Body, "moved from Sat, Mar 13 at 9:00 AM to Sat, Mar 13 at 11:00 AM.")
}

func TestCancelledGameAndItsDutyAreOneMessage(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	feedID, _ := importGame(f)
	claimGameSnacks(f, feedID)

	uploadFeed(f, feedID, buildGame("2027-03-13 09:00", "STATUS:CANCELLED"))

	require.Equal(t, "Game vs Eagles on Sat, Mar 13 at 9:00 AM is cancelled. “Snacks” on Sat, Mar 13 is no longer needed.\n"+
		"Please ignore any earlier reminder.", requireOne(t, listNotices(f.Member)).Body)
}

func TestDutyReminderFollowsAMovedGame(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	feedID, _ := importGame(f)
	claimGameSnacks(f, feedID)
	f.WaitForJobs()

	uploadFeed(f, feedID, buildGame("2027-03-20 09:00"))

	require.Equal(t, "2027-03-19 18:00", testserver.FormatLocalTime(requireOne(t, f.Member.ListNotifications("duty_reminder")).SendAt))
}
