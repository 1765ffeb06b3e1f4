package drives_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

func buildExpectedTime(localTime string) JSON {
	return JSON{"expectedArriveAt": testserver.ParseLocalTime(localTime)}
}

func postDropOffAction(f testserver.Circle, action string, body any) testserver.Response {
	return f.Member.Post(fmt.Sprintf("/drive-slots/%s/%s", f.ToSlotID, action), body)
}

func answerDropOff(f testserver.Circle, expected JSON) testserver.Response {
	return postDropOffAction(f, "answer", testserver.MergeJSON(expected, JSON{"isAccepted": true, "expectedDriverId": f.Member.UserID}))
}

func TestAnOutdatedAgreementGivesTheDriveUnconfirmedAndSaysSo(t *testing.T) {
	t.Parallel()
	expected := buildExpectedTime("2027-03-09 16:00")
	for name, sendAgreement := range map[string]func(f testserver.Circle) testserver.Response{
		"take": func(f testserver.Circle) testserver.Response { return postDropOffAction(f, "take", expected) },
		"assign to self": func(f testserver.Circle) testserver.Response {
			return f.Member.AssignSlot(f.ToSlotID, testserver.MergeJSON(expected, JSON{"userId": f.Member.UserID}))
		},
		"answer": func(f testserver.Circle) testserver.Response {
			f.Guardian.AssignSlot(f.ToSlotID, JSON{"userId": f.Member.UserID}).RequireSuccess()
			return answerDropOff(f, expected)
		},
		"accept coverage": func(f testserver.Circle) testserver.Response {
			return f.Member.Post(fmt.Sprintf("/coverage/%s/accept", f.Guardian.RequestCoverage(f.ToSlotID, nil)), expected)
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := testserver.StartWithCircle(t)
			f.StartJobs()

			sendAgreement(f).RequireSuccess()

			slot := f.Member.SyncRows().GetSlot(f.ToSlotID)
			require.Equal(t, f.Member.UserID, slot.DriverUserID.MustGet())
			require.False(t, slot.IsConfirmed)
			notices := f.Member.ListPushItems("schedule_changed")
			require.Len(t, notices, 1)
			require.Equal(t, "Soccer practice drop-off for Maya: Tue, Mar 9 at 5:00 PM. Leave by 4:25 PM (a guess). "+
				"It was Tue, Mar 9 at 4:00 PM.\nThe drive is Unconfirmed. Confirm it again in Thirdrow.", notices[0].Body)
		})
	}
}

func TestTakingConfirmsOnlyADriveThatHasNotMoved(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		body        any
		isConfirmed bool
	}{
		"no body":     {nil, true},
		"29 minutes":  {buildExpectedTime("2027-03-09 17:29"), true},
		"30 minutes":  {buildExpectedTime("2027-03-09 17:30"), false},
		"same venue":  {JSON{"expectedLocationText": ""}, true},
		"other venue": {JSON{"expectedLocationText": "Oak Park"}, false},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := testserver.StartWithCircle(t)

			postDropOffAction(f, "take", testCase.body).RequireSuccess()

			require.Equal(t, testCase.isConfirmed, f.Member.SyncRows().GetSlot(f.ToSlotID).IsConfirmed)
		})
	}
}

func TestAShortMoveAcrossMidnightOutdatesAnAgreement(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Guardian.UpdateEvent(f.EventID, testserver.BuildPracticeTimes("2027-03-10 00:05")).RequireSuccess()

	postDropOffAction(f, "take", buildExpectedTime("2027-03-09 23:55")).RequireSuccess()

	require.False(t, f.Member.SyncRows().GetSlot(f.ToSlotID).IsConfirmed)
}

func TestAnOutdatedAgreementKeepsANewerConfirmation(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()

	postDropOffAction(f, "take", buildExpectedTime("2027-03-09 16:00")).RequireSuccess()
	answerDropOff(f, buildExpectedTime("2027-03-09 16:00")).RequireSuccess()

	require.True(t, f.Member.SyncRows().GetSlot(f.ToSlotID).IsConfirmed)
}

func cancelAndRestoreEvent(f testserver.Circle) {
	f.Guardian.UpdateEvent(f.EventID, JSON{"cancelled": true}).RequireSuccess()
	f.Guardian.UpdateEvent(f.EventID, JSON{"cancelled": false}).RequireSuccess()
}

func TestRestoringAnEventUnconfirmsStandInsAndOtherMembers(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithStandIn(t)
	f.SubmitAnswer(f.LoadConfirmationForm()).RequireSuccess()
	f.Member.TakeSlot(f.FromSlotID).RequireSuccess()

	cancelAndRestoreEvent(f.Circle)

	rows := f.Guardian.SyncRows()
	require.False(t, rows.GetSlot(f.ToSlotID).IsConfirmed)
	require.False(t, rows.GetSlot(f.FromSlotID).IsConfirmed)
}

func TestRestoringAnEventKeepsTheEditorsOwnDriveConfirmed(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Guardian.TakeSlot(f.ToSlotID).RequireSuccess()

	cancelAndRestoreEvent(f)

	require.True(t, f.Guardian.SyncRows().GetSlot(f.ToSlotID).IsConfirmed)
}
