package rotations

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/internal/access"
	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/rotations/planner"
	"thirdrow/server/internal/writes"
)

var errDuplicateDriver = apperror.NewInvalidInput("Choose each driver only once.")

func convertToDriver(driver api.RotationDriver) carpool.Driver {
	return carpool.Driver{UserID: driver.UserID, StandInDriverID: driver.StandInDriverID}
}

func getAvailability(driver api.RotationDriver) planner.Availability {
	return planner.Availability{Weekdays: driver.Weekdays, Directions: driver.Directions}
}

func listDriverIDs(drivers []api.RotationDriver) []uuid.UUID {
	driverIDs := make([]uuid.UUID, len(drivers))
	for index, driver := range drivers {
		driverIDs[index] = convertToDriver(driver).GetID()
	}
	return driverIDs
}

// findDriverIndex returns planner.NoDriver if driverID is not among drivers.
func findDriverIndex(drivers []api.RotationDriver, driverID uuid.UUID) int {
	for index, driver := range drivers {
		if convertToDriver(driver).GetID() == driverID {
			return index
		}
	}
	return planner.NoDriver
}

func checkDrivers(ctx context.Context, tx *writes.Tx, circleID uuid.UUID, drivers []api.RotationDriver) error {
	for index, entry := range drivers {
		driver := convertToDriver(entry)
		if err := access.CheckDriver(ctx, tx, circleID, driver); err != nil {
			return err
		}
		if findDriverIndex(drivers, driver.GetID()) != index {
			return fmt.Errorf("drivers repeats id=%s: %w", driver.GetID(), errDuplicateDriver)
		}
	}
	return nil
}

// hasNewAvailability reports whether newDrivers adds a driver, or a weekday or direction of one.
func hasNewAvailability(oldDrivers, newDrivers []api.RotationDriver) bool {
	return slices.ContainsFunc(newDrivers, func(driver api.RotationDriver) bool {
		oldIndex := findDriverIndex(oldDrivers, convertToDriver(driver).GetID())
		return oldIndex == planner.NoDriver || !isSubset(getAvailability(driver), getAvailability(oldDrivers[oldIndex]))
	})
}

func isSubset(subset, superset planner.Availability) bool {
	for weekday := 1; weekday <= 7; weekday++ {
		for _, direction := range []api.Direction{api.DirectionTo, api.DirectionFrom} {
			if subset.Allows(weekday, direction) && !superset.Allows(weekday, direction) {
				return false
			}
		}
	}
	return true
}
