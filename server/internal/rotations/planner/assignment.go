package planner

import "slices"

// assignment is a plan in progress, which always meets the constraints. It names drivers and drives by index.
type assignment struct {
	drivers []Driver
	drives  []Drive
	// constraints is indexed by driver, then by drive.
	constraints [][]constraint

	driverByDrive []int
	// drivesByDriver holds each driver's drives in ascending order.
	drivesByDriver [][]int
}

// newAssignment gives each drive to its previous driver, if that driver can still do it.
func newAssignment(drivers []Driver, drives []Drive, constraints [][]constraint) *assignment {
	a := &assignment{
		drivers:        drivers,
		drives:         drives,
		constraints:    constraints,
		driverByDrive:  slices.Repeat([]int{NoDriver}, len(drives)),
		drivesByDriver: make([][]int, len(drivers)),
	}
	for drive := range drives {
		if driver := drives[drive].PreviousDriver; driver != NoDriver && a.canTake(driver, drive) {
			a.assignDrive(driver, drive)
		}
	}
	return a
}

// assignAndBalance assigns the open drives and balances the totals. It repeats because balancing can free a
// driver for a drive that an overlap kept open.
func (a *assignment) assignAndBalance(quotas []int) {
	a.distributeOpenDrives(quotas)
	a.balanceTotals()
	for a.distributeOpenDrives(quotas) {
		a.balanceTotals()
	}
}

// distributeOpenDrives is a weighted round-robin: in time order, each open drive goes to the driver
// who has received the smallest fraction of their quota. It reports whether it assigned any.
func (a *assignment) distributeOpenDrives(quotas []int) bool {
	receivedCounts := make([]int, len(a.drivers))
	// The half centers a driver's turns in the period. A zero quota gives +Inf, the lowest priority.
	getFraction := func(driver int) float64 { return (float64(receivedCounts[driver]) + 0.5) / float64(quotas[driver]) }

	hasAssigned := false
	for drive, currentDriver := range a.driverByDrive {
		if currentDriver != NoDriver {
			continue
		}
		bestDriver := NoDriver
		for driver := range a.drivers {
			if a.canTake(driver, drive) && (bestDriver == NoDriver || getFraction(driver) < getFraction(bestDriver)) {
				bestDriver = driver
			}
		}
		if bestDriver != NoDriver {
			a.assignDrive(bestDriver, drive)
			receivedCounts[bestDriver]++
			hasAssigned = true
		}
	}
	return hasAssigned
}

func (a *assignment) getTotal(driver int) int {
	return a.drivers[driver].ExistingCount + len(a.drivesByDriver[driver])
}

func (a *assignment) canTake(driver, drive int) bool {
	rule := a.constraints[driver][drive]
	return rule.isAllowed && !slices.ContainsFunc(rule.overlappingDrives, func(other int) bool { return a.driverByDrive[other] == driver })
}

func (a *assignment) assignDrive(driver, drive int) {
	if oldDriver := a.driverByDrive[drive]; oldDriver != NoDriver {
		index, _ := slices.BinarySearch(a.drivesByDriver[oldDriver], drive)
		a.drivesByDriver[oldDriver] = slices.Delete(a.drivesByDriver[oldDriver], index, index+1)
	}
	index, _ := slices.BinarySearch(a.drivesByDriver[driver], drive)
	a.drivesByDriver[driver] = slices.Insert(a.drivesByDriver[driver], index, drive)
	a.driverByDrive[drive] = driver
}
