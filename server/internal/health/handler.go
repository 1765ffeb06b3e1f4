// Package health answers liveness and readiness probes.
package health

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"

	"thirdrow/server/api"
	"thirdrow/server/internal/apperror"
)

var errNotReady = apperror.New(apperror.Unavailable, "not_ready", "Thirdrow is unavailable right now. Please try again shortly.")

// Handler implements the contract's health operations.
type Handler struct{ Pool *pgxpool.Pool }

func (h Handler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}

func (h Handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	var one int
	if err := h.Pool.QueryRow(ctx, "select 1").Scan(&one); err != nil {
		return nil, fmt.Errorf("check database: %w: %w", err, errNotReady)
	}
	return api.GetReadiness200JSONResponse{Status: "ok"}, nil
}
