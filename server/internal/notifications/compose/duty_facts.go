package compose

import (
	"cmp"
	"fmt"
	"slices"

	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/wording"
	"thirdrow/server/internal/writes"
)

// addDutyFacts adds the changes to the recipient's duties. A duty that follows its game joins the game's fact.
func (r Recipient) addDutyFacts(facts []fact, changes []writes.DutyChange) []fact {
	for _, change := range changes {
		title, text := formatDutyChange(change)
		if change.UserID != r.User.ID || text == "" {
			continue
		}
		var index int
		facts, index = r.addSlotFact(facts, change.Old, change.New, fact{topic: topicDuty, title: title, text: text})
		if change.Old != nil && !change.Old.Cancelled {
			facts[index].outdatesReminder = true
		}
	}
	return facts
}

// addGuestDutyFacts tells a team's owner of the changes to slots that guests have claimed, because no message reaches a guest.
func (r Recipient) addGuestDutyFacts(facts []fact, changes []writes.GuestDutyChange) []fact {
	for _, change := range changes {
		outcome := formatSlotOutcome(change.Old, change.New)
		if change.TeamOwnerID != r.User.ID || outcome == "" {
			continue
		}
		var index int
		facts, index = r.addSlotFact(facts, change.Old, change.New, fact{
			topic: topicGuestDuty, title: "A guest’s signup has changed",
			text: fmt.Sprintf("%s, claimed by %s, %s.", formatSignupSlot(change.Old), joinWords(change.GuestNames), outcome),
		})
		facts[index].guestNames = append(facts[index].guestNames, change.GuestNames...)
	}
	return facts
}

// addSlotFact completes and appends f, or adds its text to the fact of the slot's game. It also returns the index of that fact.
func (r Recipient) addSlotFact(facts []fact, oldSlot, newSlot *store.SignupSlot, f fact) ([]fact, int) {
	firstSlot, lastSlot := cmp.Or(oldSlot, newSlot), cmp.Or(newSlot, oldSlot)
	if index := slices.IndexFunc(facts, func(other fact) bool { return ids.IsEqual(firstSlot.EventID, other.subject.id) }); index >= 0 {
		facts[index].text += " " + f.text
		return facts, index
	}
	f.kind = store.NotificationKindScheduleChanged
	f.subject = subject{id: lastSlot.SheetID, title: lastSlot.Label, target: store.NotificationTargetSheet}
	if newSlot == nil {
		f.subject.target = store.NotificationTargetHub // The sheet can have been deleted too.
	}
	f.expiresAt = ResolveLocalHour(r.User, getLatest(firstSlot.Date, lastSlot.Date).AddDate(0, 0, 1), 0)
	f.dueAt = f.expiresAt
	return append(facts, f), len(facts)
}

// formatSlotOutcome returns "" for a change that asks nothing new of the slot's guests.
func formatSlotOutcome(oldSlot, slot *store.SignupSlot) string {
	switch {
	case oldSlot.Cancelled && (slot == nil || slot.Cancelled):
		return ""
	case slot == nil || slot.Cancelled:
		return "is no longer needed"
	case formatSignupSlot(oldSlot) != formatSignupSlot(slot):
		return "is now " + formatSignupSlot(slot)
	case oldSlot.Cancelled:
		return "is needed again"
	default:
		return ""
	}
}

// formatDutyChange returns empty strings for a change that asks nothing new of the claimant.
func formatDutyChange(change writes.DutyChange) (title, text string) {
	oldSlot, slot := change.Old, change.New
	switch {
	case oldSlot == nil:
		return "You’re signed up: " + slot.Label, fmt.Sprintf("You’re signed up for %s.", formatSignupSlot(slot))
	case slot == nil:
		return "You’re no longer signed up: " + oldSlot.Label, fmt.Sprintf("You’re no longer signed up for %s.", formatSignupSlot(oldSlot))
	case oldSlot.Cancelled && slot.Cancelled:
		return "", ""
	case slot.Cancelled:
		return "No longer needed: " + slot.Label, formatSignupSlot(oldSlot) + " is no longer needed."
	case oldSlot.Cancelled:
		return "Needed again: " + slot.Label, fmt.Sprintf("You’re still signed up for %s.", formatSignupSlot(slot))
	case formatSignupSlot(oldSlot) != formatSignupSlot(slot):
		text = fmt.Sprintf("You’re now signed up for %s, not %s.", formatSignupSlot(slot), formatSignupSlot(oldSlot))
		return "Your signup has changed", text
	default:
		return "", ""
	}
}

func formatSignupSlot(slot *store.SignupSlot) string {
	return fmt.Sprintf("“%s” on %s", slot.Label, slot.Date.Format(wording.DateLayout))
}
