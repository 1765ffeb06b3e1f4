package circles

import (
	"context"

	"thirdrow/server/api"
)

// Handler implements the contract's circle operations.
type Handler struct{ Service *Service }

func (h Handler) CreateCircle(ctx context.Context, request api.CreateCircleRequestObject) (api.CreateCircleResponseObject, error) {
	return api.CreateCircle204Response{}, h.Service.CreateCircle(ctx, *request.Body)
}

func (h Handler) RenameCircle(ctx context.Context, request api.RenameCircleRequestObject) (api.RenameCircleResponseObject, error) {
	return api.RenameCircle204Response{}, h.Service.RenameCircle(ctx, request.ID, *request.Body)
}

func (h Handler) RotateInviteCode(
	ctx context.Context, request api.RotateInviteCodeRequestObject,
) (api.RotateInviteCodeResponseObject, error) {
	return api.RotateInviteCode204Response{}, h.Service.RotateInviteCode(ctx, request.ID)
}

func (h Handler) RemoveMember(ctx context.Context, request api.RemoveMemberRequestObject) (api.RemoveMemberResponseObject, error) {
	return api.RemoveMember204Response{}, h.Service.RemoveMember(ctx, request.ID, request.UserID)
}

func (h Handler) JoinCircle(ctx context.Context, request api.JoinCircleRequestObject) (api.JoinCircleResponseObject, error) {
	circleID, err := h.Service.JoinCircle(ctx, request.Body.InviteCode)
	return api.JoinCircle200JSONResponse{CircleID: circleID}, err
}
