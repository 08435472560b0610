// Package message carries the thread of each submission between its driver and its repairer.
package message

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
	"galbe.fr/server/internal/idempotency"
	"galbe.fr/server/internal/media"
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

	IsOwn  bool
	Photos []media.Photo
}

// Input is a new message. It has a text, photos or both.
type Input struct {
	SubmissionID uuid.UUID
	Text         string
	PhotoKeys    []uuid.UUID
}

// SendMessage writes in a thread. Errors: ValidationFailed, ThreadClosed, MediaNotFound.
func (s *Service) SendMessage(ctx context.Context, caller auth.Caller, key idempotency.Key, input Input) (Message, error) {
	input.Text = strings.TrimSpace(input.Text)
	if input.Text == "" && len(input.PhotoKeys) == 0 {
		return Message{}, problem.NewFieldError("text", problem.FieldRequired)
	}
	now, submissionID := s.clock.Now(), input.SubmissionID
	return database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (Message, error) {
		_, sender, err := repaircase.LockSubmission(ctx, tx, caller, submissionID, now)
		if err != nil {
			return Message{}, err
		}
		call := idempotency.Call{Caller: caller, Key: key, Operation: "sendMessage", Input: input}
		id, err := idempotency.RunOnce(ctx, tx, call, now, func(id uuid.UUID) error {
			row := dbgen.InsertMessageParams{ID: id, SubmissionID: submissionID, Sender: string(sender), Text: input.Text, SentAt: now}
			if err := insertMessage(ctx, tx, row); err != nil {
				return err
			}
			return media.AttachCasePhotos(ctx, tx, caller, media.Attachment{
				SubmissionID: submissionID, MessageID: &id, Field: "photoKeys", Keys: input.PhotoKeys,
			})
		})
		if err != nil {
			return Message{}, err
		}
		row, err := tx.GetMessage(ctx, dbgen.GetMessageParams{ID: id, SubmissionID: submissionID})
		if err != nil {
			return Message{}, database.WrapLookupError(err, "message", id)
		}
		messages, err := loadMessages(ctx, tx.Queries, []dbgen.Message{row}, sender)
		return messages[0], err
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
		if err != nil {
			return page.Page[Message]{}, database.WrapError(err, "list messages")
		}
		return loadPage(ctx, tx.Queries, query, rows, reader)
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

// loadMessages adds their photos to rows.
func loadMessages(ctx context.Context, queries *dbgen.Queries, rows []dbgen.Message, reader repaircase.Actor) ([]Message, error) {
	photosByMessageID, err := media.LoadCasePhotos(ctx, queries, lo.Map(rows, func(row dbgen.Message, _ int) uuid.UUID { return row.ID }))
	return lo.Map(rows, func(row dbgen.Message, _ int) Message {
		return Message{Message: row, IsOwn: row.Sender == string(reader), Photos: photosByMessageID[row.ID]}
	}), err
}

func loadPage(
	ctx context.Context, queries *dbgen.Queries, query page.Query, rows []dbgen.Message, reader repaircase.Actor,
) (page.Page[Message], error) {
	messages, err := loadMessages(ctx, queries, rows, reader)
	return page.New(query, messages, func(message Message) page.Position { return page.Position{Number: message.Sequence} }), err
}
