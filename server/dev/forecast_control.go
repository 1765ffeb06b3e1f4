package main

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"

	"thirdrow/server/api"
	"thirdrow/server/test/fakeforecast"
)

type forecastControl struct {
	source *fakeforecast.Source
	pool   *pgxpool.Pool
}

// setWeather sets the weather of every day at the body's coordinates, and deletes their stored
// forecasts, so that the next request fetches it.
func (control forecastControl) setWeather(c *gin.Context) {
	var body struct {
		api.Forecast
		Lat float64 `json:"lat"`
		Lng float64 `json:"lng"`
	}
	if c.BindJSON(&body) != nil {
		return
	}
	control.source.SetWeather(body.Lat, body.Lng, body.Forecast)
	query := "delete from forecast_locations where abs(lat_tenths - $1::float8 * 10) < 1 and abs(lng_tenths - $2::float8 * 10) < 1"
	if _, err := control.pool.Exec(c.Request.Context(), query, body.Lat, body.Lng); err != nil {
		c.String(http.StatusInternalServerError, "delete stored forecasts: %v", err)
		return
	}
	c.Status(http.StatusNoContent)
}
