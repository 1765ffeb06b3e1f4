package seed

import (
	"time"

	"github.com/google/uuid"
)

type signupSlot struct {
	// weekOffset counts Saturdays from the coming one.
	weekOffset int
	label      string
	needed     int
	members    []user
	guestNames []string
}

// seedSignups leaves a published sheet with full, half-full and open slots, and a finished one.
func (c circle) seedSignups() {
	teamPath := "/teams/" + c.dana.createRow(c.path+"/teams", object{"name": "Otters U10"})
	potluckPath := c.addSheet(teamPath, object{
		"title": "Kickoff potluck", "note": "Juniper Park pavilion, after the first practice.",
	}, []signupSlot{
		{-3, "Main dish", 2, []user{c.sam}, []string{"Elena"}},
		{-3, "Salad or side", 3, []user{c.priya}, []string{"Aiko", "Tom"}},
		{-3, "Dessert", 2, []user{c.marcus}, []string{"Ben"}},
		{-3, "Plates and cups", 1, []user{c.dana}, nil},
	})
	c.dana.postJSON(potluckPath+"/close", nil)

	c.addSheet(teamPath, object{"title": "Game-day snacks", "note": "No nuts, please."}, []signupSlot{
		{0, "Orange slices", 2, []user{c.dana, c.priya}, nil},
		{1, "Snacks and drinks", 2, []user{c.marcus}, []string{"Elena"}},
		{2, "Snacks and drinks", 2, nil, []string{"Tom"}},
		{3, "Snacks and drinks", 2, nil, nil},
		{4, "Snacks and drinks", 2, nil, []string{"Aiko", "Ben"}},
		{5, "Tailgate grill", 2, nil, nil},
	})
}

// addSheet publishes a sheet with its claims, and returns its path.
func (c circle) addSheet(teamPath string, fields object, slots []signupSlot) string {
	slotIDs := make([]string, len(slots))
	slotInputs := make([]object, len(slots))
	daysToSaturday := int(time.Saturday - getLocalTime(0, 12, 0).Weekday())
	for index, slot := range slots {
		date := getLocalTime(daysToSaturday+7*slot.weekOffset, 12, 0).Format(time.DateOnly)
		slotIDs[index] = uuid.NewString()
		slotInputs[index] = object{"id": slotIDs[index], "date": date, "label": slot.label, "needed": slot.needed}
	}
	fields["slots"] = slotInputs
	sheetPath := "/sheets/" + c.dana.createRow(teamPath+"/sheets", fields)
	c.dana.postJSON(sheetPath+"/publish", nil)

	for index, slot := range slots {
		claimsPath := "/signup-slots/" + slotIDs[index] + "/claims"
		for _, member := range slot.members {
			member.createRow(claimsPath, object{})
		}
		for _, guestName := range slot.guestNames {
			c.dana.createRow(claimsPath, object{"guestName": guestName})
		}
	}
	return sheetPath
}
