package feeds

import (
	"context"

	"thirdrow/server/api"
)

// Handler implements the contract's feed operations.
type Handler struct{ Service *Service }

func (h Handler) CreateFeed(ctx context.Context, request api.CreateFeedRequestObject) (api.CreateFeedResponseObject, error) {
	feedID, err := h.Service.CreateFeed(ctx, request.ID, *request.Body)
	return api.CreateFeed200JSONResponse{FeedID: feedID}, err
}

func (h Handler) UploadFeed(ctx context.Context, request api.UploadFeedRequestObject) (api.UploadFeedResponseObject, error) {
	upload, err := readUploadForm(request.Body)
	if err != nil {
		return nil, err
	}
	return api.UploadFeed200JSONResponse{FeedID: upload.FeedID}, h.Service.UploadFeed(ctx, request.ID, upload)
}

func (h Handler) UpdateFeed(ctx context.Context, request api.UpdateFeedRequestObject) (api.UpdateFeedResponseObject, error) {
	return api.UpdateFeed204Response{}, h.Service.UpdateFeed(ctx, request.ID, *request.Body)
}

func (h Handler) DeleteFeed(ctx context.Context, request api.DeleteFeedRequestObject) (api.DeleteFeedResponseObject, error) {
	shouldKeepEvents := request.Params.KeepEvents == nil || *request.Params.KeepEvents
	return api.DeleteFeed204Response{}, h.Service.DeleteFeed(ctx, request.ID, shouldKeepEvents)
}

func (h Handler) RefreshFeed(ctx context.Context, request api.RefreshFeedRequestObject) (api.RefreshFeedResponseObject, error) {
	return api.RefreshFeed204Response{}, h.Service.RefreshFeed(ctx, request.ID)
}
