package coverage_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

func TestAcceptorBecomesTheDriver(t *testing.T) {
	t.Parallel()
	f := startWithRequest(t)

	f.postAction(f.Member, "accept").RequireSuccess()

	slot := f.getSlot()
	require.Equal(t, api.DriveStateAssigned, slot.State)
	require.Equal(t, f.Member.UserID, slot.DriverUserID.MustGet())
}

func TestSecondAcceptorSeesAlreadyCovered(t *testing.T) {
	t.Parallel()
	f := startWithRequest(t)
	f.postAction(f.Member, "accept").RequireSuccess()

	body := f.postAction(f.Organizer, "accept").RequireError(http.StatusConflict, "already_covered")

	require.Equal(t, "Already covered", body.Message)
}

func TestOneOfTwentySimultaneousAcceptorsWins(t *testing.T) {
	t.Parallel()
	circle := testserver.StartWithCircle(t)
	var acceptors []*testserver.Client
	for index := range 20 {
		acceptors = append(acceptors, circle.SignUpMember(fmt.Sprintf("Parent %d", index)))
	}
	f := requestCoverage(circle, nil)

	statuses := testserver.CountConcurrentStatuses(20, func(index int) testserver.Response {
		return f.postAction(acceptors[index], "accept")
	})

	require.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 19}, statuses)
}

func TestRetryOfTheWinnerSucceeds(t *testing.T) {
	t.Parallel()
	f := startWithRequest(t)
	f.postAction(f.Member, "accept").RequireSuccess()

	f.postAction(f.Member, "accept").RequireSuccess()
}

func TestMemberWhoWasNotAskedCannotAccept(t *testing.T) {
	t.Parallel()
	circle := testserver.StartWithCircle(t)
	f := requestCoverage(circle, JSON{"targetUserIds": []any{circle.Organizer.UserID}})

	f.postAction(f.Member, "accept").RequireError(http.StatusForbidden, "forbidden")
}

func TestWithdrawnRequestCannotBeAccepted(t *testing.T) {
	t.Parallel()
	f := startWithRequest(t)
	f.postAction(f.Guardian, "withdraw").RequireSuccess()

	f.postAction(f.Member, "accept").RequireError(http.StatusConflict, "coverage_withdrawn")
}

func TestRequestListsWhoDeclined(t *testing.T) {
	t.Parallel()
	f := startWithRequest(t)

	f.postAction(f.Member, "decline").RequireSuccess()

	require.Equal(t, []uuid.UUID{f.Member.UserID}, f.getRequest().DeclinedUserIDs)
}
