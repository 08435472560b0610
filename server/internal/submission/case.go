package submission

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/estimate"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/repaircase"
	"galbe.fr/server/internal/repairer"
	"galbe.fr/server/internal/review"
)

// Action is a value of the contract's CaseAction or ShopCaseAction.
type Action string

// The actions that are not a single transition.
const (
	actionEditItems      Action = "edit_items"
	actionChooseRepairer Action = "choose_repairer"
	actionReview         Action = "review"
	actionShareSummary   Action = "share_summary"
)

type triggerAction struct {
	trigger repaircase.Trigger
	action  Action
}

var (
	driverActions = []triggerAction{
		{repaircase.TriggerWithdraw, "withdraw"},
		{repaircase.TriggerBook, "book"},
		{repaircase.TriggerReschedule, "reschedule"},
		{repaircase.TriggerCancel, "cancel"},
		{repaircase.TriggerApprovePriceChange, "answer_price_change"},
		{repaircase.TriggerCloseCompleted, "close"},
	}
	repairerActions = []triggerAction{
		{repaircase.TriggerAccept, "accept"},
		{repaircase.TriggerDecline, "decline"},
		{repaircase.TriggerRelease, "release"},
		{repaircase.TriggerReceive, "receive"},
		{repaircase.TriggerFinish, "finish"},
		{repaircase.TriggerRequestPriceChange, "request_price_change"},
		{repaircase.TriggerWithdrawPriceChange, "withdraw_price_change"},
		{repaircase.TriggerNoShow, "no_show"},
		{repaircase.TriggerCancelRepair, "cancel"},
	}
)

// Event is an entry of a timeline, with the name of its submission's repairer.
type Event = dbgen.ListTimelineRow

// ShopCase is a submission with its history, as its repairer sees it.
type ShopCase struct {
	Submission Submission
	Review     *review.Review
	Events     []Event
}

// Case is a request with its latest submission and its whole history, as its driver sees it.
type Case struct {
	ShopCase

	Request estimate.Request
	Actions []Action
	// Shop is nil until the repairer accepts, and once it has declined or deleted its account.
	Shop *repairer.Repairer
	// NextQuote is set on a declined request while another repairer remains.
	NextQuote *estimate.Quote
}

func loadHistory(ctx context.Context, tx database.Tx, id uuid.UUID, reader repaircase.Actor, now time.Time) (ShopCase, error) {
	submissions, err := LoadSubmissions(ctx, tx.Queries, []uuid.UUID{id}, reader, now)
	if err != nil {
		return ShopCase{}, err
	}
	history := ShopCase{Submission: submissions[0]}
	getTimeline := database.QueueQuery(ctx, tx, (*dbgen.Queries).ListTimeline, history.Submission.RequestID)
	if history.Review, err = review.FindByBooking(ctx, tx, history.Submission.Booking); err != nil {
		return ShopCase{}, err
	}
	history.Events, err = getTimeline()
	return history, database.WrapError(err, "list timeline")
}

// loadShopCase leaves out everything that happened outside the submission id.
func loadShopCase(ctx context.Context, tx database.Tx, id uuid.UUID, now time.Time) (ShopCase, error) {
	shopCase, err := loadHistory(ctx, tx, id, repaircase.ActorRepairer, now)
	shopCase.Events = lo.Filter(shopCase.Events, func(event Event, _ int) bool { return lo.FromPtr(event.CaseEvent.SubmissionID) == id })
	return shopCase, err
}

func (s *Service) loadCase(ctx context.Context, tx database.Tx, request repaircase.Request, now time.Time) (loaded Case, err error) {
	if request.Submission == nil {
		return Case{}, problem.NewNotFoundError("case", request.ID)
	}
	if loaded.ShopCase, err = loadHistory(ctx, tx, request.Submission.ID, repaircase.ActorDriver, now); err != nil {
		return Case{}, err
	}
	loaded.Request.Request = request
	if loaded.Request.Items, err = estimate.LoadItems(ctx, tx, request.ID); err != nil {
		return Case{}, err
	}
	loaded.Actions = listDriverActions(request, loaded.Review != nil, now)
	isAgreed := request.Status == repaircase.Accepted || request.Booking != nil
	if shop := loaded.Submission.Quote.Repairer; isAgreed && shop.Phone != "" {
		loaded.Shop = &shop
	}
	if request.Status == repaircase.Declined {
		loaded.NextQuote, err = s.estimates.FindNextQuote(ctx, tx, loaded.Request, now)
	}
	return loaded, err
}

func listDriverActions(request repaircase.Request, isReviewed bool, now time.Time) []Action {
	var actions []Action
	if request.Status.IsEditable() {
		actions = append(actions, actionEditItems)
	}
	if request.Status.IsQuotable() {
		actions = append(actions, actionChooseRepairer)
	}
	// A guest is offered booking too, and signs in on the way.
	state := request.GetState()
	state.IsGuest = false
	actions = append(actions, listAllowedActions(state, driverActions, now)...)
	if request.Status == repaircase.Completed && !isReviewed {
		actions = append(actions, actionReview)
	}
	if request.Status == repaircase.Completed {
		actions = append(actions, actionShareSummary)
	}
	return actions
}

func listAllowedActions(state repaircase.State, candidates []triggerAction, now time.Time) []Action {
	return lo.FilterMap(candidates, func(candidate triggerAction, _ int) (Action, bool) {
		return candidate.action, state.Allows(candidate.trigger, now)
	})
}
