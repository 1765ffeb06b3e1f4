package accounts

import (
	"context"

	"thirdrow/server/api"
)

// Handler implements the contract's account operations.
type Handler struct{ Service *Service }

func (h Handler) UpdateAccount(ctx context.Context, request api.UpdateAccountRequestObject) (api.UpdateAccountResponseObject, error) {
	return api.UpdateAccount204Response{}, h.Service.UpdateAccount(ctx, *request.Body)
}

func (h Handler) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.Service.DeleteAccount(ctx)
}
