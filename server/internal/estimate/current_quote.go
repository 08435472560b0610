package estimate

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/repairer"
)

// QuoteChangedError is the problem QuoteChanged, with the quote that now applies.
type QuoteChangedError struct {
	Quote Quote
}

func (e *QuoteChangedError) Error() string {
	return e.Unwrap().Error()
}

func (e *QuoteChangedError) Unwrap() error {
	return problem.Errorf(problem.QuoteChanged, "the current quote has totalCents %d", e.Quote.Price.TotalCents)
}

// FindNextQuote returns and stores the best remaining quote of a declined request under its saved
// search, or nil when no repairer remains.
func (s *Service) FindNextQuote(ctx context.Context, tx database.Tx, request Request, now time.Time) (*Quote, error) {
	repairers, err := s.directory.GetSnapshot(ctx, tx.Queries, now)
	if err != nil {
		return nil, err
	}
	criteria, err := buildCriteria(ctx, tx, request, request.Search)
	if err != nil {
		return nil, err
	}
	quotes := rankQuotes(request, repairers.ListMatches(criteria))
	if len(quotes) == 0 {
		return nil, nil
	}
	return &quotes[0], publishQuotes(ctx, tx, request, quotes[:1], 1, now)
}

// CalculateCurrentQuote prices a quotable request at one repairer, without storing the quote. Its id
// equals that of an earlier quote only if nothing has changed. Errors: RepairerUnavailable.
func CalculateCurrentQuote(ctx context.Context, tx database.Tx, request Request, repairerID uuid.UUID, now time.Time) (Quote, error) {
	criteria, err := buildCriteria(ctx, tx, request, Search{RadiusKm: repairer.MaxRadiusKm})
	if err != nil {
		return Quote{}, err
	}
	match, err := repairer.GetMatch(ctx, tx.Queries, repairerID, criteria, now)
	if err != nil {
		return Quote{}, err
	}
	return newQuote(request, match), nil
}

// RefreshQuote stores and returns the quote that replaces an outdated one, so that it can be submitted.
// Errors: InvalidTransition, RepairerUnavailable.
func (s *Service) RefreshQuote(ctx context.Context, caller auth.Caller, id, quoteID uuid.UUID) (Quote, error) {
	now := s.clock.Now()
	return database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (Quote, error) {
		request, err := LockRequest(ctx, tx, caller, id, now)
		if err := cmp.Or(err, requireQuotable(request.Request)); err != nil {
			return Quote{}, err
		}
		outdated, err := tx.GetQuote(ctx, dbgen.GetQuoteParams{ID: quoteID, RequestID: id})
		if err != nil {
			return Quote{}, database.WrapLookupError(err, "quote", quoteID)
		}
		quote, err := CalculateCurrentQuote(ctx, tx, request, outdated.RepairerID, now)
		if err != nil {
			return Quote{}, err
		}
		quotes := []Quote{quote}
		err = publishQuotes(ctx, tx, request, quotes, outdated.Rank, now)
		return quotes[0], err
	})
}
