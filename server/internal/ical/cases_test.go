package ical_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"thirdrow/server/internal/ical"
	"thirdrow/server/internal/timezone"
)

type feedCase struct {
	Description            string
	DefaultTimeZone        string
	WindowStart, WindowEnd time.Time
	Events                 []caseEvent
	Error                  bool
}

type caseEvent struct {
	Title, Start, End, Location string
	AllDay, Cancelled           bool
}

func TestParseGivesTheExpectedResultForEachCase(t *testing.T) {
	t.Parallel()
	for _, path := range listCasePaths(t) {
		t.Run(filepath.Base(path), func(t *testing.T) {
			t.Parallel()
			var expected feedCase
			require.NoError(t, json.Unmarshal(readFile(t, strings.TrimSuffix(path, ".ics")+".expected.json"), &expected))
			location, err := timezone.Load(expected.DefaultTimeZone)
			require.NoError(t, err)
			options := ical.Options{DefaultTimeZone: location, WindowStart: expected.WindowStart, WindowEnd: expected.WindowEnd}

			calendar, err := ical.Parse(t.Context(), readFile(t, path), options)

			require.Equal(t, expected.Error, err != nil, "error: %v", err)
			require.Empty(t, calendar.UnreadableEvents)
			require.ElementsMatch(t, expected.Events, convertToCaseEvents(calendar), expected.Description)
		})
	}
}

func convertToCaseEvents(calendar ical.Calendar) []caseEvent {
	events := make([]caseEvent, len(calendar.Occurrences))
	for index, occurrence := range calendar.Occurrences {
		start, end := occurrence.Start.UTC().Format(time.RFC3339), occurrence.End.UTC().Format(time.RFC3339)
		if occurrence.IsAllDay {
			start, end = occurrence.Start.Format(time.DateOnly), occurrence.End.Format(time.DateOnly)
		}
		events[index] = caseEvent{occurrence.Title, start, end, occurrence.Location, occurrence.IsAllDay, occurrence.IsCancelled}
	}
	return events
}

func listCasePaths(tb testing.TB) []string {
	tb.Helper()
	paths, err := filepath.Glob("testdata/*.ics")
	require.NoError(tb, err)
	require.NotEmpty(tb, paths)
	return paths
}

func readFile(tb testing.TB, path string) []byte {
	tb.Helper()
	content, err := os.ReadFile(path)
	require.NoError(tb, err)
	return content
}
