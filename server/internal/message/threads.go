package message

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/page"
	"galbe.fr/server/internal/repaircase"
	"galbe.fr/server/internal/submission"
)

// Thread is a submission that has messages.
type Thread struct {
	Submission  submission.Submission
	LastMessage Message
}

// ListThreads returns the threads of caller's shop, latest message first.
// Errors: Forbidden, ShopRequired, ValidationFailed.
func (s *Service) ListThreads(ctx context.Context, caller auth.Caller, query page.Query) (page.Page[Thread], error) {
	var empty page.Page[Thread]
	if err := caller.RequireShop(); err != nil {
		return empty, err
	}
	after, err := query.DecodeCursor(page.Highest)
	if err != nil {
		return empty, err
	}
	now := s.clock.Now()
	if err := repaircase.ApplyCallerDeadlines(ctx, s.db, caller, now); err != nil {
		return empty, err
	}
	rows, err := s.db.ListLastMessages(ctx, dbgen.ListLastMessagesParams{
		RepairerID: caller.RepairerID, CursorSequence: after.Number, RowLimit: query.GetRowLimit(),
	})
	if err != nil {
		return empty, database.WrapError(err, "list last messages")
	}
	lastMessages, err := loadPage(ctx, s.db.Queries, query, rows, repaircase.ActorRepairer)
	if err != nil {
		return empty, err
	}
	ids := lo.Map(lastMessages.Items, func(message Message, _ int) uuid.UUID { return message.SubmissionID })
	submissions, err := submission.LoadSubmissions(ctx, s.db.Queries, ids, repaircase.ActorRepairer, now)
	if err != nil {
		return empty, err
	}
	return page.Convert(lastMessages, func(message Message, index int) Thread {
		return Thread{Submission: submissions[index], LastMessage: message}
	}), nil
}
