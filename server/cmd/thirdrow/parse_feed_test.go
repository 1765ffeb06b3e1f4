package main

import (
	"encoding/json"
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/internal/ical"
)

const feedCaseDirectory = "../../internal/ical/testdata/"

func buildParseFeedArguments(finalArguments ...string) []string {
	return append([]string{
		"--time-zone", "America/Chicago", "--from", "2027-03-01T00:00:00Z", "--to", "2027-12-01T00:00:00Z",
	}, finalArguments...)
}

func TestParseFeedPrintsSortedEvents(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"duration", "rrule-wkst", "status-cancelled", "floating-default-time-zone", "empty-calendar"} {
		content, err := os.ReadFile(feedCaseDirectory + name + ".expected.json")
		require.NoError(t, err)
		var expected struct{ Events json.RawMessage }
		require.NoError(t, json.Unmarshal(content, &expected))
		var stdout strings.Builder

		require.NoError(t, runParseFeed(buildParseFeedArguments(feedCaseDirectory+name+".ics"), &stdout))

		require.JSONEq(t, `{"events":`+string(expected.Events)+`}`, stdout.String(), name)
	}
}

func TestParseFeedListsUnreadableEvents(t *testing.T) {
	t.Parallel()
	path := filepath.Join(t.TempDir(), "feed.ics")
	feed := "BEGIN:VCALENDAR\nBEGIN:VEVENT\nUID:final\nSUMMARY:Final\nDTSTART:TBD\nEND:VEVENT\nEND:VCALENDAR\n"
	require.NoError(t, os.WriteFile(path, []byte(feed), 0o600))
	var stdout strings.Builder

	require.NoError(t, runParseFeed(buildParseFeedArguments(path), &stdout))

	require.JSONEq(t, `{"events": [], "unreadableEvents": [
		{"uid": "final", "title": "Final", "cause": "read DTSTART: invalid date or time \"TBD\""}
	]}`, stdout.String())
}

func TestParseFeedFailsWithTheCauseAndPrintsNothing(t *testing.T) {
	t.Parallel()
	var stdout strings.Builder

	err := runParseFeed(buildParseFeedArguments(feedCaseDirectory+"error-html-page.ics"), &stdout)

	require.ErrorIs(t, err, ical.ErrHTMLPage)
	require.Empty(t, stdout.String())
}

func TestParseFeedRejectsInvalidArguments(t *testing.T) {
	t.Parallel()
	testCases := []struct {
		args     []string
		expected string
	}{
		{[]string{"feed.ics"}, "expected --time-zone, --from and --to"},
		{buildParseFeedArguments(), "followed by one FILE"},
		{buildParseFeedArguments("--from", "tomorrow", "feed.ics"), `invalid value "tomorrow" for flag -from`},
		{buildParseFeedArguments("--to", "2027-01-01T00:00:00Z", "feed.ics"), "--to must be after --from"},
		{buildParseFeedArguments("--time-zone", "Local", "feed.ics"), `load time zone "Local"`},
		{buildParseFeedArguments("missing.ics"), "read feed: open missing.ics"},
	}
	for _, testCase := range testCases {
		require.ErrorContains(t, runParseFeed(testCase.args, io.Discard), testCase.expected)
	}
}
