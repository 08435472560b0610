package submission

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/page"
	"galbe.fr/server/internal/repaircase"
)

// CaseSummary is a driver's request with its latest submission.
type CaseSummary struct {
	Status     repaircase.Status
	UpdatedAt  time.Time
	Submission Submission
}

// Badges count what awaits a caller.
type Badges struct {
	PendingCount       int64
	UnreadMessageCount int64
}

// ListCases returns caller's submitted requests: the open ones first, then by latest change.
func (s *Service) ListCases(ctx context.Context, caller auth.Caller, query page.Query) (page.Page[CaseSummary], error) {
	var empty page.Page[CaseSummary]
	if err := caller.RequireDriverOrGuest(); err != nil {
		return empty, err
	}
	after, err := query.DecodeCursor(page.Highest)
	if err != nil {
		return empty, err
	}
	now, owner := s.clock.Now(), caller.ToOwner()
	if err := repaircase.ApplyCallerDeadlines(ctx, s.db, caller, now); err != nil {
		return empty, err
	}
	rows, err := s.db.ListCases(ctx, dbgen.ListCasesParams{
		UserID: owner.UserID, DeviceHash: owner.DeviceHash,
		CursorIsOpen: after.Number > 0, CursorTime: after.Time, CursorID: after.ID, RowLimit: query.GetRowLimit(),
	})
	if err != nil {
		return empty, database.WrapError(err, "list cases")
	}
	rowPage := page.New(query, rows, func(row dbgen.ListCasesRow) page.Position {
		return page.Position{Number: lo.Ternary[int64](row.IsOpen, 1, 0), Time: row.UpdatedAt, ID: row.ID}
	})
	ids := lo.Map(rowPage.Items, func(row dbgen.ListCasesRow, _ int) uuid.UUID { return *row.SubmissionID })
	submissions, err := LoadSubmissions(ctx, s.db.Queries, ids, repaircase.ActorDriver, now)
	if err != nil {
		return empty, err
	}
	return page.Convert(rowPage, func(row dbgen.ListCasesRow, index int) CaseSummary {
		return CaseSummary{Status: repaircase.Status(row.Status), UpdatedAt: row.UpdatedAt, Submission: submissions[index]}
	}), nil
}

// GetBadges counts caller's unread messages, and the cases that await its decision.
func (s *Service) GetBadges(ctx context.Context, caller auth.Caller) (Badges, error) {
	if err := repaircase.ApplyCallerDeadlines(ctx, s.db, caller, s.clock.Now()); err != nil {
		return Badges{}, err
	}
	if caller.Role == auth.RoleRepairer {
		row, err := s.db.CountRepairerBadges(ctx, caller.RepairerID)
		return Badges(row), database.WrapError(err, "count repairer badges")
	}
	row, err := s.db.CountDriverBadges(ctx, dbgen.CountDriverBadgesParams(caller.ToOwner()))
	return Badges(row), database.WrapError(err, "count driver badges")
}
