package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
)

func putDetails(c *testsupport.Case, details api.RequestDetails) *testsupport.Response {
	return c.Driver.Put(testsupport.FormatRequestPath(c.Input.ID, "/details"), details)
}

func saveDetails(c *testsupport.Case, details api.RequestDetails) api.RepairRequest {
	return testsupport.Decode[api.RepairRequest](putDetails(c, details), http.StatusOK)
}

func newJanuaryDate(dayOfMonth int) *types.Date {
	return &types.Date{Time: time.Date(2027, time.January, dayOfMonth, 0, 0, 0, 0, time.UTC)}
}

// submitWithDetails saves details that change no price, then submits the quoted case.
func submitWithDetails(t *testing.T) (*testsupport.Case, api.RequestDetails) {
	t.Helper()
	c := newDriverCase(t, "quoted")
	details := api.RequestDetails{
		VehicleMake: new("Peugeot"), VehicleModel: new("308"), VehicleClass: new(api.VehicleClassCompact), CompletionDeadline: newJanuaryDate(29),
	}
	saveDetails(c, details)
	c.SubmissionID = testsupport.Decode[api.Case](c.Submit(), http.StatusOK).Submission.ID
	return c, details
}

func TestVehicleClassScalesThePartsOfAQuote(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "quoted")
	c.Driver.CorrectItem(c.Input.ID, c.Input.Items[0].ID, "dent", 3)

	request := saveDetails(c, api.RequestDetails{VehicleClass: new(api.VehicleClassPremium)})

	assert.Equal(t, []api.Part{{Name: "rear_bumper", PriceCents: 595_00}}, request.Items[0].Assessment.Parts)
	// (1.5 h × 70 + 2.2 h × 115 + 350 × 1.7 × 1.1) × 1.2 = 1215
	assert.EqualValues(t, 1215_00, c.Driver.ListQuotes(c.Input.ID, "").Items[0].TotalCents)
}

func TestNewVehicleClassMakesQuotesLapse(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "quoted")

	request := saveDetails(c, api.RequestDetails{VehicleClass: new(api.VehicleClassCity)})

	assert.Equal(t, api.RequestStatusAnalysed, request.Status)
	assert.NotEqual(t, c.QuoteID, c.Driver.ListQuotes(c.Input.ID, "").Items[0].ID)
}

func TestRepairerSeesTheSubmittedDetails(t *testing.T) {
	t.Parallel()
	c, expected := submitWithDetails(t)

	assert.Equal(t, expected, c.GetShopCase().Details)
}

func TestVehicleIsFrozenWhileARepairerHasTheRequest(t *testing.T) {
	t.Parallel()
	c, details := submitWithDetails(t)
	details.VehicleClass = new(api.VehicleClassCity)

	putDetails(c, details).RequireProblem(http.StatusConflict, api.ProblemCodeInvalidTransition)
}

func TestNewDeadlineReachesTheCurrentRepairer(t *testing.T) {
	t.Parallel()
	c, details := submitWithDetails(t)
	details.CompletionDeadline = newJanuaryDate(20)

	saveDetails(c, details)

	assert.Equal(t, details, c.GetShopCase().Details)
}

func TestNewDetailsNeverReachAnEarlierRepairer(t *testing.T) {
	t.Parallel()
	c, expected := submitWithDetails(t)
	c.PostAsDriver("withdraw", nil).RequireStatus(http.StatusOK)

	saveDetails(c, api.RequestDetails{VehicleModel: new("Clio"), CompletionDeadline: newJanuaryDate(20)})

	assert.Equal(t, expected, c.GetShopCase().Details)
}

func TestNewDeadlineCannotBeInThePast(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "quoted")

	response := putDetails(c, api.RequestDetails{CompletionDeadline: newJanuaryDate(10)})

	response.RequireValidationErrors(testsupport.FieldErrors{"completionDeadline": "out_of_range"})
}

func TestStoredDeadlineStaysValidOnceItHasPassed(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "quoted")
	details := api.RequestDetails{CompletionDeadline: newJanuaryDate(11)}
	saveDetails(c, details)
	c.Server.Clock.Advance(day)
	details.VehicleMake = new("Renault")

	assert.Equal(t, details, saveDetails(c, details).Details)
}

func TestVehicleNamesAreTrimmed(t *testing.T) {
	t.Parallel()
	actual := saveDetails(newGuestCase(t, "quoted"), api.RequestDetails{VehicleMake: new(" Citroën "), VehicleModel: new(" ")}).Details

	assert.Equal(t, api.RequestDetails{VehicleMake: new("Citroën")}, actual)
}

func TestDeletedDriverLeavesNoVehicleOrDeadline(t *testing.T) {
	t.Parallel()
	c, _ := submitWithDetails(t)

	deleteAccount(c.Driver).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.RequestDetails{VehicleClass: new(api.VehicleClassCompact)}, c.GetShopCase().Details)
	assert.Zero(t, c.Server.CountRows("requests WHERE vehicle_make <> '' OR vehicle_model <> '' OR completion_deadline IS NOT NULL"))
}

func TestSlotDaysShowTheExpectedReadyDate(t *testing.T) {
	t.Parallel()
	shop := testsupport.NewServer(t).CreateShop()

	days := testsupport.Get[api.SlotCalendar](shop.Client, "/repairers/"+shop.ID.String()+"/slots?repairDays=2").Days

	assert.Equal(t, *newJanuaryDate(14), days[3].Date)
	assert.Equal(t, newJanuaryDate(18), days[3].ExpectedReadyDate)
}
