package faults_test

import (
	"math/rand/v2"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

// membershipChanger takes members out of the circle and back in, one at a time, while their devices keep writing.
type membershipChanger struct {
	*cluster
	devices []*device
	random  *rand.Rand

	// formerMember is nil while every device's user is a member.
	formerMember *device
	// endedMembershipIDs holds the past values of each device's membershipID.
	endedMembershipIDs map[string]bool
	removalCount       int
}

func (m *membershipChanger) changeMembership() {
	if m.formerMember == nil {
		m.endMembership()
	} else {
		m.rejoinCircle()
	}
}

// endMembership has a member leave, or has the organizer remove one.
func (m *membershipChanger) endMembership() {
	member := m.devices[m.random.IntN(len(m.devices))]
	actor := member
	if m.random.IntN(2) == 0 {
		actor = m.findOrganizer()
	}
	actor.RemoveMember(m.circleID, member.Client).RequireSuccess()

	m.formerMember = member
	m.endedMembershipIDs[member.membershipID.Swap(new(uuid.New())).String()] = true
	if actor != member {
		m.removalCount++
	}
}

// rejoinCircle checks the invariants first, because rejoining hides a row that still names the former member.
func (m *membershipChanger) rejoinCircle() {
	rows := m.findOrganizer().SyncRows()
	require.Len(m.T, rows.Members, len(m.devices)-1)
	checkInvariants(m.T, rows)

	m.formerMember.Post("/circles/join", JSON{"inviteCode": rows.GetCircle(m.circleID).InviteCode}).RequireSuccess()
	m.addKidsAndSheet(m.formerMember.Client)
	m.formerMember = nil
}

func (m *membershipChanger) findOrganizer() *device {
	var ownerID uuid.UUID
	require.NoError(m.T, m.Pool.QueryRow(m.T.Context(), "select owner_id from circles where id = $1", m.circleID).Scan(&ownerID))
	return testserver.FindRow(m.T, m.devices, func(d *device) bool { return d.UserID == ownerID })
}
