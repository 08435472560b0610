package seed

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/booking"
	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/message"
	"galbe.fr/server/internal/schedule"
	"galbe.fr/server/internal/submission"
	"galbe.fr/server/internal/vision"
)

const repairDays = 2

// step is something that a party does to a submitted case. It can move the player's clock forward.
type step func(ctx context.Context, player *casePlayer) error

func discardResult[Result any](_ Result, err error) error {
	return err
}

func accept(ctx context.Context, p *casePlayer) error {
	return discardResult(p.services.Submissions.AcceptSubmission(ctx, p.shopCall, submission.Acceptance{RepairDays: repairDays}))
}

func adjustPrice(ctx context.Context, p *casePlayer) error {
	const supplementCents = 60_00
	return discardResult(p.services.Submissions.AcceptSubmission(ctx, p.shopCall, submission.Acceptance{
		RepairDays:         repairDays,
		AdjustedTotalCents: new(p.submitted.TotalCents + supplementCents),
		AdjustmentReason:   "Deux agrafes et un support sont à remplacer derrière l’aile.",
	}))
}

func decline(input submission.Decline) step {
	return func(ctx context.Context, p *casePlayer) error {
		return discardResult(p.services.Submissions.DeclineSubmission(ctx, p.shopCall, input))
	}
}

func withdraw(ctx context.Context, p *casePlayer) error {
	return discardResult(p.services.Submissions.WithdrawSubmission(ctx, p.driverCaller, p.submitted.RequestID))
}

func cancel(ctx context.Context, p *casePlayer) error {
	return discardResult(p.services.Submissions.CancelRequest(ctx, p.driverCaller, p.submitted.RequestID))
}

// bookIn books the first free slot that is at least delay ahead.
func bookIn(delay time.Duration) step {
	return func(ctx context.Context, p *casePlayer) error {
		days, err := p.services.Schedules.ListDays(ctx, p.submitted.RepairerID)
		if err != nil {
			return err
		}
		slots := lo.FlatMap(days, func(day schedule.Day, _ int) []schedule.Slot { return day.ListFreeSlots() })
		slot, found := lo.Find(slots, func(slot schedule.Slot) bool { return slot.Start.After(p.now.Add(delay)) })
		if !found {
			return errors.New("the shop has no free slot")
		}
		p.booking, err = p.services.Bookings.CreateBooking(ctx, p.driverCaller, "", booking.Input{
			RequestID: p.submitted.RequestID, SlotStart: slot.Start, Vehicle: p.driver.vehicle,
		})
		return err
	}
}

func receive(ctx context.Context, p *casePlayer) error {
	p.now = p.booking.SlotStart
	return discardResult(p.services.Submissions.ReceiveVehicle(ctx, p.shopCall))
}

func finish(ctx context.Context, p *casePlayer) error {
	p.now = p.now.Add(repairDays * day)
	var completion submission.Completion
	for _, item := range p.submitted.Items {
		photo, err := p.uploadPhoto(ctx, media.PurposeMessage, item.Panel.Zone, "")
		if err != nil {
			return err
		}
		completion.AfterPhotoKeys = append(completion.AfterPhotoKeys, photo.Key)
		completion.Labels = append(completion.Labels, submission.Proposal{ItemID: item.ID, Damage: item.Assess().Damage})
	}
	return discardResult(p.services.Submissions.FinishRepair(ctx, p.shopCall, completion))
}

func requestPriceChange(amountCents int64, reason string) step {
	return func(ctx context.Context, p *casePlayer) error {
		photo, err := p.uploadPhoto(ctx, media.PurposeMessage, p.submitted.Items[0].Panel.Zone, vision.Crack)
		if err != nil {
			return err
		}
		updated, err := p.services.Submissions.CreatePriceChange(ctx, p.shopCall, submission.PriceChangeInput{
			AmountCents: amountCents, Reason: reason, PhotoKeys: []uuid.UUID{photo.Key},
		})
		p.submitted = updated.Submission
		return err
	}
}

func approvePriceChange(ctx context.Context, p *casePlayer) error {
	return discardResult(p.services.Submissions.AnswerPriceChange(ctx, p.driverCaller, lo.LastOrEmpty(p.submitted.PriceChanges).ID, true))
}

func recordNoShow(ctx context.Context, p *casePlayer) error {
	p.now = p.booking.SlotEnd
	return discardResult(p.services.Submissions.RecordNoShow(ctx, p.shopCall))
}

func review(stars int, text string) step {
	return func(ctx context.Context, p *casePlayer) error {
		return discardResult(p.services.Reviews.CreateReview(ctx, p.driverCaller, p.booking.ID, stars, text))
	}
}

func writeAsDriver(text string) step {
	return func(ctx context.Context, p *casePlayer) error {
		return discardResult(p.services.Messages.SendMessage(ctx, p.driverCaller, "", message.Input{SubmissionID: p.submitted.ID, Text: text}))
	}
}

func writeAsShop(text string) step {
	return func(ctx context.Context, p *casePlayer) error {
		return discardResult(p.services.Messages.SendMessage(ctx, p.shopCall.Caller, "", message.Input{SubmissionID: p.submitted.ID, Text: text}))
	}
}
