package compose

import (
	"fmt"
	"time"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/wording"
)

const joinNoticeLifetime = 7 * 24 * time.Hour

// ComposeCoverageRequest asks the recipient to take a drive of plan.
func (r Recipient) ComposeCoverageRequest(request store.CoverageRequest, plan *carpool.Plan) *Message {
	ride := newRide(plan.Event, plan.FindSlot(request.DriveSlotID))
	var note string
	if request.Note != "" {
		note = "“" + request.Note + "”"
	}
	return &Message{
		Kind:       store.NotificationKindCoverageRequested,
		RefID:      request.ID,
		Title:      fmt.Sprintf("%s needs cover for %s", r.getName(request.FromUserID), formatRideName(ride)),
		Body:       wording.JoinNonEmpty("\n", r.formatRide(ride), note, "Can you drive? Answer in Thirdrow."),
		TargetType: store.NotificationTargetEvent,
		TargetID:   &plan.Event.ID,
		SendAt:     request.CreatedAt,
		ExpiresAt:  ride.getDeadline().Add(lateDriveGracePeriod),
	}
}

// ComposeJoinNotice tells the recipient of a new member.
func (r Recipient) ComposeJoinNotice(member store.Member, circle store.Circle) *Message {
	name := r.getName(member.UserID)
	return &Message{
		Kind:       store.NotificationKindMemberJoined,
		RefID:      member.ID,
		Title:      name + " joined " + circle.Name,
		Body:       name + " used the invite code, and can now see the circle’s kids and schedule and take drives.",
		TargetType: store.NotificationTargetCircle,
		TargetID:   &circle.ID,
		SendAt:     member.JoinedAt,
		ExpiresAt:  member.JoinedAt.Add(joinNoticeLifetime),
	}
}
