package httpapi

import (
	"context"
	"time"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/problem"
)

const readinessTimeout = 2 * time.Second

func (s *Server) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}

func (s *Server) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := s.DB.Pool.Ping(ctx); err != nil {
		s.Logger.WarnContext(ctx, "database ping failed", "error", err)
		return nil, problem.Errorf(problem.ServerBusy, "the database does not answer")
	}
	return api.GetReadiness204Response{}, nil
}
