package testserver

import (
	"fmt"
	"maps"
	"strings"
	"testing"

	"github.com/google/uuid"

	"thirdrow/server/api"
)

// SignIn signs in with an emailed code.
func (s *Server) SignIn(email string) *Client {
	client := s.NewClient()
	client.Post("/auth/code", JSON{"email": email}).RequireSuccess()
	var result api.SignInResult
	client.Post("/auth/verify", JSON{"email": email, "code": s.Mailer.GetSignInCode(email), "timeZone": TimeZone}).
		RequireSuccess().DecodeJSON(&result)
	client.UserID, client.Email, client.Token = result.User.ID, email, result.Token
	return client
}

// SignUp creates a named user. "Dana" gets the address dana@example.com.
func (s *Server) SignUp(displayName string) *Client {
	client := s.SignIn(strings.ToLower(strings.ReplaceAll(displayName, " ", ".")) + "@example.com")
	client.Patch("/me", JSON{"displayName": displayName}).RequireSuccess()
	return client
}

// CreateRow posts fields with a new id, and returns the id.
func (c *Client) CreateRow(path string, fields JSON) uuid.UUID {
	c.Server.T.Helper()
	id := uuid.New()
	c.Post(path, MergeJSON(fields, JSON{"id": id})).RequireSuccess()
	return id
}

// MergeJSON returns a copy of defaults with overrides applied.
func MergeJSON(defaults, overrides JSON) JSON {
	merged := JSON{}
	maps.Copy(merged, defaults)
	maps.Copy(merged, overrides)
	return merged
}

// CreateCircle creates a circle that the client organizes.
func (c *Client) CreateCircle(name string) uuid.UUID {
	return c.CreateRow("/circles", JSON{"name": name, "timeZone": TimeZone})
}

// AddMember has member join one of the client's circles, and returns member.
func (c *Client) AddMember(circleID uuid.UUID, member *Client) *Client {
	member.Post("/circles/join", JSON{"inviteCode": c.SyncRows().GetCircle(circleID).InviteCode}).RequireSuccess()
	return member
}

// CreateKid adds a kid whose guardian is the client.
func (c *Client) CreateKid(circleID uuid.UUID, name string) uuid.UUID {
	return c.CreateRow(fmt.Sprintf("/circles/%s/kids", circleID), JSON{"name": name, "color": "#2F6FDE"})
}

// CreateStandIn adds a stand-in.
func (c *Client) CreateStandIn(circleID uuid.UUID, name string) uuid.UUID {
	return c.CreateRow(fmt.Sprintf("/circles/%s/stand-in-drivers", circleID), JSON{"name": name, "phone": "+13125550142"})
}

// RemoveMember removes member from the circle. A client leaves by removing itself.
func (c *Client) RemoveMember(circleID uuid.UUID, member *Client) Response {
	return c.Delete(fmt.Sprintf("/circles/%s/members/%s", circleID, member.UserID))
}

// Circle is the usual fixture: "Northside", with one kid and tomorrow's practice, whose drives are open.
type Circle struct {
	*Server
	CircleID uuid.UUID
	// Organizer (Olga) created the circle. Guardian (Dana) joined first, and added the kid (Maya) and
	// the event. Member (Sam) has no role.
	Organizer, Guardian, Member *Client

	KidID, EventID, ToSlotID, FromSlotID uuid.UUID
}

// StartWithCircle starts a server that holds a Circle.
func StartWithCircle(t testing.TB, options ...Option) Circle {
	t.Helper()
	f := Circle{Server: Start(t, options...)}
	f.Organizer = f.SignUp("Olga")
	f.CircleID = f.Organizer.CreateCircle("Northside")
	f.Guardian = f.SignUpMember("Dana")
	f.Member = f.SignUpMember("Sam")
	f.KidID = f.Guardian.CreateKid(f.CircleID, "Maya")
	f.EventID = f.Guardian.CreateEvent(f.CircleID, JSON{"kidIds": []uuid.UUID{f.KidID}})

	rows := f.Guardian.SyncRows()
	f.ToSlotID = rows.ListSlots(f.EventID, api.DirectionTo)[0].ID
	f.FromSlotID = rows.ListSlots(f.EventID, api.DirectionFrom)[0].ID
	return f
}

// SignUpMember adds another member.
func (f Circle) SignUpMember(displayName string) *Client {
	return f.Organizer.AddMember(f.CircleID, f.SignUp(displayName))
}
