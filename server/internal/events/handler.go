package events

import (
	"context"

	"thirdrow/server/api"
)

// Handler implements the contract's event operations.
type Handler struct{ Service *Service }

func (h Handler) CreateEvent(ctx context.Context, request api.CreateEventRequestObject) (api.CreateEventResponseObject, error) {
	return api.CreateEvent204Response{}, h.Service.CreateEvent(ctx, request.ID, *request.Body)
}

func (h Handler) UpdateEvent(ctx context.Context, request api.UpdateEventRequestObject) (api.UpdateEventResponseObject, error) {
	return api.UpdateEvent204Response{}, h.Service.UpdateEvent(ctx, request.ID, getApplyTo(request.Params.ApplyTo), *request.Body)
}

func (h Handler) DeleteEvent(ctx context.Context, request api.DeleteEventRequestObject) (api.DeleteEventResponseObject, error) {
	return api.DeleteEvent204Response{}, h.Service.DeleteEvent(ctx, request.ID, getApplyTo(request.Params.ApplyTo))
}

func getApplyTo(parameter *api.ApplyTo) api.ApplyTo {
	if parameter == nil {
		return api.ApplyToThis
	}
	return *parameter
}
