// Package planner shares drives among drivers. It is pure: equal input gives equal output.
package planner

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/api"
)

// NoDriver is the driver index of an open drive.
const NoDriver = -1

// Trip is the time that one drive takes from one driver.
type Trip struct {
	EventID    uuid.UUID
	Direction  api.Direction
	Start, End time.Time
}

// Overlaps reports whether one driver cannot do both trips. Within an event, two cars of one
// direction always overlap, and the two directions never do: the driver can wait at the venue.
func (trip Trip) Overlaps(other Trip) bool {
	if trip.EventID == other.EventID {
		return trip.Direction == other.Direction
	}
	return trip.Start.Before(other.End) && other.Start.Before(trip.End)
}

// Availability is what a driver has agreed to. An empty list allows every value.
type Availability struct {
	Weekdays   []int
	Directions []api.Direction
}

// Allows reports whether the driver can drive in direction on weekday.
func (availability Availability) Allows(weekday int, direction api.Direction) bool {
	return (len(availability.Weekdays) == 0 || slices.Contains(availability.Weekdays, weekday)) &&
		(len(availability.Directions) == 0 || slices.Contains(availability.Directions, direction))
}

// Driver is a member or stand-in who shares the drives.
type Driver struct {
	Availability
	// ExistingCount is the number of drives outside the plan that count toward the driver's total.
	ExistingCount int
	// FixedTrips are the driver's drives outside the plan.
	FixedTrips []Trip
}

// Drive is a drive to assign.
type Drive struct {
	Weekday int
	// Trips has one entry per driver, because travel time depends on the driver's home.
	Trips []Trip
	// PreviousDriver is the index of the driver whom an earlier plan chose, or NoDriver.
	PreviousDriver int
	// ExcludedDrivers holds the indexes of the drivers who must not get the drive.
	ExcludedDrivers []int
}

// AssignDrives returns a driver index, or NoDriver, for each of drives, which must be in time order.
//
// No driver gets a drive outside their availability or two trips that overlap, and a drive stays
// open only if no driver can add it. If no two of drives overlap, the totals are optimal: the
// largest is minimal, then the second largest, and so on. A drive leaves its PreviousDriver only to
// meet these guarantees.
func AssignDrives(drivers []Driver, drives []Drive) []int {
	constraints := make([][]constraint, len(drivers))
	for index, driver := range drivers {
		constraints[index] = listConstraints(index, driver, drives)
	}

	// The first pass finds how many drives each driver gains. The second distributes the drives in
	// those proportions, which spreads every driver's turns over the whole period.
	firstPass := newAssignment(drivers, drives, constraints)
	firstPass.assignAndBalance(slices.Repeat([]int{1}, len(drivers)))

	secondPass := newAssignment(drivers, drives, constraints)
	quotas := make([]int, len(drivers))
	for driver := range drivers {
		quotas[driver] = max(0, firstPass.getTotal(driver)-secondPass.getTotal(driver))
	}
	secondPass.assignAndBalance(quotas)
	return secondPass.driverByDrive
}
