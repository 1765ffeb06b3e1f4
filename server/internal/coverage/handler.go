package coverage

import (
	"context"

	"thirdrow/server/api"
	"thirdrow/server/internal/drives"
)

// Handler implements the contract's coverage operations.
type Handler struct{ Service *Service }

func (h Handler) CreateCoverageRequest(
	ctx context.Context, request api.CreateCoverageRequestRequestObject,
) (api.CreateCoverageRequestResponseObject, error) {
	return api.CreateCoverageRequest204Response{}, h.Service.CreateCoverageRequest(ctx, request.ID, *request.Body)
}

func (h Handler) AcceptCoverageRequest(
	ctx context.Context, request api.AcceptCoverageRequestRequestObject,
) (api.AcceptCoverageRequestResponseObject, error) {
	expected := drives.DecodeExpectedDrive(request.Body)
	return api.AcceptCoverageRequest204Response{}, h.Service.AcceptCoverageRequest(ctx, request.ID, expected)
}

func (h Handler) DeclineCoverageRequest(
	ctx context.Context, request api.DeclineCoverageRequestRequestObject,
) (api.DeclineCoverageRequestResponseObject, error) {
	return api.DeclineCoverageRequest204Response{}, h.Service.DeclineCoverageRequest(ctx, request.ID)
}

func (h Handler) WithdrawCoverageRequest(
	ctx context.Context, request api.WithdrawCoverageRequestRequestObject,
) (api.WithdrawCoverageRequestResponseObject, error) {
	return api.WithdrawCoverageRequest204Response{}, h.Service.WithdrawCoverageRequest(ctx, request.ID)
}
