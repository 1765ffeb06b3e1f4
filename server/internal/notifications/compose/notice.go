package compose

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/wording"
	"thirdrow/server/internal/writes"
)

const maxNoticeLines = 4

// Write is what one action or job changed.
type Write struct {
	// ActorID is uuid.Nil for a guest or a job.
	ActorID uuid.UUID
	// NewFeedCreatorID is not told of added events, because adding their feed was that member's own action.
	NewFeedCreatorID uuid.UUID
	Now              time.Time
	// Plans omits the plans that have expired.
	Plans                    []carpool.Change
	CoverageRequests         []store.CoverageRequest
	ClaimantIDsByEventID     map[uuid.UUID][]uuid.UUID
	Duties                   []writes.DutyChange
	GuestDuties              []writes.GuestDutyChange
	UntoldStandInIDsByUserID map[uuid.UUID][]uuid.UUID
	FormerMemberIDs          []uuid.UUID
}

// topic classifies a fact. A notice lists facts of equal priority in this order, so that a
// cancellation is not cut off behind new events.
type topic int

const (
	topicCancelled topic = iota
	topicChanged
	topicRestored
	topicReopened
	topicAssigned
	topicUnassigned
	topicDriver
	topicRiders
	topicDuty
	topicGuestDuty
	topicAdded
)

// subject is the event or sheet that a fact is about, and the screen that shows it.
type subject struct {
	id     uuid.UUID
	title  string
	target store.NotificationTarget
}

func newEventSubject(event store.Event) subject {
	return subject{id: event.ID, title: event.Title, target: store.NotificationTargetEvent}
}

// fact is one change that concerns the recipient.
type fact struct {
	kind    store.NotificationKind
	topic   topic
	subject subject
	// title heads a notice that has no other fact. text is complete without it.
	title string
	text  string
	// shortText, if set, replaces text under title, which text would repeat.
	shortText string
	// dueAt orders the facts, and expiresAt ends their delivery.
	dueAt, expiresAt time.Time
	// needsDriverAtText is the day and time of a drive that has riders and lost its driver, or else "".
	needsDriverAtText string
	// guestNames lists the guests whom the change affects.
	guestNames []string

	namesActor        bool
	outdatesReminder  bool
	needsConfirmation bool
}

func (f fact) needsDriver() bool {
	return f.needsDriverAtText != ""
}

// ComposeNotice returns the recipient's one message about the write's plans and duties, or nil.
func (r Recipient) ComposeNotice(write Write) *Message {
	facts := r.listFacts(write)
	if len(facts) == 0 {
		return nil
	}
	notice := &Message{
		Kind:       facts[0].kind,
		RefID:      facts[0].subject.id,
		Title:      facts[0].title,
		Body:       cmp.Or(facts[0].shortText, facts[0].text),
		TargetType: store.NotificationTargetHub,
		SendAt:     write.Now,
		ExpiresAt:  slices.MaxFunc(facts, func(a, b fact) int { return a.expiresAt.Compare(b.expiresAt) }).expiresAt,
	}
	if len(facts) > 1 {
		notice.Title = formatSummaryTitle(facts)
		notice.Body = formatList(facts, maxNoticeLines, func(f fact) string { return f.text })
	}
	notice.Body = wording.JoinNonEmpty("\n", notice.Body, r.formatClosing(write, facts))

	hasOneSubject := !slices.ContainsFunc(facts, func(f fact) bool { return f.subject.id != notice.RefID })
	isMember := !slices.Contains(write.FormerMemberIDs, r.User.ID)
	if target := facts[0].subject.target; hasOneSubject && isMember && target != store.NotificationTargetHub {
		notice.TargetType, notice.TargetID = target, &notice.RefID
	}
	return notice
}

func (r Recipient) listFacts(write Write) []fact {
	var facts []fact
	for _, change := range write.Plans {
		facts = append(facts, r.listEventFacts(write, change)...)
		facts = append(facts, r.listDriveFacts(write, change)...)
	}
	facts = r.addDutyFacts(facts, write.Duties)
	facts = r.addGuestDutyFacts(facts, write.GuestDuties)
	facts = slices.DeleteFunc(facts, func(f fact) bool {
		return !r.User.NotifyPrefs.IsEnabled(f.kind) || !f.expiresAt.After(write.Now)
	})
	slices.SortStableFunc(facts, func(a, b fact) int {
		return cmp.Or(
			cmp.Compare(a.getPriority(write.Now), b.getPriority(write.Now)),
			cmp.Compare(a.topic, b.topic),
			a.dueAt.Compare(b.dueAt),
		)
	})
	return facts
}

// getPriority sorts a change within alertWindow first, so that it is not cut off behind distant ones.
func (f fact) getPriority(now time.Time) int {
	if f.topic != topicAdded && f.dueAt.Sub(now) <= alertWindow {
		return 0
	}
	return 1
}

// formatClosing says who made the change, and what the recipient should do about it.
func (r Recipient) formatClosing(write Write, facts []fact) string {
	var sentences []string
	if write.ActorID != uuid.Nil && !facts[0].namesActor {
		sentences = append(sentences, r.getName(write.ActorID)+" made this change.")
	}
	sentences = append(sentences, r.formatUntoldStandIns(write), formatUntoldGuests(facts))
	if slices.ContainsFunc(facts, func(f fact) bool { return f.outdatesReminder }) {
		sentences = append(sentences, "Please ignore any earlier reminder.")
	}
	if slices.ContainsFunc(facts, func(f fact) bool { return f.needsConfirmation }) {
		sentences = append(sentences, "Confirm who’s driving in Thirdrow.")
	}
	return wording.JoinNonEmpty(" ", sentences...)
}
