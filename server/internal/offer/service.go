package offer

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/form"
	"galbe.fr/server/internal/page"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/problem"
)

// Status is a value of the contract's OfferStatus.
type Status string

// The statuses.
const (
	Scheduled Status = "scheduled"
	Running   Status = "running"
	Ended     Status = "ended"
)

// ShopOffer is an offer as its repairer sees it.
type ShopOffer struct {
	Offer  Offer
	Status Status
}

// Service implements the use cases of a shop's offers. Each one fails with Forbidden or ShopRequired
// unless the caller has a shop, and with NotFound for another shop's offer.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// ListOffers returns the offers that have not ended and then the others, each newest first.
func (s *Service) ListOffers(ctx context.Context, caller auth.Caller, query page.Query) (page.Page[ShopOffer], error) {
	if err := caller.RequireShop(); err != nil {
		return page.Page[ShopOffer]{}, err
	}
	after, err := query.DecodeCursor(page.Highest)
	if err != nil {
		return page.Page[ShopOffer]{}, err
	}
	today := clock.ToDate(s.clock.Now())
	rows, err := s.db.ListShopOffers(ctx, dbgen.ListShopOffersParams{
		RepairerID: caller.RepairerID, Today: today,
		CursorNumber: after.Number, CursorTime: after.Time, CursorID: after.ID, RowLimit: query.GetRowLimit(),
	})
	rowPage := page.New(query, rows, func(row dbgen.ListShopOffersRow) page.Position {
		return page.Position{Number: int64(row.SortNumber), Time: row.Offer.CreatedAt, ID: row.Offer.ID}
	})
	offers := page.Convert(rowPage, func(row dbgen.ListShopOffersRow, _ int) ShopOffer { return newShopOffer(row.Offer, today) })
	return offers, database.WrapError(err, "list offers")
}

// SaveOffer creates or replaces an offer. Errors: ValidationFailed, and InvalidTransition once it has ended.
func (s *Service) SaveOffer(ctx context.Context, caller auth.Caller, input Offer) (ShopOffer, error) {
	now := s.clock.Now()
	today := clock.ToDate(now)
	return database.RunShopTransaction(ctx, s.db, caller, func(tx database.Tx) (ShopOffer, error) {
		stored, err := getOffer(ctx, tx, caller, input.ID, today)
		if err != nil && !problem.HasCode(err, problem.NotFound) {
			return ShopOffer{}, err
		}
		if stored.Status == Ended {
			return ShopOffer{}, problem.Errorf(problem.InvalidTransition, "offer %s has ended", input.ID)
		}
		row, err := parseOffer(input, today)
		if err != nil {
			return ShopOffer{}, err
		}
		row.RepairerID, row.CreatedAt = caller.RepairerID, now
		if err := tx.UpsertOffer(ctx, row); err != nil {
			return ShopOffer{}, database.WrapError(err, "upsert offer")
		}
		return getOffer(ctx, tx, caller, input.ID, today)
	})
}

// EndOffer ends an offer at once. Repeating it succeeds.
func (s *Service) EndOffer(ctx context.Context, caller auth.Caller, id uuid.UUID) (ShopOffer, error) {
	today := clock.ToDate(s.clock.Now())
	return database.RunShopTransaction(ctx, s.db, caller, func(tx database.Tx) (ShopOffer, error) {
		row, err := tx.EndOffer(ctx, dbgen.EndOfferParams{ID: id, RepairerID: caller.RepairerID, Today: today})
		return newShopOffer(row, today), database.WrapLookupError(err, "offer", id)
	})
}

func parseOffer(input Offer, today time.Time) (dbgen.UpsertOfferParams, error) {
	var parser form.Parser
	row := dbgen.UpsertOfferParams{
		ID: input.ID, Title: parser.ParseLine("title", input.Title), Body: strings.TrimSpace(input.Body),
		Kind: string(input.Discount.Kind), Value: input.Discount.Value, StartsOn: input.StartsOn, EndsOn: input.EndsOn, Active: true,
	}
	if input.Discount.Value == 0 {
		parser.AddError(lo.Ternary(input.Discount.Kind == pricing.DiscountPercent, "percent", "amountCents"), problem.FieldRequired)
	}
	if input.EndsOn.Before(input.StartsOn) || input.EndsOn.Before(today) {
		parser.AddError("to", problem.FieldOutOfRange)
	}
	return row, parser.Err()
}

func getOffer(ctx context.Context, tx database.Tx, caller auth.Caller, id uuid.UUID, today time.Time) (ShopOffer, error) {
	row, err := tx.GetShopOffer(ctx, dbgen.GetShopOfferParams{ID: id, RepairerID: caller.RepairerID})
	if err != nil {
		return ShopOffer{}, database.WrapLookupError(err, "offer", id)
	}
	return newShopOffer(row, today), nil
}

func newShopOffer(row dbgen.Offer, today time.Time) ShopOffer {
	status := Running
	if !row.Active || row.EndsOn.Before(today) {
		status = Ended
	} else if row.StartsOn.After(today) {
		status = Scheduled
	}
	return ShopOffer{Offer: NewOffer(row), Status: status}
}
