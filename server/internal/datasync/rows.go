package datasync

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/internal/store"
)

// loadRows returns a slice of rows whose JSON form is the entity's schema in the contract.
func (s *Service) loadRows(ctx context.Context, queries *store.Queries, entityType api.EntityType, ids []uuid.UUID) (any, error) {
	switch entityType {
	case api.EntityTypeCircles:
		return queries.ListCircleRows(ctx, store.ListCircleRowsParams{IDs: ids, PublicURL: s.PublicURL})
	case api.EntityTypeMembers:
		return queries.ListMemberRows(ctx, ids)
	case api.EntityTypeKids:
		return queries.ListKidRows(ctx, ids)
	case api.EntityTypeStandInDrivers:
		return queries.ListStandInDriverRows(ctx, store.ListStandInDriverRowsParams{IDs: ids, PublicURL: s.PublicURL})
	case api.EntityTypeStandInNotices:
		return queries.ListStandInNoticeRows(ctx, ids)
	case api.EntityTypeSeries:
		return queries.ListSeriesRows(ctx, ids)
	case api.EntityTypeEvents:
		return queries.ListEventRows(ctx, ids)
	case api.EntityTypeDriveSlots:
		return queries.ListDriveSlotRows(ctx, ids)
	case api.EntityTypeCoverageRequests:
		return queries.ListCoverageRequestRows(ctx, ids)
	case api.EntityTypeRotations:
		return queries.ListRotationRows(ctx, ids)
	case api.EntityTypeScheduleFeeds:
		return queries.ListScheduleFeedRows(ctx, ids)
	case api.EntityTypeTeams:
		return queries.ListTeamRows(ctx, ids)
	case api.EntityTypeSignupSheets:
		return queries.ListSignupSheetRows(ctx, store.ListSignupSheetRowsParams{IDs: ids, PublicURL: s.PublicURL})
	case api.EntityTypeSignupSlots:
		return queries.ListSignupSlotRows(ctx, ids)
	case api.EntityTypeClaims:
		return queries.ListClaimRows(ctx, ids)
	case api.EntityTypeUsers:
		return queries.ListUsers(ctx, ids)
	case api.EntityTypeNotifications:
		return queries.ListNotificationRows(ctx, ids)
	case api.EntityTypePackingLists:
		return queries.ListPackingListRows(ctx, ids)
	case api.EntityTypePackingItems:
		return queries.ListPackingItemRows(ctx, ids)
	default:
		return nil, fmt.Errorf("unknown entityType=%q", entityType)
	}
}
