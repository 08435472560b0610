// Package curation lets curators review shops and decide on their status.
package curation

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/form"
	"galbe.fr/server/internal/page"
	"galbe.fr/server/internal/repairer"
	"galbe.fr/server/internal/shop"
)

// FrequentMatchCount is the number of matching shops from which a search term is frequent.
const FrequentMatchCount = 100

// Service implements the use cases of curators. Each one fails with Forbidden for any other caller,
// and with NotFound for a shop that is missing or deleted.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// CuratedShop is a shop with what a curator needs to decide.
type CuratedShop struct {
	Shop  shop.Shop
	Owner dbgen.User
	// Decisions are newest first.
	Decisions        []dbgen.ListDecisionsRow
	AllowedDecisions []shop.DecisionKind
	// Submissions counts what a suspension declines, and what it leaves standing.
	Submissions dbgen.CountActiveSubmissionsRow
}

// ListShops returns the shops in status whose name or SIRET contains search, ignoring case, accents
// and separators. Pending shops come oldest first, and the others by name.
func (s *Service) ListShops(
	ctx context.Context, caller auth.Caller, status repairer.Status, search string, query page.Query,
) (page.Page[dbgen.Repairer], error) {
	if err := caller.RequireRole(auth.RoleCurator); err != nil {
		return page.Page[dbgen.Repairer]{}, err
	}
	after, err := query.DecodeCursor(page.Lowest)
	if err != nil {
		return page.Page[dbgen.Repairer]{}, err
	}
	var rows []dbgen.Repairer
	if status == repairer.StatusPending {
		rows, err = s.db.ListPendingRepairers(ctx, dbgen.ListPendingRepairersParams{
			Search: form.FoldText(search), CursorTime: after.Time, CursorID: after.ID, RowLimit: query.GetRowLimit(),
		})
	} else {
		rows, err = s.listByName(ctx, dbgen.ListRepairersByNameParams{
			Status: string(status), Search: form.FoldText(search), CursorText: after.Text, CursorID: after.ID, RowLimit: query.GetRowLimit(),
		})
	}
	return page.New(query, rows, func(row dbgen.Repairer) page.Position {
		return page.Position{Time: row.StatusChangedAt, Text: row.FoldedName, ID: row.ID}
	}), database.WrapError(err, "list repairers")
}

// listByName finds a rare search term through the search index. A frequent one fills a page sooner
// when the shops are read in name order.
func (s *Service) listByName(ctx context.Context, bounds dbgen.ListRepairersByNameParams) ([]dbgen.Repairer, error) {
	if bounds.Search == "" {
		return s.db.ListRepairersByName(ctx, bounds)
	}
	ids, err := s.db.ListRepairersBySuffix(ctx, dbgen.ListRepairersBySuffixParams{Search: bounds.Search, RowLimit: FrequentMatchCount})
	if err != nil {
		return nil, err
	}
	if len(ids) == FrequentMatchCount {
		return s.db.ListRepairersByName(ctx, bounds)
	}
	rows, err := s.db.ListCandidatesByName(ctx, dbgen.ListCandidatesByNameParams{
		Ids: ids, Status: bounds.Status, Search: bounds.Search, CursorText: bounds.CursorText, CursorID: bounds.CursorID, RowLimit: bounds.RowLimit,
	})
	return lo.Map(rows, func(row dbgen.ListCandidatesByNameRow, _ int) dbgen.Repairer { return dbgen.Repairer(row) }), err
}

// GetShop returns a shop with its decisions.
func (s *Service) GetShop(ctx context.Context, caller auth.Caller, id uuid.UUID) (CuratedShop, error) {
	if err := caller.RequireRole(auth.RoleCurator); err != nil {
		return CuratedShop{}, err
	}
	return loadCuratedShop(ctx, s.db.Queries, id, s.clock.Now())
}

// SetIdentity changes a shop's business name and SIRET. Errors: ValidationFailed.
func (s *Service) SetIdentity(ctx context.Context, caller auth.Caller, id uuid.UUID, input shop.Identity) (CuratedShop, error) {
	if err := caller.RequireRole(auth.RoleCurator); err != nil {
		return CuratedShop{}, err
	}
	var parser form.Parser
	identity := input.Parse(&parser)
	if err := parser.Err(); err != nil {
		return CuratedShop{}, err
	}
	return database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (CuratedShop, error) {
		err := tx.SetRepairerIdentity(ctx, dbgen.SetRepairerIdentityParams{
			ID: id, BusinessName: identity.BusinessName, FoldedName: form.FoldText(identity.BusinessName), RegNumber: identity.RegNumber,
		})
		if err != nil {
			return CuratedShop{}, shop.WrapIdentityError(err, "set repairer identity")
		}
		return loadCuratedShop(ctx, tx.Queries, id, s.clock.Now())
	})
}

func loadCuratedShop(ctx context.Context, queries *dbgen.Queries, id uuid.UUID, now time.Time) (curated CuratedShop, err error) {
	if curated.Shop, err = shop.LoadShop(ctx, queries, id); err != nil {
		return CuratedShop{}, err
	}
	if curated.Owner, err = queries.GetUser(ctx, *curated.Shop.OwnerID); err != nil {
		return CuratedShop{}, database.WrapLookupError(err, "repairer", id)
	}
	if curated.Decisions, err = queries.ListDecisions(ctx, id); err != nil {
		return CuratedShop{}, database.WrapError(err, "list decisions")
	}
	curated.AllowedDecisions = lo.Filter(curatorDecisions, func(kind shop.DecisionKind, _ int) bool {
		return kind.AppliesTo(repairer.Status(curated.Shop.Status))
	})
	curated.Submissions, err = queries.CountActiveSubmissions(ctx, dbgen.CountActiveSubmissionsParams{RepairerID: id, Now: now})
	return curated, database.WrapError(err, "count active submissions")
}
