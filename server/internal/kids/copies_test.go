package kids_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

// copyFixture adds Southside, which has only Dana and her copy of Maya.
type copyFixture struct {
	testserver.Circle
	otherCircleID, copyID uuid.UUID
	danaOnly, danaAndSam  []uuid.UUID
}

func startWithCopy(t *testing.T) copyFixture {
	f := copyFixture{Circle: testserver.StartWithCircle(t)}
	f.danaOnly, f.danaAndSam = []uuid.UUID{f.Guardian.UserID}, []uuid.UUID{f.Guardian.UserID, f.Member.UserID}
	f.otherCircleID = f.Guardian.CreateCircle("Southside")
	f.copyID = f.createCopy(f.otherCircleID, f.danaOnly)
	return f
}

func (f copyFixture) createCopy(circleID uuid.UUID, guardianIDs []uuid.UUID) uuid.UUID {
	return f.Guardian.CreateRow("/circles/"+circleID.String()+"/kids", JSON{
		"name": "Maya", "color": "#2F6FDE", "sourceKidId": f.KidID, "guardianUserIds": guardianIDs,
	})
}

func (f copyFixture) createCircleWithSam() uuid.UUID {
	circleID := f.Guardian.CreateCircle("Swim club")
	f.Guardian.AddMember(circleID, f.Member)
	return circleID
}

func (f copyFixture) setGuardians(kidID uuid.UUID, guardianIDs []uuid.UUID) testserver.Response {
	return f.Guardian.Patch("/kids/"+kidID.String(), JSON{"guardianUserIds": guardianIDs})
}

func (f copyFixture) listGuardianIDs(kidID uuid.UUID) []uuid.UUID {
	return f.Guardian.SyncRows().GetKid(kidID).GuardianUserIDs
}

func TestJoiningGuardianBecomesGuardianOfTheCopy(t *testing.T) {
	t.Parallel()
	f := startWithCopy(t)
	f.setGuardians(f.KidID, f.danaAndSam).RequireSuccess()

	f.Guardian.AddMember(f.otherCircleID, f.Member)

	require.Equal(t, f.danaAndSam, f.listGuardianIDs(f.copyID))
}

func TestJoiningMemberDoesNotBecomeGuardianOfAnotherFamilysKid(t *testing.T) {
	t.Parallel()
	f := startWithCopy(t)

	f.Guardian.AddMember(f.otherCircleID, f.Member)

	require.Equal(t, f.danaOnly, f.listGuardianIDs(f.copyID))
}

func TestAddedGuardianReachesTheCopyInTheirCircle(t *testing.T) {
	t.Parallel()
	f := startWithCopy(t)
	f.Guardian.AddMember(f.otherCircleID, f.Member)

	f.setGuardians(f.KidID, f.danaAndSam).RequireSuccess()

	require.Equal(t, f.danaAndSam, f.listGuardianIDs(f.copyID))
}

func TestAddedGuardianStaysUnknownToACircleThatTheyAreNotIn(t *testing.T) {
	t.Parallel()
	f := startWithCopy(t)

	f.setGuardians(f.KidID, f.danaAndSam).RequireSuccess()

	require.Equal(t, f.danaOnly, f.listGuardianIDs(f.copyID))
}

func TestNewCopyGetsTheGuardiansWhoAreMembers(t *testing.T) {
	t.Parallel()
	f := startWithCopy(t)
	f.setGuardians(f.KidID, []uuid.UUID{f.Guardian.UserID, f.Member.UserID, f.Organizer.UserID}).RequireSuccess()

	newCopyID := f.createCopy(f.createCircleWithSam(), f.danaOnly)

	require.Equal(t, f.danaAndSam, f.listGuardianIDs(newCopyID))
}

func TestNewGuardianOfANewCopyReachesTheOtherCopies(t *testing.T) {
	t.Parallel()
	f := startWithCopy(t)

	f.createCopy(f.createCircleWithSam(), f.danaAndSam)

	require.Equal(t, f.danaAndSam, f.listGuardianIDs(f.KidID))
}

func startWithSamRemovedFromCopy(t *testing.T) copyFixture {
	f := startWithCopy(t)
	f.Guardian.AddMember(f.otherCircleID, f.Member)
	f.setGuardians(f.KidID, f.danaAndSam).RequireSuccess()
	f.setGuardians(f.copyID, f.danaOnly).RequireSuccess()
	return f
}

func TestRemovedGuardianStaysOnTheOtherCopies(t *testing.T) {
	t.Parallel()
	f := startWithSamRemovedFromCopy(t)

	require.Equal(t, f.danaAndSam, f.listGuardianIDs(f.KidID))
}

func TestRemovedGuardianIsNotRestored(t *testing.T) {
	t.Parallel()
	writesByName := map[string]func(f copyFixture){
		"by a repeated join":   func(f copyFixture) { f.Guardian.AddMember(f.otherCircleID, f.Member) },
		"by an unchanged list": func(f copyFixture) { f.setGuardians(f.KidID, f.danaAndSam).RequireSuccess() },
		"by a new copy":        func(f copyFixture) { f.createCopy(f.createCircleWithSam(), f.danaAndSam) },
	}
	for name, write := range writesByName {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startWithSamRemovedFromCopy(t)

			write(f)

			require.Equal(t, f.danaOnly, f.listGuardianIDs(f.copyID))
		})
	}
}

func TestConcurrentGuardianChangesOfTwoCopiesDoNotDeadlock(t *testing.T) {
	t.Parallel()
	f := startWithCopy(t)
	f.Guardian.AddMember(f.otherCircleID, f.Member)
	kidIDs, guardianLists := []uuid.UUID{f.KidID, f.copyID}, [][]uuid.UUID{f.danaAndSam, f.danaOnly}

	statusCounts := testserver.CountConcurrentStatuses(16, func(index int) testserver.Response {
		return f.setGuardians(kidIDs[index%2], guardianLists[index/2%2])
	})

	require.Equal(t, map[int]int{http.StatusNoContent: 16}, statusCounts)
}
