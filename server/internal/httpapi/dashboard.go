package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database/dbgen"
)

func (s *Server) GetDashboard(ctx context.Context, _ api.GetDashboardRequestObject) (api.GetDashboardResponseObject, error) {
	dashboard, err := s.Dashboards.GetDashboard(ctx, auth.GetCaller(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetDashboard200JSONResponse{
		Months: convertSlice(dashboard.Months, func(row dbgen.CountCasesByMonthRow) api.MonthCount {
			return api.MonthCount{Month: types.Date{Time: row.Month}, CaseCount: row.CaseCount}
		}),
		CompletedCount:     dashboard.Totals.CompletedCount,
		AcceptedCount:      dashboard.Totals.AcceptedCount,
		AnsweredCount:      dashboard.Totals.AnsweredCount,
		AverageTicketCents: lo.EmptyableToPtr(dashboard.Totals.AverageTicketCents),
		BookedRequestCount: dashboard.Totals.BookedRequestCount,
		QuotedRequestCount: dashboard.Totals.QuotedRequestCount,
		RatingAvg:          lo.EmptyableToPtr(dashboard.Rating.CalculateAverage()),
		RatingCount:        dashboard.Rating.Count,
		StarCounts:         dashboard.StarCounts[:],
	}, nil
}
