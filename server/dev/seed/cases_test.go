package seed_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/dev/seed"
	"galbe.fr/server/internal/app"
	"galbe.fr/server/internal/testsupport"
)

func TestSampleCasesCoverEveryStatusWithoutEmail(t *testing.T) {
	server := testsupport.NewServer(t)
	require.NoError(t, seed.LoadData(t.Context(), server.DB, server.MediaStore, server.Clock.Now()))

	require.NoError(t, seed.LoadSampleCases(t.Context(), app.Dependencies{DB: server.DB, MediaStore: server.MediaStore, Clock: server.Clock}))

	guest := server.NewGuest()
	response := guest.Post("/auth/sign-in", api.SignInInput{Email: "driver@galbe.test", Password: seed.Password})
	cases := testsupport.Get[api.CasePage](guest.WithSession(testsupport.Decode[api.Session](response, http.StatusOK)), "/cases").Items
	assert.ElementsMatch(t,
		[]api.RequestStatus{"quoted", "awaiting_repairer", "accepted", "declined", "booked", "in_repair", "completed", "cancelled", "expired"},
		lo.UniqMap(cases, func(summary api.CaseSummary, _ int) api.RequestStatus { return summary.Status }))
	assert.Zero(t, server.CountRows("pending_emails"))
}
