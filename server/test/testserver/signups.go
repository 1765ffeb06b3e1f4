package testserver

import (
	"fmt"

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
