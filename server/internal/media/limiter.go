package media

import (
	"context"
	"runtime"
	"runtime/debug"
	"time"

	"golang.org/x/sync/semaphore"

	"galbe.fr/server/internal/problem"
)

// memoryBudgetBytes admits two 12-megapixel photos at once.
const memoryBudgetBytes = 100_000_000

// limiter bounds the images in progress by their total memory, and by their number,
// which is at most one per processor. An image larger than the budget runs alone.
type limiter struct {
	semaphore     *semaphore.Weighted
	minimumWeight int64
	queueTimeout  time.Duration
}

func newLimiter(queueTimeout time.Duration) *limiter {
	return &limiter{
		semaphore:     semaphore.NewWeighted(memoryBudgetBytes),
		minimumWeight: memoryBudgetBytes / int64(runtime.GOMAXPROCS(0)),
		queueTimeout:  queueTimeout,
	}
}

// acquire waits for capacity. Errors: ServerBusy.
func (l *limiter) acquire(ctx context.Context, byteCount int64) (release func(), err error) {
	weight := min(max(byteCount, l.minimumWeight), memoryBudgetBytes)
	queueCtx, cancel := context.WithTimeout(ctx, l.queueTimeout)
	defer cancel()
	if l.semaphore.Acquire(queueCtx, weight) != nil {
		if ctx.Err() != nil {
			return nil, ctx.Err()
		}
		return nil, problem.Errorf(problem.ServerBusy, "no image processing capacity within %s", l.queueTimeout)
	}
	return func() {
		// The collector would otherwise let the heap grow to twice this image before reclaiming it.
		if byteCount > memoryBudgetBytes {
			debug.FreeOSMemory()
		}
		l.semaphore.Release(weight)
	}, nil
}
