// Package signups manages teams, their signup sheets and the claims on them.
package signups

import (
	"context"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

var errCannotManage = apperror.NewForbidden("Only the team’s owner or the circle’s organizer can do that.")

// Service implements the signup operations.
type Service struct {
	Writes    *writes.Runner
	PublicURL string
}

// CreateTeam adds a team that the caller owns.
func (s *Service) CreateTeam(ctx context.Context, circleID uuid.UUID, input api.CreateTeamInput) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		if _, err := tx.LockCircle(ctx, circleID); err != nil {
			return err
		}
		return tx.InsertTeam(ctx, store.InsertTeamParams{ID: input.ID, CircleID: circleID, Name: input.Name, OwnerUserID: tx.ActorID})
	})
}

// ReleaseTeamsAndClaims passes a former member's teams to the organizer, and releases their future
// claims on sheets that are not finished.
func ReleaseTeamsAndClaims(ctx context.Context, tx *writes.Tx, member writes.FormerMember) error {
	err := tx.TransferTeams(ctx, store.TransferTeamsParams{
		CircleID: member.CircleID, OldOwnerID: member.UserID, NewOwnerID: member.OrganizerID,
	})
	if err != nil {
		return err
	}
	releasedSlots, err := tx.DeleteFutureClaimsOfFormerMembers(ctx, store.DeleteFutureClaimsOfFormerMembersParams{
		CircleID: member.CircleID, Now: tx.Now,
	})
	for _, slot := range releasedSlots {
		recordDuty(tx, &member.UserID, &slot, nil)
	}
	return err
}

func checkCanManage(ctx context.Context, tx *writes.Tx, actor store.Member, teamID uuid.UUID) error {
	team, err := tx.GetTeam(ctx, teamID)
	if err != nil {
		return err
	}
	if actor.UserID != team.OwnerUserID && actor.Role != store.MemberRoleOrganizer {
		return errCannotManage
	}
	return nil
}

func lockSheetForManaging(ctx context.Context, tx *writes.Tx, sheetID uuid.UUID) (store.SignupSheet, error) {
	actor, err := tx.LockCircleOf(ctx, writes.SignupSheets, sheetID)
	if err != nil {
		return store.SignupSheet{}, err
	}
	sheet, err := tx.GetSignupSheet(ctx, sheetID)
	if err != nil {
		return store.SignupSheet{}, err
	}
	return sheet, checkCanManage(ctx, tx, actor, sheet.TeamID)
}

// lockSheetForEditing is lockSheetForManaging for a change that a finished sheet refuses.
func lockSheetForEditing(ctx context.Context, tx *writes.Tx, sheetID uuid.UUID) (store.SignupSheet, error) {
	sheet, err := lockSheetForManaging(ctx, tx, sheetID)
	if err == nil && sheet.State == store.SheetStateFinished {
		return sheet, errSheetFinished
	}
	return sheet, err
}
