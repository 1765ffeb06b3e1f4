package compose

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/store"
)

const (
	// alertWindow is how long before a ride its guardians hear about its driver.
	alertWindow = 48 * time.Hour
	// AlertHorizon bounds the start of every event that can enter alertWindow before the next daily scan.
	AlertHorizon = 2 * alertWindow
	// alertDelay gives whoever is editing a plan time to choose its drivers before an alert goes out.
	alertDelay = 5 * time.Minute

	firstAlertHour = 7
	lastAlertHour  = 21
	maxAlertLines  = 10
)

// ListOwnUnsettledRides returns the unsettled rides of the recipient's kids, soonest first. The copy of a
// ride that counts can be in a circle where the recipient is not listed as that kid's guardian.
func (r Recipient) ListOwnUnsettledRides(plans []*carpool.Plan, now time.Time) []Ride {
	isOwnTrip := r.findOwnTrips(plans)
	var rides []Ride
	for _, ride := range r.listUnsettledRides(plans, now) {
		ride.kidIDs = slices.DeleteFunc(ride.kidIDs, func(kidID uuid.UUID) bool { return !isOwnTrip[r.getTripKey(ride, kidID)] })
		if len(ride.kidIDs) > 0 {
			rides = append(rides, ride)
		}
	}
	return rides
}

func (r Recipient) findOwnTrips(plans []*carpool.Plan) map[tripKey]bool {
	isOwnTrip := map[tripKey]bool{}
	for _, plan := range plans {
		for _, ride := range listRides(plan) {
			for _, kidID := range r.filterOwnKids(ride.kidIDs) {
				isOwnTrip[r.getTripKey(ride, kidID)] = true
			}
		}
	}
	return isOwnTrip
}

// getAlertStart returns when the ride enters alertWindow. A pick-up enters it with the same day's
// drop-off, so that one event gives one alert.
func (ride Ride) getAlertStart() time.Time {
	arrival := carpool.GetVenueTime(store.DirectionTo, ride.event)
	if ride.direction == store.DirectionFrom && ride.event.EndAt.Sub(arrival) > 12*time.Hour {
		return ride.event.EndAt.Add(-alertWindow)
	}
	return arrival.Add(-alertWindow)
}

// GetAlertTimeAfterEdit omits alertDelay where it would put the alert off until the next morning.
func GetAlertTimeAfterEdit(user store.User, now time.Time) time.Time {
	alertTime := now.Add(alertDelay)
	if alertTime.Before(ResolveLocalHour(user, GetLocalDate(user, now), lastAlertHour)) {
		return alertTime
	}
	return now
}

// GetNextAlertTime returns when one of rides next enters alertWindow, or the next morning if that is sooner.
func (r Recipient) GetNextAlertTime(rides []Ride, now time.Time) time.Time {
	today := GetLocalDate(r.User, now)
	nextTime := ResolveLocalHour(r.User, today, firstAlertHour)
	if !nextTime.After(now) {
		nextTime = ResolveLocalHour(r.User, today.AddDate(0, 0, 1), firstAlertHour)
	}
	for _, ride := range rides {
		if start := ride.getAlertStart(); start.After(now) {
			nextTime = getEarliest(nextTime, start)
		}
	}
	return nextTime
}

// ComposeAlert returns the alert for those of rides that are within alertWindow. It returns nil if
// there is none, and at night.
func (r Recipient) ComposeAlert(rides []Ride, now time.Time) *Message {
	var dueRides []Ride
	var rideKeys []string
	for _, ride := range rides {
		if !ride.getAlertStart().After(now) {
			dueRides = append(dueRides, ride)
			rideKeys = append(rideKeys, ride.GetKey())
		}
	}
	today := GetLocalDate(r.User, now)
	dayStart, dayEnd := ResolveLocalHour(r.User, today, firstAlertHour), ResolveLocalHour(r.User, today, lastAlertHour)
	if len(dueRides) == 0 || now.Before(dayStart) || !now.Before(dayEnd) {
		return nil
	}

	firstRide, lastRide := dueRides[0], dueRides[len(dueRides)-1]
	alert := &Message{
		Kind:       store.NotificationKindNeedsDriver,
		RefID:      firstRide.event.ID,
		Title:      fmt.Sprintf("%d rides aren’t settled yet", len(dueRides)),
		Body:       formatList(dueRides, maxAlertLines, r.formatUnsettledRide),
		TargetType: store.NotificationTargetHub,
		SendAt:     now,
		ExpiresAt:  getEarliest(lastRide.getDeadline(), dayEnd),
		RideKeys:   rideKeys,
	}
	if len(dueRides) == 1 {
		alert.Title, alert.Body = formatRideName(firstRide)+" isn’t settled yet", r.formatUnsettledRide(firstRide)
		alert.TargetType, alert.TargetID = store.NotificationTargetEvent, &firstRide.event.ID
	}
	return alert
}
