package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/problem"
)

func (s *Server) GetWeather(ctx context.Context, request api.GetWeatherRequestObject) (api.GetWeatherResponseObject, error) {
	lat, lng := request.Params.Lat, request.Params.Lng
	var point *geo.Point
	if lat != nil && lng != nil {
		point = &geo.Point{Lat: *lat, Lng: *lng}
	} else if lat != nil || lng != nil {
		return nil, problem.NewFieldError(lo.Ternary(lat == nil, "lat", "lng"), problem.FieldRequired)
	}
	report, err := s.Weather.GetReport(ctx, request.Params.Postcode, point)
	if err != nil {
		return nil, err
	}
	return api.GetWeather200JSONResponse{
		Location: encodeLocation(report.Location), Days: convertSlice(report.Days, encodeForecastDay), ImportedAt: report.Days[0].ImportedAt.UTC(),
	}, nil
}

func encodeForecastDay(row dbgen.Forecast) api.ForecastDay {
	return api.ForecastDay{
		Date:                     types.Date{Time: row.Day},
		Condition:                api.WeatherCondition(row.Condition),
		MinTemperature:           row.MinTemperature,
		MaxTemperature:           row.MaxTemperature,
		PrecipitationProbability: row.PrecipitationProbability,
	}
}
