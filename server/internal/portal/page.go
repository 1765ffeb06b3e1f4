package portal

import (
	"cmp"
	_ "embed"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/pages"
	"thirdrow/server/internal/wording"
)

// yearlessDateRange is how far from today a date is clear without its year.
const yearlessDateRange = 180 * 24 * time.Hour

//go:embed sheet.html
var sheetHTML string

var sheetTemplate = pages.MustParse(sheetHTML)

type sheetPage struct {
	pages.Layout
	Path, Note           string
	GuestName, NameError string
	HasNameField         bool
	// Notice says why nothing can be claimed.
	Notice           string
	Slots, PastSlots []slotRow
}

// slotRow holds finished text, because the template's speed limits the page's. It has exactly one of
// ClaimableID, OwnClaimID and Status.
type slotRow struct {
	ID                              string
	Month, Day, Weekday             string
	Label, AccessibleName           string
	Names                           []string
	Remaining                       string
	ClaimableID, OwnClaimID, Status string
	// IsTarget marks the row to which the browser scrolls after a form.
	IsTarget, IsCancelled bool
}

func buildSheetPage(sheet guestSheet, path, guestName string, targetSlotID uuid.UUID) *sheetPage {
	page := &sheetPage{
		Layout: pages.Layout{Eyebrow: sheet.teamName, Title: sheet.title}, Path: path,
		Note: sheet.note, GuestName: guestName,
	}
	page.Slots = make([]slotRow, 0, len(sheet.slots))
	for _, slot := range sheet.slots {
		row := buildSlotRow(sheet, slot, guestName)
		row.IsTarget = slot.id == targetSlotID
		if slot.date.Before(sheet.today) && !sheet.isFinished {
			page.PastSlots = append(page.PastSlots, row)
		} else {
			page.Slots = append(page.Slots, row)
		}
	}
	page.Notice = selectNotice(sheet, page.Slots)
	page.HasNameField = page.Notice == ""
	return page
}

// buildRefusalPage shows a problem with the name beside its field, and any other above the slot.
func buildRefusalPage(sheet guestSheet, path, guestName string, slotID uuid.UUID, refusal *apperror.Error) *sheetPage {
	isAboutName := refusal.Kind == apperror.Invalid
	if isAboutName {
		slotID = uuid.Nil
	}
	page := buildSheetPage(sheet, path, guestName, slotID)
	page.HasNameField = !sheet.isFinished
	if isAboutName {
		page.NameError = refusal.Message
	} else {
		page.Refusal = refusal.Message
	}
	return page
}

func buildSlotRow(sheet guestSheet, slot guestSlot, guestName string) slotRow {
	row := slotRow{
		ID: slot.id.String(), Month: slot.date.Format("Jan"), Day: slot.date.Format("2"), Weekday: slot.date.Format("Mon"),
		Label: slot.label, AccessibleName: slot.label + ", " + slot.date.Format(wording.LongDateLayout),
		Names: listClaimantNames(slot, guestName), IsCancelled: slot.isCancelled,
	}
	if slot.date.Sub(sheet.today).Abs() > yearlessDateRange {
		row.Weekday = slot.date.Format("Mon, 2006")
	}
	remainingCount := slot.needed - len(slot.claims)
	isPast := slot.date.Before(sheet.today)
	ownClaim := slot.findOwnClaim()
	switch {
	case slot.isCancelled:
		row.Status = "Cancelled"
	case ownClaim != nil && !sheet.isFinished && !isPast:
		row.OwnClaimID = ownClaim.id.String()
	case remainingCount == 0:
		row.Status = "Full"
	case sheet.isFinished || isPast:
		row.Status = "Closed"
	default:
		row.ClaimableID = row.ID
	}
	if row.Status == "" && remainingCount > 0 {
		row.Remaining = " · " + strconv.Itoa(remainingCount) + " left"
	}
	return row
}

// listClaimantNames keeps the name on a claim that the guest made for someone else.
func listClaimantNames(slot guestSlot, guestName string) []string {
	names := make([]string, len(slot.claims))
	for index, claim := range slot.claims {
		if claim.isOwn && strings.EqualFold(claim.name, guestName) {
			names[index] = "You"
		} else {
			names[index] = cmp.Or(claim.name, "A member")
		}
	}
	return names
}

func selectNotice(sheet guestSheet, upcomingRows []slotRow) string {
	switch {
	case sheet.isFinished:
		return "This sheet is finished. Thanks, everyone!"
	case len(upcomingRows) == 0:
		return "No upcoming slots yet. Check back soon."
	case !slices.ContainsFunc(upcomingRows, func(row slotRow) bool { return row.Status == "" }):
		return "Everything is covered. Thanks, everyone!"
	default:
		return ""
	}
}

// formatConfirmation checks the guest's claims, so that a forwarded address confirms no claim.
func formatConfirmation(sheet guestSheet, slotID uuid.UUID, isRelease bool) string {
	index := slices.IndexFunc(sheet.slots, func(slot guestSlot) bool { return slot.id == slotID })
	if index < 0 || sheet.isFinished || sheet.slots[index].isCancelled {
		return ""
	}
	slot := sheet.slots[index]
	switch date := slot.date.Format(wording.LongDateLayout); {
	case slot.findOwnClaim() != nil:
		return "You’re down for " + date + ". Thanks!"
	case isRelease:
		return "Your slot on " + date + " is released."
	default:
		return ""
	}
}
