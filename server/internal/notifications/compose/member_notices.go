package compose

import (
	"time"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/store"
)

const memberNoticeLifetime = 7 * 24 * time.Hour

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
		ExpiresAt:  member.JoinedAt.Add(memberNoticeLifetime),
	}
}

// ComposeRemovalNotice tells the recipient of their removal, and names those of deletedKids who lost a ride in changes.
func (r Recipient) ComposeRemovalNotice(circle store.Circle, deletedKids []store.Kid, changes []carpool.Change, now time.Time) *Message {
	body := "You no longer see its schedule or get its reminders."
	if names := listFormerRiderNames(deletedKids, changes, now); len(names) > 0 {
		body = "Upcoming rides there for " + joinWords(names) + " are gone, so please make other plans. " + body
	}
	return &Message{
		Kind:       store.NotificationKindScheduleChanged,
		RefID:      circle.ID,
		Title:      "You were removed from " + circle.Name,
		Body:       body,
		TargetType: store.NotificationTargetHub,
		SendAt:     now,
		ExpiresAt:  now.Add(memberNoticeLifetime),
	}
}

// listFormerRiderNames returns the names of the kids who had an unexpired ride before changes.
func listFormerRiderNames(kids []store.Kid, changes []carpool.Change, now time.Time) []string {
	riderIDs := ids.Set{}
	for _, change := range changes {
		if !isActive(change.Old) {
			continue
		}
		for _, ride := range listRides(change.Old) {
			if !ride.isExpired(now) {
				riderIDs.Add(ride.kidIDs...)
			}
		}
	}
	var names []string
	for _, kid := range kids {
		if riderIDs[kid.ID] {
			names = append(names, kid.Name)
		}
	}
	return names
}

// ComposeOrganizerNotice tells the recipient that they inherited the role of formerOrganizer.
func (r Recipient) ComposeOrganizerNotice(formerOrganizer store.Member, circle store.Circle, now time.Time) *Message {
	return &Message{
		Kind:       store.NotificationKindMemberJoined,
		RefID:      formerOrganizer.ID,
		Title:      "You’re now the organizer of " + circle.Name,
		Body:       r.getName(formerOrganizer.UserID) + " left the circle. You now manage its name, invite code and members.",
		TargetType: store.NotificationTargetCircle,
		TargetID:   &circle.ID,
		SendAt:     now,
		ExpiresAt:  now.Add(memberNoticeLifetime),
	}
}
