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

// deliverAlertsAt returns the alerts that Dana has received after a delivery at each time.
func deliverAlertsAt(f testserver.Circle, localTimes ...string) []fakes.PushItem {
	for _, localTime := range localTimes {
		f.DeliverNotificationsAt(localTime)
	}
	return f.Guardian.ListPushItems("needs_driver")
}

func TestOpenDrivesGiveTheGuardianOneAlert(t *testing.T) {
	t.Parallel()
	f := startCircle(t)

	alert := requireOne(t, deliverAlertsAt(f, "2027-03-08 09:05"))

	require.Equal(t, "2 rides aren’t settled yet", alert.Title)
	require.Equal(t, "• Soccer practice drop-off for Maya: Tue, Mar 9 at 5:00 PM. No driver yet.\n"+
		"• Soccer practice pick-up for Maya: Tue, Mar 9 at 6:30 PM. No driver yet.", alert.Body)
}

func TestAlertRepeatsOnceADay(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.DeliverNotificationsAt("2027-03-08 09:05")

	f.Guardian.UpdateEvent(f.EventID, testserver.BuildPracticeTimes("2027-03-09 18:00")).RequireSuccess()

	alerts := deliverAlertsAt(f, "2027-03-08 12:00", "2027-03-09 06:59", "2027-03-09 07:00", "2027-03-09 12:00", "2027-03-10 07:00")
	require.Equal(t, []string{"2027-03-08 09:05", "2027-03-09 07:00"}, listSendTimes(alerts))
}

func TestAlertWaitsForTheMorning(t *testing.T) {
	t.Parallel()
	f := startCircle(t)

	alerts := deliverAlertsAt(f, "2027-03-08 21:00", "2027-03-09 03:00", "2027-03-09 07:00")

	require.Equal(t, []string{"2027-03-09 07:00"}, listSendTimes(alerts))
}

func TestEditJustBeforeTheNightGivesItsAlertThatEvening(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.DeliverNotificationsAt("2027-03-08 09:05")
	f.DeliverNotificationsAt("2027-03-08 20:57")

	createPractice(f, "2027-03-09 06:30", nil)

	require.Equal(t, []string{"2027-03-08 09:05", "2027-03-08 20:57"}, listSendTimes(deliverAlertsAt(f, "2027-03-08 20:57")))
}

func TestAlertStarts48HoursBeforeTheEvent(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.Guardian.UpdateEvent(f.EventID, testserver.BuildPracticeTimes("2027-03-10 17:00")).RequireSuccess()

	alerts := deliverAlertsAt(f, "2027-03-08 16:59", "2027-03-08 17:00", "2027-03-08 19:00")

	require.Equal(t, []string{"2027-03-08 17:00"}, listSendTimes(alerts))
}

func TestSettledRidesGiveNoAlert(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()
	f.Member.TakeSlot(f.FromSlotID).RequireSuccess()

	require.Empty(t, deliverAlertsAt(f, "2027-03-08 09:05"))
}

func TestDisabledKindGivesNoAlert(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.Guardian.Patch("/me", JSON{"notifyPrefs": JSON{"needs_driver": false}}).RequireSuccess()

	require.Empty(t, deliverAlertsAt(f, "2027-03-08 09:05"))
}

func TestAlertSaysWhyARideIsNotSettled(t *testing.T) {
	t.Parallel()
	for expectedReason, arrangeDropOff := range map[string]func(f testserver.Circle){
		"Sam hasn’t confirmed yet.": func(f testserver.Circle) {
			f.Guardian.AssignSlot(f.ToSlotID, JSON{"userId": f.Member.UserID}).RequireSuccess()
		},
		"Nobody has taken the request for cover.": func(f testserver.Circle) {
			f.Member.TakeSlot(f.ToSlotID).RequireSuccess()
			f.Member.RequestCoverage(f.ToSlotID, JSON{})
		},
		"Not in a car yet.": func(f testserver.Circle) { unseatKid(f, f.Guardian) },
	} {
		t.Run(expectedReason, func(t *testing.T) {
			t.Parallel()
			f := startCircle(t)
			f.Guardian.TakeSlot(f.FromSlotID).RequireSuccess()
			arrangeDropOff(f)

			alert := requireOne(t, deliverAlertsAt(f, "2027-03-08 09:05"))

			require.Equal(t, "Soccer practice drop-off for Maya: Tue, Mar 9 at 5:00 PM. "+expectedReason, alert.Body)
		})
	}
}

// copyPracticeToSecondCircle adds Maya and her practice to another circle of Dana's.
func copyPracticeToSecondCircle(f testserver.Circle) (eventID uuid.UUID) {
	circleID := f.Guardian.CreateCircle("Otters")
	kidID := f.Guardian.CreateRow(fmt.Sprintf("/circles/%s/kids", circleID), JSON{
		"name": "Maya", "color": "#2F6FDE", "sourceKidId": f.KidID,
	})
	return f.Guardian.CreateEvent(circleID, JSON{"kidIds": []uuid.UUID{kidID}})
}

func TestDriverInAnotherCircleSettlesTheSameKidsRide(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.Guardian.TakeSlot(f.Guardian.GetSlotID(copyPracticeToSecondCircle(f), api.DirectionTo)).RequireSuccess()

	alert := requireOne(t, deliverAlertsAt(f, "2027-03-08 09:05"))

	require.Equal(t, "Soccer practice pick-up for Maya: Tue, Mar 9 at 6:30 PM. No driver yet.", alert.Body)
}

func TestGuardianOfOnlyOneCopyOfAKidGetsTheAlert(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.Guardian.Patch("/kids/"+f.KidID.String(), JSON{"guardianUserIds": []uuid.UUID{f.Guardian.UserID, f.Member.UserID}}).RequireSuccess()
	f.Guardian.TakeSlot(f.FromSlotID).RequireSuccess()
	copiedEventID := copyPracticeToSecondCircle(f)
	copiedDropOff := f.Guardian.SyncRows().ListSlots(copiedEventID, api.DirectionTo)[0]
	f.Guardian.AddMember(copiedDropOff.CircleID, f.Member)
	standInID := f.Guardian.CreateStandIn(copiedDropOff.CircleID, "Jo")
	f.Guardian.AssignSlot(copiedDropOff.ID, JSON{"standInDriverId": standInID}).RequireSuccess()

	f.DeliverNotificationsAt("2027-03-08 09:05")

	alert := requireOne(t, f.Member.ListPushItems("needs_driver"))
	require.Equal(t, "Soccer practice drop-off for Maya: Tue, Mar 9 at 5:00 PM. Jo hasn’t confirmed yet.", alert.Body)
}

func TestUndeliveredAlertDropsARideThatWasSettled(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.PushGateway.SetScheduleError(errGatewayDown)
	f.DeliverNotificationsAt("2027-03-08 09:05")

	f.Guardian.TakeSlot(f.ToSlotID).RequireSuccess()
	f.WaitForJobs()
	f.PushGateway.SetScheduleError(nil)

	expectedTitles := []string{"Soccer practice pick-up isn’t settled yet"}
	require.Equal(t, expectedTitles, listTitles(deliverAlertsAt(f, "2027-03-08 09:06", "2027-03-08 09:10")))
}
