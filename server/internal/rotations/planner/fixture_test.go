package planner_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/internal/rotations/planner"
)

var firstMonday = time.Date(2027, time.March, 8, 0, 0, 0, 0, time.UTC)

func buildTrip(eventID uuid.UUID, direction api.Direction, start time.Time) planner.Trip {
	return planner.Trip{EventID: eventID, Direction: direction, Start: start, End: start.Add(30 * time.Minute)}
}

// buildSchoolRun returns a drop-off at 08:00 and a pick-up at 15:00, Monday to Friday.
func buildSchoolRun(driveCount, driverCount int) []planner.Drive {
	var drives []planner.Drive
	for schoolDay := range driveCount / 2 {
		eventID, date := uuid.New(), firstMonday.AddDate(0, 0, schoolDay/5*7+schoolDay%5)
		dropOff := buildTrip(eventID, api.DirectionTo, date.Add(8*time.Hour))
		pickUp := buildTrip(eventID, api.DirectionFrom, date.Add(15*time.Hour))
		for _, trip := range []planner.Trip{dropOff, pickUp} {
			drives = append(drives, planner.Drive{
				Weekday: schoolDay%5 + 1, Trips: slices.Repeat([]planner.Trip{trip}, driverCount), PreviousDriver: planner.NoDriver,
			})
		}
	}
	return drives
}

// buildPlannedSchoolRun is buildSchoolRun after an earlier plan, in which previousDrivers took turns.
func buildPlannedSchoolRun(driveCount, driverCount int, previousDrivers ...int) []planner.Drive {
	drives := buildSchoolRun(driveCount, driverCount)
	for index := range drives {
		drives[index].PreviousDriver = previousDrivers[index%len(previousDrivers)]
	}
	return drives
}

func buildDriverOn(weekdays ...int) planner.Driver {
	return planner.Driver{Availability: planner.Availability{Weekdays: weekdays}}
}

func countByDriver(plan []int, driverCount int) []int {
	counts := make([]int, driverCount)
	for _, driver := range plan {
		if driver != planner.NoDriver {
			counts[driver]++
		}
	}
	return counts
}

func countMovedDrives(drives []planner.Drive, plan []int) int {
	movedCount := 0
	for index, drive := range drives {
		if drive.PreviousDriver != planner.NoDriver && drive.PreviousDriver != plan[index] {
			movedCount++
		}
	}
	return movedCount
}

// requireEvenQuarters checks that each quarter of the plan holds a quarter of each driver's turns, within one.
func requireEvenQuarters(t *testing.T, plan []int, driverCount int) {
	t.Helper()
	totals := countByDriver(plan, driverCount)
	for quarter := range slices.Chunk(plan, len(plan)/4) {
		for driver, turnCount := range countByDriver(quarter, driverCount) {
			require.InDelta(t, float64(totals[driver])/4, turnCount, 1, "driver=%d plan=%v", driver, plan)
		}
	}
}
