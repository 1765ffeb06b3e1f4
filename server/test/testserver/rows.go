package testserver

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
)

// Rows is everything that a user can read. Events are ordered by start and drive slots by position;
// the other rows are in no order.
type Rows struct {
	api.SyncChanges
	t testing.TB
}

// SyncRows returns a fresh snapshot.
func (c *Client) SyncRows() Rows {
	return c.NewSyncCache().PollAllPages().GetRows()
}

// FindRow returns the first row that matches, or fails the test.
func FindRow[Row any](t testing.TB, rows []Row, isMatch func(Row) bool) Row {
	t.Helper()
	index := slices.IndexFunc(rows, isMatch)
	require.GreaterOrEqual(t, index, 0, "none of %d rows matches", len(rows))
	return rows[index]
}

// GetCircle returns the circle with the id.
func (rows Rows) GetCircle(circleID uuid.UUID) api.Circle {
	return FindRow(rows.t, rows.Circles, func(circle api.Circle) bool { return circle.ID == circleID })
}

// GetMember returns the user's first membership.
func (rows Rows) GetMember(userID uuid.UUID) api.Member {
	return FindRow(rows.t, rows.Members, func(member api.Member) bool { return member.UserID == userID })
}

// GetKid returns the kid with the id.
func (rows Rows) GetKid(kidID uuid.UUID) api.Kid {
	return FindRow(rows.t, rows.Kids, func(kid api.Kid) bool { return kid.ID == kidID })
}

// GetEvent returns the event with the id.
func (rows Rows) GetEvent(eventID uuid.UUID) api.Event {
	return FindRow(rows.t, rows.Events, func(event api.Event) bool { return event.ID == eventID })
}

// GetSlot returns the drive slot with the id.
func (rows Rows) GetSlot(slotID uuid.UUID) api.DriveSlot {
	return FindRow(rows.t, rows.DriveSlots, func(slot api.DriveSlot) bool { return slot.ID == slotID })
}

// ListSlots returns the cars of one direction of an event.
func (rows Rows) ListSlots(eventID uuid.UUID, direction api.Direction) []api.DriveSlot {
	var slots []api.DriveSlot
	for index := range rows.DriveSlots {
		if slot := &rows.DriveSlots[index]; slot.EventID == eventID && slot.Direction == direction {
			slots = append(slots, *slot)
		}
	}
	return slots
}

// ListEventStarts returns each event's start in TimeZone.
func (rows Rows) ListEventStarts() []string {
	var starts []string
	for _, event := range rows.Events {
		starts = append(starts, FormatLocalTime(event.Start))
	}
	return starts
}
