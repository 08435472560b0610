package estimate

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/enum"
	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/repaircase"
	"galbe.fr/server/internal/repairer"
)

// Search is the driver's choice of order, filters and radius.
type Search struct {
	Sort     Sort
	Services []repairer.ServiceType
	RadiusKm int
}

// QuoteList is the result of a Search.
type QuoteList struct {
	Location geo.Postcode
	// MatchCount is the number of repairers before the best three were taken.
	MatchCount int
	Quotes     []Quote
}

// ListQuotes prices a request at the best three repairers, and stores the quotes and the search.
// Errors: InvalidTransition, LocationRequired.
func (s *Service) ListQuotes(ctx context.Context, caller auth.Caller, id uuid.UUID, search Search) (QuoteList, error) {
	now := s.clock.Now()
	return database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (QuoteList, error) {
		request, err := LockRequest(ctx, tx, caller, id, now)
		if err != nil {
			return QuoteList{}, err
		}
		if err := repaircase.RequireStatus(request.Status, repaircase.Analysed, repaircase.Quoted, repaircase.Declined); err != nil {
			return QuoteList{}, err
		}
		if request.Location == nil {
			return QuoteList{}, problem.Errorf(problem.LocationRequired, "request %s has no location", id)
		}
		list, err := searchQuotes(ctx, tx, request, search, now)
		if err != nil {
			return QuoteList{}, err
		}
		if request.Status == repaircase.Analysed && len(list.Quotes) > 0 {
			transition := repaircase.Transition{To: repaircase.Quoted, Actor: repaircase.ActorServer, OccurredAt: now}
			err = repaircase.ApplyTransition(ctx, tx, &request.Request, transition)
		}
		return list, err
	})
}

// searchQuotes needs a request with a location and a result for every item.
func searchQuotes(ctx context.Context, tx database.Tx, request Request, search Search, now time.Time) (QuoteList, error) {
	repairs := lo.Map(request.Items, func(item Item, _ int) pricing.Repair { return item.Assess().Repair })
	matches, err := repairer.ListNearby(ctx, tx.Queries, repairer.Criteria{
		Center:   request.Location.Point,
		RadiusKm: search.RadiusKm,
		Services: append(listRequiredServices(request.Reason, repairs), search.Services...),
	}, now)
	if err != nil {
		return QuoteList{}, err
	}

	quotes := rankQuotes(matches, repairs, search.Sort)
	for index := range quotes {
		quotes[index].ID = deriveQuoteID(request, quotes[index])
		if err := saveQuote(ctx, tx, request, quotes[index], index+1, now); err != nil {
			return QuoteList{}, err
		}
	}
	err = tx.SetRequestSearch(ctx, dbgen.SetRequestSearchParams{
		ID:             request.ID,
		SearchSort:     string(search.Sort),
		SearchServices: enum.Convert[string](search.Services),
		SearchRadiusKm: search.RadiusKm,
	})
	if err != nil {
		return QuoteList{}, fmt.Errorf("set request search: %w", err)
	}
	return QuoteList{Location: *request.Location, MatchCount: len(matches), Quotes: quotes}, nil
}

// deriveQuoteID hashes what a quote promises, so that it keeps its id until the items or the price change.
func deriveQuoteID(request Request, quote Quote) uuid.UUID {
	return uuid.NewSHA1(request.ID, fmt.Append(nil, request.ItemsRevision, quote.Repairer.ID, quote.Price.Lines))
}

func saveQuote(ctx context.Context, tx database.Tx, request Request, quote Quote, rank int, now time.Time) error {
	price, err := json.Marshal(quote.Price)
	if err != nil {
		return fmt.Errorf("encode quote price: %w", err)
	}
	err = tx.UpsertQuote(ctx, dbgen.UpsertQuoteParams{
		ID:            quote.ID,
		RequestID:     request.ID,
		ItemsRevision: request.ItemsRevision,
		RepairerID:    quote.Repairer.ID,
		DistanceKm:    quote.DistanceKm,
		Rank:          rank,
		TotalCents:    quote.Price.TotalCents,
		Price:         price,
		CreatedAt:     now,
	})
	if err != nil {
		return fmt.Errorf("upsert quote: %w", err)
	}
	return nil
}
