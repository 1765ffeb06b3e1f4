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

// ComposeCoverageRequest asks the recipient to take a drive of plan.
func (r Recipient) ComposeCoverageRequest(request store.CoverageRequest, plan *carpool.Plan) *Message {
	ride := newRide(plan.Event, plan.FindSlot(request.DriveSlotID))
	var note string
	if request.Note != "" {
		note = "“" + request.Note + "”"
	}
	question := "Can you drive?"
	if ride.isOverdue(request.CreatedAt) {
		question = "It " + r.formatDueTime(ride) + ". Can you leave now?"
	}
	return &Message{
		Kind:       store.NotificationKindCoverageRequested,
		RefID:      request.ID,
		Title:      fmt.Sprintf("%s needs cover for %s", r.getName(request.FromUserID), formatRideName(ride)),
		Body:       wording.JoinNonEmpty("\n", r.formatRide(ride), note, question+" Answer in Thirdrow."),
		TargetType: store.NotificationTargetEvent,
		TargetID:   &plan.Event.ID,
		SendAt:     request.CreatedAt,
		ExpiresAt:  ride.getExpiry(),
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
		ExpiresAt:  ride.getExpiry(),
	}
}

// ComposeOutdatedAgreementNotice tells the recipient how a drive differs from the one that they agreed to.
func (r Recipient) ComposeOutdatedAgreementNotice(
	agreement writes.OutdatedAgreement, plan *carpool.Plan, otherDriveCount int, now time.Time,
) *Message {
	ride, expected := newRide(plan.Event, plan.FindSlot(agreement.SlotID)), agreement.Expected
	sentences := []string{r.formatRide(ride), r.formatDepartureSentence(ride, now)}
	lastDueAt, overduePeriod := ride.getDeadline(), ride.getExpiry().Sub(ride.getDeadline())
	if expected.HasOutdatedTime(ride.direction, plan.Event) {
		sentences = append(sentences, fmt.Sprintf("It was %s.", r.formatDateTime(*expected.ArriveAt, plan.Event, false)))
		lastDueAt = getLatest(lastDueAt, *expected.ArriveAt)
	}
	if expected.HasOutdatedVenue(plan.Event) {
		sentences = append(sentences, "The location has changed.")
	}
	closing := "The drive is Unconfirmed. Confirm it again in Thirdrow."
	if otherDriveCount > 0 {
		closing = formatCount(otherDriveCount, "other drive", "other drives") +
			" moved too. They are Unconfirmed. Confirm them again in Thirdrow."
	}
	return &Message{
		Kind:       store.NotificationKindScheduleChanged,
		RefID:      plan.Event.ID,
		Title:      formatRideName(ride) + " moved before your answer arrived",
		Body:       strings.Join(sentences, " ") + "\n" + closing,
		TargetType: store.NotificationTargetEvent,
		TargetID:   &plan.Event.ID,
		SendAt:     now,
		ExpiresAt:  lastDueAt.Add(overduePeriod),
	}
}
