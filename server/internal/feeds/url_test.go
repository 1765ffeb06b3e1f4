package feeds

import (
	"encoding/base64"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestNormalizeURLAcceptsLinksAsPasted(t *testing.T) {
	t.Parallel()
	const (
		googleID  = "otters@group.calendar.google.com"
		googleURL = "https://calendar.google.com/calendar/ical/otters%40group.calendar.google.com/public/basic.ics"
		google    = "https://calendar.google.com/calendar/"
	)
	for _, testCase := range []struct{ text, expected string }{
		{"  https://team.example/A.ics?Key=B \r\n", "https://team.example/A.ics?Key=B"},
		{"Webcal://Team.Example/a.ics#top", "webcal://team.example/a.ics"},
		{"webcals://team.example:8443/a.ics", "https://team.example:8443/a.ics"},
		{"team.example/a.ics", "https://team.example/a.ics"},
		{"\u00a0<https://team.example/\r\na.ics>\u200b", "https://team.example/a.ics"},
		{"http://team.example/U10 Otters.ics?team=U10 Otters", "http://team.example/U10%20Otters.ics?team=U10%20Otters"},
		{"https://team.example/feed?cid=12", "https://team.example/feed?cid=12"},
		{google + "u/0?cid=" + base64.RawStdEncoding.EncodeToString([]byte(googleID)), googleURL},
		{google + "r?cid=" + base64.URLEncoding.EncodeToString([]byte(googleID)), googleURL},
		{google + "render?cid=" + googleID, googleURL},
		{google + "embed?src=otters%40group.calendar.google.com&ctz=America%2FChicago", googleURL},
		{google + "r?cid=webcal://team.example/a.ics", "webcal://team.example/a.ics"},
		{"www.google.com/calendar/render?cid=https%3A%2F%2Fteam.example%2Fa.ics%3Fkey%3D1", "https://team.example/a.ics?key=1"},
		{googleURL, googleURL},
	} {
		link, err := normalizeURL(testCase.text)

		require.NoError(t, err, testCase.text)
		require.Equal(t, testCase.expected, link.String())
	}
}

func TestNormalizeURLRejectsOtherText(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"otters", "our team calendar", "https://", "coach@team.example", "mailto:coach@team.example",
		"ftp://team.example/a.ics", "file:///a.ics", "https://%ff.example/", "https://calendar.google.com/calendar?cid=otters",
	} {
		_, err := normalizeURL(text)

		require.ErrorIs(t, err, errInvalidURL, text)
	}
}
