package planner

import (
	"math"
	"math/bits"
	"slices"
)

// driveFilter selects the drives that may change driver.
type driveFilter func(drive int) bool

// balanceTotals transfers drives along cost-reducing paths until there is none, which makes a
// semi-matching optimal. It exhausts the paths that leave earlier plans unchanged first.
func (a *assignment) balanceTotals() {
	isAnyDrive := func(int) bool { return true }
	for _, isMovable := range []driveFilter{a.hasNewDriver, isAnyDrive} {
		for path := a.findPath(isMovable); path != nil; path = a.findPath(isMovable) {
			// Going backward, a driver gives before receiving, so no transfer blocks another.
			for index := len(path) - 1; index > 0; index-- {
				a.transferDrive(path[index-1], path[index])
			}
		}
	}
}

func (a *assignment) hasNewDriver(drive int) bool {
	return a.driverByDrive[drive] != a.drives[drive].PreviousDriver
}

// findPath returns a cost-reducing path, or nil: drivers of whom each can give a drive to the next,
// and the first has at least two drives more than the last. The highest totals are tried first.
func (a *assignment) findPath(isMovable driveFilter) []int {
	compareTotals := func(first, second int) int { return a.getTotal(first) - a.getTotal(second) }
	sources := make([]int, len(a.drivers))
	for driver := range sources {
		sources[driver] = driver
	}
	slices.SortStableFunc(sources, compareTotals)

	// The searches share pathsByDriver: a driver who is no target for one source is none for a lower one.
	pathsByDriver := make([][]int, len(a.drivers))
	for _, source := range slices.Backward(sources) {
		target := slices.MinFunc(a.listReachableDrivers(source, pathsByDriver, isMovable), compareTotals)
		if compareTotals(source, target) >= 2 {
			return pathsByDriver[target]
		}
	}
	return nil
}

// listReachableDrivers is a breadth-first search from source. It skips the drivers who have an
// entry in pathsByDriver, and records the shortest path to each of the others.
func (a *assignment) listReachableDrivers(source int, pathsByDriver [][]int, isMovable driveFilter) []int {
	pathsByDriver[source] = []int{source}
	queue := []int{source}
	for index := 0; index < len(queue); index++ {
		giver := queue[index]
		for receiver := range a.drivers {
			canTransfer := func(drive int) bool { return isMovable(drive) && a.canTake(receiver, drive) }
			if pathsByDriver[receiver] == nil && slices.ContainsFunc(a.drivesByDriver[giver], canTransfer) {
				pathsByDriver[receiver] = slices.Concat(pathsByDriver[giver], []int{receiver})
				queue = append(queue, receiver)
			}
		}
	}
	return queue
}

// transferDrive moves the drive that leaves both drivers' turns most evenly spaced. It takes a drive
// from its previous driver only if there is no other.
func (a *assignment) transferDrive(giver, receiver int) {
	candidates := slices.DeleteFunc(slices.Clone(a.drivesByDriver[giver]), func(drive int) bool { return !a.canTake(receiver, drive) })
	if slices.ContainsFunc(candidates, a.hasNewDriver) {
		candidates = slices.DeleteFunc(candidates, func(drive int) bool { return !a.hasNewDriver(drive) })
	}
	bestDrive, bestScore := 0, math.MinInt
	for _, drive := range candidates {
		score := a.scoreSpacing(receiver, drive) - a.scoreSpacing(giver, drive)
		// Ties follow bit-reversed index order, which favors no part of the period.
		if score > bestScore || (score == bestScore && bits.Reverse(uint(drive)) < bits.Reverse(uint(bestDrive))) {
			bestDrive, bestScore = drive, score
		}
	}
	a.assignDrive(receiver, bestDrive)
}

// scoreSpacing multiplies the distances from drive to the driver's turns before and after it. That is
// half of what holding drive subtracts from the sum of the squared gaps between the driver's turns.
func (a *assignment) scoreSpacing(driver, drive int) int {
	turns := a.drivesByDriver[driver]
	previousTurn, nextTurn := -1, len(a.drives)
	index, isHeld := slices.BinarySearch(turns, drive)
	if index > 0 {
		previousTurn = turns[index-1]
	}
	if isHeld {
		index++
	}
	if index < len(turns) {
		nextTurn = turns[index]
	}
	return (drive - previousTurn) * (nextTurn - drive)
}
