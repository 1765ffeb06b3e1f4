package notifications

import (
	"context"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/notifications/compose"
	"thirdrow/server/internal/writes"
)

// EnqueueNotices is the last writes.Listener. It composes at most one notice for each person, while
// the old values are still known, and leaves the users' rows to a job: the write locks no user.
func EnqueueNotices(ctx context.Context, tx *writes.Tx) error {
	box := newOutbox()
	for _, userID := range tx.Changes.ReminderUserIDs {
		update := box.getUpdate(userID)
		update.ShouldReconcile, update.ShouldScan = true, true
	}
	// A person's first notice gives their message its title.
	if err := writes.ForEachFormerMember(box.addRemoval)(ctx, tx); err != nil {
		return err
	}
	if err := box.addScheduleChanges(ctx, tx); err != nil {
		return err
	}
	for _, request := range tx.Changes.CoverageRequests {
		if err := box.addCoverageRequest(ctx, tx, request); err != nil {
			return err
		}
	}
	for _, request := range tx.Changes.DeclinedCoverageRequests {
		if err := box.addDeclinedCoverageRequest(ctx, tx, request); err != nil {
			return err
		}
	}
	if agreements := tx.Changes.OutdatedAgreements; len(agreements) > 0 {
		if err := box.addOutdatedAgreements(ctx, tx, agreements); err != nil {
			return err
		}
	}
	for _, member := range tx.Changes.JoinedMembers {
		if err := box.addJoin(ctx, tx, member); err != nil {
			return err
		}
	}
	if err := writes.ForEachFormerMember(box.addNewOrganizer)(ctx, tx); err != nil {
		return err
	}
	return box.enqueueJob(ctx, tx)
}

func (box *outbox) addScheduleChanges(ctx context.Context, tx *writes.Tx) error {
	write, plans := describeWrite(tx)
	if len(plans) == 0 && len(write.Duties) == 0 && len(write.GuestDuties) == 0 {
		return nil
	}
	otherUserIDs := []uuid.UUID{tx.ActorID}
	for _, duty := range write.Duties {
		otherUserIDs = append(otherUserIDs, duty.UserID)
	}
	for _, duty := range write.GuestDuties {
		otherUserIDs = append(otherUserIDs, duty.TeamOwnerID)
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
		box.addNotice(tx, recipient.User, recipient.ComposeNotice(write))
		if slices.ContainsFunc(plans, recipient.HasDriveIn) {
			box.getUpdate(userID).ShouldReconcile = true
		}
		if canAffectAlerts(recipient, plans, tx.Now) {
			box.getUpdate(userID).ShouldScan = true
		}
	}
	return nil
}

// describeWrite returns the changes to plans that have not expired, and the old and new versions of those.
func describeWrite(tx *writes.Tx) (compose.Write, []*carpool.Plan) {
	write := compose.Write{
		ActorID: tx.ActorID, NewFeedCreatorID: tx.Changes.NewFeedCreatorID, Now: tx.Now, Duties: tx.Changes.Duties,
		CoverageRequests: tx.Changes.CoverageRequests, ClaimantIDsByEventID: tx.Changes.ClaimantIDsByEventID,
		GuestDuties: tx.Changes.GuestDuties, UntoldStandInIDsByUserID: tx.Changes.UntoldStandInIDsByUserID,
	}
	for _, member := range tx.Changes.FormerMembers {
		write.FormerMemberIDs = append(write.FormerMemberIDs, member.UserID)
	}

	var plans []*carpool.Plan
	for _, change := range tx.Changes.Plans {
		versions := slices.DeleteFunc([]*carpool.Plan{change.Old, change.New}, func(plan *carpool.Plan) bool { return plan == nil })
		if slices.ContainsFunc(versions, func(plan *carpool.Plan) bool { return plan.GetExpiry().After(tx.Now) }) {
			write.Plans = append(write.Plans, change)
			plans = append(plans, versions...)
		}
	}
	return write, plans
}

func canAffectAlerts(recipient compose.Recipient, plans []*carpool.Plan, now time.Time) bool {
	return slices.ContainsFunc(plans, func(plan *carpool.Plan) bool {
		return plan.Event.StartAt.Before(now.Add(compose.AlertHorizon)) && recipient.HasKidIn(plan)
	})
}
