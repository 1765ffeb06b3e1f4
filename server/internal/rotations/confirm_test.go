package rotations_test

import (
	"testing"

	"github.com/stretchr/testify/require"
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
