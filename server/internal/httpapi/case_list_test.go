package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
	"galbe.fr/server/internal/vision"
)

func TestListedCaseShowsItsFirstPhoto(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	prediction := testsupport.NewPrediction(vision.Scratch, 2, 0.9)
	prediction.Region = &vision.Region{X0: 0.1, Y0: 0.2, X1: 0.6, Y1: 0.9}
	server.Classifier.SetPrediction(prediction)
	guest := server.NewGuest()
	c := testsupport.NewCase(guest, server.CreateShop(), api.RequestStatusAwaitingRepairer)

	actual := testsupport.Get[api.CasePage](guest, "/cases").Items[0].Photo

	assert.Equal(t, &guest.GetRequest(c.Input.ID).Items[0].Photos[0], actual)
}

func TestTimeoutMovesACaseFromALaterPageToTheFirst(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	driver, shop := server.NewDriver(), server.CreateShop()
	overdue := testsupport.NewCase(driver, shop, api.RequestStatusAwaitingRepairer)
	server.Clock.Advance(24 * time.Hour)
	for range 2 {
		testsupport.NewCase(driver, shop, api.RequestStatusAwaitingRepairer)
	}
	server.Clock.Set(overdue.GetCase().Submission.ResponseDeadline)

	actual := testsupport.Get[api.CasePage](driver, "/cases?limit=1").Items[0]

	require.Equal(t, overdue.Input.ID, actual.ID)
	assert.Equal(t, api.RequestStatusDeclined, actual.Status)
}
