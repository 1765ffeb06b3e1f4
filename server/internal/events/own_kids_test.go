package events_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

// twoFamilyFixture adds Sam and his kid Leo to the circle of Maya's four Tuesdays.
type twoFamilyFixture struct {
	seriesFixture
	sam                     *testserver.Client
	circleID, mayaID, leoID uuid.UUID
}

func startWithTwoFamilies(t *testing.T) twoFamilyFixture {
	f := twoFamilyFixture{seriesFixture: startWithFourTuesdays(t)}
	maya := f.SyncRows().Kids[0]
	f.circleID, f.mayaID = maya.CircleID, maya.ID
	f.sam = f.AddMember(f.circleID, f.Server.SignUp("Sam"))
	f.leoID = f.sam.CreateKid(f.circleID, "Leo")
	return f
}

func (f twoFamilyFixture) listKidNames() [][]string {
	rows := f.SyncRows()
	namesByEvent := make([][]string, len(rows.Events))
	for index, event := range rows.Events {
		for _, kidID := range event.KidIDs {
			namesByEvent[index] = append(namesByEvent[index], rows.GetKid(kidID).Name)
		}
	}
	return namesByEvent
}

func TestAnyMemberAddsOwnKidToOneEvent(t *testing.T) {
	t.Parallel()
	f := startWithTwoFamilies(t)

	f.sam.Patch(f.getEventPath(1), JSON{"kidIds": []any{f.mayaID, f.leoID}}).RequireSuccess()

	require.Equal(t, [][]string{{"Maya"}, {"Maya", "Leo"}, {"Maya"}, {"Maya"}}, f.listKidNames())
}

func TestStaleListOfAMemberRemovesNoKidFromFutureEvents(t *testing.T) {
	t.Parallel()
	f := startWithTwoFamilies(t)

	f.sam.Patch(f.getEventPath(2)+"?applyTo=future", JSON{"kidIds": []any{f.leoID}, "expectedKidIds": []any{}}).RequireSuccess()

	require.Equal(t, [][]string{{"Maya"}, {"Maya"}, {"Maya", "Leo"}, {"Maya", "Leo"}}, f.listKidNames())
}

func TestKidAddedToFutureEventsReachesOneThatWasEditedAlone(t *testing.T) {
	t.Parallel()
	f := startWithTwoFamilies(t)
	f.Patch(f.getEventPath(3), JSON{"title": "Scrimmage"}).RequireSuccess()

	f.sam.Patch(f.getEventPath(2)+"?applyTo=future", JSON{"kidIds": []any{f.mayaID, f.leoID}}).RequireSuccess()

	require.Equal(t, []string{"Maya", "Leo"}, f.listKidNames()[3])
}

func TestKidAddedToFutureEventsDoesNotRepeatAnotherKidsAbsence(t *testing.T) {
	t.Parallel()
	f := startWithTwoFamilies(t)
	f.Patch(f.getEventPath(2), JSON{"kidIds": []any{}}).RequireSuccess()

	f.sam.Patch(f.getEventPath(2)+"?applyTo=future", JSON{"kidIds": []any{f.leoID}}).RequireSuccess()

	require.Equal(t, [][]string{{"Maya"}, {"Maya"}, {"Leo"}, {"Maya", "Leo"}}, f.listKidNames())
}

func TestEventWithChangedKidsStillFollowsItsSeries(t *testing.T) {
	t.Parallel()
	f := startWithTwoFamilies(t)
	f.sam.Patch(f.getEventPath(2), JSON{"kidIds": []any{f.mayaID, f.leoID}}).RequireSuccess()

	f.updateFuture(0, JSON{"locationText": "Heron Field"})

	require.Equal(t, "Heron Field", f.SyncRows().Events[2].LocationText)
}

func TestMemberCannotCancelAnEventWhileAddingOwnKid(t *testing.T) {
	t.Parallel()
	f := startWithTwoFamilies(t)

	response := f.sam.Patch(f.getEventPath(0), JSON{"kidIds": []any{f.mayaID, f.leoID}, "cancelled": true})

	response.RequireError(http.StatusForbidden, "forbidden")
}

func TestMemberCannotAddOwnKidToAFullEvent(t *testing.T) {
	t.Parallel()
	f := startWithTwoFamilies(t)
	kidIDs := make([]uuid.UUID, 100)
	for index := range kidIDs {
		kidIDs[index] = f.CreateKid(f.circleID, "Teammate")
	}
	f.Patch(f.getEventPath(0), JSON{"kidIds": kidIDs}).RequireSuccess()

	response := f.sam.Patch(f.getEventPath(0), JSON{"kidIds": []any{f.leoID}, "expectedKidIds": []any{}})

	response.RequireError(http.StatusConflict, "limit_exceeded")
}

func TestStaleListThatRemovesOwnKidRemovesNoOtherKid(t *testing.T) {
	t.Parallel()
	f := startWithTwoFamilies(t)
	f.sam.Patch(f.getEventPath(0), JSON{"kidIds": []any{f.mayaID, f.leoID}}).RequireSuccess()

	f.sam.Patch(f.getEventPath(0), JSON{"kidIds": []any{}, "expectedKidIds": []any{f.leoID}}).RequireSuccess()

	require.Equal(t, []string{"Maya"}, f.listKidNames()[0])
}

func TestGuardianOfAKidOnTheEventRemovesAnotherKid(t *testing.T) {
	t.Parallel()
	f := startWithTwoFamilies(t)
	f.sam.Patch(f.getEventPath(0), JSON{"kidIds": []any{f.mayaID, f.leoID}}).RequireSuccess()

	f.sam.Patch(f.getEventPath(0), JSON{"kidIds": []any{f.leoID}}).RequireSuccess()

	require.Equal(t, []string{"Leo"}, f.listKidNames()[0])
}

func TestStaleEditOfTheCreatorKeepsAKidWhoWasJustAdded(t *testing.T) {
	t.Parallel()
	f := startWithTwoFamilies(t)
	zoeID := f.CreateKid(f.circleID, "Zoe")
	f.sam.Patch(f.getEventPath(0), JSON{"kidIds": []any{f.mayaID, f.leoID}}).RequireSuccess()

	f.Patch(f.getEventPath(0), JSON{"title": "Scrimmage", "kidIds": []any{zoeID}, "expectedKidIds": []any{f.mayaID}}).RequireSuccess()

	require.Equal(t, []string{"Leo", "Zoe"}, f.listKidNames()[0])
}

func TestKidAddedToFutureEventsReachesThemIfTheFirstHasJustGotTheKid(t *testing.T) {
	t.Parallel()
	f := startWithTwoFamilies(t)
	fields := JSON{"kidIds": []any{f.mayaID, f.leoID}, "expectedKidIds": []any{f.mayaID}}
	f.Patch(f.getEventPath(2), fields).RequireSuccess()

	f.sam.Patch(f.getEventPath(2)+"?applyTo=future", fields).RequireSuccess()

	require.Equal(t, []string{"Maya", "Leo"}, f.listKidNames()[3])
}

func TestMemberCannotRemoveAnotherKidWhileAddingOwnKid(t *testing.T) {
	t.Parallel()
	f := startWithTwoFamilies(t)

	response := f.sam.Patch(f.getEventPath(0), JSON{"kidIds": []any{f.leoID}, "expectedKidIds": []any{f.mayaID}})

	response.RequireError(http.StatusForbidden, "forbidden")
}
