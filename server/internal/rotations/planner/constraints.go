package planner

import "slices"

// constraint says when one driver can take one drive.
type constraint struct {
	isAllowed bool
	// overlappingDrives are the drives that the driver cannot hold together with this one.
	overlappingDrives []int
}

// fixedDrive is the drive index of a trip outside the plan.
const fixedDrive = -1

type indexedTrip struct {
	Trip
	drive int
}

// listConstraints returns the driver's constraint for each drive. It finds the overlaps in one
// sweep over the driver's trips, ordered by start.
func listConstraints(driverIndex int, driver Driver, drives []Drive) []constraint {
	constraints := make([]constraint, len(drives))
	trips := make([]indexedTrip, 0, len(drives)+len(driver.FixedTrips))
	for index, drive := range drives {
		trip := drive.Trips[driverIndex]
		constraints[index].isAllowed = driver.Allows(drive.Weekday, trip.Direction) && !slices.Contains(drive.ExcludedDrivers, driverIndex)
		trips = append(trips, indexedTrip{trip, index})
	}
	for _, trip := range driver.FixedTrips {
		trips = append(trips, indexedTrip{trip, fixedDrive})
	}
	slices.SortFunc(trips, func(a, b indexedTrip) int { return a.Start.Compare(b.Start) })

	for index, earlier := range trips {
		for _, later := range trips[index+1:] {
			if later.Start.After(earlier.End) {
				break
			}
			if earlier.Overlaps(later.Trip) {
				recordOverlap(constraints, earlier.drive, later.drive)
				recordOverlap(constraints, later.drive, earlier.drive)
			}
		}
	}
	return constraints
}

func recordOverlap(constraints []constraint, drive, otherDrive int) {
	if drive == fixedDrive {
		return
	}
	if otherDrive == fixedDrive {
		constraints[drive].isAllowed = false
	} else {
		constraints[drive].overlappingDrives = append(constraints[drive].overlappingDrives, otherDrive)
	}
}
