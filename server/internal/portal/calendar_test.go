package portal_test

import (
	"net/http"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

func TestTheCalendarHoldsTheClaimWithAnAlarmTheEveningBefore(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	browser := f.NewBrowser()
	claimSlot(f, browser, "Tom")

	lines := browser.OpenPage(f.PortalPath + "/calendar.ics").ListCalendarLines()

	require.Subset(t, lines, []string{
		"SUMMARY:Orange slices for Otters U10", "DTSTART;VALUE=DATE:20270313", "DTEND;VALUE=DATE:20270314", "TRIGGER:-PT360M",
	})
}

func TestTheCalendarOmitsTheClaimsOfOtherBrowsers(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)
	claimSlot(f, f.NewBrowser(), "Tom").RequireSuccess()

	f.NewBrowser().OpenPage(f.PortalPath+"/calendar.ics").RequirePage(http.StatusNotFound, "Nothing to add yet")
}

func getCalendarWithLabel(t *testing.T, label string) testserver.Response {
	f := testserver.StartWithSheet(t)
	f.SaveSlots(testserver.BuildSignupSlot(JSON{"id": f.SlotID, "label": label})).RequireSuccess()
	browser := f.NewBrowser()
	claimSlot(f, browser, "Tom")
	return browser.OpenPage(f.PortalPath + "/calendar.ics").RequireSuccess()
}

func TestALabelStaysTextInTheCalendar(t *testing.T) {
	t.Parallel()
	response := getCalendarWithLabel(t, "Chips, dip; a\\b\r\nEND:VEVENT\x07!")

	require.Contains(t, response.ListCalendarLines(), `SUMMARY:Chips\, dip\; a\\b\nEND:VEVENT ! for Otters U10`)
}

func TestCalendarLinesFoldBetweenCharactersAt75Bytes(t *testing.T) {
	t.Parallel()
	response := getCalendarWithLabel(t, strings.Repeat("🍊", 60))

	for line := range strings.SplitSeq(response.Body, "\r\n") {
		require.LessOrEqual(t, len(line), 75)
		require.True(t, utf8.ValidString(line), line)
	}
}
