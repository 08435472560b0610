package httpapi

import (
	"time"

	"github.com/samber/lo"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/enum"
	"galbe.fr/server/internal/estimate"
	"galbe.fr/server/internal/repaircase"
	"galbe.fr/server/internal/repairer"
	"galbe.fr/server/internal/submission"
)

func encodeCase(loaded submission.Case) api.CaseJSONResponse {
	return api.CaseJSONResponse{
		Reference:  loaded.Submission.Reference,
		Request:    api.RepairRequest(encodeRequest(loaded.Request)),
		Submission: encodeSubmission(loaded.Submission),
		ShopContact: convertOptional(loaded.Shop, func(shop repairer.Repairer) api.ShopContact {
			return api.ShopContact{Address: shop.Address, Postcode: shop.Postcode, City: shop.City, Phone: shop.Phone}
		}),
		Booking:           convertOptional(loaded.Submission.Booking, encodeBooking),
		NextQuote:         convertOptional(loaded.NextQuote, encodeQuote),
		Review:            convertOptional(loaded.Review, encodeReview),
		NotificationEmail: lo.EmptyableToPtr(loaded.Request.GuestEmail),
		Events:            convertSlice(loaded.Events, encodeEvent),
		Actions:           enum.Convert[api.CaseAction](loaded.Actions),
	}
}

func encodeShopCase(loaded submission.ShopCase) api.ShopCaseJSONResponse {
	submitted := loaded.Submission
	details := repaircase.GetSubmittedDetails(submitted.Submission)
	return api.ShopCaseJSONResponse{
		Reference:  submitted.Reference,
		Submission: encodeSubmission(submitted),
		Reason:     api.Reason(submitted.Reason),
		City:       submitted.City,
		Items:      encodeItems(submitted.Items, details.Vehicle.Class),
		Details:    encodeDetails(details),
		Customer:   (*api.Customer)(submitted.Customer),
		Booking:    convertOptional(submitted.Booking, encodeBooking),
		Review:     convertOptional(loaded.Review, encodeReview),
		Events:     convertSlice(loaded.Events, encodeEvent),
		Actions:    enum.Convert[api.ShopCaseAction](submitted.ShopActions),
	}
}

func encodeSubmission(submitted submission.Submission) api.Submission {
	return api.Submission{
		ID:               submitted.ID,
		Status:           api.SubmissionStatus(submitted.Status),
		Quote:            encodeQuote(submitted.Quote),
		SubmittedAt:      submitted.SubmittedAt.UTC(),
		ResponseDeadline: submitted.ResponseDeadline.UTC(),
		AgreedTotalCents: submitted.AgreedTotalCents,
		AdjustmentReason: submitted.AdjustmentReason,
		RepairDays:       submitted.RepairDays,
		Decline: convertOptional(submitted.DeclineReason, func(reason string) api.Decline {
			proposals := convertSlice(submitted.Proposals, encodeProposal)
			return api.Decline{Reason: api.DeclineReason(reason), Text: submitted.DeclineText, Proposals: proposals}
		}),
		PriceChanges:           convertSlice(submitted.PriceChanges, encodePriceChange),
		MaximumFinalTotalCents: repaircase.GetMaximumFinalTotalCents(submitted.Submission),
		FinalTotalCents:        submitted.FinalTotalCents,
		AfterPhotos:            convertSlice(submitted.AfterPhotos, encodePhoto),
		IsThreadOpen:           submitted.IsThreadOpen,
		UnreadMessageCount:     submitted.UnreadMessageCount,
	}
}

func encodeProposal(proposal submission.Proposal) api.DamageProposal {
	return api.DamageProposal{ItemID: proposal.ItemID, DamageType: api.DamageType(proposal.Damage.Type), Severity: proposal.Damage.Severity}
}

func encodeEvent(event submission.Event) api.CaseEvent {
	row := event.CaseEvent
	return api.CaseEvent{
		Kind:          api.CaseEventKind(*row.Kind),
		Actor:         lo.Ternary(row.Actor == string(repaircase.ActorServer), api.ActorSystem, api.Actor(row.Actor)),
		OccurredAt:    row.OccurredAt.UTC(),
		RepairerName:  event.BusinessName,
		TotalCents:    row.TotalCents,
		SlotStart:     encodeOptionalTime(row.SlotStart),
		DeclineReason: (*api.DeclineReason)(row.DeclineReason),
		Text:          row.Text,
	}
}

func encodeCaseSummary(summary submission.CaseSummary) api.CaseSummary {
	return api.CaseSummary{
		ID:                 summary.RequestID,
		Reference:          summary.Reference,
		Status:             api.RequestStatus(summary.Status),
		Zones:              convertSlice(summary.Items, encodeZone),
		Photo:              convertOptional(summary.Photo, encodePhoto),
		RepairerName:       summary.RepairerName,
		TotalCents:         summary.TotalCents,
		SubmittedAt:        summary.SubmittedAt.UTC(),
		SlotStart:          encodeOptionalTime(summary.SlotStart),
		UnreadMessageCount: summary.UnreadMessageCount,
		UpdatedAt:          summary.UpdatedAt.UTC(),
	}
}

func encodeShopCaseSummary(submitted submission.Submission) api.ShopCaseSummary {
	summary := api.ShopCaseSummary{
		ID:                 submitted.ID,
		Reference:          submitted.Reference,
		Status:             api.SubmissionStatus(submitted.Status),
		Reason:             api.Reason(submitted.Reason),
		Zones:              convertSlice(submitted.Items, encodeZone),
		Photo:              encodeFirstPhoto(submitted.Items),
		City:               submitted.City,
		DistanceKm:         submitted.DistanceKm,
		TotalCents:         repaircase.GetTotalCents(submitted.Submission),
		NeedsCheck:         lo.SomeBy(submitted.Items, func(item estimate.Item) bool { return item.Assess().NeedsCheck }),
		ResponseDeadline:   submitted.ResponseDeadline.UTC(),
		SlotStart:          encodeSlotStart(submitted),
		UnreadMessageCount: submitted.UnreadMessageCount,
		UpdatedAt:          submitted.UpdatedAt.UTC(),
		Actions:            enum.Convert[api.ShopCaseAction](submitted.ShopActions),
	}
	if submitted.Customer != nil {
		summary.CustomerName, summary.Vehicle = &submitted.Customer.Name, encodeBookedVehicle(*submitted.Booking)
	}
	return summary
}

func encodeZone(item estimate.Item) api.ZoneSelection {
	return api.ZoneSelection{Zone: api.Zone(item.Panel.Zone), GlassPanel: lo.EmptyableToPtr(api.GlassPanel(item.Panel.GlassPanel))}
}

func encodeFirstPhoto(items []estimate.Item) *api.Photo {
	if photos := items[0].Photos; len(photos) > 0 {
		return new(encodePhoto(photos[0]))
	}
	return nil
}

func encodeSlotStart(submitted submission.Submission) *time.Time {
	if submitted.Booking == nil {
		return nil
	}
	return new(submitted.Booking.SlotStart.UTC())
}
