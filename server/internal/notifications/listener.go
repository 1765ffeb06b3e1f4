package notifications

import (
	"context"
	"fmt"
	"maps"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/notifications/compose"
	"thirdrow/server/internal/schedule"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// RecordClaimants is a writes.Listener that fills tx.Changes.ClaimantIDsByEventID. It must run before
// the listener that deletes a deleted event's claims.
func RecordClaimants(ctx context.Context, tx *writes.Tx) error {
	var eventIDs []uuid.UUID
	for _, change := range tx.Changes.Plans {
		if change.Old != nil && (change.New == nil || !reflect.DeepEqual(change.Old.Event, change.New.Event)) {
			eventIDs = append(eventIDs, change.Old.Event.ID)
		}
	}
	claimants, err := listByIDs(ctx, tx.ListEventClaimants, eventIDs)
	if err != nil {
		return fmt.Errorf("list claimants: eventCount=%d: %w", len(eventIDs), err)
	}
	claimantIDs := map[uuid.UUID][]uuid.UUID{}
	for _, claimant := range claimants {
		claimantIDs[claimant.EventID] = append(claimantIDs[claimant.EventID], claimant.UserID)
	}
	tx.Changes.ClaimantIDsByEventID = claimantIDs
	return nil
}

// EnqueueNotices is the last writes.Listener. It composes at most one notice for each person, while
// the old values are still known, and leaves the users' rows to a job: the write locks no user.
func EnqueueNotices(ctx context.Context, tx *writes.Tx) error {
	box := newOutbox()
	for _, userID := range tx.Changes.ReminderUserIDs {
		update := box.getUpdate(userID)
		update.ShouldReconcile, update.ShouldScan = true, true
	}
	if err := box.addScheduleChanges(ctx, tx); err != nil {
		return err
	}
	for _, request := range tx.Changes.CoverageRequests {
		if err := box.addCoverageRequest(ctx, tx, request); err != nil {
			return err
		}
	}
	for _, member := range tx.Changes.JoinedMembers {
		if err := box.addJoin(ctx, tx, member); err != nil {
			return err
		}
	}
	return box.enqueueJob(ctx, tx)
}

func (box *outbox) addScheduleChanges(ctx context.Context, tx *writes.Tx) error {
	write, plans := describeWrite(tx)
	if len(plans) == 0 && len(write.Duties) == 0 {
		return nil
	}
	otherUserIDs := []uuid.UUID{tx.ActorID}
	for _, duty := range write.Duties {
		otherUserIDs = append(otherUserIDs, duty.UserID)
	}
	for _, request := range write.CoverageRequests {
		otherUserIDs = append(otherUserIDs, request.FromUserID)
	}
	for _, claimantIDs := range write.ClaimantIDsByEventID {
		for _, claimantID := range claimantIDs {
			otherUserIDs = append(otherUserIDs, claimantID)
			box.getUpdate(claimantID).ShouldReconcile = true
		}
	}
	recipients, err := loadRecipients(ctx, tx, plans, otherUserIDs...)
	if err != nil {
		return err
	}
	formerMemberIDs, err := findEarlierFormerMembers(ctx, tx, write, plans)
	if err != nil {
		return err
	}
	maps.DeleteFunc(recipients, func(userID uuid.UUID, _ compose.Recipient) bool { return formerMemberIDs[userID] })
	for userID, recipient := range recipients {
		box.setNotice(tx, recipient.User, recipient.ComposeNotice(write))
		if slices.ContainsFunc(plans, recipient.HasDriveIn) {
			box.getUpdate(userID).ShouldReconcile = true
		}
		if canAffectAlerts(recipient, plans, tx.Now) {
			box.getUpdate(userID).ShouldScan = true
		}
	}
	return nil
}

// describeWrite returns the changes to events that are not over, and the old and new plans of those.
func describeWrite(tx *writes.Tx) (compose.Write, []*carpool.Plan) {
	write := compose.Write{
		ActorID: tx.ActorID, NewFeedCreatorID: tx.Changes.NewFeedCreatorID, Now: tx.Now,
		CoverageRequests: tx.Changes.CoverageRequests, ClaimantIDsByEventID: tx.Changes.ClaimantIDsByEventID,
	}
	for _, member := range tx.Changes.FormerMembers {
		write.FormerMemberIDs = append(write.FormerMemberIDs, member.UserID)
	}
	for _, duty := range tx.Changes.Duties {
		write.Duties = append(write.Duties, compose.DutyChange(duty))
	}
	var plans []*carpool.Plan
	for _, change := range tx.Changes.Plans {
		versions := slices.DeleteFunc([]*carpool.Plan{change.Old, change.New}, func(plan *carpool.Plan) bool { return plan == nil })
		if slices.ContainsFunc(versions, func(plan *carpool.Plan) bool { return !compose.IsOver(plan.Event, tx.Now) }) {
			write.Plans, plans = append(write.Plans, change), append(plans, versions...)
		}
	}
	return write, plans
}

func canAffectAlerts(recipient compose.Recipient, plans []*carpool.Plan, now time.Time) bool {
	return slices.ContainsFunc(plans, func(plan *carpool.Plan) bool {
		return plan.Event.StartAt.Before(now.Add(compose.AlertHorizon)) && recipient.HasKidIn(plan)
	})
}

// addCoverageRequest loads the plan itself, because a request for an open drive changes no plan.
func (box *outbox) addCoverageRequest(ctx context.Context, tx *writes.Tx, request store.CoverageRequest) error {
	if request.State != store.CoverageStatePending {
		return nil
	}
	event, err := tx.GetEventOfDriveSlot(ctx, request.DriveSlotID)
	if err != nil {
		return fmt.Errorf("get event of drive slot %s: %w", request.DriveSlotID, err)
	}
	plans, err := schedule.LoadPlans(ctx, tx.Queries, []store.Event{event})
	if err != nil {
		return err
	}
	recipients, err := loadRecipients(ctx, tx, plans, append([]uuid.UUID{request.FromUserID}, request.TargetUserIds...)...)
	if err != nil {
		return err
	}
	for _, userID := range request.TargetUserIds {
		box.setNotice(tx, recipients[userID].User, recipients[userID].ComposeCoverageRequest(request, plans[0]))
	}
	return nil
}

func (box *outbox) addJoin(ctx context.Context, tx *writes.Tx, newMember store.Member) error {
	box.getUpdate(newMember.UserID).ShouldScan = true
	circle, err := tx.GetCircle(ctx, newMember.CircleID)
	if err != nil {
		return fmt.Errorf("get circle %s: %w", newMember.CircleID, err)
	}
	members, err := tx.ListMembers(ctx, circle.ID)
	if err != nil {
		return fmt.Errorf("list members of circle %s: %w", circle.ID, err)
	}
	userIDs := make([]uuid.UUID, len(members))
	for index, member := range members {
		userIDs[index] = member.UserID
	}
	recipients, err := loadRecipients(ctx, tx, nil, userIDs...)
	if err != nil {
		return err
	}
	for _, recipient := range recipients {
		box.setNotice(tx, recipient.User, recipient.ComposeJoinNotice(newMember, circle))
	}
	return nil
}
