package repaircase

import (
	"cmp"
	"context"
	"time"

	"github.com/samber/lo"

	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/enum"
)

// completedThreadLifetime leaves time for questions about the finished repair.
const completedThreadLifetime = 30 * 24 * time.Hour

// submissionStatusesByStatus lists the statuses that a submission names differently from its request.
var submissionStatusesByStatus = map[Status]string{AwaitingRepairer: "awaiting", Quoted: "withdrawn"}

// ApplyTrigger plans and records a transition. Errors: those of State.PlanTransition.
func ApplyTrigger(ctx context.Context, tx database.Tx, request *Request, trigger Trigger, now time.Time) error {
	transition, err := request.GetState().PlanTransition(trigger, now)
	if err != nil {
		return err
	}
	return RecordTransition(ctx, tx, request, transition)
}

// RecordTransition stores a planned transition with its event, and queues its emails. It also stores
// what the use case has changed in request.Search, request.Submission and request.Booking.
func RecordTransition(ctx context.Context, tx database.Tx, request *Request, transition Transition) error {
	request.Status, request.ExpiresAt = transition.To, transition.ExpiresAt
	if request.GetState().HasPendingPriceChange {
		if err := settlePriceChange(ctx, tx, request, transition); err != nil {
			return err
		}
	}
	if transition.From.hasActiveBooking() {
		updateBooking(ctx, tx, request.Booking, transition)
	}
	if transition.From.HasActiveSubmission() {
		updateSubmission(ctx, tx, request.Submission, transition)
	}
	saveState(ctx, tx, request, transition.OccurredAt)
	database.QueueExec(ctx, tx, (*dbgen.Queries).InsertCaseEvent, newEventRow(request, transition))
	err := queueEmails(ctx, tx, request, selectEmails(transition, request.Booking != nil), transition.OccurredAt)
	if transition.Trigger == TriggerRelease {
		request.Booking = nil
	}
	return err
}

func (t Transition) concernsSubmission() bool {
	return t.From.HasActiveSubmission() || t.To.HasActiveSubmission()
}

func saveState(ctx context.Context, tx database.Tx, request *Request, now time.Time) {
	row := dbgen.SetRequestStateParams{
		ID: request.ID, Status: string(request.Status), UpdatedAt: now, ExpiresAt: request.ExpiresAt,
		SearchSort: string(request.Search.Sort), SearchServices: enum.Convert[string](request.Search.Services), SearchRadiusKm: request.Search.RadiusKm,
	}
	if request.Submission != nil {
		row.SubmissionID = &request.Submission.ID
	}
	if deadline, found := request.GetState().FindNextDeadline(); found {
		row.DeadlineAt = &deadline.At
	} else if request.IsGuest() {
		// A closed request of a guest still loses its photos at expiry.
		row.DeadlineAt = new(request.ExpiresAt)
	}
	request.hasDeadline = row.DeadlineAt != nil
	database.QueueExec(ctx, tx, (*dbgen.Queries).SetRequestState, row)
}

func updateBooking(ctx context.Context, tx database.Tx, booking *dbgen.Booking, transition Transition) {
	switch transition.Kind {
	case EventReleased:
		booking.Status = BookingReleased
	case EventCompleted:
		booking.Status = BookingDone
	case EventCancelled:
		booking.Status = BookingCancelled
	case EventNoShow:
		booking.Status = BookingNoShow
	default:
		booking.Status = BookingBooked
	}
	booking.Revision++
	database.QueueExec(ctx, tx, (*dbgen.Queries).UpdateBooking, dbgen.UpdateBookingParams{
		ID:              booking.ID,
		Status:          booking.Status,
		SlotStart:       booking.SlotStart,
		SlotEnd:         booking.SlotEnd,
		ExpectedReadyOn: booking.ExpectedReadyOn,
		Revision:        booking.Revision,
	})
}

func updateSubmission(ctx context.Context, tx database.Tx, submission *dbgen.Submission, transition Transition) {
	now := transition.OccurredAt
	submission.Status = lo.ValueOr(submissionStatusesByStatus, transition.To, string(transition.To))
	if transition.From == AwaitingRepairer && transition.Actor == ActorRepairer {
		submission.RespondedAt = &now
	}
	if transition.To == Declined && transition.Trigger != TriggerDecline {
		submission.DeclineReason = new(lo.Ternary(transition.Trigger == TriggerTimeOut, DeclineTimeout, DeclineSuspended))
	}
	if transition.To == Completed {
		submission.FinalTotalCents, submission.CompletedAt = new(GetTotalCents(*submission)), &now
		submission.ThreadClosesAt = new(now.Add(completedThreadLifetime))
	} else if !transition.To.HasActiveSubmission() {
		submission.ThreadClosesAt = &now
	}
	database.QueueExec(ctx, tx, (*dbgen.Queries).UpdateSubmission, dbgen.UpdateSubmissionParams{
		ID:                   submission.ID,
		Status:               submission.Status,
		RespondedAt:          submission.RespondedAt,
		AgreedTotalCents:     submission.AgreedTotalCents,
		AdjustmentReason:     submission.AdjustmentReason,
		RepairDays:           submission.RepairDays,
		DeclineReason:        submission.DeclineReason,
		DeclineText:          submission.DeclineText,
		DeclineProposals:     submission.DeclineProposals,
		FinalTotalCents:      submission.FinalTotalCents,
		CompletedAt:          submission.CompletedAt,
		ThreadClosesAt:       submission.ThreadClosesAt,
		ApprovedChangesCents: submission.ApprovedChangesCents,
		RepairerLabels:       submission.RepairerLabels,
		UpdatedAt:            now,
	})
}

func newEventRow(request *Request, transition Transition) dbgen.InsertCaseEventParams {
	row := dbgen.InsertCaseEventParams{
		RequestID:  request.ID,
		FromStatus: new(string(transition.From)),
		ToStatus:   string(transition.To),
		Actor:      string(transition.Actor),
		Kind:       lo.EmptyableToPtr(string(transition.Kind)),
		Text:       lo.EmptyableToPtr(transition.Text),
		OccurredAt: transition.OccurredAt,
	}
	if transition.concernsSubmission() {
		row.SubmissionID, row.DeclineReason = &request.Submission.ID, request.Submission.DeclineReason
	}
	switch transition.Kind {
	case EventSubmitted, EventAccepted, EventCompleted:
		row.TotalCents = new(GetTotalCents(*request.Submission))
	case EventPriceChangeRequested, EventPriceChangeApproved, EventPriceChangeRefused, EventPriceChangeWithdrawn:
		row.TotalCents = &request.PriceChange.AmountCents
	case EventBooked, EventRescheduled, EventReleased:
		row.SlotStart = new(request.Booking.SlotStart)
	default:
	}
	return row
}

// GetTotalCents returns what the driver of a submission pays as things stand: the final total, or
// else the agreed price with the approved changes, or else the quote.
func GetTotalCents(submission dbgen.Submission) int64 {
	return *cmp.Or(submission.FinalTotalCents, GetMaximumFinalTotalCents(submission), &submission.TotalCents)
}

// IsThreadOpen reports whether a message can be sent on a submission at now.
func IsThreadOpen(submission dbgen.Submission, now time.Time) bool {
	return submission.ThreadClosesAt == nil || now.Before(*submission.ThreadClosesAt)
}
