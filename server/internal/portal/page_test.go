package portal_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/internal/app"
	"thirdrow/server/internal/config"
	"thirdrow/server/test/testserver"
)

func TestThePageShowsTheSheetAndNothingElseOfTheCircle(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	f.Guardian.Patch(f.SheetPath, JSON{"note": "No nuts, please.", "slots": testserver.BuildWeeklySlots(1)}).RequireSuccess()
	f.Member.ClaimSlot(f.SlotID, nil).RequireSuccess()
	f.Clock.Advance(time.Second)
	claimSlot(f, f.NewBrowser(), "Tom")

	text := f.NewBrowser().OpenPage(f.PortalPath).GetText()

	require.Equal(t, "Game-day snacks · Otters U10 Otters U10 Game-day snacks Your name From the organizer No nuts, please. "+
		"Mar 13 Orange slices Sat · Sam, Tom Full Mar 20 Snacks and drinks Sat · 2 left Claim Thirdrow · Every kid has a ride.", text)
}

func TestAReturningBrowserSeesItsNameAndClaim(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	browser := f.NewBrowser()
	claimSlot(f, browser, "Zoë; Lee")

	response := browser.OpenPage(f.PortalPath)

	response.RequirePage(http.StatusOK, "Sat · You · 1 left Release Add to calendar")
	require.Contains(t, response.Body, `name="guestName" value="Zoë; Lee"`)
}

func TestAForwardedAddressConfirmsNothing(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	claimSlot(f, f.NewBrowser(), "Tom")

	response := f.NewBrowser().OpenPage(f.PortalPath + "?slot=" + f.SlotID.String())

	response.RequirePage(http.StatusOK, "Game-day snacks Your name")
}

func TestNamesShowAsTyped(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	f.SaveSlots(testserver.BuildSignupSlot(JSON{"id": f.SlotID, "needed": 4})).RequireSuccess()

	for name, expectedHTML := range map[string]string{
		`<b>"Tom" & Jo</b>`:     "<bdi>&lt;b&gt;&#34;Tom&#34; &amp; Jo&lt;/b&gt;</bdi>",
		"Aiko 👩\u200d👧":         "<bdi>Aiko 👩\u200d👧</bdi>",
		"ليلى":                  "<bdi>ليلى</bdi>",
		strings.Repeat("🍊", 40): "<bdi>" + strings.Repeat("🍊", 40) + "</bdi>",
	} {
		claimSlot(f, f.NewBrowser(), name)

		require.Contains(t, f.NewBrowser().OpenPage(f.PortalPath).Body, expectedHTML)
	}
}

func TestAPastSlotIsListedApartWithItsFormerMember(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	f.Member.ClaimSlot(f.SlotID, nil).RequireSuccess()
	f.Clock.Set(testserver.ParseLocalTime("2027-03-14 00:00"))
	f.Member.Delete("/me").RequireSuccess()

	f.NewBrowser().OpenPage(f.PortalPath).RequirePage(http.StatusOK, "Earlier slots (1) Mar 13 Orange slices Sat · Former member Closed")
}

func TestASlotIsOpenUntilItsLocalDayEnds(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	f.Clock.Set(testserver.ParseLocalTime("2027-03-13 23:59"))

	f.NewBrowser().OpenPage(f.PortalPath).RequirePage(http.StatusOK, "Sat · 2 left Claim")
}

func TestTheSlotOfACancelledGameCannotBeClaimed(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	feedID := uuid.New()
	uploadGame := func(properties ...string) {
		game := testserver.BuildFeedEvent("a", "Game vs Lions", "2027-03-20 09:00", properties...)
		f.Guardian.UploadFeed(f.CircleID, feedID, []uuid.UUID{f.KidID}, testserver.BuildCalendar(game)).RequireSuccess()
	}
	uploadGame()
	f.Guardian.Post(f.SheetPath+"/season-import", JSON{"feedId": feedID, "label": "Snacks", "needed": 1}).RequireSuccess()
	uploadGame("STATUS:CANCELLED")
	f.SlotID = testserver.FindRow(t, f.Member.SyncRows().SignupSlots, func(slot api.SignupSlot) bool { return slot.Cancelled }).ID

	claimSlot(f, f.NewBrowser(), "Tom").RequirePage(http.StatusConflict, "Mar 20 Snacks Sat Cancelled")
}

func TestAFinishedSheetShowsItsClaimsWithoutControls(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	f.Member.ClaimSlot(f.SlotID, nil).RequireSuccess()
	f.Guardian.CloseSheet(f.SheetID).RequireSuccess()

	response := f.NewBrowser().OpenPage(f.PortalPath)

	response.RequirePage(http.StatusOK, "This sheet is finished. Thanks, everyone! Mar 13 Orange slices Sat · Sam Closed")
	require.NotRegexp(t, `<button|<input`, response.Body)
}

func TestADraftShowsNothingOfItsSheet(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Guardian.CreateSheet(f.Guardian.CreateTeam(f.CircleID))

	response := f.NewBrowser().OpenPage("/portal/" + f.Guardian.SyncRows().SignupSheets[0].PortalToken)

	response.RequirePage(http.StatusNotFound, "This sheet isn’t open yet")
	require.NotContains(t, response.Body, "snacks")
}

func TestARegeneratedLinkReplacesTheOldOne(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	browser := f.NewBrowser()
	claimSlot(f, browser, "Tom")

	var link api.PortalLink
	f.Guardian.Post(f.SheetPath+"/link", nil).RequireSuccess().DecodeJSON(&link)

	browser.OpenPage(f.PortalPath).RequirePage(http.StatusNotFound, "This link was replaced")
	claimSlot(f, f.NewBrowser(), "Aiko").RequirePage(http.StatusNotFound, "This link was replaced")
	browser.OpenPage("/portal/"+link.PortalToken).RequirePage(http.StatusOK, "You · 1 left Release")
}

func TestAnUnknownLinkGetsAPage(t *testing.T) {
	t.Parallel()
	browser := testserver.Start(t).NewBrowser()

	for _, token := range []string{strings.Repeat("0", 32), "cut-short", "%00%ff"} {
		browser.OpenPage("/portal/"+token).RequirePage(http.StatusNotFound, "This link doesn’t work")
	}
}

func TestOpeningAFormAddressClaimsNothing(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)

	response := f.NewBrowser().OpenPage(f.PortalPath + "/claim?guestName=Tom&slotId=" + f.SlotID.String())

	response.RequirePage(http.StatusOK, "Sat · 2 left Claim")
}

func TestThePageIsPrivate(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)

	header := f.NewBrowser().OpenPage(f.PortalPath).Header

	require.Equal(t, "no-store", header.Get("Cache-Control"))
	require.Equal(t, "noindex", header.Get("X-Robots-Tag"))
	require.Equal(t, "same-origin", header.Get("Referrer-Policy"))
}

func TestThePageAllowsNoScript(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)

	header := f.NewBrowser().OpenPage(f.PortalPath).Header

	require.Contains(t, header.Get("Content-Security-Policy"), "default-src 'none'")
}

func TestThePageSetsAProtectedCookie(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t, func(settings *config.Config, _ *app.Adapters) { settings.PublicURL = "https://thirdrow.example" })

	cookie := f.NewBrowser().OpenPage(f.PortalPath).Header.Get("Set-Cookie")

	require.Regexp(t, `^guestDeviceKey=\w{32}; Path=/portal; Max-Age=31536000; HttpOnly; Secure; SameSite=Lax$`, cookie)
}
