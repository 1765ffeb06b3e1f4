package faults_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"

	"github.com/stretchr/testify/assert"

	"thirdrow/server/internal/linktoken"
	"thirdrow/server/test/testserver"
)

// guest is a browser without an account. Each of its claims has a new name, which identifies it.
type guest struct {
	browser *testserver.Client
	// claimedNames holds the names of the acknowledged claims.
	claimedNames map[string]bool
	releaseCount int
}

func (c *cluster) createGuest() guest {
	return guest{
		browser:      c.NewClient().WithHeader("Cookie", "guestDeviceKey="+linktoken.Generate()),
		claimedNames: map[string]bool{},
	}
}

// submitPortalForm posts to the portal page of the slot's sheet, and reports whether the write was acknowledged.
func (d *device) submitPortalForm(action string, slotID any, fields url.Values) bool {
	sheet := d.getCircleRow("signupSheets", d.getCircleRow("signupSlots", slotID)["sheetId"])
	path := fmt.Sprintf("/portal/%v/%s", sheet["portalToken"], action)
	response := d.guest.browser.SendBody(http.MethodPost, path, "application/x-www-form-urlencoded", strings.NewReader(fields.Encode()))
	return d.recordResponse(http.MethodPost, path, response)
}

func (d *device) claimSlotInPortal() {
	slotID, name := d.chooseRow("signupSlots")["id"].(string), d.generateText()
	if d.submitPortalForm("claim", slotID, url.Values{"slotId": {slotID}, "guestName": {name}}) {
		d.guest.claimedNames[name] = true
	}
}

func (d *device) releaseClaimInPortal() {
	claim := d.chooseMatchingRow("claims", func(row JSON) bool { return d.guest.claimedNames[fmt.Sprint(row["guestName"])] })
	if d.submitPortalForm("release", claim["slotId"], url.Values{"claimId": {claim["id"].(string)}}) {
		d.recordDeletion(claim)
		d.guest.releaseCount++
	}
}

// checkPortalClaims takes the absentIDs of all devices.
func (d *device) checkPortalClaims(absentIDs map[string]bool) {
	claimCountsByName := map[string]int{}
	for _, claim := range d.cache.GetRows().Claims {
		claimCountsByName[claim.GuestName.GetOrEmpty()]++
	}
	for name := range d.guest.claimedNames {
		if !absentIDs[name] {
			assert.Equal(d.Server.T, 1, claimCountsByName[name], "the acknowledged claim of guest %q was lost or doubled", name)
		}
	}
}
