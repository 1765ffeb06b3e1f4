package signups

import (
	"context"

	"thirdrow/server/api"
)

// Handler implements the contract's signup operations.
type Handler struct{ Service *Service }

func (h Handler) CreateTeam(ctx context.Context, request api.CreateTeamRequestObject) (api.CreateTeamResponseObject, error) {
	return api.CreateTeam204Response{}, h.Service.CreateTeam(ctx, request.ID, *request.Body)
}

func (h Handler) CreateSheet(ctx context.Context, request api.CreateSheetRequestObject) (api.CreateSheetResponseObject, error) {
	return api.CreateSheet204Response{}, h.Service.CreateSheet(ctx, request.ID, *request.Body)
}

func (h Handler) UpdateSheet(ctx context.Context, request api.UpdateSheetRequestObject) (api.UpdateSheetResponseObject, error) {
	return api.UpdateSheet204Response{}, h.Service.UpdateSheet(ctx, request.ID, *request.Body)
}

func (h Handler) DeleteSheet(ctx context.Context, request api.DeleteSheetRequestObject) (api.DeleteSheetResponseObject, error) {
	return api.DeleteSheet204Response{}, h.Service.DeleteSheet(ctx, request.ID)
}

func (h Handler) ImportSeason(ctx context.Context, request api.ImportSeasonRequestObject) (api.ImportSeasonResponseObject, error) {
	slotCount, err := h.Service.ImportSeason(ctx, request.ID, *request.Body)
	return api.ImportSeason200JSONResponse{CreatedSlotCount: slotCount}, err
}

func (h Handler) PublishSheet(ctx context.Context, request api.PublishSheetRequestObject) (api.PublishSheetResponseObject, error) {
	link, err := h.Service.PublishSheet(ctx, request.ID)
	return api.PublishSheet200JSONResponse(link), err
}

func (h Handler) RegeneratePortalLink(
	ctx context.Context, request api.RegeneratePortalLinkRequestObject,
) (api.RegeneratePortalLinkResponseObject, error) {
	link, err := h.Service.RegeneratePortalLink(ctx, request.ID)
	return api.RegeneratePortalLink200JSONResponse(link), err
}

func (h Handler) CloseSheet(ctx context.Context, request api.CloseSheetRequestObject) (api.CloseSheetResponseObject, error) {
	return api.CloseSheet204Response{}, h.Service.CloseSheet(ctx, request.ID)
}

func (h Handler) CreateClaim(ctx context.Context, request api.CreateClaimRequestObject) (api.CreateClaimResponseObject, error) {
	return api.CreateClaim204Response{}, h.Service.CreateClaim(ctx, request.ID, *request.Body)
}

func (h Handler) DeleteClaim(ctx context.Context, request api.DeleteClaimRequestObject) (api.DeleteClaimResponseObject, error) {
	return api.DeleteClaim204Response{}, h.Service.DeleteClaim(ctx, request.ID)
}
