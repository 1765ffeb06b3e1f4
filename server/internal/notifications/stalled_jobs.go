package notifications

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/rivertype"
)

const (
	// stallTimeout is how long a publish job may run before its server is presumed to have stopped.
	stallTimeout       = 10 * time.Second
	stallCheckInterval = 5 * time.Second
)

type repeatStalledArgs struct{}

func (repeatStalledArgs) Kind() string                 { return "repeat_stalled_publish_jobs" }
func (repeatStalledArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{MaxAttempts: 1} }

// repeatStalledJobs does the work of a killed server's publish jobs. River rescues them too, but
// only after up to two minutes, which is too late for a message that is due at once.
func (s *Service) repeatStalledJobs(ctx context.Context, _ repeatStalledArgs) error {
	params := river.NewJobListParams().Kinds(publishArgs{}.Kind()).States(rivertype.JobStateRunning)
	running, err := river.ClientFromContext[pgx.Tx](ctx).JobList(ctx, params)
	if err != nil {
		return fmt.Errorf("list running publish jobs: %w", err)
	}
	var errs []error
	for _, job := range running.Jobs {
		if time.Since(*job.AttemptedAt) < stallTimeout { // River sets AttemptedAt without s.Now.
			continue
		}
		var args publishArgs
		if err := json.Unmarshal(job.EncodedArgs, &args); err != nil {
			return fmt.Errorf("decode job %d: %w", job.ID, err)
		}
		errs = append(errs, s.publishUpdates(ctx, args))
	}
	return errors.Join(errs...)
}
