package signups_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

type JSON = testserver.JSON

func TestOnlyTheTeamOwnerAndTheOrganizerManageASheet(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	stranger := f.SignUp("Eve")
	// Each action runs on a new published sheet, on which a guest holds claimID.
	type target struct {
		path            string
		slotID, claimID uuid.UUID
	}
	createTarget := func() target {
		slotID := uuid.New()
		sheetID := f.Guardian.CreateSheet(f.TeamID, testserver.BuildSignupSlot(JSON{"id": slotID}))
		f.Guardian.PublishSheet(sheetID)
		claimID := f.Guardian.CreateRow(fmt.Sprintf("/signup-slots/%s/claims", slotID), JSON{"guestName": "Tom"})
		return target{fmt.Sprintf("/sheets/%s", sheetID), slotID, claimID}
	}
	feedID := uuid.New()
	f.Guardian.UploadFeed(f.CircleID, feedID, []uuid.UUID{f.KidID}, testserver.BuildCalendar(buildGame("a", "03-20 09:00"))).
		RequireSuccess()

	for name, send := range map[string]func(*testserver.Client, target) testserver.Response{
		"create": func(c *testserver.Client, _ target) testserver.Response {
			return c.Post(fmt.Sprintf("/teams/%s/sheets", f.TeamID), JSON{"id": uuid.New(), "title": "Potluck", "slots": []JSON{}})
		},
		"edit": func(c *testserver.Client, s target) testserver.Response {
			return c.Patch(s.path, JSON{"title": "Fruit"})
		},
		"delete":     func(c *testserver.Client, s target) testserver.Response { return c.Delete(s.path) },
		"publish":    func(c *testserver.Client, s target) testserver.Response { return c.Post(s.path+"/publish", nil) },
		"regenerate": func(c *testserver.Client, s target) testserver.Response { return c.Post(s.path+"/link", nil) },
		"close":      func(c *testserver.Client, s target) testserver.Response { return c.Post(s.path+"/close", nil) },
		"import": func(c *testserver.Client, s target) testserver.Response {
			return c.Post(s.path+"/season-import", JSON{"feedId": feedID, "label": "Snacks", "needed": 1})
		},
		"add a guest": func(c *testserver.Client, s target) testserver.Response {
			return c.ClaimSlot(s.slotID, JSON{"guestName": "Aiko"})
		},
		"add a member": func(c *testserver.Client, s target) testserver.Response {
			return c.ClaimSlot(s.slotID, JSON{"claimantUserId": f.Organizer.UserID})
		},
		"remove a claim": func(c *testserver.Client, s target) testserver.Response {
			return c.Delete(fmt.Sprintf("/claims/%s", s.claimID))
		},
	} {
		require.Less(t, send(f.Guardian, createTarget()).Status, http.StatusMultipleChoices, name)
		require.Less(t, send(f.Organizer, createTarget()).Status, http.StatusMultipleChoices, name)
		require.Equal(t, http.StatusForbidden, send(f.Member, createTarget()).Status, name)
		require.Equal(t, http.StatusNotFound, send(stranger, createTarget()).Status, name)
	}
}

func TestAStrangerCannotCreateATeam(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	response := f.SignUp("Eve").Post(fmt.Sprintf("/circles/%s/teams", f.CircleID), JSON{"id": uuid.New(), "name": "Otters"})

	response.RequireError(http.StatusNotFound, "not_found")
}

func TestPublishingAgainKeepsTheLink(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)

	var link api.PortalLink
	f.Guardian.Post(f.SheetPath+"/publish", nil).RequireSuccess().DecodeJSON(&link)

	require.Equal(t, f.URL+f.PortalPath, link.PortalURL)
}

func TestADraftCannotBeClosed(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)

	f.Guardian.CloseSheet(f.Guardian.CreateSheet(f.TeamID)).RequireError(http.StatusConflict, "sheet_not_published")
}

func TestAFinishedSheetRefusesEveryChange(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	f.Member.ClaimSlot(f.SlotID, nil).RequireSuccess()
	f.Guardian.CloseSheet(f.SheetID).RequireSuccess()

	for _, response := range []testserver.Response{
		f.Guardian.Patch(f.SheetPath, JSON{"title": "Fruit"}),
		f.Guardian.Post(f.SheetPath+"/publish", nil),
		f.Guardian.ClaimSlot(f.SlotID, nil),
		f.Member.Delete(fmt.Sprintf("/claims/%s", f.ListClaims()[0].ID)),
	} {
		response.RequireError(http.StatusConflict, "sheet_finished")
	}
}

func TestAnEditKeepsTheSlotsThatItDoesNotName(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)

	f.SaveSlots(testserver.BuildWeeklySlots(1)...).RequireSuccess()

	require.Equal(t, []string{"03-13", "03-20"}, describeSlots(f))
}

func TestNeededCannotDropBelowTheClaims(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	f.Member.ClaimSlot(f.SlotID, nil).RequireSuccess()
	f.Guardian.ClaimSlot(f.SlotID, nil).RequireSuccess()

	response := f.SaveSlots(testserver.BuildSignupSlot(JSON{"id": f.SlotID, "needed": 1}))

	body := response.RequireError(http.StatusConflict, "needed_below_claims")
	require.Equal(t, "2 people have claimed “Orange slices” on March 13. Remove a claim first.", body.Message)
}

func TestASheetHoldsAtMost500Slots(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	f.SaveSlots(testserver.BuildWeeklySlots(499)...).RequireSuccess()

	f.SaveSlots(testserver.BuildSignupSlot(nil)).RequireError(http.StatusConflict, "limit_exceeded")
}

func TestAnEditCannotReachTheSlotsOfAnotherSheet(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	ownSheetPath := fmt.Sprintf("/sheets/%s", f.Member.CreateSheet(f.Member.CreateTeam(f.CircleID)))
	foreignSlot := testserver.BuildSignupSlot(JSON{"id": f.SlotID, "date": "2027-04-01"})

	f.Member.Patch(ownSheetPath, JSON{"slots": []JSON{foreignSlot}}).RequireError(http.StatusConflict, "id_in_use")
	f.Member.Patch(ownSheetPath, JSON{"deletedSlotIds": []uuid.UUID{f.SlotID}}).RequireSuccess()

	require.Equal(t, []string{"03-13"}, describeSlots(f))
}

func TestDeletingASheetDeletesItsClaims(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	f.Member.ClaimSlot(f.SlotID, nil).RequireSuccess()

	f.Guardian.Delete(f.SheetPath).RequireSuccess()

	require.Empty(t, f.ListClaims())
}
