package compose

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/store"
)

const (
	maxNoticeLines     = 4
	joinNoticeLifetime = 7 * 24 * time.Hour
)

// Write is what one action or job changed.
type Write struct {
	// ActorID is uuid.Nil for a guest or a job.
	ActorID uuid.UUID
	Now     time.Time
	// Plans omits the events that are over.
	Plans                []carpool.Change
	CoverageRequests     []store.CoverageRequest
	ClaimantIDsByEventID map[uuid.UUID][]uuid.UUID
	FormerMemberIDs      []uuid.UUID
}

// topic classifies a fact. A notice lists its facts in this order, so that a cancellation is not
// cut off behind new events.
type topic int

const (
	topicCancelled topic = iota
	topicChanged
	topicRestored
	topicAssigned
	topicUnassigned
	topicReopened
	topicDriver
	topicRiders
	topicAdded
)

// summaryFormats holds the title for several facts of one topic.
var summaryFormats = map[topic]string{
	topicCancelled:  "%d events are off the schedule",
	topicChanged:    "%d events changed",
	topicRestored:   "%d events are back on",
	topicAssigned:   "%d new drives for you",
	topicUnassigned: "%d drives are no longer yours",
	topicReopened:   "%d drives need a driver",
	topicDriver:     "%d drives changed hands",
	topicRiders:     "%d drives have different riders",
	topicAdded:      "%d events added",
}

// fact is one change that concerns the recipient.
type fact struct {
	kind  store.NotificationKind
	topic topic
	event store.Event
	// title heads a notice that has no other fact. text is complete without it.
	title     string
	text      string
	expiresAt time.Time

	outdatesReminder  bool
	needsConfirmation bool
}

// ComposeNotice returns the recipient's one message about the write's plans, or nil.
func (r Recipient) ComposeNotice(write Write) *Message {
	facts := r.listFacts(write)
	if len(facts) == 0 {
		return nil
	}
	notice := &Message{
		Kind:       facts[0].kind,
		RefID:      facts[0].event.ID,
		Title:      facts[0].title,
		Body:       facts[0].text,
		TargetType: store.NotificationTargetHub,
		SendAt:     write.Now,
		ExpiresAt:  slices.MaxFunc(facts, func(a, b fact) int { return a.expiresAt.Compare(b.expiresAt) }).expiresAt,
	}
	if len(facts) > 1 {
		notice.Title = formatSummaryTitle(facts)
		notice.Body = formatList(facts, maxNoticeLines, func(f fact) string { return f.text })
	}
	notice.Body = joinNonEmpty("\n", notice.Body, r.formatClosing(write, facts))

	isAboutOneEvent := !slices.ContainsFunc(facts, func(f fact) bool { return f.event.ID != notice.RefID })
	if isAboutOneEvent && r.canOpenEvent(write, notice.RefID) {
		notice.TargetType, notice.TargetID = store.NotificationTargetEvent, &notice.RefID
	}
	return notice
}

func (r Recipient) listFacts(write Write) []fact {
	var facts []fact
	for _, change := range write.Plans {
		facts = append(facts, r.listEventFacts(write, change)...)
		facts = append(facts, r.listDriveFacts(write, change)...)
	}
	facts = slices.DeleteFunc(facts, func(f fact) bool {
		return !r.User.NotifyPrefs.IsEnabled(f.kind) || !f.expiresAt.After(write.Now)
	})
	slices.SortStableFunc(facts, func(a, b fact) int {
		return cmp.Or(cmp.Compare(a.topic, b.topic), a.expiresAt.Compare(b.expiresAt))
	})
	return facts
}

func (r Recipient) canOpenEvent(write Write, eventID uuid.UUID) bool {
	return !slices.Contains(write.FormerMemberIDs, r.User.ID) && slices.ContainsFunc(write.Plans, func(change carpool.Change) bool {
		return change.New != nil && change.New.Event.ID == eventID
	})
}

func formatSummaryTitle(facts []fact) string {
	format := summaryFormats[facts[0].topic]
	if slices.ContainsFunc(facts, func(f fact) bool { return f.topic != facts[0].topic }) {
		format = "%d changes to your schedule"
	}
	title := fmt.Sprintf(format, len(facts))
	if slices.ContainsFunc(facts, func(f fact) bool { return f.event.Title != facts[0].event.Title }) {
		return title
	}
	return facts[0].event.Title + ": " + title
}

// formatClosing says who made the change, and what the recipient should do about it.
func (r Recipient) formatClosing(write Write, facts []fact) string {
	var sentences []string
	if write.ActorID != uuid.Nil && facts[0].kind != store.NotificationKindCoverageAccepted {
		sentences = append(sentences, r.getName(write.ActorID)+" made this change.")
	}
	if slices.ContainsFunc(facts, func(f fact) bool { return f.outdatesReminder }) {
		sentences = append(sentences, "Please ignore any earlier reminder.")
	}
	if slices.ContainsFunc(facts, func(f fact) bool { return f.needsConfirmation }) {
		sentences = append(sentences, "Open Thirdrow to confirm who’s driving.")
	}
	return joinNonEmpty(" ", sentences...)
}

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
		Body:       joinNonEmpty("\n", r.formatRide(ride), note, "Can you drive? Open Thirdrow to answer."),
		TargetType: store.NotificationTargetEvent,
		TargetID:   &plan.Event.ID,
		SendAt:     request.CreatedAt,
		ExpiresAt:  ride.getDeadline().Add(lateDriveGrace),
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
