package notifications_test

import (
	"context"
	"errors"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/internal/app"
	"thirdrow/server/internal/config"
	"thirdrow/server/internal/push"
	"thirdrow/server/internal/store"
	"thirdrow/server/test/testserver"
)

var errGatewayDown = errors.New("gateway is down")

func TestOutageLeavesTheRowUnsentUntilARetrySucceeds(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)
	f.PushGateway.SetScheduleError(errGatewayDown)
	f.DeliverNotificationsAt("2027-03-09 15:25")
	require.True(t, getDriveReminder(t, f.Member).SentAt.IsNull())

	f.PushGateway.SetScheduleError(nil)
	f.DeliverNotificationsAt("2027-03-09 15:26")

	require.Len(t, f.Member.ListPushItems("drive_reminder"), 1)
	require.Equal(t, "2027-03-09 15:26", testserver.FormatLocalTime(getDriveReminder(t, f.Member).SentAt.MustGet()))
}

func TestRetriesEndAtDeparture(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)
	f.PushGateway.SetScheduleError(errGatewayDown)
	f.DeliverNotificationsAt("2027-03-09 15:25")

	f.PushGateway.SetScheduleError(nil)
	f.DeliverNotificationsAt("2027-03-09 16:25")

	require.Empty(t, f.Member.ListPushItems("drive_reminder"))
}

func TestRetriesOfACoverageRequestEndWhenItIsCovered(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	f.PushGateway.SetScheduleError(errGatewayDown)
	acceptCoverage(f.Organizer, f.Guardian.RequestCoverage(f.ToSlotID, JSON{}))
	f.WaitForJobs()

	f.PushGateway.SetScheduleError(nil)
	f.DeliverNotificationsAt("2027-03-08 09:01")

	require.Empty(t, listNotices(f.Member))
}

func TestRestartAcrossADueTimeLosesNoReminder(t *testing.T) {
	t.Parallel()
	f := startWithReminder(t)
	require.NoError(t, f.App.JobClient.Stop(t.Context()))
	f.Clock.Set(testserver.ParseLocalTime("2027-03-09 15:40"))

	f.StartReplica().StartJobs()

	f.WaitUntil(func() bool { return len(f.PushGateway.ListItems(f.Member.Email)) > 0 })
	require.Equal(t, []string{"2027-03-09 15:25"}, listSendTimes(f.Member.ListPushItems("drive_reminder")))
}

func TestNoticesThatWaitedForARestartArriveInTheOrderOfTheirWrites(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	for _, title := range []string{"A", "B", "C", "D", "E"} {
		f.Organizer.UpdateEvent(f.EventID, JSON{"title": title}).RequireSuccess()
	}

	f.StartJobs()

	expectedTitles := []string{"A has changed", "B has changed", "C has changed", "D has changed", "E has changed"}
	require.Equal(t, expectedTitles, listTitles(listNotices(f.Guardian)))
}

func TestTwoServersSendEachRowOnce(t *testing.T) {
	t.Parallel()
	f := startCircle(t)
	replica := f.StartReplica()
	replica.StartJobs()
	for range 30 {
		createPractice(f, "2027-03-10 17:00", nil)
	}
	rows := f.Guardian.SyncRows()
	for _, event := range rows.Events[1:] {
		f.Guardian.TakeSlot(rows.ListSlots(event.ID, api.DirectionTo)[0].ID).RequireSuccess()
	}
	f.WaitForJobs()

	f.Clock.Set(testserver.ParseLocalTime("2027-03-10 15:25"))
	var group sync.WaitGroup
	for _, server := range []*testserver.Server{f.Server, replica} {
		group.Go(func() { assert.NoError(t, server.App.Notifications.RunDueWork(t.Context())) })
	}
	group.Wait()

	items, distinctIDs := f.Guardian.ListPushItems("drive_reminder"), map[uuid.UUID]bool{}
	for _, item := range items {
		distinctIDs[item.ID] = true
	}
	require.Len(t, items, 30)
	require.Len(t, distinctIDs, 30)
}

// blockingGateway blocks on messages of one kind, and passes the others on.
type blockingGateway struct {
	push.Gateway
	kind            store.NotificationKind
	blockedMessages chan push.Message
}

func newBlockingGateway(kind store.NotificationKind) *blockingGateway {
	return &blockingGateway{kind: kind, blockedMessages: make(chan push.Message, 100)}
}

func (g *blockingGateway) wrapAdapter(_ *config.Config, adapters *app.Adapters) {
	g.Gateway, adapters.PushGateway = adapters.PushGateway, g
}

func (g *blockingGateway) Schedule(ctx context.Context, message push.Message) error {
	if message.Kind != g.kind {
		return g.Gateway.Schedule(ctx, message)
	}
	g.blockedMessages <- message
	<-ctx.Done()
	return ctx.Err()
}

func TestReminderOfAServerThatStoppedWhileSendingIsSentByAnother(t *testing.T) {
	t.Parallel()
	gateway := newBlockingGateway("drive_reminder")
	f := startWithReminder(t, gateway.wrapAdapter)
	f.Clock.Set(testserver.ParseLocalTime("2027-03-09 15:25"))
	f.WaitUntil(func() bool { return len(gateway.blockedMessages) > 0 })
	require.NoError(t, f.App.JobClient.StopAndCancel(t.Context()))

	f.Clock.Advance(30 * time.Second)
	require.NoError(t, f.StartReplica().App.Notifications.RunDueWork(t.Context()))

	require.Equal(t, []string{"2027-03-09 15:25"}, listSendTimes(f.PushGateway.ListItems(f.Member.Email)))
}

func TestReminderIsNotHeldBehindOverviews(t *testing.T) {
	t.Parallel()
	gateway := newBlockingGateway("weekly_overview")
	f := startWithReminder(t, gateway.wrapAdapter)
	f.Guardian.UpdateEvent(f.EventID, testserver.BuildPracticeTimes("2027-03-14 20:00")).RequireSuccess()
	f.WaitForJobs()
	f.Clock.Set(testserver.ParseLocalTime("2027-03-14 18:00"))
	f.WaitUntil(func() bool { return len(gateway.blockedMessages) == 3 })

	f.Clock.Set(testserver.ParseLocalTime("2027-03-14 18:25"))

	f.WaitUntil(func() bool {
		return slices.Contains(listSendTimes(f.PushGateway.ListItems(f.Member.Email)), "2027-03-14 18:25")
	})
	require.Len(t, gateway.blockedMessages, 3, "the first attempts at the overviews have not ended")
}
