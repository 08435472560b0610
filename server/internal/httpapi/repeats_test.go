package httpapi_test

import (
	"net/http"
	"testing"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
)

// Package systemtest repeats every write. These are the calls that only resemble a repeat.

func TestRepairersCancellationIsNotTheDriversRepeat(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	c.RequireShopAction("cancel", api.ReasonInput{Reason: "Pièce introuvable"})

	c.PostAsDriver("cancel", nil).RequireProblem(http.StatusConflict, api.ProblemCodeInvalidTransition)
}

func TestOtherOutcomeIsNotARepeatedClosure(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "booked")
	c.Server.Clock.Set(testsupport.SlotTime.Add(3 * day))
	c.PostAsDriver("close", api.ClosureInput{Outcome: "completed"}).RequireStatus(http.StatusOK)

	c.PostAsDriver("close", api.ClosureInput{Outcome: "cancelled"}).RequireProblem(http.StatusConflict, api.ProblemCodeInvalidTransition)
}

func TestSignUpKeyOpensNoSessionWithAnotherPassword(t *testing.T) {
	t.Parallel()
	client, input := testsupport.NewServer(t).NewGuest().WithIdempotencyKey(), testsupport.NewSignUpInput()
	client.SignUp(input)

	input.Password = "another long password"

	client.Post("/auth/sign-up", input).RequireProblem(http.StatusConflict, api.ProblemCodeEmailInUse)
}

func TestSignUpWithAnotherKeyIsNotARepeat(t *testing.T) {
	t.Parallel()
	guest, input := testsupport.NewServer(t).NewGuest(), testsupport.NewSignUpInput()
	guest.WithIdempotencyKey().SignUp(input)

	guest.WithIdempotencyKey().Post("/auth/sign-up", input).RequireProblem(http.StatusConflict, api.ProblemCodeEmailInUse)
}
