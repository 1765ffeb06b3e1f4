package kids

import (
	"context"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/schedule"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// RemoveGuardian takes a former member off their kids. A kid with no other guardian leaves the circle too.
func RemoveGuardian(ctx context.Context, tx *writes.Tx, member writes.FormerMember) error {
	circleKids, err := tx.ListKidsOfCircle(ctx, member.CircleID)
	if err != nil {
		return err
	}
	for _, kid := range circleKids {
		remainingGuardianIDs := ids.Subtract(kid.GuardianUserIDs, member.UserID)
		if len(remainingGuardianIDs) == 0 {
			err = deleteKid(ctx, tx, kid)
		} else if len(remainingGuardianIDs) < len(kid.GuardianUserIDs) {
			kid.GuardianUserIDs = remainingGuardianIDs
			err = saveKid(ctx, tx, kid)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// deleteKid also removes the kid's rides, and the feeds that served no other kid. Events stay.
func deleteKid(ctx context.Context, tx *writes.Tx, kid store.Kid) error {
	events, err := tx.ListEventsOfKid(ctx, kid.ID)
	if err != nil {
		return err
	}
	err = schedule.UpdatePlans(ctx, tx, events, func(plan *carpool.Plan) error {
		plan.Event.KidIDs = ids.Subtract(plan.Event.KidIDs, kid.ID)
		for _, direction := range carpool.Directions {
			plan.RemoveRider(direction, kid.ID)
		}
		return nil
	})
	if err != nil {
		return err
	}
	if err := tx.DeleteFeedsOfOnlyKid(ctx, store.DeleteFeedsOfOnlyKidParams{CircleID: kid.CircleID, KidID: kid.ID}); err != nil {
		return err
	}
	if err := tx.RemoveKidFromFeeds(ctx, store.RemoveKidFromFeedsParams{CircleID: kid.CircleID, KidID: kid.ID}); err != nil {
		return err
	}
	tx.Changes.DeletedKids = append(tx.Changes.DeletedKids, kid)
	return tx.DeleteKid(ctx, kid.ID)
}
