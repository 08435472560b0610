package httpapi_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/repairer"
	"galbe.fr/server/internal/testsupport"
)

// slotDayIndex is the day of testsupport.SlotTime, a Thursday, in the first booking window.
const slotDayIndex = 3

func newThursdayRange(start, end string, lengthMin, capacity int) api.TemplateRange {
	return api.TemplateRange{Weekday: 4, Start: start, End: end, LengthMin: lengthMin, Capacity: capacity}
}

func putTemplate(shop testsupport.Shop, ranges ...api.TemplateRange) *testsupport.Response {
	return shop.Put("/shop/calendar/template", api.TemplateInput{Ranges: append([]api.TemplateRange{}, ranges...)})
}

func saveTemplate(shop testsupport.Shop, ranges ...api.TemplateRange) api.Calendar {
	return testsupport.Decode[api.Calendar](putTemplate(shop, ranges...), http.StatusOK)
}

func blockSlot(shop testsupport.Shop, start time.Time, blockedCount int) *testsupport.Response {
	// The app percent-encodes the colons.
	return shop.Put("/shop/calendar/slots/"+url.QueryEscape(start.Format(time.RFC3339))+"/block", api.SlotBlockInput{BlockedCount: blockedCount})
}

func listConflictIDs(calendar api.Calendar) []uuid.UUID {
	return lo.Map(calendar.Conflicts, func(conflict api.ShopCaseSummary, _ int) uuid.UUID { return conflict.ID })
}

func TestPendingShopSavesATemplateInAnyOrder(t *testing.T) {
	t.Parallel()
	shop := testsupport.NewServer(t).CreateShop(testsupport.WithStatus(repairer.StatusPending))
	morning, noon := newThursdayRange("08:00", "12:00", 30, 2), newThursdayRange("12:00", "16:00", 240, 1)
	sunday := api.TemplateRange{Weekday: 7, Start: "22:00", End: "24:00", LengthMin: 60, Capacity: 1}

	saveTemplate(shop, sunday, noon, morning)

	assert.Equal(t, []api.TemplateRange{morning, noon, sunday}, testsupport.Get[api.Calendar](shop.Client, "/shop/calendar").Ranges)
}

func TestEmptyTemplateClosesTheShop(t *testing.T) {
	t.Parallel()
	shop := testsupport.NewServer(t).CreateShop()
	require.True(t, testsupport.Get[api.Shop](shop.Client, "/shop").HasTemplate)

	saveTemplate(shop)

	assert.False(t, testsupport.Get[api.Shop](shop.Client, "/shop").HasTemplate)
	assert.Empty(t, listFreeTimes(shop))
}

func TestSlotsEndByClosingTime(t *testing.T) {
	t.Parallel()
	shop := testsupport.NewServer(t).CreateShop()

	saveTemplate(shop, newThursdayRange("09:00", "17:00", 35, 1), newThursdayRange("22:00", "24:00", 60, 1))

	actual := listFreeTimes(shop)
	require.Len(t, actual, 15)
	assert.Equal(t, []string{"16:00", "22:00", "23:00"}, actual[12:])
}

func TestWrongRangeNamesItsFieldAndChangesNothing(t *testing.T) {
	t.Parallel()
	shop := testsupport.NewServer(t).CreateShop()
	morning := newThursdayRange("09:00", "12:00", 60, 1)

	putTemplate(shop, newThursdayRange("22:00", "02:00", 60, 1)).RequireValidationErrors(testsupport.FieldErrors{"ranges.0.end": "out_of_range"})
	putTemplate(shop, newThursdayRange("09:00", "09:45", 60, 1)).RequireValidationErrors(testsupport.FieldErrors{"ranges.0.end": "too_short"})
	putTemplate(shop, newThursdayRange("11:00", "14:00", 60, 1), morning).RequireValidationErrors(testsupport.FieldErrors{"ranges.0.start": "overlap"})
	putTemplate(shop, morning, morning).RequireValidationErrors(testsupport.FieldErrors{"ranges.1.start": "overlap"})

	assert.Equal(t, []string{"09:00", "10:00", "11:00"}, listFreeTimes(shop))
}

func TestTemplateEditKeepsAndListsABooking(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	driver, shop := server.NewDriver(), server.CreateShop()
	saveTemplate(shop, newThursdayRange("09:00", "13:00", 120, 1))
	booked, stale := testsupport.NewCase(driver, shop, api.RequestStatusBooked), testsupport.NewCase(driver, shop, api.RequestStatusAccepted)
	expected := booked.GetCase()

	calendar := saveTemplate(shop, newThursdayRange("08:30", "12:30", 60, 1))

	assert.Equal(t, expected, booked.GetCase())
	assert.Equal(t, []uuid.UUID{booked.SubmissionID}, listConflictIDs(calendar))
	assert.Equal(t, []string{"11:30"}, listFreeTimes(shop))
	stale.Book(testsupport.SlotTime.Add(2*time.Hour)).RequireProblem(http.StatusConflict, api.ProblemCodeSlotUnavailable)
}

func TestLoweredCapacityListsTheBookingsOverIt(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	driver, shop := server.NewDriver(), server.CreateShop()
	original := newThursdayRange("09:00", "12:00", 60, 2)
	saveTemplate(shop, original)
	ids := lo.Times(2, func(int) uuid.UUID { return testsupport.NewCase(driver, shop, api.RequestStatusBooked).SubmissionID })

	assert.ElementsMatch(t, ids, listConflictIDs(saveTemplate(shop, newThursdayRange("09:00", "12:00", 60, 1))))
	assert.Empty(t, saveTemplate(shop, original).Conflicts)
}

