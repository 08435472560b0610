package estimate

import (
	"cmp"
	"context"
	"fmt"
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
	return s.quoteMatches(ctx, caller, id, func(tx database.Tx, request *Request, repairers *repairer.Snapshot) ([]repairer.Match, error) {
		request.Search = search
		criteria, err := buildCriteria(ctx, tx, *request, search)
		return repairers.ListMatches(criteria), err
	})
}

// ListRepairerQuotes is ListQuotes for one repairer, under the saved radius and without filters. The
// list is empty when that repairer is not eligible, and the saved search does not change.
func (s *Service) ListRepairerQuotes(ctx context.Context, caller auth.Caller, id, repairerID uuid.UUID) (QuoteList, error) {
	return s.quoteMatches(ctx, caller, id, func(tx database.Tx, request *Request, repairers *repairer.Snapshot) ([]repairer.Match, error) {
		criteria, err := buildCriteria(ctx, tx, *request, Search{RadiusKm: request.Search.RadiusKm})
		return lo.Filter(repairers.ListMatches(criteria), func(match repairer.Match, _ int) bool { return match.Repairer.ID == repairerID }), err
	})
}

// quoteMatches ranks and stores the quotes of the repairers that findMatches returns. It also stores
// request.Search, which findMatches can change.
func (s *Service) quoteMatches(
	ctx context.Context, caller auth.Caller, id uuid.UUID,
	findMatches func(tx database.Tx, request *Request, repairers *repairer.Snapshot) ([]repairer.Match, error),
) (QuoteList, error) {
	now := s.clock.Now()
	return database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (QuoteList, error) {
		request, repairers, err := s.prepareSearch(ctx, tx, caller, id, now)
		if err != nil {
			return QuoteList{}, err
		}
		previousSearch := request.Search
		matches, err := findMatches(tx, &request, repairers)
		if err != nil {
			return QuoteList{}, err
		}
		quotes := rankQuotes(request, matches)
		if request.Status == repaircase.Analysed && len(quotes) > 0 {
			// The transition stores the search too.
			if err := repaircase.ApplyTrigger(ctx, tx, &request.Request, repaircase.TriggerQuote, now); err != nil {
				return QuoteList{}, err
			}
		} else if !request.Search.Equal(previousSearch) {
			saveSearch(ctx, tx, request)
		}
		err = publishQuotes(ctx, tx, request, quotes, 1, now)
		return QuoteList{Location: *request.Location, RadiusKm: request.Search.RadiusKm, MatchCount: len(matches), Quotes: quotes}, err
	})
}

func saveSearch(ctx context.Context, tx database.Tx, request Request) {
	database.QueueExec(ctx, tx, (*dbgen.Queries).SetRequestSearch, dbgen.SetRequestSearchParams{
		ID:             request.ID,
		SearchSort:     string(request.Search.Sort),
		SearchServices: enum.Convert[string](request.Search.Services),
		SearchRadiusKm: request.Search.RadiusKm,
	})
}

// prepareSearch locks a quotable request, whose items come without their photos, and returns the
// current repairers.
func (s *Service) prepareSearch(
	ctx context.Context, tx database.Tx, caller auth.Caller, id uuid.UUID, now time.Time,
) (Request, *repairer.Snapshot, error) {
	header, err := repaircase.LockRequest(ctx, tx, caller, id, now)
	if err := cmp.Or(err, requireQuotable(header)); err != nil {
		return Request{}, nil, err
	}
	getItemRows := database.QueueQuery(ctx, tx, (*dbgen.Queries).ListDamageItems, id)
	repairers, err := s.directory.GetSnapshot(ctx, tx.Queries, now)
	if err != nil {
		return Request{}, nil, err
	}
	itemRows, err := getItemRows()
	return Request{Request: header, Items: newItems(itemRows, nil)}, repairers, database.WrapError(err, "list damage items")
}

// requireQuotable checks that a request has a location and a result for every item.
func requireQuotable(request repaircase.Request) error {
	switch {
	case !request.Status.IsQuotable():
		return repaircase.NewStatusError(request.Status, "quotes")
	case request.Location == nil:
		return problem.Errorf(problem.LocationRequired, "request %s has no location", request.ID)
	default:
		return nil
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

// deriveQuoteID hashes what a quote promises, so that it keeps its id until the items or the price change.
func deriveQuoteID(request Request, quote Quote) uuid.UUID {
	return uuid.NewSHA1(request.ID, fmt.Append(nil, request.ItemsRevision, quote.Repairer.ID, quote.Price.Lines))
}
