package submission

import (
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"github.com/samber/lo"

	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/estimate"
	"galbe.fr/server/internal/form"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/repaircase"
)

// Acceptance is a repairer's agreement to a submission.
type Acceptance struct {
	RepairDays int
	// AdjustedTotalCents is nil to keep the quoted price.
	AdjustedTotalCents *int64
	AdjustmentReason   string
}

func (a Acceptance) applyTo(submission *dbgen.Submission, transition *repaircase.Transition) error {
	totalCents := lo.FromPtrOr(a.AdjustedTotalCents, submission.TotalCents)
	if !pricing.IsAdjustmentAllowed(submission.TotalCents, totalCents) {
		return &problem.Error{
			Code:   problem.AdjustmentOutOfRange,
			Detail: fmt.Sprintf("adjustedTotalCents %d is not within 30%% of totalCents %d", totalCents, submission.TotalCents),
			Fields: []problem.FieldError{{Field: "adjustedTotalCents", Code: problem.FieldOutOfRange}},
		}
	}
	var parser form.Parser
	if totalCents != submission.TotalCents {
		transition.Text = parser.ParseText("adjustmentReason", a.AdjustmentReason)
		submission.AdjustmentReason = &transition.Text
	}
	submission.AgreedTotalCents, submission.RepairDays = &totalCents, &a.RepairDays
	return parser.Err()
}

// Decline is a repairer's refusal of a submission.
type Decline struct {
	Reason string
	Text   string
	// Proposals are read only with repaircase.DeclineUnderestimated.
	Proposals []Proposal
}

func (d Decline) applyTo(submission *dbgen.Submission, transition *repaircase.Transition) (err error) {
	var parser form.Parser
	switch d.Reason {
	case repaircase.DeclineTimeout, repaircase.DeclineSuspended:
		parser.AddError("reason", problem.FieldInvalid)
	case repaircase.DeclineOther:
		parser.ParseText("text", d.Text)
	case repaircase.DeclineUnderestimated:
		if len(d.Proposals) == 0 {
			parser.AddError("proposals", problem.FieldRequired)
		}
		if submission.DeclineProposals, err = encodeProposals(&parser, "proposals", d.Proposals, *submission); err != nil {
			return err
		}
	}
	transition.Text = strings.TrimSpace(d.Text)
	submission.DeclineReason, submission.DeclineText = &d.Reason, transition.Text
	return parser.Err()
}

// encodeProposals checks that each proposal names another item of submission, and returns their stored form.
func encodeProposals(parser *form.Parser, field string, proposals []Proposal, submission dbgen.Submission) ([]byte, error) {
	var items []estimate.Item
	if err := json.Unmarshal(submission.ItemsSnapshot, &items); err != nil {
		return nil, fmt.Errorf("decode items of submission %s: %w", submission.ID, err)
	}
	for index, proposal := range proposals {
		itemField := fmt.Sprintf("%s.%d.itemId", field, index)
		if !slices.ContainsFunc(items, func(item estimate.Item) bool { return item.ID == proposal.ItemID }) {
			parser.AddError(itemField, problem.FieldNotFound)
		} else if slices.ContainsFunc(proposals[:index], func(earlier Proposal) bool { return earlier.ItemID == proposal.ItemID }) {
			parser.AddError(itemField, problem.FieldDuplicate)
		}
	}
	return json.Marshal(lo.CoalesceSliceOrEmpty(proposals))
}
