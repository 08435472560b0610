package httpapi

import (
	"context"

	"github.com/samber/lo"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/review"
)

func (s *Server) CreateReview(ctx context.Context, request api.CreateReviewRequestObject) (api.CreateReviewResponseObject, error) {
	created, err := s.Reviews.CreateReview(ctx, auth.GetCaller(ctx), request.BookingID, request.Body.Stars, lo.FromPtr(request.Body.Text))
	if err != nil {
		return nil, err
	}
	return api.CreateReview201JSONResponse(encodeReview(*created)), nil
}

func (s *Server) ListReviews(ctx context.Context, request api.ListReviewsRequestObject) (api.ListReviewsResponseObject, error) {
	reviews, err := s.Reviews.ListReviews(ctx, request.RepairerID, decodePageQuery(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListReviews200JSONResponse{
		Items: convertSlice(reviews.Items, encodeReview), NextCursor: lo.EmptyableToPtr(reviews.NextCursor),
	}, nil
}

func encodeReview(stored review.Review) api.Review {
	return api.Review{
		ID: stored.ID, Stars: stored.Stars, Text: stored.Text, AuthorName: lo.EmptyableToPtr(stored.AuthorName), CreatedAt: stored.CreatedAt.UTC(),
	}
}
