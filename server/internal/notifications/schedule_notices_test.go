package notifications_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/internal/store"
	"thirdrow/server/test/testserver"
)

func TestMovedEventTellsTheDriverTheOldAndNewTimes(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()

	f.Guardian.UpdateEvent(f.EventID, testserver.BuildPracticeTimes("2027-03-09 18:00")).RequireSuccess()

	notice := requireOne(t, f.Member.ListPushItems("schedule_changed"))
	require.Equal(t, "Soccer practice has changed", notice.Title)
	require.Equal(t, "Soccer practice moved from Tue, Mar 9 at 5:00 PM to Tue, Mar 9 at 6:00 PM. "+
		"Leave by 5:25 PM (a guess) for the drop-off, not 4:25 PM (a guess).\n"+
		"Dana made this change. Please ignore any earlier reminder. Confirm who’s driving in Thirdrow.", notice.Body)
}

func TestEditGivesTheGuardianTheOldAndNewValue(t *testing.T) {
	t.Parallel()
	for expectedSentence, fields := range map[string]JSON{
		"It now ends at 7:00 PM, not at 6:30 PM.":  {"end": testserver.ParseLocalTime("2027-03-09 19:00")},
		"It’s now at Oak Field, not Lincoln Park.": {"locationText": "Oak Field"},
		"Arrive by 4:30 PM, not 5:00 PM.":          {"arrivalOffsetMinutes": 30},
		"It no longer includes Maya.":              {"kidIds": []uuid.UUID{}},
	} {
		t.Run(expectedSentence, func(t *testing.T) {
			t.Parallel()
			f := startCircle(t)
			f.Guardian.UpdateEvent(f.EventID, JSON{"locationText": "Lincoln Park"}).RequireSuccess()

			f.Organizer.UpdateEvent(f.EventID, fields).RequireSuccess()

			require.Contains(t, requireOne(t, listNotices(f.Guardian)).Body, "is still on Tue, Mar 9 at 5:00 PM. "+expectedSentence)
		})
	}
}

func TestActorIsNotToldOfTheirOwnEdit(t *testing.T) {
	t.Parallel()
	f := startCircle(t)

	f.Guardian.UpdateEvent(f.EventID, testserver.BuildPracticeTimes("2027-03-09 18:00")).RequireSuccess()

	require.Empty(t, listNotices(f.Guardian))
}

func TestEditThatAffectsNoPlanGivesNoNotice(t *testing.T) {
	t.Parallel()
	f := startCircle(t)

	f.Organizer.UpdateEvent(f.EventID, JSON{"setting": "indoor"}).RequireSuccess()

	require.Empty(t, listNotices(f.Guardian))
}

func TestEditOfPastEventGivesNoNotice(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.DeliverNotificationsAt("2027-03-10 09:00")

	f.Organizer.UpdateEvent(f.EventID, testserver.BuildPracticeTimes("2027-03-09 18:00")).RequireSuccess()

	require.Empty(t, listNotices(f.Guardian))
}

func TestNewEventTellsTheGuardian(t *testing.T) {
	t.Parallel()
	f := startCircle(t)

	f.Member.CreateEvent(f.CircleID, JSON{"title": "Team photo", "kidIds": []uuid.UUID{f.KidID}, "locationText": "Lincoln Park"})

	notice := requireOne(t, listNotices(f.Guardian))
	require.Equal(t, "New event: Team photo", notice.Title)
	require.Equal(t, "Team photo: Tue, Mar 9 at 5:00 PM, Lincoln Park.\nSam made this change.", notice.Body)
}

func TestNoticeOfDeletedEventOpensTheHub(t *testing.T) {
	t.Parallel()
	f := startCircle(t)

	f.Organizer.DeleteEvent(f.EventID).RequireSuccess()

	notice := requireOne(t, listNotices(f.Guardian))
	require.Equal(t, "Soccer practice was removed", notice.Title)
	require.Equal(t, store.NotificationTargetHub, notice.TargetType)
}

func TestEditOfFortyEventSeriesGivesEachAffectedPersonOneMessage(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	eventID := createPractice(f, "2027-03-11 17:00", JSON{"recurrenceRule": JSON{"weekdays": []int{4}, "until": "2027-12-09"}})
	f.Member.TakeSlot(f.Member.GetSlotID(eventID, api.DirectionTo)).RequireSuccess()
	bystander := f.SignUpMember("Bea")

	f.Organizer.Patch(fmt.Sprintf("/events/%s?applyTo=future", eventID), testserver.BuildPracticeTimes("2027-03-11 18:00")).RequireSuccess()

	require.Equal(t, []string{"Soccer practice: 40 events changed"}, listTitles(listNotices(f.Guardian)))
	require.Equal(t, []string{"Soccer practice has changed"}, listTitles(listNotices(f.Member)))
	require.Empty(t, listNotices(bystander))
}

func TestDisabledKindGivesNoNotice(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.Guardian.Patch("/me", JSON{"notifyPrefs": JSON{"schedule_changed": false}}).RequireSuccess()

	f.Organizer.UpdateEvent(f.EventID, testserver.BuildPracticeTimes("2027-03-09 18:00")).RequireSuccess()

	require.Empty(t, f.Guardian.ListNotifications("schedule_changed"))
}

func TestGuardianHearsThatAnotherMemberMarkedNoRideNeeded(t *testing.T) {
	t.Parallel()
	f := startCircle(t)

	f.Member.Put(fmt.Sprintf("/events/%s/directions/from", f.EventID), JSON{"isRideNeeded": false}).RequireSuccess()

	require.Contains(t, requireOne(t, listNotices(f.Guardian)).Body, "The pick-up is now marked “No ride needed”.")
}

func TestGuardianHearsThatAnotherMemberMarkedTheirKidNotRiding(t *testing.T) {
	t.Parallel()
	f := startCircle(t)

	f.Member.SetRide(f.EventID, api.DirectionFrom, f.KidID, JSON{"driveSlotId": nil, "isNotRiding": true}).RequireSuccess()

	require.Contains(t, requireOne(t, listNotices(f.Guardian)).Body, "The pick-up now has Maya as “Not riding”.")
}

func TestNoticeOfANewTitleDoesNotSayThatTheEventIsStillOn(t *testing.T) {
	t.Parallel()
	f := startCircle(t)

	f.Organizer.UpdateEvent(f.EventID, JSON{"title": "POSTPONED: Soccer"}).RequireSuccess()

	require.Equal(t, "POSTPONED: Soccer (Tue, Mar 9 at 5:00 PM) has a new title. It used to be called “Soccer practice”.\n"+
		"Olga made this change.", requireOne(t, listNotices(f.Guardian)).Body)
}

func TestGuardianHearsThatAKidWhoRodeAlongLostTheSeat(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	eventID := createPractice(f, "2027-03-23 17:00", nil)
	leoID := f.Member.CreateKid(f.CircleID, "Leo")
	f.Member.SetRide(eventID, api.DirectionTo, leoID, JSON{"driveSlotId": f.Member.GetSlotID(eventID, api.DirectionTo)}).RequireSuccess()

	f.Guardian.SetRide(eventID, api.DirectionTo, leoID, JSON{"driveSlotId": nil}).RequireSuccess()

	require.Contains(t, requireOne(t, listNotices(f.Member)).Body, "The drop-off no longer has a seat for Leo.")
}
