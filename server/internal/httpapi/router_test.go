package httpapi_test

import (
	"image"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/app"
	"galbe.fr/server/internal/testsupport"
	"galbe.fr/server/internal/vision"
)

func TestOnlyReadinessDependsOnTheDatabase(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	client := server.NewAnonymousClient()
	client.Get("/readyz").RequireStatus(http.StatusNoContent)

	server.DB.Close()

	client.Get("/healthz").RequireStatus(http.StatusNoContent)
	client.Get("/readyz").RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeServerBusy)
}

func TestUnknownOperationIsAProblem(t *testing.T) {
	t.Parallel()
	guest := testsupport.NewServer(t).NewGuest()

	guest.Get("/unknown").RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
	guest.Put("/healthz", nil).RequireProblem(http.StatusMethodNotAllowed, api.ProblemCodeMethodNotAllowed)
}

func TestMalformedJSONFailsValidation(t *testing.T) {
	t.Parallel()
	guest := testsupport.NewServer(t).NewGuest()

	for _, body := range []string{"", "{", "null", "[]", `{"items": [null], "version": 1e400}`, `{"items": [null]}`} {
		guest.Send(http.MethodPost, "/requests", "application/json", []byte(body)).
			RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeValidationFailed)
	}
}

func TestOversizedJSONIsRefused(t *testing.T) {
	t.Parallel()

	testsupport.NewServer(t).NewGuest().Post("/requests", strings.Repeat("a", 5<<20)).
		RequireProblem(http.StatusRequestEntityTooLarge, api.ProblemCodeBodyTooLarge)
}

func TestInternalErrorHasNoDetail(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	server.DB.Close()

	actual := testsupport.Decode[api.Problem](server.NewGuest().Get("/repairers/"+uuid.NewString()), http.StatusInternalServerError)

	assert.Equal(t, api.Problem{Status: 500, Title: "Internal Server Error", Code: api.ProblemCodeInternal}, actual)
}

func TestPanicIsAnInternalError(t *testing.T) {
	t.Parallel()
	guest := testsupport.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.Classifier = testsupport.ClassifierFunc(func(image.Image) (vision.Prediction, error) { panic("index out of range") })
	}).NewGuest()

	guest.UploadFile(generateJPEG(t, 64, 48)).RequireProblem(http.StatusInternalServerError, api.ProblemCodeInternal)
}

func TestLogsHoldNoCredentialOrPersonalData(t *testing.T) {
	t.Parallel()
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	defer logFile.Close()
	guest := testsupport.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewTextHandler(logFile, nil))
	}).NewGuest()
	input := guest.NewRequestInput()
	input.Items[0].Note = new("Call Camille")

	guest.CreateAnalysedRequest(input)
	guest.Get("/postcodes/75011")

	logs, err := os.ReadFile(logFile.Name())
	require.NoError(t, err)
	assert.Contains(t, string(logs), "route=/postcodes/{postcode}")
	for _, secret := range []string{guest.Header.Get("X-Device-Id"), "Camille", "75011", testsupport.Postcode} {
		assert.NotContains(t, string(logs), secret)
	}
}
