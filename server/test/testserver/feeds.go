package testserver

import (
	"bytes"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// BuildCalendar returns an iCalendar body that holds the given events and calendar properties.
func BuildCalendar(parts ...string) string {
	return strings.Join(slices.Concat([]string{"BEGIN:VCALENDAR", "VERSION:2.0"}, parts, []string{"END:VCALENDAR", ""}), "\r\n")
}

// BuildFeedEvent returns a VEVENT that starts at "2027-03-13 09:00" in TimeZone. It has no end unless
// properties gives one.
func BuildFeedEvent(uid, title, localStart string, properties ...string) string {
	start := fmt.Sprintf("DTSTART;TZID=%s:%s", TimeZone, ParseLocalTime(localStart).Format("20060102T150405"))
	lines := slices.Concat([]string{"BEGIN:VEVENT", "UID:" + uid, "SUMMARY:" + title, start}, properties, []string{"END:VEVENT"})
	return strings.Join(lines, "\r\n")
}

// UploadFeed imports calendar without a job. A feedID that was uploaded before updates that feed.
func (c *Client) UploadFeed(circleID, feedID uuid.UUID, kidIDs []uuid.UUID, calendar string) Response {
	fields := url.Values{"id": {feedID.String()}, "color": {"#2F6FDE"}, "kidIds": uuid.UUIDs(kidIDs).Strings()}
	return c.PostFeedForm(circleID, fields, "schedule.ics", calendar)
}

// PostFeedForm sends the fields and the file as they are.
func (c *Client) PostFeedForm(circleID uuid.UUID, fields url.Values, fileName, fileBody string) Response {
	t := c.Server.T
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, values := range fields {
		for _, value := range values {
			require.NoError(t, form.WriteField(name, value))
		}
	}
	file, err := form.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = io.WriteString(file, fileBody)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return c.SendBody(http.MethodPost, fmt.Sprintf("/circles/%s/feed-uploads", circleID), form.FormDataContentType(), &body)
}
