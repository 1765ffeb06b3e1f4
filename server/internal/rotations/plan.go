package rotations

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/rotations/planner"
	"thirdrow/server/internal/schedule"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/timezone"
	"thirdrow/server/internal/writes"
)

const (
	// overlapMargin bounds how far apart two events can be while their drives still overlap.
	overlapMargin = 48 * time.Hour
	// maxDrivesPerPlan bounds the time under the circle's lock, because balancing is quadratic at worst.
	maxDrivesPerPlan = 4000
)

var errTooManyDrives = apperror.NewLimitExceeded("This schedule has too many drives to share. The limit is 4,000.")

// driveSelection says which of a source's drives to plan.
type driveSelection struct {
	from       time.Time
	isSelected func(slot *store.DriveSlot) bool
}

// selectOpenAndOwnDrives excludes hand-made assignments.
func selectOpenAndOwnDrives(rotation store.Rotation, from time.Time) driveSelection {
	return driveSelection{from: from, isSelected: func(slot *store.DriveSlot) bool {
		return slot.State == store.DriveStateOpen || ids.IsEqual(slot.RotationID, rotation.ID)
	}}
}

// planInput is all that a plan depends on.
type planInput struct {
	drivers []api.RotationDriver
	// usersByID holds the drivers who are members.
	usersByID map[uuid.UUID]*store.User
	// drives are to be assigned, and fixedDrives are the drivers' other drives around them.
	drives, fixedDrives []drive
	// existingCountsByDriverID counts the source's other drives since the rotation's CountedFrom.
	existingCountsByDriverID map[uuid.UUID]int
}

// computePlan changes no row.
func computePlan(ctx context.Context, tx *writes.Tx, rotation store.Rotation, selection driveSelection) (api.RotationPlan, error) {
	usersByID, err := schedule.LoadUsersByID(ctx, tx, listDriverIDs(rotation.Drivers))
	if err != nil {
		return api.RotationPlan{}, err
	}
	input := planInput{drivers: rotation.Drivers, usersByID: usersByID, existingCountsByDriverID: map[uuid.UUID]int{}}
	if err := input.loadSourceDrives(ctx, tx, rotation, selection); err != nil {
		return api.RotationPlan{}, err
	}
	if len(input.drives) > maxDrivesPerPlan {
		return api.RotationPlan{}, fmt.Errorf("plan rotation: driveCount=%d: %w", len(input.drives), errTooManyDrives)
	}
	if err := input.loadFixedDrives(ctx, tx); err != nil {
		return api.RotationPlan{}, err
	}
	return input.describePlan(planner.AssignDrives(input.buildPlannerDrivers(), input.buildPlannerDrives())), nil
}

func (input *planInput) loadSourceDrives(ctx context.Context, tx *writes.Tx, rotation store.Rotation, selection driveSelection) error {
	countedFrom := rotation.CountedFrom
	if selection.from.Before(countedFrom) {
		countedFrom = selection.from
	}
	events, err := listSourceEvents(ctx, tx, rotation, countedFrom)
	if err != nil {
		return err
	}
	drives, err := loadDrives(ctx, tx, events)
	if err != nil {
		return err
	}
	for _, d := range drives {
		venueTime := d.getVenueTime()
		if venueTime.After(tx.Now) && !venueTime.Before(selection.from) && selection.isSelected(d.slot) {
			input.drives = append(input.drives, d)
		} else if !venueTime.Before(countedFrom) {
			input.existingCountsByDriverID[carpool.GetDriverID(d.slot)]++
		}
	}
	return nil
}

// loadFixedDrives also reads the drivers' other circles, without their locks. Those drives only rule
// drivers out: no id, time or count of them reaches the plan.
func (input *planInput) loadFixedDrives(ctx context.Context, tx *writes.Tx) error {
	if len(input.drives) == 0 {
		return nil
	}
	events, err := tx.ListEventsDrivenBy(ctx, store.ListEventsDrivenByParams{
		DriverIDs:    listDriverIDs(input.drivers),
		EndsAfter:    input.drives[0].getVenueTime().Add(-overlapMargin),
		StartsBefore: input.drives[len(input.drives)-1].getVenueTime().Add(overlapMargin),
	})
	if err != nil {
		return err
	}
	drives, err := loadDrives(ctx, tx, events)
	if err != nil {
		return err
	}
	isPlanned := map[uuid.UUID]bool{}
	for _, d := range input.drives {
		isPlanned[d.slot.ID] = true
	}
	input.fixedDrives = slices.DeleteFunc(drives, func(d drive) bool { return isPlanned[d.slot.ID] })
	return nil
}

func (input *planInput) buildPlannerDrivers() []planner.Driver {
	tripsByDriverID := map[uuid.UUID][]planner.Trip{}
	for _, d := range input.fixedDrives {
		driverID := carpool.GetDriverID(d.slot)
		tripsByDriverID[driverID] = append(tripsByDriverID[driverID], d.getTrip(input.usersByID[driverID]))
	}
	drivers := make([]planner.Driver, len(input.drivers))
	for index, driverID := range listDriverIDs(input.drivers) {
		drivers[index] = planner.Driver{
			Availability:  getAvailability(input.drivers[index]),
			ExistingCount: input.existingCountsByDriverID[driverID],
			FixedTrips:    tripsByDriverID[driverID],
		}
	}
	return drivers
}

func (input *planInput) buildPlannerDrives() []planner.Drive {
	driverIDs := listDriverIDs(input.drivers)
	drives := make([]planner.Drive, len(input.drives))
	for index, d := range input.drives {
		drives[index] = planner.Drive{
			Weekday:        timezone.GetISOWeekday(timezone.ToLocal(d.getVenueTime(), d.event.TimeZone)),
			PreviousDriver: findDriverIndex(input.drivers, carpool.GetDriverID(d.slot)),
		}
		for driverIndex, driverID := range driverIDs {
			drives[index].Trips = append(drives[index].Trips, d.getTrip(input.usersByID[driverID]))
			if slices.Contains(d.slot.DeclinedDriverIDs, driverID) {
				drives[index].ExcludedDrivers = append(drives[index].ExcludedDrivers, driverIndex)
			}
		}
	}
	return drives
}

// describePlan converts the planner's driver indexes to the contract's form.
func (input *planInput) describePlan(driverIndexes []int) api.RotationPlan {
	plan := api.RotationPlan{Assignments: []api.RotationAssignment{}, OpenDriveSlotIDs: []uuid.UUID{}}
	for _, driverID := range listDriverIDs(input.drivers) {
		plan.Totals = append(plan.Totals, api.RotationTotal{DriverID: driverID, ExistingCount: input.existingCountsByDriverID[driverID]})
	}
	for index, d := range input.drives {
		if driverIndexes[index] == planner.NoDriver {
			plan.OpenDriveSlotIDs = append(plan.OpenDriveSlotIDs, d.slot.ID)
			continue
		}
		total := &plan.Totals[driverIndexes[index]]
		total.PlannedCount++
		plan.Assignments = append(plan.Assignments, api.RotationAssignment{DriveSlotID: d.slot.ID, DriverID: total.DriverID})
	}
	return plan
}
