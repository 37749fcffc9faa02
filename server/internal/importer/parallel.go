package importer

import (
	"runtime"
	"sync"

	"gabayhalal/server/internal/importer/diagnostic"
)

const progressBatchSize = 100

// ProcessInParallel calls process for each index below count on every CPU, and
// adds its diagnostics in index order. It passes completed counts to advance.
func ProcessInParallel(count int, diagnostics *diagnostic.List, advance func(count int), process func(index int, diagnostics *diagnostic.List)) {
	workerCount := runtime.GOMAXPROCS(0)
	lists := make([]diagnostic.List, workerCount)
	var group sync.WaitGroup
	for worker := range workerCount {
		group.Go(func() {
			end := count * (worker + 1) / workerCount
			for start := count * worker / workerCount; start < end; start += progressBatchSize {
				batchEnd := min(start+progressBatchSize, end)
				for index := start; index < batchEnd; index++ {
					process(index, &lists[worker])
				}
				advance(batchEnd - start)
			}
		})
	}
	group.Wait()
	for _, list := range lists {
		diagnostics.Append(list)
	}
}
