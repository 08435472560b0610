package submission

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/segmentio/encoding/json"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/estimate"
	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/page"
	"galbe.fr/server/internal/repaircase"
)

// CaseSummary is a driver's request with its latest submission.
type CaseSummary struct {
	RequestID    uuid.UUID
	Reference    string
	Status       repaircase.Status
	RepairerName string
	TotalCents   int64
	// Items are as they were submitted, without their photos.
	Items []estimate.Item
	// Photo is nil once the photos are deleted.
	Photo *media.Photo
	// SlotStart is nil without a booking.
	SlotStart          *time.Time
	UnreadMessageCount int
	SubmittedAt        time.Time
	UpdatedAt          time.Time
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
	bounds := dbgen.ListCasesParams{
		UserID: owner.UserID, DeviceHash: owner.DeviceHash,
		CursorIsOpen: after.Number > 0, CursorTime: after.Time, CursorID: after.ID, RowLimit: query.GetRowLimit(),
	}
	rows, err := s.db.ListCases(ctx, bounds)
	// A deadline has rarely passed, so reading first spares most calls a query. That of a case on a
	// later page matters too, since applying it can move the case to this one.
	isOverdue := func(row dbgen.ListCasesRow) bool { return row.DeadlineAt != nil && !now.Before(*row.DeadlineAt) }
	if len(rows) > query.Limit || lo.SomeBy(rows, isOverdue) {
		var appliedCount int
		if appliedCount, err = repaircase.ApplyAndCountCallerDeadlines(ctx, s.db, caller, now); err == nil && appliedCount > 0 {
			rows, err = s.db.ListCases(ctx, bounds)
		}
	}
	if err != nil {
		return empty, database.WrapError(err, "list cases")
	}
	rowPage := page.New(query, rows, func(row dbgen.ListCasesRow) page.Position {
		return page.Position{Number: lo.Ternary[int64](row.IsOpen, 1, 0), Time: row.UpdatedAt, ID: row.ID}
	})
	summaries, err := lo.MapErr(rowPage.Items, func(row dbgen.ListCasesRow, _ int) (CaseSummary, error) { return newCaseSummary(row) })
	return page.Page[CaseSummary]{Items: summaries, NextCursor: rowPage.NextCursor}, err
}

func newCaseSummary(row dbgen.ListCasesRow) (CaseSummary, error) {
	totals := dbgen.Submission{
		TotalCents: row.TotalCents, AgreedTotalCents: row.AgreedTotalCents,
		ApprovedChangesCents: row.ApprovedChangesCents, FinalTotalCents: row.FinalTotalCents,
	}
	summary := CaseSummary{
		RequestID:          row.ID,
		Reference:          repaircase.FormatReference(row.Number),
		Status:             repaircase.Status(row.Status),
		RepairerName:       row.BusinessName,
		TotalCents:         repaircase.GetTotalCents(totals),
		SlotStart:          row.SlotStart,
		UnreadMessageCount: int(row.UnreadMessageCount),
		SubmittedAt:        row.SubmittedAt,
		UpdatedAt:          row.UpdatedAt,
	}
	if row.MediaKey != nil {
		summary.Photo = new(newSubmittedPhoto(dbgen.SubmissionPhoto{
			MediaKey: *row.MediaKey, Width: *row.Width, Height: *row.Height, Region: row.Region, QualityIssues: row.QualityIssues,
		}))
	}
	if err := json.Unmarshal(row.ItemsSnapshot, &summary.Items); err != nil {
		return CaseSummary{}, fmt.Errorf("decode the submitted items of request %s: %w", row.ID, err)
	}
	return summary, nil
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
