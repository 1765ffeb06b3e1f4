package signups

import (
	"context"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/linktoken"
	"thirdrow/server/internal/patch"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

var (
	errSheetNotPublished = apperror.New(apperror.Conflict, "sheet_not_published", "This sheet isn’t published yet.")
	errSheetFinished     = apperror.New(apperror.Conflict, "sheet_finished", "This sheet is finished, so it can’t be changed.")
)

// CheckPublished refuses a draft or finished sheet.
func CheckPublished(sheet store.SignupSheet) error {
	switch sheet.State {
	case store.SheetStateDraft:
		return errSheetNotPublished
	case store.SheetStateFinished:
		return errSheetFinished
	default:
		return nil
	}
}

// CreateSheet adds a draft. Its link exists from now on, and shows nothing of it until it is published.
func (s *Service) CreateSheet(ctx context.Context, teamID uuid.UUID, input api.CreateSheetInput) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		actor, err := tx.LockCircleOf(ctx, writes.Teams, teamID)
		if err != nil {
			return err
		}
		if err := checkCanManage(ctx, tx, actor, teamID); err != nil {
			return err
		}
		params := store.InsertSignupSheetParams{
			ID: input.ID, CircleID: actor.CircleID, TeamID: teamID,
			Title: input.Title, PortalToken: linktoken.Generate(), CreatedAt: tx.Now,
		}
		patch.Apply(&params.Note, input.Note)
		sheet, err := tx.InsertSignupSheet(ctx, params)
		if err != nil {
			return err
		}
		return editSlots(ctx, tx, sheet, api.UpdateSheetInput{Slots: input.Slots})
	})
}

// UpdateSheet changes the given fields and slots.
func (s *Service) UpdateSheet(ctx context.Context, sheetID uuid.UUID, input api.UpdateSheetInput) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		sheet, err := lockSheetForEditing(ctx, tx, sheetID)
		if err != nil {
			return err
		}
		patch.Apply(&sheet.Title, input.Title)
		patch.Apply(&sheet.Note, input.Note)
		if err := saveSheet(ctx, tx, sheet); err != nil {
			return err
		}
		return editSlots(ctx, tx, sheet, input)
	})
}

// DeleteSheet deletes a sheet in any state, with its slots and claims.
func (s *Service) DeleteSheet(ctx context.Context, sheetID uuid.UUID) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		sheet, err := lockSheetForManaging(ctx, tx, sheetID)
		if err != nil {
			return err
		}
		editor, err := loadSlotEditor(ctx, tx, sheet)
		if err != nil {
			return err
		}
		// The cascade would delete the slots too, but tell no claimant.
		for _, row := range editor.rowsByID {
			editor.deleteSlot(row.SignupSlot)
		}
		if err := editor.saveSlots(ctx, tx); err != nil {
			return err
		}
		return tx.DeleteSignupSheet(ctx, sheetID)
	})
}

// PublishSheet opens the sheet to claims. Publishing again returns the same link.
func (s *Service) PublishSheet(ctx context.Context, sheetID uuid.UUID) (api.PortalLink, error) {
	return writes.RunWithResult(ctx, s.Writes, func(tx *writes.Tx) (api.PortalLink, error) {
		sheet, err := lockSheetForEditing(ctx, tx, sheetID)
		if err != nil {
			return api.PortalLink{}, err
		}
		sheet.State = store.SheetStatePublished
		return s.buildPortalLink(sheet), saveSheet(ctx, tx, sheet)
	})
}

// RegeneratePortalLink replaces the link of a sheet in any state: a finished sheet still shows names.
func (s *Service) RegeneratePortalLink(ctx context.Context, sheetID uuid.UUID) (api.PortalLink, error) {
	return writes.RunWithResult(ctx, s.Writes, func(tx *writes.Tx) (api.PortalLink, error) {
		sheet, err := lockSheetForManaging(ctx, tx, sheetID)
		if err != nil {
			return api.PortalLink{}, err
		}
		err = tx.InsertRevokedPortalToken(ctx, store.InsertRevokedPortalTokenParams{PortalToken: sheet.PortalToken, SheetID: sheetID})
		if err != nil {
			return api.PortalLink{}, err
		}
		sheet.PortalToken = linktoken.Generate()
		return s.buildPortalLink(sheet), saveSheet(ctx, tx, sheet)
	})
}

// CloseSheet finishes a published sheet. Closing it again changes nothing.
func (s *Service) CloseSheet(ctx context.Context, sheetID uuid.UUID) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		sheet, err := lockSheetForManaging(ctx, tx, sheetID)
		if err != nil {
			return err
		}
		if sheet.State == store.SheetStateDraft {
			return errSheetNotPublished
		}
		sheet.State = store.SheetStateFinished
		return saveSheet(ctx, tx, sheet)
	})
}

func (s *Service) buildPortalLink(sheet store.SignupSheet) api.PortalLink {
	return api.PortalLink{PortalToken: sheet.PortalToken, PortalURL: s.PublicURL + "/portal/" + sheet.PortalToken}
}

func saveSheet(ctx context.Context, tx *writes.Tx, sheet store.SignupSheet) error {
	if err := recordClaimantsOfSheet(ctx, tx, sheet.ID); err != nil {
		return err
	}
	return tx.UpdateSignupSheet(ctx, store.UpdateSignupSheetParams{
		ID: sheet.ID, Title: sheet.Title, Note: sheet.Note, State: sheet.State, PortalToken: sheet.PortalToken,
	})
}

// recordClaimantsOfSheet has the claimants' reminders reconciled, which depend on the sheet's title and state.
func recordClaimantsOfSheet(ctx context.Context, tx *writes.Tx, sheetID uuid.UUID) error {
	claimantIDs, err := tx.ListClaimantIDsOfSheet(ctx, sheetID)
	tx.Changes.ReminderUserIDs = append(tx.Changes.ReminderUserIDs, claimantIDs...)
	return err
}
