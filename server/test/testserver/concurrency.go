package testserver

import (
	"sync"
)

// CountConcurrentStatuses sends requestCount requests at once, and counts the responses by status.
func CountConcurrentStatuses(requestCount int, send func(index int) Response) map[int]int {
	statuses := make([]int, requestCount)
	start := make(chan struct{})
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() {
			<-start
			statuses[index] = send(index).Status
		})
	}
	close(start)
	group.Wait()

	countsByStatus := map[int]int{}
	for _, status := range statuses {
		countsByStatus[status]++
	}
	return countsByStatus
}
