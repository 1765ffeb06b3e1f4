package notifications_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

// startWithRotation returns two drivers, who each got 100 drives.
func startWithRotation(t *testing.T) []*testserver.Client {
	f := startCircle(t)
	rule := JSON{"weekdays": []int{1, 2, 3, 4, 5}, "until": "2027-07-30"}
	eventID := createPractice(f, "2027-03-15 17:00", JSON{"recurrenceRule": rule})
	f.Guardian.CreateRow(fmt.Sprintf("/circles/%s/rotations", f.CircleID), JSON{
		"seriesId": f.Guardian.SyncRows().GetEvent(eventID).SeriesID,
		"drivers":  []JSON{{"userId": f.Member.UserID}, {"userId": f.Organizer.UserID}},
	})
	return []*testserver.Client{f.Member, f.Organizer}
}

func TestRotationGivesEachDriverOneMessage(t *testing.T) {
	t.Parallel()

	for _, driver := range startWithRotation(t) {
		require.Equal(t, []string{"Soccer practice: 100 new drives for you"}, listTitles(listNotices(driver)))
	}
}

func TestRotationGivesEachDriveAReminder(t *testing.T) {
	t.Parallel()

	for _, driver := range startWithRotation(t) {
		require.Len(t, driver.ListNotifications("drive_reminder"), 100)
	}
}
