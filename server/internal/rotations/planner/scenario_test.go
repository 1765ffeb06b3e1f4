package planner_test

import (
	"errors"
	"flag"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"pgregory.net/rapid"

	"thirdrow/server/api"
	"thirdrow/server/internal/rotations/planner"
)

// TestMain seeds the property tests. -rapid.seed and -rapid.checks on the command line override these values.
func TestMain(m *testing.M) {
	if err := errors.Join(flag.Set("rapid.seed", "20270308"), flag.Set("rapid.checks", "2000")); err != nil {
		panic(err)
	}
	m.Run()
}

// scenario is a planner input that is small enough for brute force.
type scenario struct {
	drivers []planner.Driver
	drives  []planner.Drive
}

var (
	weekdayGenerator   = rapid.IntRange(1, 3)
	directionGenerator = rapid.SampledFrom([]api.Direction{api.DirectionTo, api.DirectionFrom})
	startGenerator     = rapid.Map(rapid.IntRange(0, 24), func(step int) time.Time {
		return firstMonday.Add(time.Duration(step) * 10 * time.Minute)
	})
	fixedTripGenerator = rapid.Map(startGenerator, func(start time.Time) planner.Trip {
		return buildTrip(uuid.Nil, api.DirectionTo, start)
	})

	driverGenerator = rapid.Custom(func(t *rapid.T) planner.Driver {
		return planner.Driver{
			Availability: planner.Availability{
				Weekdays:   rapid.SliceOfN(weekdayGenerator, 0, 2).Draw(t, "weekdays"),
				Directions: rapid.SliceOfN(directionGenerator, 0, 2).Draw(t, "directions"),
			},
			ExistingCount: rapid.IntRange(0, 3).Draw(t, "existingCount"),
			FixedTrips:    rapid.SliceOfN(fixedTripGenerator, 0, 2).Draw(t, "fixedTrips"),
		}
	})
)

// drawScenario returns drives that are an hour apart, and so overlap only fixed trips.
func drawScenario(t *rapid.T) scenario {
	s := scenario{drivers: rapid.SliceOfN(driverGenerator, 1, 4).Draw(t, "drivers")}
	for index := range rapid.IntRange(0, 8).Draw(t, "driveCount") {
		trip := buildTrip(uuid.UUID{byte(index + 1)}, directionGenerator.Draw(t, "direction"),
			firstMonday.Add(time.Duration(index)*time.Hour))
		s.drives = append(s.drives, planner.Drive{
			Weekday:         weekdayGenerator.Draw(t, "weekday"),
			Trips:           slices.Repeat([]planner.Trip{trip}, len(s.drivers)),
			PreviousDriver:  rapid.IntRange(planner.NoDriver, len(s.drivers)-1).Draw(t, "previousDriver"),
			ExcludedDrivers: rapid.SliceOfN(rapid.IntRange(0, len(s.drivers)-1), 0, 1).Draw(t, "excludedDrivers"),
		})
	}
	return s
}

// drawOverlappingScenario gives each driver's trips random times, and the first drive a second car.
func drawOverlappingScenario(t *rapid.T) scenario {
	s := drawScenario(t)
	for _, drive := range s.drives {
		for driver, trip := range drive.Trips {
			drive.Trips[driver] = buildTrip(trip.EventID, trip.Direction, startGenerator.Draw(t, "start"))
		}
	}
	if len(s.drives) > 0 {
		s.drives = slices.Insert(s.drives, 0, s.drives[0])
	}
	return s
}

// canTake states the constraints directly, without the planner's sweep.
func (s scenario) canTake(plan []int, driver, drive int) bool {
	if slices.Contains(s.drives[drive].ExcludedDrivers, driver) {
		return false
	}
	trips := slices.Clone(s.drivers[driver].FixedTrips)
	for otherDrive, otherDriver := range plan {
		if otherDriver == driver && otherDrive != drive {
			trips = append(trips, s.drives[otherDrive].Trips[driver])
		}
	}
	trip := s.drives[drive].Trips[driver]
	return s.drivers[driver].Allows(s.drives[drive].Weekday, trip.Direction) && !slices.ContainsFunc(trips, trip.Overlaps)
}

func (s scenario) listDescendingTotals(plan []int) []int {
	totals := countByDriver(plan, len(s.drivers))
	for index, driver := range s.drivers {
		totals[index] += driver.ExistingCount
	}
	slices.Sort(totals)
	slices.Reverse(totals)
	return totals
}

// findFairestTotals tries every completion of partialPlan, and returns the lexicographically smallest descending totals.
func (s scenario) findFairestTotals(partialPlan []int) []int {
	if len(partialPlan) == len(s.drives) {
		return s.listDescendingTotals(partialPlan)
	}
	var results [][]int
	for driver := range s.drivers {
		if s.canTake(partialPlan, driver, len(partialPlan)) {
			results = append(results, s.findFairestTotals(append(partialPlan, driver)))
		}
	}
	if len(results) == 0 {
		return s.findFairestTotals(append(partialPlan, planner.NoDriver))
	}
	return slices.MinFunc(results, slices.Compare)
}
