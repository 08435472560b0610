package requestid_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"galbe.fr/server/internal/requestid"
)

func serveRequest(t *testing.T, incomingID string) (responseID, log string) {
	t.Helper()
	var output bytes.Buffer
	logger := requestid.WrapLogger(slog.New(slog.NewTextHandler(&output, nil))).With("component", "test")
	request, recorder := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/", nil), httptest.NewRecorder()
	request.Header.Set("X-Request-Id", incomingID)
	requestid.AssignID(http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) {
		logger.InfoContext(r.Context(), "handled")
	})).ServeHTTP(recorder, request)
	return recorder.Header().Get("X-Request-Id"), output.String()
}

func TestResponseAndLogCarryTheSameNewID(t *testing.T) {
	id, log := serveRequest(t, "")

	assert.NoError(t, uuid.Validate(id))
	assert.Contains(t, log, "request_id="+id)
}

func TestIDOfAProxyIsKept(t *testing.T) {
	const expected = "444535f9378a3dfa1b8604bc9e05a303"

	actual, _ := serveRequest(t, expected)

	assert.Equal(t, expected, actual)
}

func TestOtherTextIsNotLogged(t *testing.T) {
	_, log := serveRequest(t, "camille@example.test")

	assert.NotContains(t, log, "camille")
}
