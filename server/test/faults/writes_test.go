package faults_test

import (
	"fmt"
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

// createEventWithFault calls injectFault when the write has inserted the event but not its drives.
func (c *cluster) createEventWithFault(injectFault func(writer *process)) testserver.Response {
	responses := make(chan testserver.Response, 1)
	postEvent := func() {
		defer close(responses)
		responses <- c.organizer.Post(fmt.Sprintf("/circles/%s/events", c.circleID), testserver.BuildEvent(nil))
	}
	c.interruptWrite("drive_slots", func() { go postEvent() }, func() { injectFault(c.getProcess(c.attemptCount.Load())) })
	return <-responses
}

func (c *cluster) requireOneCompleteEvent() {
	rows := c.organizer.SyncRows()
	require.Len(c.T, rows.Events, 1)
	require.Len(c.T, rows.DriveSlots, 2)
}

func TestWriteIsAppliedOnceAfterItsServerIsKilled(t *testing.T) {
	c := startCluster(t)

	c.createEventWithFault((*process).killProcess).RequireSuccess()

	c.requireOneCompleteEvent()
}

func TestWriteIsAppliedOnceAfterItsDatabaseConnectionIsDropped(t *testing.T) {
	c := startCluster(t)

	c.createEventWithFault(func(*process) { c.dropDatabaseConnections() }).RequireSuccess()

	c.requireOneCompleteEvent()
}

func TestFrozenServerLosesItsLockOnTheCircle(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	renameCircle := recordedRequest{http.MethodPatch, "/circles/" + c.circleID.String(), http.Header{
		"Authorization": {"Bearer " + c.organizer.Token}, "Content-Type": {"application/json"},
	}, []byte(`{"name": "Southside"}`)}
	frozenServer := c.processes[1].Load()
	c.interruptWrite("circles",
		func() { go sendRequest(frozenServer, renameCircle) },
		func() { require.NoError(t, frozenServer.command.Process.Signal(syscall.SIGSTOP)) })

	waitUntil(t, func() bool { return sendRequest(c.leader, renameCircle).status == http.StatusNoContent })
}

func TestShutdownFinishesTheRequestInFlight(t *testing.T) {
	c := startCluster(t)
	var stoppedServer *process

	response := c.createEventWithFault(func(writer *process) {
		stoppedServer = writer
		require.NoError(t, writer.command.Process.Signal(syscall.SIGTERM))
		waitUntil(t, func() bool {
			return sendRequest(writer, recordedRequest{uri: "/healthz"}).status == http.StatusBadGateway
		})
	})

	response.RequireSuccess()
	require.Zero(t, c.failureCount.Load())
	require.NoError(t, stoppedServer.command.Wait())
}
