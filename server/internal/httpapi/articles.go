package httpapi

import (
	"context"

	"github.com/samber/lo"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/article"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/page"
)

func (s *Server) ListArticles(ctx context.Context, request api.ListArticlesRequestObject) (api.ListArticlesResponseObject, error) {
	query := decodePageQuery(request.Params.Cursor, request.Params.Limit)
	articles, err := s.Articles.ListPublishedArticles(ctx, string(request.Params.Language), query)
	return api.ListArticles200JSONResponse(encodeArticlePage(articles)), err
}

func (s *Server) ListCuratedArticles(
	ctx context.Context, request api.ListCuratedArticlesRequestObject,
) (api.ListCuratedArticlesResponseObject, error) {
	articles, err := s.Articles.ListAllArticles(ctx, auth.GetCaller(ctx), decodePageQuery(request.Params.Cursor, request.Params.Limit))
	return api.ListCuratedArticles200JSONResponse(encodeArticlePage(articles)), err
}

func (s *Server) SaveArticle(ctx context.Context, request api.SaveArticleRequestObject) (api.SaveArticleResponseObject, error) {
	saved, err := s.Articles.SaveArticle(ctx, auth.GetCaller(ctx), article.Input{
		ID:           request.ArticleID,
		Category:     string(request.Body.Category),
		Language:     string(request.Body.Language),
		Title:        request.Body.Title,
		BodyMarkdown: request.Body.BodyMarkdown,
		IsPublished:  request.Body.Published,
	})
	if err != nil {
		return nil, err
	}
	return api.SaveArticle200JSONResponse{ArticleJSONResponse: api.ArticleJSONResponse(encodeArticle(saved))}, nil
}

func (s *Server) DeleteArticle(ctx context.Context, request api.DeleteArticleRequestObject) (api.DeleteArticleResponseObject, error) {
	return api.DeleteArticle204Response{}, s.Articles.DeleteArticle(ctx, auth.GetCaller(ctx), request.ArticleID)
}

func encodeArticlePage(articles page.Page[dbgen.Article]) api.ArticlePage {
	return api.ArticlePage{Items: convertSlice(articles.Items, encodeArticle), NextCursor: lo.EmptyableToPtr(articles.NextCursor)}
}

func encodeArticle(row dbgen.Article) api.Article {
	return api.Article{
		ID:           row.ID,
		Category:     api.ArticleCategory(row.Category),
		Language:     api.Language(row.Language),
		Title:        row.Title,
		BodyMarkdown: row.BodyMarkdown,
		Published:    row.IsPublished,
		UpdatedAt:    row.UpdatedAt.UTC(),
	}
}
