package testserver

import (
	"slices"

	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/dev/fakes"
	"thirdrow/server/internal/store"
)

// DeliverDueNotifications returns when every message that is due has been attempted. It needs StartJobs.
func (s *Server) DeliverDueNotifications() {
	s.T.Helper()
	s.WaitForJobs()
	// The second run sends what a periodic scan was still storing during the first.
	for range 2 {
		require.NoError(s.T, s.App.Notifications.RunDueWork(s.T.Context()))
		s.WaitForJobs()
	}
}

// DeliverNotificationsAt lets earlier writes' jobs finish, moves the clock to "2027-03-09 15:25", and delivers.
func (s *Server) DeliverNotificationsAt(localTime string) {
	s.T.Helper()
	s.WaitForJobs()
	s.Clock.Set(ParseLocalTime(localTime))
	s.DeliverDueNotifications()
}

// ListNotifications waits for jobs, and returns the user's synced rows of a kind by sendAt.
func (c *Client) ListNotifications(kind api.NotificationKind) []api.Notification {
	c.Server.WaitForJobs()
	rows := slices.DeleteFunc(c.SyncRows().Notifications, func(row api.Notification) bool { return row.Kind != kind })
	slices.SortFunc(rows, func(a, b api.Notification) int { return a.SendAt.Compare(b.SendAt) })
	return rows
}

// ListPushItems waits for jobs, and returns what the gateway got for the user of the given kinds, in order.
func (c *Client) ListPushItems(kinds ...store.NotificationKind) []fakes.PushItem {
	c.Server.WaitForJobs()
	return slices.DeleteFunc(c.Server.PushGateway.ListItems(c.Email), func(item fakes.PushItem) bool {
		return !slices.Contains(kinds, item.Kind)
	})
}
