// Package contract_test derives its cases from openapi.yaml, so that no operation or field escapes them.
package contract_test

import (
	"crypto/rand"
	"fmt"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"net/url"
	"path"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/internal/app"
	"thirdrow/server/internal/config"
	"thirdrow/server/test/fakeforecast"
	"thirdrow/server/test/testserver"
)

type JSON = testserver.JSON

var calendar = testserver.BuildCalendar(testserver.BuildFeedEvent("1", "Otters vs Hawks", "2027-03-20 09:00"))

// fixture is a circle with a row of every kind. The owner may send every example.
type fixture struct {
	*testserver.Server
	owner, member *testserver.Client
	// shouldReuseIDs makes the examples give their new rows the ids of existing ones.
	shouldReuseIDs bool

	circleID, kidID, kidOfSecondCircleID, standInID, standInNoticeID        uuid.UUID
	eventID, seriesID, rotationID, coverageID, ownCoverageID                uuid.UUID
	openSlotID, ownSlotID, standInSlotID, uploadedFeedID, linkedFeedID      uuid.UUID
	teamID, sheetID, signupSlotID, spareSignupSlotID, claimID               uuid.UUID
	packingListID, packingItemID, notificationID                            uuid.UUID
	inviteCode, portalToken, standInToken, guestCookie, feedURL, signInCode string
}

func startServer(t *testing.T, options ...testserver.Option) *testserver.Server {
	return testserver.Start(t, append(options, func(settings *config.Config, adapters *app.Adapters) {
		settings.FeedAllowedNetworks = config.Networks{netip.MustParsePrefix("127.0.0.1/32")}
		adapters.ForecastSource = fakeforecast.NewSource(adapters.Now)
	})...)
}

// createFixture adds new users, so that any number of fixtures can share a server.
func createFixture(t *testing.T, server *testserver.Server) fixture {
	_, err := server.Pool.Exec(t.Context(), "delete from rate_limits")
	require.NoError(t, err)
	f := fixture{Server: server, owner: server.SignUp(rand.Text()), member: server.SignUp(rand.Text()), notificationID: uuid.New()}
	f.addPeople()
	f.addDrives()
	f.addFeeds()
	f.addSheet()
	f.packingItemID = uuid.New()
	f.packingListID = f.owner.CreateRow("/packing-lists", JSON{
		"title": "Soccer bag", "items": []JSON{{"id": f.packingItemID, "text": "Cleats"}},
	})
	f.owner.Post("/auth/code", JSON{"email": f.owner.Email}).RequireSuccess()
	f.signInCode = f.Mailer.GetSignInCode(f.owner.Email)

	rows := f.owner.SyncRows()
	f.inviteCode, f.standInToken = rows.GetCircle(f.circleID).InviteCode, path.Base(rows.StandInDrivers[0].LinkURL)
	f.standInNoticeID, f.claimID = rows.StandInNotices[0].ID, rows.Claims[0].ID
	return f
}

func (f *fixture) addPeople() {
	f.circleID = f.owner.CreateCircle("Northside")
	f.owner.AddMember(f.circleID, f.member)
	f.kidID = f.owner.CreateRow(fmt.Sprintf("/circles/%s/kids", f.circleID),
		JSON{"name": "Maya", "color": "#2F6FDE", "guardianUserIds": []any{f.member.UserID}})
	f.kidOfSecondCircleID = f.owner.CreateKid(f.owner.CreateCircle("Swim club"), "Leo")
	f.standInID = f.owner.CreateStandIn(f.circleID, "Grandma Jo")
}

// addDrives adds a series that the two members drive and have asked cover for, and one with a rotation.
func (f *fixture) addDrives() {
	series := JSON{"kidIds": []any{f.kidID}, "recurrenceRule": JSON{"weekdays": []int{2}, "until": "2027-03-09"}}
	f.eventID = f.member.CreateEvent(f.circleID, series)
	rotatedEventID := f.member.CreateEvent(f.circleID, series)
	rows := f.owner.SyncRows()
	f.seriesID = rows.GetEvent(f.eventID).SeriesID.MustGet()
	f.ownSlotID = rows.ListSlots(f.eventID, api.DirectionTo)[0].ID
	memberSlotID := rows.ListSlots(f.eventID, api.DirectionFrom)[0].ID
	f.standInSlotID = rows.ListSlots(rotatedEventID, api.DirectionTo)[0].ID

	f.openSlotID = f.owner.CreateRow(fmt.Sprintf("/events/%s/drive-slots", f.eventID), JSON{"direction": "to"})
	f.owner.TakeSlot(f.ownSlotID).RequireSuccess()
	f.member.TakeSlot(memberSlotID).RequireSuccess()
	f.ownCoverageID = f.owner.RequestCoverage(f.ownSlotID, nil)
	f.coverageID = f.member.RequestCoverage(memberSlotID, nil)
	f.rotationID = f.owner.CreateRow(fmt.Sprintf("/circles/%s/rotations", f.circleID),
		JSON{"seriesId": rows.GetEvent(rotatedEventID).SeriesID, "drivers": []JSON{{"standInDriverId": f.standInID}}})
}

func (f *fixture) addFeeds() {
	feedServer := httptest.NewServer(http.NotFoundHandler())
	f.T.Cleanup(feedServer.Close)
	f.feedURL = feedServer.URL + "/" + rand.Text()
	f.linkedFeedID = f.member.CreateRow(fmt.Sprintf("/circles/%s/feeds", f.circleID),
		JSON{"url": f.feedURL, "kidIds": []any{f.kidID}, "color": "#2F6FDE"})
	f.uploadedFeedID = uuid.New()
	f.member.UploadFeed(f.circleID, f.uploadedFeedID, []uuid.UUID{f.kidID}, calendar).RequireSuccess()
}

func (f *fixture) addSheet() {
	f.teamID, f.signupSlotID, f.spareSignupSlotID = f.member.CreateTeam(f.circleID), uuid.New(), uuid.New()
	f.sheetID = f.member.CreateSheet(f.teamID,
		testserver.BuildSignupSlot(JSON{"id": f.signupSlotID, "needed": 20}), testserver.BuildSignupSlot(JSON{"id": f.spareSignupSlotID}))
	portalPath := f.member.PublishSheet(f.sheetID)
	f.portalToken = path.Base(portalPath)

	browser := f.NewBrowser()
	f.guestCookie, _, _ = strings.Cut(browser.OpenPage(portalPath).Header.Get("Set-Cookie"), ";")
	browser.SubmitForm(portalPath+"/claim", url.Values{"slotId": {f.signupSlotID.String()}, "guestName": {"Pat"}}).RequireSuccess()
}

// chooseNewID returns the id for a new row of the same kind as existingID.
func (f fixture) chooseNewID(existingID uuid.UUID) uuid.UUID {
	if f.shouldReuseIDs {
		return existingID
	}
	return uuid.New()
}

// requireNoChange compares every table but the two in which a refusal is itself recorded.
func (f fixture) requireNoChange(t *testing.T, action func()) {
	t.Helper()
	ignoredTables := []string{"idempotency_keys", "rate_limits"}
	tablesBefore := f.ReadTables(ignoredTables...)
	action()
	require.Equal(t, tablesBefore, f.ReadTables(ignoredTables...))
}
