package systemtest

import (
	"image"
	"image/color"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
)

// generateScratchedPanel returns shaded red paint with three white lines. The real model must take it
// for a vehicle, which it does not with a flat drawing of a car.
func generateScratchedPanel() image.Image {
	panel := image.NewRGBA(image.Rect(0, 0, 640, 480))
	for y := range 480 {
		shade := func(level int) uint8 { return uint8(level * (300 + y) / 780) }
		for x := range 640 {
			panel.SetRGBA(x, y, color.RGBA{shade(180), shade(20), shade(20), 255})
			if offset := y - 200 - x/5; x > 150 && x < 480 && offset >= 0 && offset < 69 && offset%23 < 2 {
				panel.Set(x, y, color.White)
			}
		}
	}
	return panel
}

func TestBinaryServesPhotoToQuotes(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	shopID := d.CreateRepairer()
	guest := d.NewGuest().WithBaseURL(d.startReplica().waitForURL())
	file := testsupport.EncodeJPEG(t, generateScratchedPanel())

	photo := testsupport.Decode[api.Photo](guest.UploadFile(file), http.StatusCreated)
	input := guest.NewRequestInput(api.DamageItemInput{ID: uuid.New(), Zone: api.ZoneLeftDoor, PhotoKeys: []uuid.UUID{photo.Key}})
	request := guest.CreateAnalysedRequest(input)
	quotes := guest.ListQuotes(input.ID, "").Items

	assert.NotNil(t, request.Items[0].Assessment.AiType)
	require.Len(t, quotes, 1)
	assert.Equal(t, shopID, quotes[0].Repairer.ID)
	assert.Positive(t, quotes[0].TotalCents)
}

func TestReplicasStartTogetherOnAnEmptyDatabase(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	setting := "DATABASE_URL=" + testsupport.CreateEmptyDatabase(t)

	replicas := []*process{d.startReplica(setting), d.startReplica(setting), d.startReplica(setting)}

	for _, replica := range replicas {
		client := d.NewAnonymousClient().WithBaseURL(replica.waitForURL())
		client.Get("/readyz").RequireStatus(http.StatusNoContent)
		assert.Len(t, testsupport.Get[api.ArticlePage](client, "/articles?language=fr").Items, 10)
	}
}

func fetchMetrics(t *testing.T, replica *process) string {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, replica.waitForListener("METRICS_ADDRESS")+"/metrics", nil)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return string(body)
}

func TestMetricsAreServedOnlyOnTheirOwnAddress(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	replica := d.startReplica("METRICS_ADDRESS=127.0.0.1:0")
	client := d.NewAnonymousClient().WithBaseURL(replica.waitForURL())
	client.Get("/postcodes/75011").RequireStatus(http.StatusOK)
	client.Get("/cases").RequireStatus(http.StatusUnauthorized)
	client.Get("/metrics").RequireStatus(http.StatusNotFound)

	metrics := fetchMetrics(t, replica)

	for _, expected := range []string{
		`galbe_http_request_duration_seconds_count{code="200",method="get",route="/postcodes/{postcode}"} 1`,
		`galbe_http_request_duration_seconds_count{code="401",method="get",route="/cases"} 1`,
		`galbe_http_request_duration_seconds_count{code="404",method="get",route=""} 1`,
		"galbe_pending_emails 0", "galbe_database_max_connections", "go_goroutines",
	} {
		assert.Contains(t, metrics, expected)
	}
}
