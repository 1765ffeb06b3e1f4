package kids

import (
	"context"

	"thirdrow/server/api"
)

// Handler implements the contract's kid operations.
type Handler struct{ Service *Service }

func (h Handler) CreateKid(ctx context.Context, request api.CreateKidRequestObject) (api.CreateKidResponseObject, error) {
	return api.CreateKid204Response{}, h.Service.CreateKid(ctx, request.ID, *request.Body)
}

func (h Handler) UpdateKid(ctx context.Context, request api.UpdateKidRequestObject) (api.UpdateKidResponseObject, error) {
	return api.UpdateKid204Response{}, h.Service.UpdateKid(ctx, request.ID, *request.Body)
}

func (h Handler) DeleteKid(ctx context.Context, request api.DeleteKidRequestObject) (api.DeleteKidResponseObject, error) {
	return api.DeleteKid204Response{}, h.Service.DeleteKid(ctx, request.ID)
}
