package submission

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/page"
	"galbe.fr/server/internal/repaircase"
)

// ShopView is a value of the contract's ShopCaseView.
type ShopView string

// The views.
const (
	ViewInbox    ShopView = "inbox"
	ViewAccepted ShopView = "accepted"
	ViewJobs     ShopView = "jobs"
	ViewPast     ShopView = "past"
)

// statusesByView lists the views that are in order of latest change.
var statusesByView = map[ShopView][]string{
	ViewAccepted: {"accepted"},
	ViewPast:     {"declined", "withdrawn", "completed", "cancelled", "expired"},
}

// ListShopCases returns the submissions of one view of caller's shop.
func (s *Service) ListShopCases(ctx context.Context, caller auth.Caller, view ShopView, query page.Query) (page.Page[Submission], error) {
	var empty page.Page[Submission]
	if err := caller.RequireShop(); err != nil {
		return empty, err
	}
	after, err := query.DecodeCursor(lo.Ternary(lo.HasKey(statusesByView, view), page.Highest, page.Lowest))
	if err != nil {
		return empty, err
	}
	now := s.clock.Now()
	if err := repaircase.ApplyCallerDeadlines(ctx, s.db, caller, now); err != nil {
		return empty, err
	}
	positions, err := s.listPositions(ctx, view, dbgen.ListInboxSubmissionsParams{
		RepairerID: caller.RepairerID, CursorTime: after.Time, CursorID: after.ID, RowLimit: query.GetRowLimit(),
	})
	if err != nil {
		return empty, database.WrapError(err, "list shop cases")
	}
	ids := page.Convert(
		page.New(query, positions, func(position page.Position) page.Position { return position }),
		func(position page.Position, _ int) uuid.UUID { return position.ID })
	submissions, err := LoadSubmissions(ctx, s.db.Queries, ids.Items, repaircase.ActorRepairer, now)
	return page.Page[Submission]{Items: submissions, NextCursor: ids.NextCursor}, err
}

// listPositions has a query per sort order, so that each one reads an index.
func (s *Service) listPositions(ctx context.Context, view ShopView, bounds dbgen.ListInboxSubmissionsParams) ([]page.Position, error) {
	switch view {
	case ViewInbox:
		return convertPositions(s.db.ListInboxSubmissions(ctx, bounds))
	case ViewJobs:
		return convertPositions(s.db.ListJobSubmissions(ctx, dbgen.ListJobSubmissionsParams(bounds)))
	default:
		return convertPositions(s.db.ListSubmissionsByStatus(ctx, dbgen.ListSubmissionsByStatusParams{
			RepairerID: bounds.RepairerID, Statuses: statusesByView[view],
			CursorTime: bounds.CursorTime, CursorID: bounds.CursorID, RowLimit: bounds.RowLimit,
		}))
	}
}

type positionRow interface {
	dbgen.ListInboxSubmissionsRow | dbgen.ListJobSubmissionsRow | dbgen.ListSubmissionsByStatusRow
}

func convertPositions[Row positionRow](rows []Row, err error) ([]page.Position, error) {
	return lo.Map(rows, func(row Row, _ int) page.Position {
		columns := dbgen.ListInboxSubmissionsRow(row)
		return page.Position{Time: columns.SortTime, ID: columns.ID}
	}), err
}
