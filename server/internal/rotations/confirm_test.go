package rotations_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

func TestOnlyCreatorsDrivesStartConfirmed(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-16")

	f.createRotation(buildDrivers(f.dana, f.sam))

	require.Equal(t, []bool{true, false, true, false}, f.listConfirmations())
}

func TestConfirmCoversAllOfCallersDrivesAndNoOthers(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-16")
	f.createRotation(buildDrivers(f.olga, f.sam))

	f.sam.Post(f.getRotationPath()+"/confirm", JSON{}).RequireSuccess()

	require.Equal(t, []bool{false, true, false, true}, f.listConfirmations())
}

func TestAssignerConfirmsForStandIn(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-15")
	standIn := JSON{"standInDriverId": f.dana.CreateStandIn(f.circleID, "Grandma")}
	f.createRotation([]JSON{standIn})

	f.dana.Post(f.getRotationPath()+"/confirm", standIn).RequireSuccess()

	require.Equal(t, []bool{true, true}, f.listConfirmations())
}

func TestOtherMemberCannotConfirmForStandIn(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-15")
	standIn := JSON{"standInDriverId": f.dana.CreateStandIn(f.circleID, "Grandma")}
	f.createRotation([]JSON{standIn})

	f.sam.Post(f.getRotationPath()+"/confirm", standIn).RequireSuccess()

	require.Equal(t, []bool{false, false}, f.listConfirmations())
}

// startWithExpectedDrives gives Sam Monday's two drives, and returns them as he sees them.
func startWithExpectedDrives(t *testing.T) (rotationFixture, []JSON) {
	t.Helper()
	f := startWithSchoolRun(t, "2027-03-15")
	f.createRotation(buildDrivers(f.sam))
	slots := f.listSlots()
	return f, []JSON{
		{"driveSlotId": slots[0].ID, "expectedArriveAt": testserver.ParseLocalTime("2027-03-15 08:00"), "expectedLocationText": ""},
		{"driveSlotId": slots[1].ID, "expectedArriveAt": testserver.ParseLocalTime("2027-03-15 15:00"), "expectedLocationText": ""},
	}
}

func TestConfirmSkipsADriveThatMovedSinceItWasSeen(t *testing.T) {
	t.Parallel()
	f, expectedDrives := startWithExpectedDrives(t)
	f.dana.Patch(f.getFirstEventPath(), JSON{"end": testserver.ParseLocalTime("2027-03-15 12:00")}).RequireSuccess()

	f.sam.Post(f.getRotationPath()+"/confirm", JSON{"expectedDrives": expectedDrives}).RequireSuccess()

	require.Equal(t, []bool{true, false}, f.listConfirmations())
}

func TestConfirmSkipsDrivesThatWereAssignedLater(t *testing.T) {
	t.Parallel()
	f, expectedDrives := startWithExpectedDrives(t)
	f.extendSeries("2027-03-16")

	f.sam.Post(f.getRotationPath()+"/confirm", JSON{"expectedDrives": expectedDrives}).RequireSuccess()

	require.Equal(t, "SSSS", f.describeDrivers())
	require.Equal(t, []bool{true, true, false, false}, f.listConfirmations())
}

func TestConfirmOfMovedDrivesGivesOneMessage(t *testing.T) {
	t.Parallel()
	f, expectedDrives := startWithExpectedDrives(t)
	f.dana.Patch(f.getFirstEventPath(), JSON{"locationText": "Oak Park"}).RequireSuccess()
	f.StartJobs()

	f.sam.Post(f.getRotationPath()+"/confirm", JSON{"expectedDrives": expectedDrives}).RequireSuccess()

	notices := f.sam.ListPushItems("schedule_changed")
	require.Len(t, notices, 2) // The first is about Dana's edit.
	require.Equal(t, "School drop-off moved before your answer arrived", notices[1].Title)
	require.Contains(t, notices[1].Body, "1 other drive moved too.")
}
