package httpapi_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
)

func getSummary(client *testsupport.Client, c *testsupport.Case, language string) *testsupport.Response {
	return client.Get("/cases/" + c.Input.ID.String() + "/summary?language=" + language)
}

func TestFinalTotalCannotExceedTheApprovedPrice(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	settlePriceChange(c, true)

	response := c.PostAsShop("finish", api.CompletionInput{FinalTotalCents: new(quotedCents + extraCents + 1)})

	fields := response.RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeFinalTotalTooHigh)
	assert.Equal(t, testsupport.FieldErrors{"finalTotalCents": "out_of_range"}, fields)
	c.RequireShopAction("finish", api.CompletionInput{FinalTotalCents: new(quotedCents + extraCents)})
}

func TestDatabaseCapsTheFinalTotal(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "completed")

	_, err := c.Server.DB.Pool.Exec(t.Context(), "UPDATE submissions SET final_total_cents = agreed_total_cents + 1")

	assert.ErrorContains(t, err, "submissions_final_total_cents_check")
}

func TestLowerFinalTotalIsShownEverywhere(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	inbox := startEmptyInbox(c)

	c.RequireShopAction("finish", api.CompletionInput{FinalTotalCents: new(int64(300_00))})

	assert.EqualValues(t, 300_00, testsupport.Get[api.CasePage](c.Driver, "/cases").Items[0].TotalCents)
	assert.EqualValues(t, 300_00, *testsupport.Get[api.Dashboard](c.Shop.Client, "/shop/dashboard").AverageTicketCents)
	assert.Contains(t, inbox.TakeEmails()[0].Text, "€300")
}

func TestLabelMustNameAnItemOfTheCase(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")

	response := c.PostAsShop("finish", api.CompletionInput{Labels: &[]api.DamageProposal{{ItemID: uuid.New(), DamageType: "dent", Severity: 2}}})

	response.RequireValidationErrors(testsupport.FieldErrors{"labels.0.itemId": "not_found"})
}

func TestJobListShowsTheActionsOfEachCase(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")

	jobs := testsupport.Get[api.ShopCasePage](c.Shop.Client, "/shop/cases?view=jobs").Items

	assert.Equal(t, []api.ShopCaseAction{"finish", "request_price_change", "cancel"}, jobs[0].Actions)
}

func TestSummaryIsAPDFWithThePhotos(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	afterPhoto := c.Shop.UploadMessagePhoto()
	c.RequireShopAction("finish", api.CompletionInput{AfterPhotoKeys: &[]uuid.UUID{afterPhoto.Key}})
	require.Contains(t, c.GetCase().Actions, api.CaseActionShareSummary)

	for _, language := range []string{"en", "fr"} {
		response := getSummary(c.Driver, c, language)

		response.RequireStatus(http.StatusOK)
		assert.Equal(t, "application/pdf", response.Header.Get("Content-Type"))
		assert.True(t, bytes.Contains(response.Body, []byte("/Lang ("+language)), "the document's language")
		assert.True(t, bytes.Contains(response.Body, c.Driver.Get(afterPhoto.URL).Body), "the photo of the repaired car")
	}
}

func TestSummaryNeedsACompletedCase(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")

	getSummary(c.Driver, c, "en").RequireProblem(http.StatusConflict, api.ProblemCodeInvalidTransition)
}

func TestOnlyTheDriverReadsTheSummary(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "completed")

	getSummary(c.Server.NewDriver(), c, "en").RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
	getSummary(c.Shop.Client, c, "en").RequireProblem(http.StatusForbidden, api.ProblemCodeForbidden)
}

func TestSummaryOutlivesTheRepairersAccount(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "completed")

	deleteAccount(c.Shop.Client).RequireStatus(http.StatusNoContent)

	getSummary(c.Driver, c, "fr").RequireStatus(http.StatusOK)
}
