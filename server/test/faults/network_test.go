package faults_test

import (
	"math/rand/v2"
	"net/http"
	"sync"

	"github.com/stretchr/testify/assert"
)

// unreliableNetwork loses responses and duplicates writes. Every repeat of an Idempotency-Key must get the first response.
type unreliableNetwork struct {
	*cluster
	mutex     sync.Mutex
	random    *rand.Rand
	exchanges []exchange
}

type exchange struct {
	request  recordedRequest
	response recordedResponse
}

// Each fault affects one write in networkFaultPeriod.
const (
	lostResponse = iota
	concurrentDuplicate
	delayedDuplicate
	networkFaultPeriod = 10
)

func (n *unreliableNetwork) forwardRequest(request recordedRequest) recordedResponse {
	if request.method == http.MethodGet {
		return n.sendUntilAnswered(request)
	}
	fault := n.chooseFault()
	if request.header.Get("Idempotency-Key") == "" {
		return n.forwardPortalForm(request, fault)
	}
	duplicateResponses := make(chan recordedResponse, 1)
	if fault == concurrentDuplicate {
		go func() { duplicateResponses <- n.sendUntilAnswered(request) }()
	}
	response := n.sendUntilAnswered(request)
	earlier := n.recordExchange(exchange{request, response})

	switch fault {
	case lostResponse:
		assert.Equal(n.T, response, n.sendUntilAnswered(request), request.uri)
	case concurrentDuplicate:
		assert.Equal(n.T, response, <-duplicateResponses, request.uri)
	case delayedDuplicate:
		assert.Equal(n.T, earlier.response, n.sendUntilAnswered(earlier.request), earlier.request.uri)
	}
	return response
}

// forwardPortalForm repeats a form as a reload or a double tap does. The pages can differ, because other writes come between.
func (n *unreliableNetwork) forwardPortalForm(request recordedRequest, fault int) recordedResponse {
	var duplicates sync.WaitGroup
	defer duplicates.Wait()
	switch fault {
	case lostResponse:
		n.sendUntilAnswered(request)
	case concurrentDuplicate, delayedDuplicate:
		duplicates.Go(func() { n.sendUntilAnswered(request) })
	}
	return n.sendUntilAnswered(request)
}

func (n *unreliableNetwork) chooseFault() int {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	return n.random.IntN(networkFaultPeriod)
}

// recordExchange returns a random one of all exchanges so far.
func (n *unreliableNetwork) recordExchange(latest exchange) exchange {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	n.exchanges = append(n.exchanges, latest)
	return n.exchanges[n.random.IntN(len(n.exchanges))]
}
