package drives

import (
	"context"

	"thirdrow/server/api"
	"thirdrow/server/internal/patch"
	"thirdrow/server/internal/store"
)

// Handler implements the contract's drive operations.
type Handler struct{ Service *Service }

func (h Handler) TakeDriveSlot(ctx context.Context, request api.TakeDriveSlotRequestObject) (api.TakeDriveSlotResponseObject, error) {
	return api.TakeDriveSlot204Response{}, h.Service.TakeDriveSlot(ctx, request.ID, DecodeExpectedDrive(request.Body))
}

func (h Handler) AssignDriver(ctx context.Context, request api.AssignDriverRequestObject) (api.AssignDriverResponseObject, error) {
	return api.AssignDriver204Response{}, h.Service.AssignDriver(ctx, request.ID, *request.Body)
}

func (h Handler) AnswerAssignment(
	ctx context.Context, request api.AnswerAssignmentRequestObject,
) (api.AnswerAssignmentResponseObject, error) {
	return api.AnswerAssignment204Response{}, h.Service.AnswerAssignment(ctx, request.ID, *request.Body)
}

func (h Handler) CreateDriveSlot(ctx context.Context, request api.CreateDriveSlotRequestObject) (api.CreateDriveSlotResponseObject, error) {
	return api.CreateDriveSlot204Response{}, h.Service.CreateDriveSlot(ctx, request.ID, *request.Body)
}

func (h Handler) UpdateDriveSlot(ctx context.Context, request api.UpdateDriveSlotRequestObject) (api.UpdateDriveSlotResponseObject, error) {
	return api.UpdateDriveSlot204Response{}, h.Service.UpdateDriveSlot(ctx, request.ID, *request.Body)
}

func (h Handler) DeleteDriveSlot(ctx context.Context, request api.DeleteDriveSlotRequestObject) (api.DeleteDriveSlotResponseObject, error) {
	return api.DeleteDriveSlot204Response{}, h.Service.DeleteDriveSlot(ctx, request.ID)
}

func (h Handler) SetRideNeeded(ctx context.Context, request api.SetRideNeededRequestObject) (api.SetRideNeededResponseObject, error) {
	applyTo := api.ApplyToThis
	patch.Apply(&applyTo, request.Params.ApplyTo)
	return api.SetRideNeeded204Response{}, h.Service.SetRideNeeded(ctx, request.ID, store.Direction(request.Direction),
		applyTo, request.Body.IsRideNeeded)
}

func (h Handler) SetRide(ctx context.Context, request api.SetRideRequestObject) (api.SetRideResponseObject, error) {
	return api.SetRide204Response{}, h.Service.SetRide(ctx, request.ID, store.Direction(request.Direction), request.KidID, *request.Body)
}
