package forecast

import (
	"context"

	"thirdrow/server/api"
)

// Handler implements the contract's forecast operation.
type Handler struct{ Service *Service }

func (h Handler) GetForecast(ctx context.Context, request api.GetForecastRequestObject) (api.GetForecastResponseObject, error) {
	forecast, err := h.Service.GetForecast(ctx, request.Params.Date.Time, request.Params.Lat, request.Params.Lng)
	return api.GetForecast200JSONResponse(forecast), err
}
