package faults_test

import (
	"bytes"
	"io"
	"net/http"
	"sync/atomic"
	"time"
)

// recordedRequest can be sent any number of times, with the same Idempotency-Key.
type recordedRequest struct {
	method, uri string
	header      http.Header
	body        []byte
}

type recordedResponse struct {
	status int
	body   string
}

// proxy does the work of a load balancer and of the app's queue: it sends a request to the
// processes in turn until one answers it.
type proxy struct {
	processes    [2]atomic.Pointer[process]
	attemptCount atomic.Int64
	failureCount atomic.Int64
}

func (p *proxy) sendUntilAnswered(request recordedRequest) recordedResponse {
	for start := time.Now(); ; time.Sleep(waitInterval) {
		response := sendRequest(p.getProcess(p.attemptCount.Add(1)), request)
		if response.status < http.StatusInternalServerError || time.Since(start) > waitTimeout {
			return response
		}
		p.failureCount.Add(1)
	}
}

func (p *proxy) getProcess(attemptNumber int64) *process {
	return p.processes[attemptNumber%int64(len(p.processes))].Load()
}

// sendRequest returns 502 if the process gives no complete response.
func sendRequest(server *process, recorded recordedRequest) recordedResponse {
	request, err := http.NewRequest(recorded.method, "http://"+server.address+recorded.uri, bytes.NewReader(recorded.body))
	if err != nil {
		return recordedResponse{http.StatusBadGateway, err.Error()}
	}
	request.Header = recorded.header
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return recordedResponse{http.StatusBadGateway, err.Error()}
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	if err != nil {
		return recordedResponse{http.StatusBadGateway, err.Error()}
	}
	return recordedResponse{response.StatusCode, string(body)}
}

func newProxyHandler(forwardRequest func(recordedRequest) recordedResponse) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		if err != nil {
			http.Error(writer, err.Error(), http.StatusBadGateway)
			return
		}
		header := request.Header.Clone()
		header.Del("Accept-Encoding") // So that the HTTP client decompresses the response.
		response := forwardRequest(recordedRequest{request.Method, request.RequestURI, header, body})
		writer.WriteHeader(response.status)
		_, _ = io.WriteString(writer, response.body)
	}
}
