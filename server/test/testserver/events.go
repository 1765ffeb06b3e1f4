package testserver

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/api"
)

// BuildTimes returns an event's start and end, from the form "2027-03-09 17:00".
func BuildTimes(localStart, localEnd string) JSON {
	return JSON{"start": ParseLocalTime(localStart), "end": ParseLocalTime(localEnd)}
}

// BuildPracticeTimes is BuildTimes for an event of 90 minutes.
func BuildPracticeTimes(localStart string) JSON {
	start := ParseLocalTime(localStart)
	return JSON{"start": start, "end": start.Add(90 * time.Minute)}
}

// BuildEvent returns the body of "Soccer practice", tomorrow from 17:00 to 18:30, with overrides applied.
func BuildEvent(overrides JSON) JSON {
	return MergeJSON(JSON{
		"id": uuid.New(), "title": "Soccer practice", "type": "practice", "kidIds": []uuid.UUID{},
		"start": ParseLocalTime("2027-03-09 17:00"), "end": ParseLocalTime("2027-03-09 18:30"), "timeZone": TimeZone,
	}, overrides)
}

// CreateEvent posts BuildEvent(overrides).
func (c *Client) CreateEvent(circleID uuid.UUID, overrides JSON) uuid.UUID {
	return c.CreateRow(fmt.Sprintf("/circles/%s/events", circleID), BuildEvent(overrides))
}

// UpdateEvent changes the fields of one event.
func (c *Client) UpdateEvent(eventID uuid.UUID, fields JSON) Response {
	return c.Patch(fmt.Sprintf("/events/%s", eventID), fields)
}

// DeleteEvent deletes one event.
func (c *Client) DeleteEvent(eventID uuid.UUID) Response {
	return c.Delete(fmt.Sprintf("/events/%s", eventID))
}

// GetSlotID returns the id of the event's first car in a direction.
func (c *Client) GetSlotID(eventID uuid.UUID, direction api.Direction) uuid.UUID {
	return c.SyncRows().ListSlots(eventID, direction)[0].ID
}

// TakeSlot taps "Take it".
func (c *Client) TakeSlot(slotID uuid.UUID) Response {
	return c.Post(fmt.Sprintf("/drive-slots/%s/take", slotID), JSON{})
}

// AssignSlot assigns a driver. expectedDriverId is null unless fields sets it.
func (c *Client) AssignSlot(slotID uuid.UUID, fields JSON) Response {
	return c.Post(fmt.Sprintf("/drive-slots/%s/assign", slotID), MergeJSON(JSON{"expectedDriverId": nil}, fields))
}

// AnswerAssignment answers "I'll drive" or "I can't" for the driver.
func (c *Client) AnswerAssignment(slotID, driverID uuid.UUID, isAccepted bool) Response {
	return c.Post(fmt.Sprintf("/drive-slots/%s/answer", slotID), JSON{"isAccepted": isAccepted, "expectedDriverId": driverID})
}

// SetRide puts the kid in the car that fields names, or in none.
func (c *Client) SetRide(eventID uuid.UUID, direction api.Direction, kidID uuid.UUID, fields JSON) Response {
	return c.Put(fmt.Sprintf("/events/%s/directions/%s/rides/%s", eventID, direction, kidID), fields)
}

// RequestCoverage returns the id of the new coverage request.
func (c *Client) RequestCoverage(slotID uuid.UUID, fields JSON) uuid.UUID {
	return c.CreateRow(fmt.Sprintf("/drive-slots/%s/coverage", slotID), fields)
}
