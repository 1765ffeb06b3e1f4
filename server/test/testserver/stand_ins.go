package testserver

import (
	"fmt"
	"html"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"

	"thirdrow/server/api"
)

var hiddenFieldPattern = regexp.MustCompile(`<input type="hidden" name="([^"]*)" value="([^"]*)">`)

// StandIn is a Circle in which Member has given tomorrow's drop-off to the stand-in Grandma Jo.
type StandIn struct {
	Circle
	StandInID   uuid.UUID
	StandInPath string
}

// StartWithStandIn starts a server that holds a StandIn.
func StartWithStandIn(t testing.TB) StandIn {
	t.Helper()
	f := StandIn{Circle: StartWithCircle(t)}
	f.StandInID = f.Member.CreateStandIn(f.CircleID, "Grandma Jo")
	f.StandInPath = fmt.Sprintf("/stand-in-drivers/%s", f.StandInID)
	f.AssignStandIn(f.ToSlotID)
	return f
}

// AssignStandIn has Member give an open drive to the stand-in.
func (f StandIn) AssignStandIn(slotID uuid.UUID) {
	f.Member.AssignSlot(slotID, JSON{"standInDriverId": f.StandInID}).RequireSuccess()
}

// GetPagePath returns the path of the stand-in's current link.
func (f StandIn) GetPagePath() string {
	isMatch := func(standIn api.StandInDriver) bool { return standIn.ID == f.StandInID }
	return strings.TrimPrefix(FindRow(f.T, f.Organizer.SyncRows().StandInDrivers, isMatch).LinkURL, f.URL)
}

// LoadConfirmationForm opens the stand-in's page, and returns what the button of its first form would submit.
func (f StandIn) LoadConfirmationForm() url.Values {
	formHTML, _, _ := strings.Cut(f.NewBrowser().OpenPage(f.GetPagePath()).Body, "</form>")
	fields := url.Values{"isAccepted": {"true"}}
	for _, match := range hiddenFieldPattern.FindAllStringSubmatch(formHTML, -1) {
		fields.Add(match[1], html.UnescapeString(match[2]))
	}
	return fields
}

// SubmitAnswer posts a form of the stand-in's page.
func (f StandIn) SubmitAnswer(fields url.Values) Response {
	return f.NewBrowser().SubmitForm(f.GetPagePath()+"/answer", fields)
}

// MoveEvent has Guardian start the 90-minute practice at localStart.
func (f StandIn) MoveEvent(localStart string) {
	f.Guardian.UpdateEvent(f.EventID, BuildPracticeTimes(localStart)).RequireSuccess()
}
