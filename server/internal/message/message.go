// Package message carries the thread of each submission between its driver and its repairer.
package message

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
	"galbe.fr/server/internal/idempotency"
	"galbe.fr/server/internal/page"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/repaircase"
)

// Service implements the use cases of messages. Each one fails with NotFound unless the caller is a
// party to the submission.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// Message is a message as one party reads it.
type Message struct {
	dbgen.Message

	IsOwn bool
}

// SendMessage writes in a thread. Errors: ValidationFailed, ThreadClosed.
func (s *Service) SendMessage(ctx context.Context, caller auth.Caller, key idempotency.Key, submissionID uuid.UUID, text string) (Message, error) {
	var parser form.Parser
	text = parser.ParseText("text", text)
	if err := parser.Err(); err != nil {
		return Message{}, err
	}
	now := s.clock.Now()
	return database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (Message, error) {
		_, sender, err := repaircase.LockSubmission(ctx, tx, caller, submissionID, now)
		if err != nil {
			return Message{}, err
		}
		call := idempotency.Call{Caller: caller, Key: key, Operation: "sendMessage", Input: []any{submissionID, text}}
		id, err := idempotency.RunOnce(ctx, tx, call, now, func(id uuid.UUID) error {
			return insertMessage(ctx, tx, dbgen.InsertMessageParams{ID: id, SubmissionID: submissionID, Sender: string(sender), Text: text, SentAt: now})
		})
		if err != nil {
			return Message{}, err
		}
		row, err := tx.GetMessage(ctx, dbgen.GetMessageParams{ID: id, SubmissionID: submissionID})
		return newMessage(row, sender), database.WrapLookupError(err, "message", id)
	})
}

// ListMessages returns a thread, newest first. Errors: ValidationFailed.
func (s *Service) ListMessages(ctx context.Context, caller auth.Caller, submissionID uuid.UUID, query page.Query) (page.Page[Message], error) {
	after, err := query.DecodeCursor(page.Highest)
	if err != nil {
		return page.Page[Message]{}, err
	}
	return database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (page.Page[Message], error) {
		_, reader, err := repaircase.LockSubmission(ctx, tx, caller, submissionID, s.clock.Now())
		if err != nil {
			return page.Page[Message]{}, err
		}
		rows, err := tx.ListMessages(ctx, dbgen.ListMessagesParams{
			SubmissionID: submissionID, CursorSequence: after.Number, RowLimit: query.GetRowLimit(),
		})
		return newPage(query, rows, reader), database.WrapError(err, "list messages")
	})
}

// MarkMessagesRead marks the other party's messages up to lastMessageID. A later one stays unread.
func (s *Service) MarkMessagesRead(ctx context.Context, caller auth.Caller, submissionID, lastMessageID uuid.UUID) error {
	return s.db.RunTransaction(ctx, func(tx database.Tx) error {
		_, reader, err := repaircase.LockSubmission(ctx, tx, caller, submissionID, s.clock.Now())
		if err != nil {
			return err
		}
		last, err := tx.GetMessage(ctx, dbgen.GetMessageParams{ID: lastMessageID, SubmissionID: submissionID})
		if err != nil {
			return database.WrapLookupError(err, "message", lastMessageID)
		}
		err = tx.MarkMessagesRead(ctx, dbgen.MarkMessagesReadParams{SubmissionID: submissionID, Reader: string(reader), LastSequence: last.Sequence})
		return database.WrapError(err, "mark messages read")
	})
}

func insertMessage(ctx context.Context, tx database.Tx, row dbgen.InsertMessageParams) error {
	if err := requireOpenThread(ctx, tx, row.SubmissionID, row.SentAt); err != nil {
		return err
	}
	inserted, err := tx.InsertMessage(ctx, row)
	if err != nil {
		return database.WrapError(err, "insert message")
	}
	err = tx.SetLastMessage(ctx, dbgen.SetLastMessageParams{ID: row.SubmissionID, LastMessageSequence: &inserted.Sequence})
	return database.WrapError(err, "set last message")
}

func requireOpenThread(ctx context.Context, tx database.Tx, submissionID uuid.UUID, now time.Time) error {
	row, err := tx.GetSubmission(ctx, submissionID)
	if err == nil && !repaircase.IsThreadOpen(row.Submission, now) {
		return problem.Errorf(problem.ThreadClosed, "the thread of submission %s is closed", submissionID)
	}
	return database.WrapError(err, "get submission")
}

func newMessage(row dbgen.Message, reader repaircase.Actor) Message {
	return Message{Message: row, IsOwn: row.Sender == string(reader)}
}

func newPage(query page.Query, rows []dbgen.Message, reader repaircase.Actor) page.Page[Message] {
	messages := lo.Map(rows, func(row dbgen.Message, _ int) Message { return newMessage(row, reader) })
	return page.New(query, messages, func(message Message) page.Position { return page.Position{Number: message.Sequence} })
}
