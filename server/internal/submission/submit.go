package submission

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/estimate"
	"galbe.fr/server/internal/idempotency"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/repaircase"
)

var errQuoteOutdated = errors.New("the quote differs from the current one")

// SubmitRequest sends a request to the repairer of one of its quotes.
// Errors: InvalidTransition, RepairerUnavailable, *estimate.QuoteChangedError.
func (s *Service) SubmitRequest(ctx context.Context, caller auth.Caller, key idempotency.Key, id, quoteID uuid.UUID) (Case, error) {
	if err := caller.RequireDriverOrGuest(); err != nil {
		return Case{}, err
	}
	now := s.clock.Now()
	submitted, err := database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (Case, error) {
		request, quote, err := lockQuotedRequest(ctx, tx, caller, id, quoteID, now)
		if err != nil {
			return Case{}, err
		}
		call := idempotency.Call{Caller: caller, Key: key, Operation: "submitRequest", Input: quoteID}
		_, err = idempotency.RunOnce(ctx, tx, call, now, func(submissionID uuid.UUID) error {
			return submitQuote(ctx, tx, &request, quote, submissionID, now)
		})
		if err != nil {
			return Case{}, err
		}
		return s.loadCase(ctx, tx, request.Request, now)
	})
	if !errors.Is(err, errQuoteOutdated) {
		return submitted, err
	}
	// The refusal has rolled back, so the quote that it offers needs a transaction of its own.
	current, err := s.estimates.RefreshQuote(ctx, caller, id, quoteID)
	if err != nil {
		return Case{}, err
	}
	return Case{}, &estimate.QuoteChangedError{Quote: current}
}

// lockQuotedRequest locks the repairer of a quote, then its request.
func lockQuotedRequest(
	ctx context.Context, tx database.Tx, caller auth.Caller, id, quoteID uuid.UUID, now time.Time,
) (estimate.Request, dbgen.Quote, error) {
	quote, err := tx.GetQuote(ctx, dbgen.GetQuoteParams{ID: quoteID, RequestID: id})
	if err != nil {
		return estimate.Request{}, quote, database.WrapLookupError(err, "quote", quoteID)
	}
	if err := tx.LockRepairer(ctx, quote.RepairerID); err != nil {
		return estimate.Request{}, quote, database.WrapError(err, "lock repairer")
	}
	request, err := estimate.LockRequest(ctx, tx, caller, id, now)
	if problem.HasCode(err, problem.NotFound) {
		err = problem.NewNotFoundError("quote", quoteID)
	}
	return request, quote, err
}

func submitQuote(ctx context.Context, tx database.Tx, request *estimate.Request, shown dbgen.Quote, id uuid.UUID, now time.Time) error {
	transition, err := request.GetState().PlanTransition(repaircase.TriggerSubmit, now)
	if err != nil {
		return err
	}
	quote, err := estimate.CalculateCurrentQuote(ctx, tx, *request, shown.RepairerID, now)
	if err != nil {
		return err
	}
	if quote.ID != shown.ID {
		return errQuoteOutdated
	}
	submission, err := insertSnapshot(ctx, tx, *request, quote, id, now)
	if err != nil {
		return err
	}
	request.SetSubmission(submission)
	return repaircase.RecordTransition(ctx, tx, &request.Request, transition)
}

// insertSnapshot copies what the repairer sees, so that no later edit reaches it.
func insertSnapshot(
	ctx context.Context, tx database.Tx, request estimate.Request, quote estimate.Quote, id uuid.UUID, now time.Time,
) (dbgen.Submission, error) {
	items, itemsErr := json.Marshal(request.Items)
	price, priceErr := json.Marshal(quote.Price)
	if err := errors.Join(itemsErr, priceErr); err != nil {
		return dbgen.Submission{}, fmt.Errorf("encode snapshot: %w", err)
	}
	submission, err := tx.InsertSubmission(ctx, dbgen.InsertSubmissionParams{
		ID:               id,
		RequestID:        request.ID,
		RepairerID:       quote.Repairer.ID,
		QuoteID:          quote.ID,
		ItemsRevision:    request.ItemsRevision,
		Reason:           string(request.Reason),
		City:             request.Location.City,
		DistanceKm:       quote.DistanceKm,
		ItemsSnapshot:    items,
		PriceSnapshot:    price,
		TotalCents:       quote.Price.TotalCents,
		SubmittedAt:      now,
		ResponseDeadline: now.Add(repaircase.ResponseTimeout),
		ReminderAt:       new(now.Add(repaircase.ReminderDelay)),

		VehicleMake:        request.Details.Vehicle.Make,
		VehicleModel:       request.Details.Vehicle.Model,
		VehicleClass:       lo.EmptyableToPtr(string(request.Details.Vehicle.Class)),
		CompletionDeadline: request.Details.CompletionDeadline,
	})
	if err != nil {
		return dbgen.Submission{}, database.WrapError(err, "insert submission")
	}
	err = tx.CopySubmissionPhotos(ctx, dbgen.CopySubmissionPhotosParams{SubmissionID: id, RequestID: request.ID})
	return submission, database.WrapError(err, "copy submission photos")
}
