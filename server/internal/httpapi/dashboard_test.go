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

func TestNewShopHasAnEmptyDashboard(t *testing.T) {
	t.Parallel()
	actual := testsupport.Get[api.Dashboard](testsupport.NewServer(t).CreateShop().Client, "/shop/dashboard")

	require.Len(t, actual.Months, 12)
	assert.Equal(t, []string{"2026-02-01", "2027-01-01"}, []string{actual.Months[0].Month.String(), actual.Months[11].Month.String()})
	assert.Equal(t, api.Dashboard{Months: actual.Months, StarCounts: []int{0, 0, 0, 0, 0}}, actual)
}

func TestDashboardFigures(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	driver, shop, otherShop := server.NewDriver(), server.CreateShop(), server.CreateShop()
	newCase := func(status api.RequestStatus) *testsupport.Case { return testsupport.NewCase(driver, shop, status) }
	driver.ListQuotes(newCase(api.RequestStatusQuoted).Input.ID, "sort=cheapest")
	newCase(api.RequestStatusAwaitingRepairer).RequireShopAction("decline", api.DeclineInput{Reason: "no_capacity"})
	newCase(api.RequestStatusAwaitingRepairer).PostAsDriver("withdraw", nil).RequireStatus(http.StatusOK)
	newCase(api.RequestStatusAwaitingRepairer) // It times out.
	adjusted := newCase(api.RequestStatusAwaitingRepairer)
	adjusted.RequireShopAction("accept", api.AcceptanceInput{RepairDays: 1, AdjustedTotalCents: new(int64(400_00)), AdjustmentReason: new("Agrafes.")})
	adjusted.Book(testsupport.SlotTime.Add(time.Hour)).RequireStatus(http.StatusCreated)
	newCase(api.RequestStatusCompleted).Review(4).RequireStatus(http.StatusCreated)
	adjusted.RequireShopAction("receive", nil)
	// It is still January in UTC.
	server.Clock.Set(time.Date(2027, time.February, 1, 0, 30, 0, 0, clock.Paris))
	adjusted.RequireShopAction("finish", nil)

	actual := testsupport.Get[api.Dashboard](shop.Client, "/shop/dashboard")

	t.Run("cases count in their Paris month of completion", func(t *testing.T) {
		assert.Equal(t, []int{0, 1, 1}, lo.Map(actual.Months[9:], func(month api.MonthCount, _ int) int { return month.CaseCount }))
		assert.Equal(t, 2, actual.CompletedCount)
	})
	t.Run("a timeout counts as an answer, and a withdrawal does not", func(t *testing.T) {
		assert.Equal(t, []int{2, 4}, []int{actual.AcceptedCount, actual.AnsweredCount})
	})
	t.Run("the average ticket uses final totals", func(t *testing.T) {
		assert.Equal(t, new(int64(385_50)), actual.AverageTicketCents)
	})
	t.Run("conversion counts each request once", func(t *testing.T) {
		assert.Equal(t, []int{2, 6}, []int{actual.BookedRequestCount, actual.QuotedRequestCount})
	})
	t.Run("ratings are counted by stars", func(t *testing.T) {
		assert.Equal(t, []int{0, 0, 0, 1, 0}, actual.StarCounts)
		assert.Equal(t, new(4.0), actual.RatingAvg)
	})
	t.Run("another shop counts only the quotes that it was shown in", func(t *testing.T) {
		other := testsupport.Get[api.Dashboard](otherShop.Client, "/shop/dashboard")
		assert.Equal(t, api.Dashboard{Months: other.Months, StarCounts: []int{0, 0, 0, 0, 0}, QuotedRequestCount: 6}, other)
	})
}
