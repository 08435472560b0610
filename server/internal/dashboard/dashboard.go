// Package dashboard computes a shop's statistics. docs/api.md defines each figure.
package dashboard

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/repaircase"
	"galbe.fr/server/internal/repairer"
)

const (
	monthCount = 12
	maxStars   = 5
)

// Service implements the use case of the dashboard.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// Dashboard holds a shop's statistics.
type Dashboard struct {
	// Totals cover all time.
	Totals dbgen.GetShopTotalsRow
	// Months are the last twelve, oldest first.
	Months []dbgen.CountCasesByMonthRow
	Rating repairer.Rating
	// StarCounts has the number of 1-star ratings first.
	StarCounts [maxStars]int
}

// GetDashboard returns the statistics of caller's shop. Errors: Forbidden, ShopRequired.
func (s *Service) GetDashboard(ctx context.Context, caller auth.Caller) (dashboard Dashboard, err error) {
	if err := caller.RequireShop(); err != nil {
		return Dashboard{}, err
	}
	now := s.clock.Now()
	if err := repaircase.ApplyCallerDeadlines(ctx, s.db, caller, now); err != nil {
		return Dashboard{}, err
	}
	if dashboard.Totals, err = s.db.GetShopTotals(ctx, caller.RepairerID); err != nil {
		return Dashboard{}, database.WrapError(err, "get shop totals")
	}
	if dashboard.Months, err = s.countCasesByMonth(ctx, caller.RepairerID, now); err != nil {
		return Dashboard{}, err
	}
	starRows, err := s.db.CountReviewsByStars(ctx, caller.RepairerID)
	for _, row := range starRows {
		dashboard.StarCounts[row.Stars-1] = row.ReviewCount
		dashboard.Rating.Count += row.ReviewCount
		dashboard.Rating.Sum += row.Stars * row.ReviewCount
	}
	return dashboard, database.WrapError(err, "count reviews by stars")
}

// countCasesByMonth includes the months without a case.
func (s *Service) countCasesByMonth(ctx context.Context, repairerID uuid.UUID, now time.Time) ([]dbgen.CountCasesByMonthRow, error) {
	today := clock.ToDate(now)
	firstMonth := today.AddDate(0, 1-monthCount, 1-today.Day())
	rows, err := s.db.CountCasesByMonth(ctx, dbgen.CountCasesByMonthParams{RepairerID: repairerID, CompletedFrom: clock.ToInstant(firstMonth, 0)})
	return lo.Times(monthCount, func(offset int) dbgen.CountCasesByMonthRow {
		month := firstMonth.AddDate(0, offset, 0)
		return lo.FindOrElse(rows, dbgen.CountCasesByMonthRow{Month: month}, func(row dbgen.CountCasesByMonthRow) bool { return row.Month.Equal(month) })
	}), database.WrapError(err, "count cases by month")
}
