package planner_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/internal/rotations/planner"
)

func TestUnrestrictedDriversTakeTurns(t *testing.T) {
	t.Parallel()
	plan := planner.AssignDrives(make([]planner.Driver, 3), buildSchoolRun(8, 3))

	require.Equal(t, []int{0, 1, 2, 0, 1, 2, 0, 1}, plan)
}

func TestChainOfRestrictionsStillGivesEqualTotals(t *testing.T) {
	t.Parallel()
	drivers := []planner.Driver{buildDriverOn(1, 2), buildDriverOn(2, 3), buildDriverOn(3, 4), buildDriverOn(4, 5), buildDriverOn(1)}

	plan := planner.AssignDrives(drivers, buildSchoolRun(360, 5))

	require.Equal(t, []int{72, 72, 72, 72, 72}, countByDriver(plan, 5))
}

func TestTurnsAreSpreadForDriverWithManyExistingDrives(t *testing.T) {
	t.Parallel()
	drivers := []planner.Driver{{ExistingCount: 80}, {}, {}, {}}

	plan := planner.AssignDrives(drivers, buildSchoolRun(360, 4))

	require.Equal(t, []int{30, 110, 110, 110}, countByDriver(plan, 4))
	requireEvenQuarters(t, plan, 4)
}

func TestTurnsAreSpreadUnderRestrictions(t *testing.T) {
	t.Parallel()
	drivers := []planner.Driver{buildDriverOn(1), buildDriverOn(1, 2, 3), buildDriverOn(3, 4), {}}

	requireEvenQuarters(t, planner.AssignDrives(drivers, buildSchoolRun(360, 4)), 4)
}

func TestJoiningDriverMovesOnlyTheirShare(t *testing.T) {
	t.Parallel()
	drives := buildPlannedSchoolRun(360, 4, 0, 1, 2)

	plan := planner.AssignDrives(make([]planner.Driver, 4), drives)

	require.Equal(t, []int{90, 90, 90, 90}, countByDriver(plan, 4))
	require.Equal(t, 90, countMovedDrives(drives, plan))
}

func TestEveryDriverHasATurnInAnyEightDrivesAfterFourthJoins(t *testing.T) {
	t.Parallel()
	plan := planner.AssignDrives(make([]planner.Driver, 4), buildPlannedSchoolRun(360, 4, 0, 1, 2))

	for start := range len(plan) - 7 {
		require.Subset(t, plan[start:start+8], []int{0, 1, 2, 3}, "start=%d", start)
	}
}

func TestLeavingDriverMovesNoOtherDrive(t *testing.T) {
	t.Parallel()
	drives := buildPlannedSchoolRun(360, 3, 0, 1, 2, planner.NoDriver)

	plan := planner.AssignDrives(make([]planner.Driver, 3), drives)

	require.Equal(t, []int{120, 120, 120}, countByDriver(plan, 3))
	require.Zero(t, countMovedDrives(drives, plan))
}

func TestTripsThatOnlyTouchDoNotOverlap(t *testing.T) {
	t.Parallel()
	earlier := buildTrip(uuid.New(), api.DirectionTo, firstMonday)

	require.False(t, earlier.Overlaps(buildTrip(uuid.New(), api.DirectionTo, earlier.End)))
}

func TestTripsThatShareAMinuteOverlap(t *testing.T) {
	t.Parallel()
	earlier := buildTrip(uuid.New(), api.DirectionTo, firstMonday)

	require.True(t, earlier.Overlaps(buildTrip(uuid.New(), api.DirectionTo, earlier.End.Add(-time.Minute))))
}
