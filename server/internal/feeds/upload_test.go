package feeds_test

import (
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

func (f *fixture) uploadFile(body string) testserver.Response {
	return f.Guardian.UploadFeed(f.CircleID, f.feedID, []uuid.UUID{f.KidID}, body)
}

func TestUploadingAgainUpdatesEvents(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.uploadFile(buildCalendar(firstGame)).RequireSuccess()
	f.takeFirstDrive()

	f.uploadFile(buildCalendar(buildEvent("first", "Otters vs Herons", "2027-03-14 13:00"))).RequireSuccess()

	require.Equal(t, []string{"2027-03-14 13:00 Otters vs Herons, Sam drives"}, f.describeEvents())
}

func TestUploadWithoutCalendarNameIsNamedAfterFile(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.uploadFile(buildCalendar(firstGame)).RequireSuccess()

	require.Equal(t, "schedule", f.getFeed().Name)
}

func TestUploadRecordsFileName(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.uploadFile(buildCalendar(firstGame)).RequireSuccess()

	require.Equal(t, "schedule.ics", f.getFeed().FileName.MustGet())
}

func TestUploadOfOtherFileTypeCreatesNoFeed(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	body := f.uploadFile("%PDF-1.7\x00\xff").RequireError(http.StatusBadRequest, "invalid_feed")

	require.Equal(t, "That file isn’t a calendar. Choose one whose name ends in .ics.", body.Message)
	require.Empty(t, f.Guardian.SyncRows().ScheduleFeeds)
}

func TestUploadIsLimitedToTenMiB(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	calendar := buildCalendar(firstGame)
	largestFile := calendar + strings.Repeat(" ", 10<<20-len(calendar))

	f.uploadFile(largestFile).RequireSuccess()
	f.uploadFile(largestFile+" ").RequireError(http.StatusRequestEntityTooLarge, "feed_too_large")
}

func TestUploadNamesInvalidField(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	for expectedMessage, overrides := range map[string]url.Values{
		"Please check the id and try again.":      {"id": {"7"}},
		"Please check the color and try again.":   {"color": {"blue"}},
		"Please check the kid ids and try again.": {"kidIds": {"Maya"}},
		"The kid ids can’t be empty.":             {"kidIds": nil},
	} {
		fields := url.Values{"id": {f.feedID.String()}, "color": {"#2F6FDE"}, "kidIds": {f.KidID.String()}}
		maps.Copy(fields, overrides)

		response := f.Guardian.PostFeedForm(f.CircleID, fields, "schedule.ics", buildCalendar(firstGame))

		require.Equal(t, expectedMessage, response.RequireError(http.StatusBadRequest, "invalid_input").Message)
	}
}

func TestUploadRejectsTruncatedForm(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	form := strings.NewReader("--b\r\nContent-Disposition: form-data; name=\"file\"; filename=\"a.ics\"\r\n\r\nBEGIN:VCAL")

	response := f.Guardian.SendBody(http.MethodPost, fmt.Sprintf("/circles/%s/feed-uploads", f.CircleID),
		"multipart/form-data; boundary=b", form)

	require.Contains(t, response.RequireError(http.StatusBadRequest, "invalid_input").Message, "didn’t arrive in one piece")
}

func TestUploadCannotReplaceLink(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame)

	f.uploadFile(buildCalendar(secondGame)).RequireError(http.StatusConflict, "id_in_use")
}

func TestUploadedFeedCannotBeRefreshed(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.uploadFile(buildCalendar(firstGame)).RequireSuccess()

	f.postRefresh(f.Guardian).RequireError(http.StatusConflict, "feed_is_upload")
}
