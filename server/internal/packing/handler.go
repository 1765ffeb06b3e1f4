package packing

import (
	"context"

	"thirdrow/server/api"
)

// Handler implements the contract's packing operations.
type Handler struct{ Service *Service }

func (h Handler) CreatePackingList(
	ctx context.Context, request api.CreatePackingListRequestObject,
) (api.CreatePackingListResponseObject, error) {
	return api.CreatePackingList204Response{}, h.Service.CreateList(ctx, *request.Body)
}

func (h Handler) UpdatePackingList(
	ctx context.Context, request api.UpdatePackingListRequestObject,
) (api.UpdatePackingListResponseObject, error) {
	return api.UpdatePackingList204Response{}, h.Service.UpdateList(ctx, request.ID, *request.Body)
}

func (h Handler) UncheckPackingList(
	ctx context.Context, request api.UncheckPackingListRequestObject,
) (api.UncheckPackingListResponseObject, error) {
	return api.UncheckPackingList204Response{}, h.Service.UncheckList(ctx, request.ID)
}

func (h Handler) DeletePackingList(
	ctx context.Context, request api.DeletePackingListRequestObject,
) (api.DeletePackingListResponseObject, error) {
	return api.DeletePackingList204Response{}, h.Service.DeleteList(ctx, request.ID)
}

func (h Handler) CreatePackingItem(
	ctx context.Context, request api.CreatePackingItemRequestObject,
) (api.CreatePackingItemResponseObject, error) {
	return api.CreatePackingItem204Response{}, h.Service.CreateItem(ctx, request.ID, *request.Body)
}

func (h Handler) UpdatePackingItem(
	ctx context.Context, request api.UpdatePackingItemRequestObject,
) (api.UpdatePackingItemResponseObject, error) {
	return api.UpdatePackingItem204Response{}, h.Service.UpdateItem(ctx, request.ID, *request.Body)
}

func (h Handler) DeletePackingItem(
	ctx context.Context, request api.DeletePackingItemRequestObject,
) (api.DeletePackingItemResponseObject, error) {
	return api.DeletePackingItem204Response{}, h.Service.DeleteItem(ctx, request.ID)
}
