package seed_test

import (
	"log/slog"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/dev/seed"
	"galbe.fr/server/internal/app"
	"galbe.fr/server/internal/testsupport"
)

func TestSampleCases(t *testing.T) {
	server := testsupport.NewServer(t)
	require.NoError(t, seed.LoadData(t.Context(), server.DB, server.MediaStore, server.Clock.Now()))

	require.NoError(t, seed.LoadSampleCases(t.Context(), app.Dependencies{
		DB: server.DB, MediaStore: server.MediaStore, Clock: server.Clock, Logger: slog.New(slog.DiscardHandler),
	}))

	t.Run("the driver has a case in every status", func(t *testing.T) {
		cases := testsupport.Get[api.CasePage](signIn(server, "driver"), "/cases").Items
		assert.ElementsMatch(t,
			[]api.RequestStatus{"quoted", "awaiting_repairer", "accepted", "declined", "booked", "in_repair", "completed", "cancelled", "expired"},
			lo.UniqMap(cases, func(summary api.CaseSummary, _ int) api.RequestStatus { return summary.Status }))
	})
	t.Run("no email is pending", func(t *testing.T) {
		assert.Zero(t, server.CountRows("pending_emails"))
	})
	t.Run("the shop has completed cases in most months", func(t *testing.T) {
		months := testsupport.Get[api.Dashboard](signIn(server, "canuts"), "/shop/dashboard").Months
		assert.GreaterOrEqual(t, lo.CountBy(months, func(month api.MonthCount) bool { return month.CaseCount > 0 }), 10)
	})
}
