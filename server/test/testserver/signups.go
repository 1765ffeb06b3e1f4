package testserver

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/api"
)

// CreateTeam adds "Otters U10", which the client owns.
func (c *Client) CreateTeam(circleID uuid.UUID) uuid.UUID {
	return c.CreateRow(fmt.Sprintf("/circles/%s/teams", circleID), JSON{"name": "Otters U10"})
}

// BuildSignupSlot returns "Orange slices" for two on Saturday, March 13, with overrides applied.
func BuildSignupSlot(overrides JSON) JSON {
	return MergeJSON(JSON{"id": uuid.New(), "date": "2027-03-13", "label": "Orange slices", "needed": 2}, overrides)
}

// CreateSheet adds the draft "Game-day snacks".
func (c *Client) CreateSheet(teamID uuid.UUID, slots ...JSON) uuid.UUID {
	return c.CreateRow(fmt.Sprintf("/teams/%s/sheets", teamID), JSON{"title": "Game-day snacks", "slots": append([]JSON{}, slots...)})
}

// PublishSheet returns the path of the sheet's portal page.
func (c *Client) PublishSheet(sheetID uuid.UUID) string {
	var link api.PortalLink
	c.Post(fmt.Sprintf("/sheets/%s/publish", sheetID), JSON{}).RequireSuccess().DecodeJSON(&link)
	return "/portal/" + link.PortalToken
}

// CloseSheet taps "Close".
func (c *Client) CloseSheet(sheetID uuid.UUID) Response {
	return c.Post(fmt.Sprintf("/sheets/%s/close", sheetID), JSON{})
}

// ClaimSlot claims for the client, unless fields names a member or a guest.
func (c *Client) ClaimSlot(slotID uuid.UUID, fields JSON) Response {
	return c.Post(fmt.Sprintf("/signup-slots/%s/claims", slotID), MergeJSON(JSON{"id": uuid.New()}, fields))
}

// Sheet is a Circle in which Guardian owns a team with a published sheet of one BuildSignupSlot.
type Sheet struct {
	Circle
	TeamID, SheetID, SlotID uuid.UUID
	SheetPath, PortalPath   string
}

// StartWithSheet starts a server that holds a Sheet.
func StartWithSheet(t testing.TB, options ...Option) Sheet {
	t.Helper()
	f := Sheet{Circle: StartWithCircle(t, options...), SlotID: uuid.New()}
	f.TeamID = f.Guardian.CreateTeam(f.CircleID)
	f.SheetID = f.Guardian.CreateSheet(f.TeamID, BuildSignupSlot(JSON{"id": f.SlotID}))
	f.SheetPath = fmt.Sprintf("/sheets/%s", f.SheetID)
	f.PortalPath = f.Guardian.PublishSheet(f.SheetID)
	return f
}

// SaveSlots adds or replaces slots as the team's owner.
func (f Sheet) SaveSlots(slots ...JSON) Response {
	return f.Guardian.Patch(f.SheetPath, JSON{"slots": slots})
}

// BuildWeeklySlots returns slotCount slots on the Saturdays after March 13.
func BuildWeeklySlots(slotCount int) []JSON {
	slots := make([]JSON, slotCount)
	for index := range slots {
		date := ParseLocalTime("2027-03-20 12:00").AddDate(0, 0, 7*index)
		slots[index] = BuildSignupSlot(JSON{"date": date.Format(time.DateOnly), "label": "Snacks and drinks"})
	}
	return slots
}

// ListClaims returns the circle's claims as the app sees them.
func (f Sheet) ListClaims() []api.Claim {
	return f.Organizer.SyncRows().Claims
}
