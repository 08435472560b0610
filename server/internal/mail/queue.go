package mail

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/riverqueue/river"

	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
)

// Queue is the River queue of emails. Being separate, a slow SMTP server delays no other job.
const Queue = "mail"

const defaultLifetime = 7 * 24 * time.Hour

// sendArguments hold only an id, since River keeps finished jobs.
type sendArguments struct {
	EmailID uuid.UUID `json:"emailId"`
}

func (sendArguments) Kind() string { return "send_email" }

func (sendArguments) InsertOpts() river.InsertOpts { return river.InsertOpts{Queue: Queue} }

// QueueEmail stores email and the job that sends it once tx commits.
func QueueEmail(ctx context.Context, tx database.Tx, email Email, now time.Time) error {
	return QueueEmails(ctx, tx, []Email{email}, now)
}

// QueueEmails is QueueEmail for several emails, which take one round trip.
func QueueEmails(ctx context.Context, tx database.Tx, emails []Email, now time.Time) error {
	var jobs []river.JobArgs
	for _, email := range emails {
		content, err := json.Marshal(email)
		if err != nil {
			return fmt.Errorf("encode email: %w", err)
		}
		id := uuid.New()
		database.QueueExec(ctx, tx, (*dbgen.Queries).InsertPendingEmail, dbgen.InsertPendingEmailParams{
			ID:          id,
			RecipientID: email.Recipient.UserID,
			RequestID:   email.RequestID,
			Content:     content,
			ExpiresAt:   now.Add(cmp.Or(email.Lifetime, defaultLifetime)),
		})
		jobs = append(jobs, sendArguments{EmailID: id})
	}
	return tx.InsertJobs(ctx, jobs...)
}

// AddWorker registers the worker that delivers queued emails. River retries a failed delivery, unless
// the refusal is permanent. metrics can be nil.
func AddWorker(
	workers *river.Workers, db *database.DB, sender *Sender, clock clock.Clock, logger *slog.Logger, metrics prometheus.Registerer,
) {
	refusedCount := promauto.With(metrics).NewCounter(prometheus.CounterOpts{
		Name: "galbe_refused_emails_total", Help: "Emails discarded after a permanent SMTP refusal.",
	})
	river.AddWorker(workers, river.WorkFunc(func(ctx context.Context, job *river.Job[sendArguments]) error {
		err := deliverEmail(ctx, db, sender, job.Args.EmailID, clock.Now())
		if !errors.Is(err, ErrPermanentRefusal) {
			return err
		}
		refusedCount.Inc()
		logger.WarnContext(ctx, "email discarded", "error", err)
		return river.JobCancel(errors.Join(err, deletePendingEmail(ctx, db, job.Args.EmailID)))
	}))
}

func deliverEmail(ctx context.Context, db *database.DB, sender *Sender, id uuid.UUID, now time.Time) error {
	content, err := db.GetPendingEmail(ctx, dbgen.GetPendingEmailParams{ID: id, Now: now})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil // It was sent, expired, or erased with an account.
	}
	if err != nil {
		return database.WrapError(err, "get pending email")
	}
	var email Email
	if err := json.Unmarshal(content, &email); err != nil {
		return fmt.Errorf("decode email %s: %w", id, err)
	}
	if err := sender.SendEmail(ctx, id, email, now); err != nil {
		return err
	}
	return deletePendingEmail(ctx, db, id)
}

// deletePendingEmail ignores a shutdown, which must not cause a second delivery.
func deletePendingEmail(ctx context.Context, db *database.DB, id uuid.UUID) error {
	return database.WrapError(db.DeletePendingEmail(context.WithoutCancel(ctx), id), "delete pending email")
}
