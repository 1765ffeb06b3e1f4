package faults_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

func (c *cluster) waitForOrganizerMail(subjectPart string) {
	c.T.Helper()
	waitUntil(c.T, func() bool { return c.smtp.hasMessage(c.organizer.Email, subjectPart) })
}

func TestNoticeIsDeliveredWhenSMTPReturns(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	dana := c.SignUp("Dana")
	c.smtp.isStopped.Store(true)
	c.organizer.AddMember(c.circleID, dana)
	waitUntil(t, func() bool { return c.smtp.droppedCount.Load() > 0 })

	c.smtp.isStopped.Store(false)

	c.waitForOrganizerMail("Dana joined")
}

func TestReminderIsDeliveredAfterTheLeaderIsKilled(t *testing.T) {
	t.Parallel()
	const reminderLead = (60 + 20 + 15) * time.Minute
	c := startCluster(t)

	c.leader.killProcess()
	sendAt := time.Now().Add(3 * time.Second)
	eventID := c.organizer.CreateEvent(c.circleID, buildEventTimes(sendAt.Add(reminderLead)))
	c.organizer.TakeSlot(c.organizer.GetSlotID(eventID, api.DirectionTo)).RequireSuccess()

	c.waitForOrganizerMail("Leave by")
	require.Positive(t, time.Since(sendAt))
	t.Logf("delay=%s", time.Since(sendAt))
}

// killLeaderInJoinJob kills the leader while its job waits to store the organizer's notice of a join.
func (c *cluster) killLeaderInJoinJob(member *testserver.Client) {
	c.WaitForJobs()
	c.processes[1].Load().killProcess() // So that the leader gets the job.
	releaseLock := c.holdLock("select from scopes where id = $1 for update", c.organizer.UserID)
	defer releaseLock()
	c.organizer.AddMember(c.circleID, member)
	waitUntil(c.T, func() bool {
		return c.CountRows("river_job where kind = 'publish_notifications' and state = 'running'") == 1
	})
	c.startProcess(1)
	c.leader.killProcess()
}

func TestNoticeIsDeliveredAfterTheLeaderIsKilledInItsJob(t *testing.T) {
	t.Parallel()
	c := startCluster(t)

	c.killLeaderInJoinJob(c.SignUp("Dana"))
	killedAt := time.Now()

	c.waitForOrganizerMail("Dana joined")
	t.Logf("delay=%s", time.Since(killedAt))
}
