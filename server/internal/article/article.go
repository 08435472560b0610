// Package article stores the advice that curators write. A body is Markdown that the server never renders.
package article

import (
	"context"

	"github.com/google/uuid"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/form"
	"galbe.fr/server/internal/page"
)

// Service implements the use cases of articles. One that takes a caller fails with Forbidden unless it
// is a curator.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// Input is an article as it was typed.
type Input struct {
	ID           uuid.UUID
	Category     string
	Language     string
	Title        string
	BodyMarkdown string
	IsPublished  bool
}

// ListPublishedArticles returns the published articles of language, by category and then title.
func (s *Service) ListPublishedArticles(ctx context.Context, language string, query page.Query) (page.Page[dbgen.Article], error) {
	after, err := query.DecodeCursor(page.Lowest)
	if err != nil {
		return page.Page[dbgen.Article]{}, err
	}
	rows, err := s.db.ListPublishedArticles(ctx, dbgen.ListPublishedArticlesParams{
		Language: language, CursorNumber: after.Number, CursorText: after.Text, CursorID: after.ID, RowLimit: query.GetRowLimit(),
	})
	return page.New(query, rows, func(row dbgen.Article) page.Position {
		return page.Position{Number: int64(row.CategoryRank), Text: row.Title, ID: row.ID}
	}), database.WrapError(err, "list published articles")
}

// ListAllArticles returns every article, latest change first.
func (s *Service) ListAllArticles(ctx context.Context, caller auth.Caller, query page.Query) (page.Page[dbgen.Article], error) {
	if err := caller.RequireRole(auth.RoleCurator); err != nil {
		return page.Page[dbgen.Article]{}, err
	}
	after, err := query.DecodeCursor(page.Highest)
	if err != nil {
		return page.Page[dbgen.Article]{}, err
	}
	rows, err := s.db.ListAllArticles(ctx, dbgen.ListAllArticlesParams{CursorTime: after.Time, CursorID: after.ID, RowLimit: query.GetRowLimit()})
	return page.New(query, rows, func(row dbgen.Article) page.Position {
		return page.Position{Time: row.UpdatedAt, ID: row.ID}
	}), database.WrapError(err, "list articles")
}

// SaveArticle creates or replaces an article. Errors: ValidationFailed.
func (s *Service) SaveArticle(ctx context.Context, caller auth.Caller, input Input) (dbgen.Article, error) {
	if err := caller.RequireRole(auth.RoleCurator); err != nil {
		return dbgen.Article{}, err
	}
	var parser form.Parser
	row := dbgen.UpsertArticleParams{
		ID:           input.ID,
		Category:     input.Category,
		Language:     input.Language,
		Title:        parser.ParseLine("title", input.Title),
		BodyMarkdown: parser.ParseText("bodyMarkdown", input.BodyMarkdown),
		IsPublished:  input.IsPublished,
		UpdatedAt:    s.clock.Now(),
	}
	if err := parser.Err(); err != nil {
		return dbgen.Article{}, err
	}
	saved, err := s.db.UpsertArticle(ctx, row)
	return saved, database.WrapError(err, "upsert article")
}

// DeleteArticle deletes an article. Repeating it succeeds.
func (s *Service) DeleteArticle(ctx context.Context, caller auth.Caller, id uuid.UUID) error {
	if err := caller.RequireRole(auth.RoleCurator); err != nil {
		return err
	}
	return database.WrapError(s.db.DeleteArticle(ctx, id), "delete article")
}
