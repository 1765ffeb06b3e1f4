package faults_test

import (
	"flag"
	"maps"
	"math/rand/v2"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

var (
	operationCount = flag.Int("operations", 600, "the number of writes in the random workload")
	seed           = flag.Uint64("seed", 1, "fixes the workload's kinds of writes and faults, but not their timing or the servers' ids")
)

const (
	operationsPerPoll  = 3
	operationsPerCheck = 10 * operationsPerPoll
	operationsPerFault = 50
	// With this period, faults coincide with both exits and joins.
	operationsPerMembershipChange = 40
)

func TestRandomWorkloadWithFaultsKeepsEveryAcknowledgedWrite(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	devices := []*device{c.createDevice(c.organizer, 0)}
	for _, name := range []string{"Dana", "Sam", "Priya"} {
		devices = append(devices, c.createDevice(c.organizer.AddMember(c.circleID, c.SignUp(name)), len(devices)))
	}
	network := unreliableNetwork{cluster: c, random: newRandom(len(devices))}
	c.routeRequests(network.forwardRequest)
	changer := &membershipChanger{cluster: c, devices: devices, random: newRandom(len(devices) + 1), endedMembershipIDs: map[string]bool{}}

	faultCount := c.runDevices(devices, changer)

	absentIDs := maps.Clone(changer.endedMembershipIDs)
	var acknowledgedCount, portalClaimCount, portalReleaseCount int
	for _, d := range devices {
		maps.Copy(absentIDs, d.absentIDs)
		acknowledgedCount += d.acknowledgedCount
		portalClaimCount += len(d.guest.claimedNames)
		portalReleaseCount += d.guest.releaseCount
	}
	for _, d := range devices {
		d.waitForConvergence()
		d.checkAcknowledgedWrites(absentIDs)
		d.checkPortalClaims(absentIDs)
		checkInvariants(t, d.cache.GetRows())
		assert.Equal(t, devices[0].cache.RowsByScopeID[c.circleID], d.cache.RowsByScopeID[c.circleID])
	}
	require.Greater(t, acknowledgedCount, *operationCount/3)
	require.Positive(t, portalClaimCount)
	t.Logf("acknowledgedCount=%d faultCount=%d failedAttemptCount=%d", acknowledgedCount, faultCount, c.failureCount.Load())
	t.Logf("exitCount=%d removalCount=%d portalClaimCount=%d portalReleaseCount=%d",
		len(changer.endedMembershipIDs), changer.removalCount, portalClaimCount, portalReleaseCount)
}

func newRandom(streamIndex int) *rand.Rand {
	return rand.New(rand.NewPCG(*seed, uint64(streamIndex)))
}

func (c *cluster) createDevice(client *testserver.Client, index int) *device {
	d := &device{
		Client: client, circleID: c.circleID, random: newRandom(index), cache: client.NewSyncCache(), guest: c.createGuest(),
		packingListID: client.CreateRow("/packing-lists", JSON{"title": "Soccer bag", "items": []JSON{}}),
		expectedRows:  map[testserver.RowKey]expectedRow{}, absentIDs: map[string]bool{},
	}
	d.membershipID.Store(new(uuid.New()))
	c.addKidsAndSheet(client)
	return d
}

// addKidsAndSheet gives a new member the rows that most writes need. An exit deletes or transfers them.
func (c *cluster) addKidsAndSheet(member *testserver.Client) {
	member.CreateKid(c.circleID, "Maya")
	member.CreateKid(c.circleID, "Leo")
	member.PublishSheet(member.CreateSheet(member.CreateTeam(c.circleID), buildSignupSlot("Snacks")))
}

// runDevices injects the faults in turn and changes the membership while the devices write. It
// returns the number of faults, once every user is a member again.
func (c *cluster) runDevices(devices []*device, changer *membershipChanger) int {
	faults := []func(){
		func() { c.restartProcess(0) },
		c.dropDatabaseConnections,
		func() { c.restartProcess(1) },
		func() { c.smtp.isStopped.Store(!c.smtp.isStopped.Load()) },
	}
	completions := make(chan struct{})
	var group sync.WaitGroup
	for _, d := range devices {
		group.Go(func() { d.runOperations(*operationCount/len(devices), completions) })
	}
	go func() {
		group.Wait()
		close(completions)
	}()

	var membershipChange sync.WaitGroup
	completedCount, faultCount := 0, 0
	for range completions {
		completedCount++
		if completedCount%operationsPerMembershipChange == 0 {
			membershipChange.Wait()
			membershipChange.Go(changer.changeMembership)
		}
		if completedCount%operationsPerFault == 0 {
			faults[faultCount%len(faults)]()
			faultCount++
		}
	}
	membershipChange.Wait()
	if changer.formerMember != nil {
		changer.rejoinCircle()
	}
	return faultCount
}

func (c *cluster) restartProcess(index int) {
	c.processes[index].Load().killProcess()
	c.startProcess(index)
}

func (d *device) runOperations(count int, completions chan<- struct{}) {
	for index := range count {
		if index%operationsPerPoll == 0 {
			d.cache.PollAllPages()
		}
		if index%operationsPerCheck == 0 {
			checkInvariants(d.Server.T, d.cache.GetRows())
		}
		operations[d.random.IntN(len(operations))](d)
		completions <- struct{}{}
	}
}

// waitForConvergence returns when the cache that the polls built equals a snapshot and holds the
// right reminders. Until then, jobs are still storing notifications.
func (d *device) waitForConvergence() {
	require.EventuallyWithT(d.Server.T, func(t *assert.CollectT) {
		checkReminders(t, d.cache.PollAllPages().GetRows(), d.UserID)
		assert.Equal(t, d.NewSyncCache().PollAllPages().RowsByScopeID, d.cache.RowsByScopeID)
	}, waitTimeout, time.Second)
}
