package portal_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

type JSON = testserver.JSON

func claimSlot(f testserver.Sheet, browser *testserver.Browser, guestName string) testserver.Response {
	return browser.SubmitForm(f.PortalPath+"/claim", url.Values{"slotId": {f.SlotID.String()}, "guestName": {guestName}})
}

func releaseClaim(f testserver.Sheet, browser *testserver.Browser, claimID uuid.UUID) testserver.Response {
	return browser.SubmitForm(fmt.Sprintf("%s/release?slot=%s", f.PortalPath, f.SlotID), url.Values{"claimId": {claimID.String()}})
}

func TestAGuestClaimReachesTheNextPoll(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	cache := f.Member.NewSyncCache().PollAllPages()

	claimSlot(f, f.NewBrowser(), "Tom").RequirePage(http.StatusOK, "You’re down for March 13. Thanks!")

	require.Equal(t, "Tom", cache.PollAllPages().GetRows().Claims[0].GuestName.MustGet())
}

func TestAFullSlotAnswersWithAPageThatKeepsTheName(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	claimSlot(f, f.NewBrowser(), "Aiko")
	claimSlot(f, f.NewBrowser(), "Ben")

	response := claimSlot(f, f.NewBrowser(), "Tom")

	response.RequirePage(http.StatusConflict, "Slot just filled")
	require.Contains(t, response.Body, `name="guestName" value="Tom"`)
}

func TestFiftySimultaneousGuestsLeaveTwoClaims(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)

	countsByStatus := testserver.CountConcurrentStatuses(50, func(index int) testserver.Response {
		return claimSlot(f, f.NewBrowser(), fmt.Sprint("Guest ", index))
	})

	require.Equal(t, map[int]int{http.StatusOK: 2, http.StatusConflict: 48}, countsByStatus)
	require.Len(t, f.ListClaims(), 2)
}

func TestADoubleTapMakesOneClaim(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	browser := f.NewBrowser()
	browser.OpenPage(f.PortalPath)

	countsByStatus := testserver.CountConcurrentStatuses(2, func(int) testserver.Response { return claimSlot(f, browser, "Tom") })

	require.Equal(t, map[int]int{http.StatusOK: 2}, countsByStatus)
	require.Len(t, f.ListClaims(), 1)
}

func TestABrowserReleasesItsClaimEvenWithADoubleTap(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	browser := f.NewBrowser()
	claimSlot(f, browser, "Tom")
	claimID := f.ListClaims()[0].ID

	releaseClaim(f, browser, claimID)
	releaseClaim(f, browser, claimID).RequirePage(http.StatusOK, "Your slot on March 13 is released.")

	require.Empty(t, f.ListClaims())
}

func TestABrowserCannotReleaseTheClaimsOfOthers(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	claimSlot(f, f.NewBrowser(), "Tom")
	f.Member.ClaimSlot(f.SlotID, nil).RequireSuccess()

	for _, claim := range f.ListClaims() {
		releaseClaim(f, f.NewBrowser(), claim.ID).RequirePage(http.StatusForbidden, "That claim was made from another browser.")
	}

	require.Len(t, f.ListClaims(), 2)
}

func TestAFinishedSheetRefusesGuestWrites(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	browser := f.NewBrowser()
	claimSlot(f, browser, "Tom")
	f.Guardian.CloseSheet(f.SheetID).RequireSuccess()

	claimSlot(f, f.NewBrowser(), "Aiko").RequirePage(http.StatusConflict, "This sheet is finished, so it can’t be changed.")
	releaseClaim(f, browser, f.ListClaims()[0].ID).RequirePage(http.StatusConflict, "This sheet is finished, so it can’t be changed.")
}

func TestALinkClaimsOnlyOnItsOwnSheet(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	f.PortalPath = f.Guardian.PublishSheet(f.Guardian.CreateSheet(f.TeamID))

	claimSlot(f, f.NewBrowser(), "Tom").RequirePage(http.StatusNotFound, "That slot is no longer on this sheet.")
}

func TestAnUnusableNameIsRefusedBesideItsField(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)

	for name, expectedMessage := range map[string]string{
		"":                      "Your name Type your name, then tap Claim.",
		"\t \u200b":             "Your name Type your name, then tap Claim.",
		strings.Repeat("é", 41): "Your name Your name can have at most 40 characters.",
	} {
		claimSlot(f, f.NewBrowser(), name).RequirePage(http.StatusBadRequest, expectedMessage)
	}
}

func TestANameIsStoredWithoutStrayCharacters(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)

	claimSlot(f, f.NewBrowser(), "  Tom \r\n\x00 Lee\xff ")

	require.Equal(t, "Tom Lee", f.ListClaims()[0].GuestName.MustGet())
}

func TestAFormFromAnotherSiteIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	form := strings.NewReader("guestName=Tom&slotId=" + f.SlotID.String())

	response := f.NewClient().WithHeader("Sec-Fetch-Site", "cross-site").
		SendBody(http.MethodPost, f.PortalPath+"/claim", "application/x-www-form-urlencoded", form)

	response.RequirePage(http.StatusForbidden, "That came from another website")
	require.Empty(t, f.ListClaims())
}

func TestOneAddressGets150WritesAMinuteOnASheet(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	browser := f.NewBrowser()
	for range 150 {
		claimSlot(f, browser, "Tom").RequireSuccess()
	}

	claimSlot(f, browser, "Tom").RequirePage(http.StatusTooManyRequests, "Too many tries.")

	f.Clock.Advance(time.Minute)
	claimSlot(f, browser, "Tom").RequireSuccess()
}
