package compose

import (
	"fmt"
	"time"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/wording"
)

const (
	driveReminderLead = time.Hour
	dutyReminderHour  = 18
)

// Duty is a signup slot with its sheet. Event is nil unless the slot belongs to a game.
type Duty struct {
	Slot  store.SignupSlot
	Sheet store.SignupSheet
	Event *store.Event
}

// ComposeReminders returns every reminder that applies at now. One whose time has passed is due at once.
func (r Recipient) ComposeReminders(plans []*carpool.Plan, duties []Duty, now time.Time) []Message {
	var candidates, reminders []Message
	for _, drive := range r.listOwnDrives(plans) {
		candidates = append(candidates, r.composeDriveReminder(drive))
	}
	for _, duty := range duties {
		candidates = append(candidates, r.composeDutyReminder(duty))
	}
	for _, reminder := range candidates {
		if reminder.ExpiresAt.After(now) && r.User.NotifyPrefs.IsEnabled(reminder.Kind) {
			reminder.SendAt = getLatest(reminder.SendAt, now)
			reminders = append(reminders, reminder)
		}
	}
	return reminders
}

// listOwnDrives includes the drives of stand-ins whom the recipient assigned.
func (r Recipient) listOwnDrives(plans []*carpool.Plan) []Ride {
	var drives []Ride
	for _, plan := range plans {
		for _, slot := range plan.ListSlots(carpool.Directions...) {
			if !plan.Event.Cancelled && r.isResponsibleFor(slot) {
				drives = append(drives, newRide(plan.Event, slot))
			}
		}
	}
	return drives
}

func (r Recipient) composeDriveReminder(drive Ride) Message {
	slot, event := drive.slot, drive.event
	lines := []string{formatEmptyCar(slot), r.formatRide(drive), formatTravelGuess(slot), r.formatDriveStatus(slot)}
	return Message{
		Kind:       store.NotificationKindDriveReminder,
		RefID:      slot.ID,
		Title:      r.formatLeaveBy(drive) + " for " + event.Title,
		Body:       wording.JoinNonEmpty("\n", lines...),
		TargetType: store.NotificationTargetEvent,
		TargetID:   &event.ID,
		SendAt:     slot.DepartAt.Add(-driveReminderLead),
		ExpiresAt:  slot.DepartAt,
	}
}

func formatEmptyCar(slot *store.DriveSlot) string {
	if len(slot.RiderKidIDs) > 0 {
		return ""
	}
	return "Nobody is riding in this car, so check whether it’s still needed."
}

func formatTravelGuess(slot *store.DriveSlot) string {
	if !slot.IsTravelFallback {
		return ""
	}
	return fmt.Sprintf("We guessed %d minutes of travel, so allow more if it’s farther.", slot.TravelMinutes)
}

func (r Recipient) formatDriveStatus(slot *store.DriveSlot) string {
	switch {
	case slot.State == store.DriveStateCovering && r.isDriverOf(slot):
		return "Nobody has covered this drive yet, so it’s still yours."
	case slot.IsConfirmed:
		return ""
	case r.isDriverOf(slot):
		return "You haven’t confirmed this drive yet."
	default:
		return r.getDriverName(slot) + " hasn’t confirmed yet."
	}
}

func (r Recipient) composeDutyReminder(duty Duty) Message {
	var game string
	if duty.Event != nil {
		game = r.formatEvent(*duty.Event)
	}
	return Message{
		Kind:       store.NotificationKindDutyReminder,
		RefID:      duty.Slot.ID,
		Title:      fmt.Sprintf("Your turn on %s: %s", duty.Slot.Date.Format(wording.DateLayout), duty.Slot.Label),
		Body:       wording.JoinNonEmpty("\n", fmt.Sprintf("You’re signed up on “%s”.", duty.Sheet.Title), game, duty.Sheet.Note),
		TargetType: store.NotificationTargetSheet,
		TargetID:   &duty.Sheet.ID,
		SendAt:     ResolveLocalHour(r.User, duty.Slot.Date.AddDate(0, 0, -1), dutyReminderHour),
		ExpiresAt:  ResolveLocalHour(r.User, duty.Slot.Date.AddDate(0, 0, 1), 0),
	}
}
