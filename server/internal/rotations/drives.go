package rotations

import (
	"context"
	"slices"
	"time"

	"thirdrow/server/api"
	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/rotations/planner"
	"thirdrow/server/internal/schedule"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// drive is a drive slot with its event.
type drive struct {
	event *store.Event
	slot  *store.DriveSlot
}

func (d drive) getVenueTime() time.Time {
	return carpool.GetVenueTime(d.slot.Direction, *d.event)
}

// getTrip returns the time that the drive would take from driver, who is nil for a stand-in. A
// drop-off ends at the venue, and a pick-up includes the way back.
func (d drive) getTrip(driver *store.User) planner.Trip {
	slot := *d.slot
	carpool.SetDeparture(&slot, *d.event, driver)
	trip := planner.Trip{EventID: slot.EventID, Direction: api.Direction(slot.Direction), Start: slot.DepartAt, End: d.getVenueTime()}
	if slot.Direction == store.DirectionFrom {
		trip.End = trip.End.Add(time.Duration(slot.TravelMinutes) * time.Minute)
	}
	return trip
}

// listSourceEvents returns the events of the rotation's series or feed, without the cancelled ones.
func listSourceEvents(ctx context.Context, tx *writes.Tx, rotation store.Rotation, endsAfter time.Time) ([]store.Event, error) {
	return tx.ListEventsOfRotationSource(ctx, store.ListEventsOfRotationSourceParams{
		SeriesID: rotation.SeriesID, FeedID: rotation.FeedID, EndsAfter: endsAfter,
	})
}

// loadDrives returns the drives of events in time order.
func loadDrives(ctx context.Context, tx *writes.Tx, events []store.Event) ([]drive, error) {
	plans, err := schedule.LoadPlans(ctx, tx.Queries, events)
	if err != nil {
		return nil, err
	}
	var drives []drive
	for _, plan := range plans {
		for _, slot := range plan.ListSlots(carpool.Directions...) {
			drives = append(drives, drive{event: &plan.Event, slot: slot})
		}
	}
	slices.SortStableFunc(drives, func(a, b drive) int { return a.getVenueTime().Compare(b.getVenueTime()) })
	return drives, nil
}
