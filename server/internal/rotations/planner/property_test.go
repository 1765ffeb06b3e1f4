package planner_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"thirdrow/server/internal/rotations/planner"
)

func TestEveryAssignmentMeetsConstraints(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		s := drawOverlappingScenario(t)

		plan := planner.AssignDrives(s.drivers, s.drives)

		for drive, driver := range plan {
			require.True(t, driver == planner.NoDriver || s.canTake(plan, driver, drive), "drive=%d plan=%v", drive, plan)
		}
	})
}

func TestDriveStaysOpenOnlyIfNoDriverCanAddIt(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		s := drawOverlappingScenario(t)

		plan := planner.AssignDrives(s.drivers, s.drives)

		for drive := range plan {
			for driver := range s.drivers {
				require.False(t, plan[drive] == planner.NoDriver && s.canTake(plan, driver, drive), "drive=%d plan=%v", drive, plan)
			}
		}
	})
}

func TestTotalsAreAsFairAsBruteForce(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		s := drawScenario(t)

		plan := planner.AssignDrives(s.drivers, s.drives)

		require.Equal(t, s.findFairestTotals(nil), s.listDescendingTotals(plan))
	})
}

func TestReplanningUnchangedInputMovesNoDrive(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		s := drawOverlappingScenario(t)
		plan := planner.AssignDrives(s.drivers, s.drives)
		for drive, driver := range plan {
			s.drives[drive].PreviousDriver = driver
		}

		require.Equal(t, plan, planner.AssignDrives(s.drivers, s.drives))
	})
}
