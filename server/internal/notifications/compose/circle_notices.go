package compose

import (
	"fmt"
	"strings"
	"time"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/wording"
	"thirdrow/server/internal/writes"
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

// ComposeDeclinedCoverageNotice tells the requester that nobody is left to answer, and who still has the drive.
func (r Recipient) ComposeDeclinedCoverageNotice(request store.CoverageRequest, plan *carpool.Plan, now time.Time) *Message {
	ride := newRide(plan.Event, plan.FindSlot(request.DriveSlotID))
	status := "It still has no driver."
	if r.isDriverOf(ride.slot) {
		status = "It’s still your drive."
	} else if ride.slot.State != store.DriveStateOpen {
		status = "It’s still " + r.getDriverName(ride.slot) + "’s drive."
	}
	return &Message{
		Kind:       store.NotificationKindCoverageRequested,
		RefID:      request.ID,
		Title:      "Nobody you asked can cover " + formatRideName(ride),
		Body:       r.formatRide(ride) + "\n" + status + " Ask someone else, or assign a stand-in, in Thirdrow.",
		TargetType: store.NotificationTargetEvent,
		TargetID:   &plan.Event.ID,
		SendAt:     now,
		ExpiresAt:  ride.getDeadline().Add(lateDriveGracePeriod),
	}
}

// ComposeOutdatedAgreementNotice tells the recipient how a drive differs from the one that they agreed to.
func (r Recipient) ComposeOutdatedAgreementNotice(agreement writes.OutdatedAgreement, plan *carpool.Plan, now time.Time) *Message {
	ride, expected := newRide(plan.Event, plan.FindSlot(agreement.SlotID)), agreement.Expected
	sentences := []string{r.formatOwnDrive(ride)}
	lastDueAt := ride.getDeadline()
	if expected.HasOutdatedTime(ride.direction, plan.Event) {
		sentences = append(sentences, fmt.Sprintf("It was %s.", r.formatDateTime(*expected.ArriveAt, plan.Event, false)))
		lastDueAt = getLatest(lastDueAt, *expected.ArriveAt)
	}
	if expected.HasOutdatedVenue(plan.Event) {
		sentences = append(sentences, "The location has changed.")
	}
	return &Message{
		Kind:       store.NotificationKindScheduleChanged,
		RefID:      plan.Event.ID,
		Title:      formatRideName(ride) + " moved before your answer arrived",
		Body:       strings.Join(sentences, " ") + "\nThe drive is Unconfirmed. Confirm it again in Thirdrow.",
		TargetType: store.NotificationTargetEvent,
		TargetID:   &plan.Event.ID,
		SendAt:     now,
		ExpiresAt:  lastDueAt.Add(lateDriveGracePeriod),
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
