package rotations_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
)

func TestNewOccurrencesContinueTheTurns(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-15")
	f.createRotation(buildDrivers(f.olga, f.dana, f.sam))

	f.extendSeries("2027-03-16")
	f.extendSeries("2027-03-17")

	require.ElementsMatch(t, []byte("OODDSS"), []byte(f.describeDrivers()))
}

func TestDeclinedDriveStaysOpenWhenEventsAreAdded(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-15")
	f.createRotation(buildDrivers(f.sam))
	f.declineFirstDrive(f.sam)

	f.extendSeries("2027-03-16")

	require.Equal(t, "-SSS", f.describeDrivers())
}

func TestCarAddedByHandStaysOpen(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-15")
	f.createRotation(buildDrivers(f.dana, f.sam))

	f.olga.CreateRow(f.getFirstEventPath()+"/drive-slots", JSON{"direction": "to"})

	require.Equal(t, "D-S", f.describeDrivers())
}

func TestFormerMemberGetsNoNewDrives(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-15")
	f.createRotation(buildDrivers(f.dana, f.sam))

	f.sam.RemoveMember(f.circleID, f.sam).RequireSuccess()
	f.extendSeries("2027-03-16")

	require.Equal(t, "D-DD", f.describeDrivers())
}

func TestRebalanceFillsDrivesOfDeletedAccount(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-17")
	f.createRotation(buildDrivers(f.olga, f.dana, f.sam))
	f.sam.Delete("/me").RequireSuccess()

	f.rebalanceRotation(JSON{})

	require.Equal(t, "ODOODD", f.describeDrivers())
}

func TestDeletedStandInLeavesRotation(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-15")
	standInID := f.dana.CreateStandIn(f.circleID, "Grandma")
	f.createRotation(append(buildDrivers(f.dana), JSON{"standInDriverId": standInID}))

	f.dana.Delete("/stand-in-drivers/" + standInID.String()).RequireSuccess()

	require.Equal(t, []api.RotationDriver{{UserID: &f.dana.UserID}}, f.dana.SyncRows().Rotations[0].Drivers)
}

func TestRotationIsDeletedWithItsLastDriver(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-15")
	f.createRotation(buildDrivers(f.sam))

	f.olga.RemoveMember(f.circleID, f.sam).RequireSuccess()

	require.Empty(t, f.olga.SyncRows().Rotations)
}

func TestOrganizerInheritsRotationOfFormerMember(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-15")
	f.postRotation(f.sam, nil).RequireSuccess()

	f.sam.RemoveMember(f.circleID, f.sam).RequireSuccess()

	require.Equal(t, f.olga.UserID, f.olga.SyncRows().Rotations[0].CreatedByUserID)
}
