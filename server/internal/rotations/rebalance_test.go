package rotations_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

// startAtMidSeason returns a four-week rotation of Olga and Dana with 20 of its 40 drives left.
func startAtMidSeason(t *testing.T) rotationFixture {
	t.Helper()
	f := startWithSchoolRun(t, "2027-04-09")
	f.createRotation(buildDrivers(f.olga, f.dana))
	f.Clock.Set(testserver.ParseLocalTime("2027-03-28 12:00"))
	return f
}

func TestJoiningFamilyGetsEqualShareOfRemainingDrives(t *testing.T) {
	t.Parallel()
	f := startAtMidSeason(t)

	plan := f.rebalanceRotation(JSON{"drivers": buildDrivers(f.olga, f.dana, f.sam)})

	require.Equal(t, []int{7, 7, 6}, listPlannedCounts(plan))
}

func TestSecondRebalanceDoesNotChargeJoinerForPastDrives(t *testing.T) {
	t.Parallel()
	f := startAtMidSeason(t)
	firstPlan := f.rebalanceRotation(JSON{"drivers": buildDrivers(f.olga, f.dana, f.sam)})

	require.Equal(t, firstPlan, f.rebalanceRotation(JSON{}))
}

func TestNewEventsDoNotChargeJoinerForPastDrives(t *testing.T) {
	t.Parallel()
	f := startAtMidSeason(t)
	f.rebalanceRotation(JSON{"drivers": buildDrivers(f.olga, f.dana, f.sam)})

	f.extendSeries("2027-04-16")

	require.Equal(t, 10, strings.Count(f.describeDrivers(), "S"))
}

func TestDriverWithMoreWeekdaysIsNotChargedForPastDrives(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-04-09")
	f.createRotation([]JSON{{"userId": f.dana.UserID}, {"userId": f.sam.UserID, "weekdays": []int{1}}})
	f.Clock.Set(testserver.ParseLocalTime("2027-03-28 12:00"))

	plan := f.rebalanceRotation(JSON{"drivers": buildDrivers(f.dana, f.sam)})

	require.Equal(t, []int{10, 10}, listPlannedCounts(plan))
}

func TestRebalanceCreditsPastDriveDoneForAnotherDriver(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-17")
	f.createRotation(buildDrivers(f.olga, f.dana))
	f.dana.AssignSlot(f.listSlots()[0].ID, JSON{"userId": f.dana.UserID, "expectedDriverId": f.olga.UserID}).RequireSuccess()
	f.Clock.Set(testserver.ParseLocalTime("2027-03-15 20:00"))

	require.Equal(t, []int{3, 1}, listPlannedCounts(f.rebalanceRotation(JSON{})))
}

func TestPreviewEqualsRebalance(t *testing.T) {
	t.Parallel()
	f := startAtMidSeason(t)
	fields := JSON{"drivers": buildDrivers(f.dana, f.sam), "from": testserver.ParseLocalTime("2027-04-01 00:00")}
	preview := f.previewRotation(fields)

	require.Equal(t, preview, f.rebalanceRotation(fields))
}

func TestRebalanceKeepsHandMadeAssignment(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-16")
	f.createRotation(buildDrivers(f.dana))
	f.dana.AssignSlot(f.listSlots()[1].ID, JSON{"userId": f.olga.UserID, "expectedDriverId": f.dana.UserID}).RequireSuccess()

	f.rebalanceRotation(JSON{"drivers": buildDrivers(f.sam)})

	require.Equal(t, "SOSS", f.describeDrivers())
}

func TestRebalanceGivesDeclinedDriveToAnotherDriver(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-15")
	f.createRotation(buildDrivers(f.sam, f.dana))
	f.declineFirstDrive(f.sam)

	f.rebalanceRotation(JSON{})

	require.Equal(t, "DS", f.describeDrivers())
}

func TestDeclinedDriveCanReturnToDriverAfterItMoves(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-15")
	f.createRotation(buildDrivers(f.sam))
	f.declineFirstDrive(f.sam)
	f.dana.Patch(f.getFirstEventPath(), testserver.BuildTimes("2027-03-15 10:00", "2027-03-15 15:00")).RequireSuccess()

	f.rebalanceRotation(JSON{})

	require.Equal(t, "SS", f.describeDrivers())
}

func TestRebalanceKeepsDrivesBeforeFrom(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-16")
	f.createRotation(buildDrivers(f.dana))

	f.rebalanceRotation(JSON{"drivers": buildDrivers(f.sam), "from": testserver.ParseLocalTime("2027-03-16 08:00")})

	require.Equal(t, "DDSS", f.describeDrivers())
}

func TestRebalanceFromThePastKeepsPastDrives(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-16")
	f.createRotation(buildDrivers(f.dana))
	f.Clock.Set(testserver.ParseLocalTime("2027-03-15 12:00"))

	f.rebalanceRotation(JSON{"drivers": buildDrivers(f.sam), "from": testserver.ParseLocalTime("2027-03-01 00:00")})

	require.Equal(t, "DSSS", f.describeDrivers())
}

func TestRebalanceReopensDrivesThatNobodyCanDo(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-16")
	f.createRotation(buildDrivers(f.dana))

	f.rebalanceRotation(JSON{"drivers": []JSON{{"userId": f.dana.UserID, "weekdays": []int{2}}}})

	require.Equal(t, "--DD", f.describeDrivers())
}

func TestRebalanceKeepsConfirmationsOfUnmovedDrives(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-16")
	f.createRotation(buildDrivers(f.sam, f.olga))
	f.sam.Post(f.getRotationPath()+"/confirm", JSON{}).RequireSuccess()

	f.rebalanceRotation(JSON{"drivers": buildDrivers(f.sam)})

	require.Equal(t, []bool{true, false, true, false}, f.listConfirmations())
}

func TestDeletedRotationKeepsAssignmentsAndAddsNone(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-15")
	f.createRotation(buildDrivers(f.dana, f.sam))

	f.dana.Delete(f.getRotationPath()).RequireSuccess()
	f.extendSeries("2027-03-16")

	require.Equal(t, "DS--", f.describeDrivers())
}
