package notifications_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

func TestRemovedDriverOfAPastDropOffIsNotToldOfTheNewPickUpTime(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()
	f.Clock.Set(testserver.ParseLocalTime("2027-03-09 17:30"))
	f.Organizer.RemoveMember(f.CircleID, f.Member).RequireSuccess()
	f.StartJobs()

	f.Guardian.Patch(fmt.Sprintf("/events/%s", f.EventID), testserver.JSON{"end": testserver.ParseLocalTime("2027-03-09 20:00")}).RequireSuccess()

	require.Empty(t, f.Member.ListNotifications(api.NotificationKindScheduleChanged))
}

func TestNewGuardianIsAlertedOnTheSameDay(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.StartJobs()
	f.DeliverNotificationsAt("2027-03-09 09:00")

	f.Guardian.Patch(fmt.Sprintf("/kids/%s", f.KidID), testserver.JSON{"guardianUserIds": []any{f.Guardian.UserID, f.Member.UserID}}).RequireSuccess()
	f.DeliverNotificationsAt("2027-03-09 09:05")

	require.Len(t, f.Member.ListNotifications(api.NotificationKindNeedsDriver), 1)
}
