package httpapi

import (
	"context"

	"github.com/samber/lo"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/estimate"
	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/repaircase"
	"galbe.fr/server/internal/vision"
)

func (s *Server) SaveRequest(ctx context.Context, request api.SaveRequestRequestObject) (api.SaveRequestResponseObject, error) {
	saved, err := s.Estimates.SaveRequest(ctx, auth.GetCaller(ctx), estimate.Draft{
		ID:      request.Body.ID,
		Version: request.Body.Version,
		Reason:  repaircase.Reason(request.Body.Reason),
		Items:   convertSlice(request.Body.Items, decodeDraftItem),
	})
	if err != nil {
		return nil, err
	}
	return api.SaveRequest200JSONResponse{RepairRequestJSONResponse: encodeRequest(saved)}, nil
}

func (s *Server) GetRequest(ctx context.Context, request api.GetRequestRequestObject) (api.GetRequestResponseObject, error) {
	stored, err := s.Estimates.GetRequest(ctx, auth.GetCaller(ctx), request.RequestID)
	if err != nil {
		return nil, err
	}
	return api.GetRequest200JSONResponse{RepairRequestJSONResponse: encodeRequest(stored)}, nil
}

func (s *Server) AnalyseRequest(ctx context.Context, request api.AnalyseRequestRequestObject) (api.AnalyseRequestResponseObject, error) {
	analysed, err := s.Estimates.AnalyseRequest(ctx, auth.GetCaller(ctx), request.RequestID)
	if err != nil {
		return nil, err
	}
	return api.AnalyseRequest200JSONResponse{RepairRequestJSONResponse: encodeRequest(analysed)}, nil
}

func (s *Server) CorrectItem(ctx context.Context, request api.CorrectItemRequestObject) (api.CorrectItemResponseObject, error) {
	damage := pricing.Damage{Type: vision.DamageType(request.Body.DamageType), Severity: request.Body.Severity}
	corrected, err := s.Estimates.CorrectItem(ctx, auth.GetCaller(ctx), request.RequestID, request.ItemID, damage)
	if err != nil {
		return nil, err
	}
	return api.CorrectItem200JSONResponse{RepairRequestJSONResponse: encodeRequest(corrected)}, nil
}

func (s *Server) SetRequestLocation(
	ctx context.Context, request api.SetRequestLocationRequestObject,
) (api.SetRequestLocationResponseObject, error) {
	input := estimate.LocationInput{Postcode: request.Body.Postcode, Point: (*geo.Point)(request.Body.Coordinates)}
	located, err := s.Estimates.SetLocation(ctx, auth.GetCaller(ctx), request.RequestID, input)
	if err != nil {
		return nil, err
	}
	return api.SetRequestLocation200JSONResponse{RepairRequestJSONResponse: encodeRequest(located)}, nil
}

func decodeDraftItem(input api.DamageItemInput) estimate.DraftItem {
	return estimate.DraftItem{
		ID:        input.ID,
		Panel:     pricing.NewPanel(pricing.Zone(input.Zone), pricing.GlassPanel(lo.FromPtr(input.GlassPanel))),
		Note:      lo.FromPtr(input.Note),
		PhotoKeys: input.PhotoKeys,
	}
}

func encodeRequest(request estimate.Request) api.RepairRequestJSONResponse {
	encoded := api.RepairRequestJSONResponse{
		ID:        request.ID,
		Version:   request.Version,
		Reason:    api.Reason(request.Reason),
		Status:    api.RequestStatus(request.Status),
		Items:     encodeItems(request.Items, request.Details.Vehicle.Class),
		Details:   encodeDetails(request.Details),
		Search:    encodeSearch(request.Search),
		CreatedAt: request.CreatedAt.UTC(),
		ExpiresAt: request.ExpiresAt.UTC(),
	}
	if request.Location != nil {
		encoded.Location = new(encodeLocation(*request.Location))
	}
	return encoded
}

func encodeItems(items []estimate.Item, class pricing.VehicleClass) []api.DamageItem {
	return convertSlice(items, func(item estimate.Item) api.DamageItem {
		return encodeItem(item, class, estimate.IsPanelShared(items, item))
	})
}

func encodeItem(item estimate.Item, class pricing.VehicleClass, isPanelShared bool) api.DamageItem {
	return api.DamageItem{
		ID:         item.ID,
		Zone:       api.Zone(item.Panel.Zone),
		GlassPanel: lo.EmptyableToPtr(api.GlassPanel(item.Panel.GlassPanel)),
		Note:       item.Note,
		Photos:     convertSlice(item.Photos, encodePhoto),
		Assessment: encodeAssessment(item, class, isPanelShared),
	}
}

func encodeAssessment(item estimate.Item, class pricing.VehicleClass, isPanelShared bool) *api.Assessment {
	assessment := item.Assess()
	if assessment == nil {
		return nil
	}
	encoded := &api.Assessment{
		DamageType:  api.DamageType(assessment.Damage.Type),
		Severity:    assessment.Damage.Severity,
		Corrected:   item.Correction != nil,
		NeedsCheck:  assessment.NeedsCheck,
		SharesPanel: &isPanelShared,
		LaborHours:  assessment.Repair.LaborTime.Hours(),
		PaintHours:  assessment.Repair.PaintTime.Hours(),
		GlassHours:  assessment.Repair.GlassTime.Hours(),
		Parts: convertSlice(assessment.Repair.ScaleParts(class).Parts, func(part pricing.Part) api.Part {
			return api.Part{Name: api.PartName(part.Name), PriceCents: part.PriceCents}
		}),
	}
	if detection := item.Detection; detection != nil {
		encoded.AiType = new(api.DamageType(detection.Type))
		encoded.AiSeverity = &detection.Severity
		encoded.Confidence = &detection.Confidence
	}
	return encoded
}
