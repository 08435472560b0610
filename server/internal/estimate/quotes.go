package estimate

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/enum"
	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/repaircase"
	"galbe.fr/server/internal/repairer"
)

// Search is the driver's choice of order, filters and radius.
type Search = repaircase.Search

// QuoteList is the result of a Search.
type QuoteList struct {
	Location geo.Postcode
	RadiusKm int
	// MatchCount is the number of repairers before the best three were taken.
	MatchCount int
	Quotes     []Quote
}

// ListQuotes prices a request at the best three repairers, and stores the quotes and the search.
// Its number of queries does not depend on that of repairers. Errors: InvalidTransition, LocationRequired.
func (s *Service) ListQuotes(ctx context.Context, caller auth.Caller, id uuid.UUID, search Search) (QuoteList, error) {
	return s.quoteCandidates(ctx, caller, id, func(tx database.Tx, request *Request) ([]repairer.Candidate, error) {
		if err := saveSearch(ctx, tx, request, search); err != nil {
			return nil, err
		}
		return listCandidates(ctx, tx, *request, search)
	})
}

func saveSearch(ctx context.Context, tx database.Tx, request *Request, search Search) error {
	if saved := request.Search; saved.Sort == search.Sort && saved.RadiusKm == search.RadiusKm && slices.Equal(saved.Services, search.Services) {
		return nil
	}
	request.Search = search
	return database.WrapError(tx.SetRequestSearch(ctx, dbgen.SetRequestSearchParams{
		ID:             request.ID,
		SearchSort:     string(search.Sort),
		SearchServices: enum.Convert[string](search.Services),
		SearchRadiusKm: search.RadiusKm,
	}), "set request search")
}

// ListRepairerQuotes is ListQuotes for one repairer, under the saved radius and without filters. The
// list is empty when that repairer is not eligible, and the saved search does not change.
func (s *Service) ListRepairerQuotes(ctx context.Context, caller auth.Caller, id, repairerID uuid.UUID) (QuoteList, error) {
	return s.quoteCandidates(ctx, caller, id, func(tx database.Tx, request *Request) ([]repairer.Candidate, error) {
		candidates, err := listCandidates(ctx, tx, *request, Search{RadiusKm: request.Search.RadiusKm})
		return lo.Filter(candidates, func(candidate repairer.Candidate, _ int) bool { return candidate.ID == repairerID }), err
	})
}

// quoteCandidates ranks and stores the quotes of the repairers that findCandidates returns.
func (s *Service) quoteCandidates(
	ctx context.Context, caller auth.Caller, id uuid.UUID,
	findCandidates func(tx database.Tx, request *Request) ([]repairer.Candidate, error),
) (QuoteList, error) {
	now := s.clock.Now()
	return database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (QuoteList, error) {
		request, err := lockQuotableRequest(ctx, tx, caller, id, now)
		if err != nil {
			return QuoteList{}, err
		}
		candidates, err := findCandidates(tx, &request)
		if err != nil {
			return QuoteList{}, err
		}
		quotes, err := rankQuotes(ctx, tx, request, candidates, now)
		if err != nil {
			return QuoteList{}, err
		}
		err = publishQuotes(ctx, tx, request, quotes, 1, now)
		if err == nil && request.Status == repaircase.Analysed && len(quotes) > 0 {
			err = repaircase.ApplyTrigger(ctx, tx, &request.Request, repaircase.TriggerQuote, now)
		}
		return QuoteList{Location: *request.Location, RadiusKm: request.Search.RadiusKm, MatchCount: len(candidates), Quotes: quotes}, err
	})
}

// lockQuotableRequest returns a request that has a location and a result for every item.
func lockQuotableRequest(ctx context.Context, tx database.Tx, caller auth.Caller, id uuid.UUID, now time.Time) (Request, error) {
	request, err := LockRequest(ctx, tx, caller, id, now)
	switch {
	case err != nil:
		return Request{}, err
	case !request.Status.IsQuotable():
		return Request{}, repaircase.NewStatusError(request.Status, "quotes")
	case request.Location == nil:
		return Request{}, problem.Errorf(problem.LocationRequired, "request %s has no location", id)
	default:
		return request, nil
	}
}

// buildCriteria excludes the repairers that declined the current revision of the items.
func buildCriteria(ctx context.Context, tx database.Tx, request Request, search Search) (criteria repairer.Criteria, err error) {
	criteria = repairer.Criteria{
		Center:   request.Location.Point,
		RadiusKm: search.RadiusKm,
		Services: append(listRequiredServices(request.Reason, request.listRepairs()), search.Services...),
	}
	if request.Submission != nil {
		criteria.ExcludedIDs, err = tx.ListDecliningRepairers(ctx, dbgen.ListDecliningRepairersParams{
			RequestID: request.ID, ItemsRevision: request.ItemsRevision,
		})
	}
	return criteria, database.WrapError(err, "list declining repairers")
}

func listCandidates(ctx context.Context, tx database.Tx, request Request, search Search) ([]repairer.Candidate, error) {
	criteria, err := buildCriteria(ctx, tx, request, search)
	if err != nil {
		return nil, err
	}
	return repairer.ListCandidates(ctx, tx.Queries, criteria)
}

// deriveQuoteID hashes what a quote promises, so that it keeps its id until the items or the price change.
func deriveQuoteID(request Request, quote Quote) uuid.UUID {
	return uuid.NewSHA1(request.ID, fmt.Append(nil, request.ItemsRevision, quote.Repairer.ID, quote.Price.Lines))
}
