package rotations

import (
	"context"

	"thirdrow/server/api"
)

// Handler implements the contract's rotation operations.
type Handler struct{ Service *Service }

func (h Handler) PreviewRotation(ctx context.Context, request api.PreviewRotationRequestObject) (api.PreviewRotationResponseObject, error) {
	plan, err := h.Service.PreviewRotation(ctx, request.ID, *request.Body)
	return api.PreviewRotation200JSONResponse(plan), err
}

func (h Handler) CreateRotation(ctx context.Context, request api.CreateRotationRequestObject) (api.CreateRotationResponseObject, error) {
	plan, err := h.Service.CreateRotation(ctx, request.ID, *request.Body)
	return api.CreateRotation200JSONResponse(plan), err
}

func (h Handler) RebalanceRotation(
	ctx context.Context, request api.RebalanceRotationRequestObject,
) (api.RebalanceRotationResponseObject, error) {
	plan, err := h.Service.RebalanceRotation(ctx, request.ID, *request.Body)
	return api.RebalanceRotation200JSONResponse(plan), err
}

func (h Handler) ConfirmRotationDrives(
	ctx context.Context, request api.ConfirmRotationDrivesRequestObject,
) (api.ConfirmRotationDrivesResponseObject, error) {
	return api.ConfirmRotationDrives204Response{}, h.Service.ConfirmDrives(ctx, request.ID, *request.Body)
}

func (h Handler) DeleteRotation(ctx context.Context, request api.DeleteRotationRequestObject) (api.DeleteRotationResponseObject, error) {
	return api.DeleteRotation204Response{}, h.Service.DeleteRotation(ctx, request.ID)
}
