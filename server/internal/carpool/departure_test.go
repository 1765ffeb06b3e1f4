package carpool_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/store"
)

func buildPractice() store.Event {
	start := time.Date(2027, 3, 9, 17, 0, 0, 0, time.UTC)
	return store.Event{StartAt: start, EndAt: start.Add(90 * time.Minute), Lat: new(42.0), Lng: new(-87.7)}
}

func buildDriver(homeLat float64) *store.User {
	return &store.User{HomeLat: &homeLat, HomeLng: new(-87.7), LeadBufferMin: 5}
}

func calculateDeparture(direction store.Direction, event store.Event, driver *store.User) store.DriveSlot {
	slot := store.DriveSlot{Direction: direction}
	carpool.SetDeparture(&slot, event, driver)
	return slot
}

func TestTravelEstimateRoundsUp(t *testing.T) {
	t.Parallel()
	// 11.12 km × 1.4 at 40 km/h is 23.35 minutes.
	require.Equal(t, 24, calculateDeparture(store.DirectionTo, buildPractice(), buildDriver(42.1)).TravelMinutes)
}

func TestTravelEstimateIsAtLeastTenMinutes(t *testing.T) {
	t.Parallel()
	require.Equal(t, 10, calculateDeparture(store.DirectionTo, buildPractice(), buildDriver(42.001)).TravelMinutes)
}

func TestVenueWithoutCoordinatesUsesTheFallback(t *testing.T) {
	t.Parallel()
	event := buildPractice()
	event.Lat, event.Lng = nil, nil

	slot := calculateDeparture(store.DirectionTo, event, buildDriver(42.1))

	require.Equal(t, 20, slot.TravelMinutes)
	require.True(t, slot.IsTravelFallback)
}

func TestTravelOverrideAppliesToAnOpenDrive(t *testing.T) {
	t.Parallel()
	event := buildPractice()
	event.TravelDurationMinutes = new(120)

	require.Equal(t, "14:45", calculateDeparture(store.DirectionTo, event, nil).DepartAt.Format("15:04"))
}

func TestDropOffSubtractsArrivalOffsetAndBuffer(t *testing.T) {
	t.Parallel()
	event := buildPractice()
	event.ArrivalOffsetMinutes = 30

	require.Equal(t, "16:15", calculateDeparture(store.DirectionTo, event, buildDriver(42)).DepartAt.Format("15:04"))
}

func TestPickUpIgnoresArrivalOffsetAndBuffer(t *testing.T) {
	t.Parallel()
	event := buildPractice()
	event.ArrivalOffsetMinutes = 30

	require.Equal(t, "18:20", calculateDeparture(store.DirectionFrom, event, buildDriver(42)).DepartAt.Format("15:04"))
}
