package datasync

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin/render"

	"thirdrow/server/api"
	"thirdrow/server/internal/patch"
)

// Handler implements the contract's sync operation.
type Handler struct{ Service *Service }

func (h Handler) GetChanges(ctx context.Context, request api.GetChangesRequestObject) (api.GetChangesResponseObject, error) {
	var cursorText string
	patch.Apply(&cursorText, request.Params.Since)
	return h.Service.GetPage(ctx, cursorText)
}

// VisitGetChangesResponse implements api.GetChangesResponseObject.
func (page Page) VisitGetChangesResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Cache-Control", "no-store")
	return render.WriteJSON(writer, page)
}
