package portal

import (
	"bytes"
	"context"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/internal/pages"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/timezone"
)

var (
	errDraft = &pages.MessageError{
		Status: http.StatusNotFound, Icon: "clock", Heading: "This sheet isn’t open yet",
		Text: "The organizer is still putting it together. This link will work as soon as it’s published.",
	}
	errLinkReplaced = &pages.MessageError{
		Status: http.StatusNotFound, Icon: "link", Heading: "This link was replaced",
		Text: "The sheet has a new link, and everyone’s claims are still on it. Ask the organizer to send it to you.",
	}
)

// guestSheet is a published or finished sheet, as one guest may see it.
type guestSheet struct {
	teamName, title, note string
	isFinished            bool
	// today is the date in the circle's time zone.
	today time.Time
	slots []guestSlot
}

type guestSlot struct {
	id          uuid.UUID
	date        time.Time
	label       string
	needed      int
	isCancelled bool
	claims      []guestClaim
}

type guestClaim struct {
	id    uuid.UUID
	name  string
	isOwn bool
}

// findOwnClaim returns the latest claim that the guest's browser made, or nil.
func (slot guestSlot) findOwnClaim() *guestClaim {
	for index, claim := range slices.Backward(slot.claims) {
		if claim.isOwn {
			return &slot.claims[index]
		}
	}
	return nil
}

func (s *Service) loadSheet(ctx context.Context, token string, deviceKeyHash []byte) (guestSheet, error) {
	rows, err := s.Queries.ListPortalRows(ctx, token)
	if err != nil {
		return guestSheet{}, fmt.Errorf("list portal rows: %w", err)
	}
	if len(rows) == 0 {
		return guestSheet{}, s.explainUnknownToken(ctx, token)
	}
	firstRow := rows[0]
	if firstRow.State == store.SheetStateDraft {
		return guestSheet{}, errDraft
	}
	return guestSheet{
		teamName: firstRow.TeamName, title: firstRow.Title, note: firstRow.Note,
		isFinished: firstRow.State == store.SheetStateFinished,
		today:      timezone.GetLocalDate(s.Now(), firstRow.TimeZone),
		slots:      groupRowsBySlot(rows, deviceKeyHash),
	}, nil
}

func (s *Service) explainUnknownToken(ctx context.Context, token string) error {
	isRevoked, err := s.Queries.IsRevokedPortalToken(ctx, token)
	switch {
	case err != nil:
		return fmt.Errorf("find revoked portal token: %w", err)
	case isRevoked:
		return errLinkReplaced
	default:
		return pages.ErrUnknownLink
	}
}

func groupRowsBySlot(rows []store.ListPortalRowsRow, deviceKeyHash []byte) []guestSlot {
	slots := make([]guestSlot, 0, len(rows))
	for _, row := range rows {
		if row.SlotID != nil && (len(slots) == 0 || slots[len(slots)-1].id != *row.SlotID) {
			slots = append(slots, guestSlot{
				id: *row.SlotID, date: *row.Date, label: *row.Label, needed: *row.Needed, isCancelled: *row.Cancelled,
			})
		}
		if row.ClaimID != nil {
			slot := &slots[len(slots)-1]
			isOwn := bytes.Equal(row.GuestDeviceKeyHash, deviceKeyHash)
			slot.claims = append(slot.claims, guestClaim{id: *row.ClaimID, name: row.ClaimantName, isOwn: isOwn})
		}
	}
	return slots
}
