// Package casesummary collects what a completed case recorded into a document for its driver.
package casesummary

import (
	"context"
	"fmt"
	"io"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/estimate"
	"galbe.fr/server/internal/form"
	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/repaircase"
	"galbe.fr/server/internal/submission"
	"galbe.fr/server/internal/summarypdf"
)

// Service implements the use case of the summary.
type Service struct {
	submissions *submission.Service
	media       *media.Service
}

// NewService returns a Service.
func NewService(submissions *submission.Service, media *media.Service) *Service {
	return &Service{submissions: submissions, media: media}
}

// RenderSummary returns the PDF of caller's completed case. Errors: Forbidden, NotFound, InvalidTransition.
func (s *Service) RenderSummary(ctx context.Context, caller auth.Caller, requestID uuid.UUID, languageCode string) ([]byte, error) {
	loaded, err := s.submissions.GetCase(ctx, caller, requestID)
	if err != nil {
		return nil, err
	}
	if loaded.Request.Status != repaircase.Completed {
		return nil, repaircase.NewStatusError(loaded.Request.Status, "a summary")
	}
	summary, submitted := newSummary(loaded), loaded.Submission
	for _, item := range submitted.Items {
		photos, err := s.readPhotos(ctx, caller, item.Photos)
		if err != nil {
			return nil, err
		}
		summary.Items = append(summary.Items, summarypdf.Item{
			Panel: item.Panel, Damage: selectDamage(item, submitted.Labels), Note: item.Note, Photos: photos,
		})
	}
	if summary.AfterPhotos, err = s.readPhotos(ctx, caller, submitted.AfterPhotos); err != nil {
		return nil, err
	}
	return summarypdf.RenderPDF(summary, languageCode)
}

func (s *Service) readPhotos(ctx context.Context, caller auth.Caller, photos []media.Photo) ([][]byte, error) {
	return lo.MapErr(photos, func(photo media.Photo, _ int) ([]byte, error) {
		content, err := s.media.OpenPhoto(ctx, caller, photo.Key, media.SizeFull)
		if err != nil {
			return nil, err
		}
		defer content.Close()
		return io.ReadAll(content)
	})
}

// newSummary sets everything but the items and the photos.
func newSummary(loaded submission.Case) summarypdf.Summary {
	submitted := loaded.Submission
	shop, booking := submitted.Quote.Repairer, submitted.Booking
	summary := summarypdf.Summary{
		Reference:       submitted.Reference,
		ShopName:        shop.BusinessName,
		ShopAddress:     strings.Join(lo.Compact([]string{shop.Address, shop.Postcode + " " + shop.City}), ", "),
		ShopPhone:       form.FormatPhone(shop.Phone),
		DriverName:      lo.FromPtr(submitted.Customer).Name,
		Vehicle:         fmt.Sprintf("%s %s (%d)", *booking.VehicleMake, *booking.VehicleModel, *booking.VehicleYear),
		Plate:           *booking.VehiclePlate,
		SubmittedAt:     submitted.SubmittedAt,
		DropOffAt:       booking.SlotStart,
		CompletedAt:     *submitted.CompletedAt,
		PriceHistory:    listPriceEntries(submitted),
		FinalTotalCents: *submitted.FinalTotalCents,
	}
	for _, event := range loaded.Events {
		switch row := event.CaseEvent; repaircase.EventKind(*row.Kind) {
		case repaircase.EventVehicleReceived:
			summary.DropOffAt = row.OccurredAt
		case repaircase.EventCompleted:
			summary.IsClosedByDriver = row.Actor == string(repaircase.ActorDriver)
		default:
		}
	}
	return summary
}

func listPriceEntries(submitted submission.Submission) []summarypdf.PriceEntry {
	entries := []summarypdf.PriceEntry{
		{Kind: summarypdf.PriceEstimate, OccurredAt: submitted.SubmittedAt, AmountCents: submitted.TotalCents},
		{
			Kind: summarypdf.PriceAgreed, OccurredAt: *submitted.RespondedAt,
			AmountCents: *submitted.AgreedTotalCents, Reason: lo.FromPtr(submitted.AdjustmentReason),
		},
	}
	for _, change := range submitted.PriceChanges {
		entries = append(entries, summarypdf.PriceEntry{
			Kind: summarypdf.PriceKind(change.Status), OccurredAt: lo.FromPtrOr(change.AnsweredAt, change.CreatedAt),
			AmountCents: change.AmountCents, Reason: change.Reason,
		})
	}
	return entries
}

// selectDamage prefers the label of the repairer, who saw the car.
func selectDamage(item estimate.Item, labels []submission.Proposal) pricing.Damage {
	if label, found := lo.Find(labels, func(label submission.Proposal) bool { return label.ItemID == item.ID }); found {
		return label.Damage
	}
	return item.Assess().Damage
}
