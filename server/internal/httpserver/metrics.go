package httpserver

import (
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
)

// NewRequestHistogram returns the histogram that NewRouter fills.
func NewRequestHistogram() *prometheus.HistogramVec {
	return prometheus.NewHistogramVec(prometheus.HistogramOpts{
		Name:    "thirdrow_http_request_duration_seconds",
		Help:    "Time to answer a request, by method and route template.",
		Buckets: append([]float64{0.001, 0.0025}, prometheus.DefBuckets...),
	}, []string{"route", "status"})
}

// observeRequest takes no label value from a request that matches no route, so clients cannot add series.
func observeRequest(histogram *prometheus.HistogramVec) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()

		c.Next()

		route := "unmatched"
		if c.FullPath() != "" {
			route = c.Request.Method + " " + c.FullPath()
		}
		histogram.WithLabelValues(route, strconv.Itoa(c.Writer.Status())).Observe(time.Since(startedAt).Seconds())
	}
}