func TestDayOff(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	server.Clock.Set(time.Date(2027, time.July, 10, 0, 0, 0, 0, clock.Paris))
	driver, shop := server.NewDriver(), server.CreateShop()
	const path = "/shop/calendar/days-off/2027-07-14"
	slotStart := time.Date(2027, time.July, 14, 9, 0, 0, 0, clock.Paris)
	earlier, later := testsupport.NewCase(driver, shop, api.RequestStatusAccepted), testsupport.NewCase(driver, shop, api.RequestStatusAccepted)
	earlier.Book(slotStart).RequireStatus(http.StatusCreated)
	shop.Put(path, nil).RequireStatus(http.StatusOK)

	calendar := testsupport.Decode[api.Calendar](shop.Put(path, nil), http.StatusOK)

	t.Run("it is stored once, on its date", func(t *testing.T) {
		require.Len(t, calendar.DaysOff, 1)
		assert.Equal(t, "2027-07-14", calendar.DaysOff[0].String())
		assert.True(t, testsupport.Get[api.ShopSlotCalendar](shop.Client, "/shop/calendar/slots").Days[4].IsDayOff)
	})
	t.Run("an earlier booking stays and is listed", func(t *testing.T) {
		assert.Equal(t, api.RequestStatusBooked, earlier.GetCase().Request.Status)
		assert.Equal(t, []uuid.UUID{earlier.SubmissionID}, listConflictIDs(calendar))
	})
	t.Run("a booking is refused until the day reopens", func(t *testing.T) {
		later.Book(slotStart.Add(time.Hour)).RequireProblem(http.StatusConflict, api.ProblemCodeSlotUnavailable)
		shop.SendJSON(http.MethodDelete, path, nil).RequireStatus(http.StatusOK)
		assert.Equal(t, http.StatusCreated, later.Book(slotStart.Add(time.Hour)).Status)
	})
	t.Run("it is from today in Paris to a year ahead", func(*testing.T) {
		for _, date := range []string{"2027-07-09", "2028-07-11"} {
			shop.Put("/shop/calendar/days-off/"+date, nil).RequireValidationErrors(testsupport.FieldErrors{"date": "out_of_range"})
		}
	})
}

func TestBlockAndBookingsShareTheCapacity(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	driver, shop := server.NewDriver(), server.CreateShop()
	saveTemplate(shop, newThursdayRange("09:00", "10:00", 60, 2))
	testsupport.NewCase(driver, shop, api.RequestStatusBooked)
	second := testsupport.NewCase(driver, shop, api.RequestStatusAccepted)
	blockSlot(shop, testsupport.SlotTime, 2).RequireProblem(http.StatusConflict, api.ProblemCodeSlotTaken)

	days := testsupport.Decode[api.ShopSlotCalendar](blockSlot(shop, testsupport.SlotTime, 1), http.StatusOK).Days

	expected := api.ShopSlot{Start: testsupport.SlotTime, End: testsupport.SlotTime.Add(time.Hour), Capacity: 2, BookedCount: 1, BlockedCount: 1}
	assert.Equal(t, []api.ShopSlot{expected}, days[slotDayIndex].Slots)
	second.Book(testsupport.SlotTime).RequireProblem(http.StatusConflict, api.ProblemCodeSlotTaken)
	blockSlot(shop, testsupport.SlotTime, 0).RequireStatus(http.StatusOK)
	second.Book(testsupport.SlotTime).RequireStatus(http.StatusCreated)
}

func TestBlockAndBookingRaceForTheRemainingCapacity(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	accepted := testsupport.NewCase(server.NewDriver(), server.CreateShop(), api.RequestStatusAccepted)

	responses := testsupport.SendConcurrently(2, func(index int) *testsupport.Response {
		if index == 0 {
			return accepted.Book(testsupport.SlotTime)
		}
		return blockSlot(accepted.Shop, testsupport.SlotTime, 1)
	})

	assert.Equal(t, 1, lo.CountBy(responses, func(response *testsupport.Response) bool { return response.Status == http.StatusConflict }))
	assert.Equal(t, 1, server.CountRows("bookings")+server.CountRows("slot_blocks"))
}

func TestBlockSurvivesATemplateEditAndIsLiftedSlotBySlot(t *testing.T) {
	t.Parallel()
	shop := testsupport.NewServer(t).CreateShop()
	blockSlot(shop, testsupport.SlotTime, 1).RequireStatus(http.StatusOK)

	saveTemplate(shop, newThursdayRange("09:00", "10:30", 30, 1))
	assert.Equal(t, []string{"10:00"}, listFreeTimes(shop))

	blockSlot(shop, testsupport.SlotTime, 0).RequireStatus(http.StatusOK)
	assert.Equal(t, []string{"09:00", "10:00"}, listFreeTimes(shop))
}

func TestShopBlocksAnySlotThatHasNotEnded(t *testing.T) {
	t.Parallel()
	shop := testsupport.NewServer(t).CreateShop()

	blockSlot(shop, testsupport.StartTime, 1).RequireStatus(http.StatusOK)
	blockSlot(shop, testsupport.StartTime.Add(-time.Hour), 1).RequireProblem(http.StatusConflict, api.ProblemCodeSlotUnavailable)
}
