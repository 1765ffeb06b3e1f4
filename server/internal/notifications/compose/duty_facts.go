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
		oldSlot, slot := cmp.Or(change.Old, change.New), cmp.Or(change.New, change.Old)
		outdatesReminder := change.Old != nil && !oldSlot.Cancelled
		if index := slices.IndexFunc(facts, func(f fact) bool { return ids.IsEqual(oldSlot.EventID, f.subject.id) }); index >= 0 {
			facts[index].text += " " + text
			facts[index].outdatesReminder = facts[index].outdatesReminder || outdatesReminder
			continue
		}
		sheet := subject{id: slot.SheetID, title: slot.Label, target: store.NotificationTargetSheet}
		if change.New == nil {
			sheet.target = store.NotificationTargetHub // The sheet can have been deleted too.
		}
		facts = append(facts, fact{
			kind: store.NotificationKindScheduleChanged, topic: topicDuty, subject: sheet, title: title, text: text,
			expiresAt:        ResolveLocalHour(r.User, getLatest(oldSlot.Date, slot.Date).AddDate(0, 0, 1), 0),
			outdatesReminder: outdatesReminder,
		})
	}
	return facts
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
