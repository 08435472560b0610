package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/testsupport"
)

// listFreeTimes returns the free slots on the day of SlotTime, in Paris time.
func listFreeTimes(shop testsupport.Shop) []string {
	slots := testsupport.Get[api.SlotCalendar](shop.Client, "/repairers/"+shop.ID.String()+"/slots").Days[3].Slots
	return lo.Map(slots, func(slot api.Slot, _ int) string { return slot.Start.In(clock.Paris).Format("15:04") })
}

func TestTwentyDriversRaceForTheLastCapacity(t *testing.T) {
	t.Parallel()
	first := newDriverCase(t, "booked")
	server := first.Server
	server.SetTemplate(first.Shop.ID, 9*60, 12*60, 60, 2)
	cases := lo.Times(20, func(int) *testsupport.Case {
		return testsupport.NewCase(server.NewDriver().WithIdempotencyKey(), first.Shop, "accepted")
	})
	inbox := server.StartWorkers()
	inbox.TakeEmails()

	responses := testsupport.SendConcurrently(len(cases), func(index int) *testsupport.Response { return cases[index].Book(testsupport.SlotTime) })

	winner, winnerIndex, found := lo.FindIndexOf(responses, func(response *testsupport.Response) bool { return response.Status == http.StatusCreated })
	require.True(t, found)
	for _, loser := range lo.Without(responses, winner) {
		loser.RequireProblem(http.StatusConflict, api.ProblemCodeSlotTaken)
	}
	assert.Equal(t, winner.Body, cases[winnerIndex].Book(testsupport.SlotTime).Body)
	assert.Len(t, inbox.TakeEmails(), 2)
}

func TestFailedBookingLeavesItsKeyUnused(t *testing.T) {
	t.Parallel()
	first := newDriverCase(t, "booked")
	second := testsupport.NewCase(first.Server.NewDriver().WithIdempotencyKey(), first.Shop, "accepted")
	second.Book(testsupport.SlotTime).RequireProblem(http.StatusConflict, api.ProblemCodeSlotTaken)

	first.PostAsDriver("cancel", nil).RequireStatus(http.StatusOK)

	second.Book(testsupport.SlotTime).RequireStatus(http.StatusCreated)
}

func TestEditedTemplateCountsOverlappingBookings(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "accepted")
	c.Server.SetTemplate(c.Shop.ID, 9*60, 13*60, 120, 1)
	expected := testsupport.Decode[api.Booking](c.Book(testsupport.SlotTime), http.StatusCreated)

	c.Server.SetTemplate(c.Shop.ID, 8*60+30, 12*60+30, 60, 1)

	assert.Equal(t, expected, *c.GetCase().Booking)
	assert.Equal(t, []string{"11:30"}, listFreeTimes(c.Shop))
	testsupport.NewCase(c.Driver, c.Shop, "accepted").Book(testsupport.SlotTime.Add(2*time.Hour)).
		RequireProblem(http.StatusConflict, api.ProblemCodeSlotUnavailable)
}

func TestDayOffRefusesABookingAndKeepsEarlierOnes(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "booked")

	c.Server.ExecuteSQL("INSERT INTO days_off VALUES ($1, '2027-01-14')", c.Shop.ID)

	caseActions["book"](testsupport.NewCase(c.Driver, c.Shop, "accepted")).RequireProblem(http.StatusConflict, api.ProblemCodeSlotUnavailable)
	assert.Len(t, testsupport.Get[api.ShopCasePage](c.Shop.Client, "/shop/cases?view=jobs").Items, 1)
}

func TestBookingNamesTheWrongVehicleFields(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "accepted")
	vehicle := api.VehicleInput{Plate: "AB-123-CO", Make: " ", Model: "208", Year: 2029}

	c.Driver.Post("/bookings", api.BookingInput{RequestID: c.Input.ID, SlotStart: testsupport.SlotTime, Vehicle: vehicle}).
		RequireValidationErrors(testsupport.FieldErrors{"vehicle.plate": "invalid", "vehicle.make": "required", "vehicle.year": "out_of_range"})
}

func TestReschedulingIsAtomic(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "booked")
	caseActions["book"](testsupport.NewCase(c.Server.NewDriver(), c.Shop, "accepted")).RequireStatus(http.StatusCreated)

	c.Reschedule(testsupport.SlotTime.Add(time.Hour)).RequireProblem(http.StatusConflict, api.ProblemCodeSlotTaken)
	assert.Equal(t, []string{"11:00"}, listFreeTimes(c.Shop))
	c.Reschedule(testsupport.SlotTime.Add(2 * time.Hour)).RequireStatus(http.StatusOK)
	assert.Equal(t, []string{"09:00"}, listFreeTimes(c.Shop))
}

func TestReviewNeedsCompletionAndIsWrittenOnce(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	c.Review(5).RequireProblem(http.StatusConflict, api.ProblemCodeInvalidTransition)
	c.RequireShopAction("finish", nil)

	expected := testsupport.Decode[api.Review](c.Review(5), http.StatusCreated)

	assert.Equal(t, "Camille M.", *expected.AuthorName)
	assert.Equal(t, expected, testsupport.Decode[api.Review](c.Review(5), http.StatusCreated))
	c.Review(1).RequireProblem(http.StatusConflict, api.ProblemCodeReviewExists)
}

func TestOnlyADriversLatestReviewCounts(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "completed")
	c.Review(5).RequireStatus(http.StatusCreated)
	c.Server.Clock.Set(testsupport.StartTime)

	testsupport.NewCase(c.Driver, c.Shop, "completed").Review(2).RequireStatus(http.StatusCreated)

	summary := getRepairer(c.Server, c.Shop.ID).Summary
	assert.Equal(t, []any{1, 2.0}, []any{summary.RatingCount, *summary.RatingAvg})
	assert.Len(t, testsupport.Get[api.ReviewPage](c.Driver, "/repairers/"+c.Shop.ID.String()+"/reviews").Items, 1)
}
