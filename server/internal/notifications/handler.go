package notifications

import (
	"context"

	"thirdrow/server/api"
)

// Handler implements the contract's notification operations.
type Handler struct{ Service *Service }

func (h Handler) RegisterDevice(ctx context.Context, request api.RegisterDeviceRequestObject) (api.RegisterDeviceResponseObject, error) {
	return api.RegisterDevice204Response{}, h.Service.RegisterDevice(ctx, *request.Body)
}

func (h Handler) ReplaceReminderAcknowledgments(
	ctx context.Context, request api.ReplaceReminderAcknowledgmentsRequestObject,
) (api.ReplaceReminderAcknowledgmentsResponseObject, error) {
	return api.ReplaceReminderAcknowledgments204Response{}, h.Service.ReplaceAcknowledgments(ctx, request.Body.Reminders)
}

func (h Handler) MarkNotificationsRead(
	ctx context.Context, request api.MarkNotificationsReadRequestObject,
) (api.MarkNotificationsReadResponseObject, error) {
	return api.MarkNotificationsRead204Response{}, h.Service.MarkRead(ctx, request.Body.IDs)
}
