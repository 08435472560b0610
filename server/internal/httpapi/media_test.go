package httpapi_test

import (
	"bytes"
	"context"
	"image"
	"image/jpeg"
	"net/http"
	"runtime"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/app"
	"galbe.fr/server/internal/photo"
	"galbe.fr/server/internal/repairer"
	"galbe.fr/server/internal/testsupport"
	"galbe.fr/server/internal/vision"
)

func generateJPEG(t *testing.T, width, height int) []byte {
	t.Helper()
	return testsupport.EncodeJPEG(t, testsupport.GenerateImage(width, height))
}

func padFile(content []byte, byteCount int) []byte {
	return append(content, make([]byte, byteCount-len(content))...)
}

func decodeJPEGSize(t *testing.T, response *testsupport.Response) image.Point {
	t.Helper()
	response.RequireStatus(http.StatusOK)
	header, err := jpeg.DecodeConfig(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return image.Pt(header.Width, header.Height)
}

func TestUploadIsServedUprightInBothSizes(t *testing.T) {
	t.Parallel()
	guest := testsupport.NewServer(t).NewGuest()

	uploaded := testsupport.Decode[api.Photo](guest.UploadFile(testsupport.InsertOrientation(generateJPEG(t, 1800, 1200), 6)), http.StatusCreated)

	assert.Equal(t, image.Pt(1067, 1600), image.Pt(uploaded.Width, uploaded.Height))
	assert.Equal(t, image.Pt(1067, 1600), decodeJPEGSize(t, guest.Get(uploaded.URL)))
	assert.Equal(t, image.Pt(267, 400), decodeJPEGSize(t, guest.Get(uploaded.URL+"?size=thumbnail")))
}

func TestUploadIsServedWithoutMetadata(t *testing.T) {
	t.Parallel()
	guest := testsupport.NewServer(t).NewGuest()
	uploaded := testsupport.Decode[api.Photo](guest.UploadFile(testsupport.InsertOrientation(generateJPEG(t, 64, 48), 1)), http.StatusCreated)

	response := guest.Get(uploaded.URL)

	response.RequireStatus(http.StatusOK)
	assert.NotContains(t, string(response.Body), "Exif")
}

func TestUploadDetectsTheFormatFromTheContent(t *testing.T) {
	t.Parallel()
	guest := testsupport.NewServer(t).NewGuest()

	guest.UploadFile(testsupport.EncodePNG(t, testsupport.GenerateImage(64, 48))).RequireStatus(http.StatusCreated)
	guest.UploadFile([]byte("not a photo")).RequireProblem(http.StatusUnsupportedMediaType, api.ProblemCodeMediaUnsupported)
}

func TestUploadAcceptsTheFileBeforeThePurpose(t *testing.T) {
	t.Parallel()

	testsupport.NewServer(t).NewGuest().PostForm("/media",
		testsupport.FormPart{Name: "file", FileName: "photo.jpg", Content: generateJPEG(t, 64, 48)},
		testsupport.FormPart{Name: "purpose", Content: []byte("damage")},
	).RequireStatus(http.StatusCreated)
}

func TestUploadNamesItsInvalidFields(t *testing.T) {
	t.Parallel()

	testsupport.NewServer(t).NewGuest().PostForm("/media", testsupport.FormPart{Name: "purpose", Content: []byte("avatar")}).
		RequireValidationErrors(testsupport.FieldErrors{"file": api.FieldErrorCodeRequired, "purpose": api.FieldErrorCodeInvalid})
}

func TestUploadRefusesABodyThatIsNotMultipart(t *testing.T) {
	t.Parallel()

	testsupport.NewServer(t).NewGuest().Send(http.MethodPost, "/media", "image/jpeg", generateJPEG(t, 64, 48)).
		RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeValidationFailed)
}

func TestUploadIsLimitedTo10MB(t *testing.T) {
	t.Parallel()
	guest := testsupport.NewServer(t).NewGuest()
	file := generateJPEG(t, 64, 48)

	guest.UploadFile(padFile(file, photo.MaxFileBytes)).RequireStatus(http.StatusCreated)
	for _, byteCount := range []int{photo.MaxFileBytes + 1, 3 * photo.MaxFileBytes} {
		guest.UploadFile(padFile(file, byteCount)).RequireProblem(http.StatusRequestEntityTooLarge, api.ProblemCodeMediaTooLarge)
	}
}

func TestNonVehicleIsRefusedAndNotStored(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	server.Classifier.SetPrediction(vision.Prediction{IsVehicle: false})

	server.NewGuest().UploadFile(generateJPEG(t, 64, 48)).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeNotAVehicle)

	assert.Empty(t, server.ListMediaFiles())
}

func TestUploadBeyondCapacityIsToldToRetry(t *testing.T) {
	t.Parallel()
	// The admitted uploads block in the classifier until the one in excess has its response.
	firstResponse, signalResponse := context.WithCancel(t.Context())
	defer signalResponse()
	guest := testsupport.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.MediaQueueTimeout = 50 * time.Millisecond
		dependencies.Classifier = testsupport.ClassifierFunc(func(image.Image) (vision.Prediction, error) {
			<-firstResponse.Done()
			return testsupport.NewPrediction(vision.Dent, 2, 0.9), nil
		})
	}).NewGuest()
	file := generateJPEG(t, 64, 48)

	responses := testsupport.SendConcurrently(runtime.GOMAXPROCS(0)+1, func(int) *testsupport.Response {
		defer signalResponse()
		return guest.UploadFile(file)
	})

	refused := lo.Reject(responses, func(response *testsupport.Response, _ int) bool { return response.Status == http.StatusCreated })
	require.Len(t, refused, 1)
	refused[0].RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeServerBusy)
	assert.Equal(t, "2", refused[0].Header.Get("Retry-After"))
}

func TestDamagePhotoIsHiddenFromOtherCallers(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	uploaded := server.NewGuest().UploadPhoto()

	server.NewGuest().Get(uploaded.URL).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
	server.NewAnonymousClient().Get(uploaded.URL).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestDamagePhotoIsNotForSharedCaches(t *testing.T) {
	t.Parallel()
	guest := testsupport.NewServer(t).NewGuest()

	assert.Contains(t, guest.Get(guest.UploadPhoto().URL).Header.Get("Cache-Control"), "private")
}

func TestUnknownPhotoIsNotFound(t *testing.T) {
	t.Parallel()

	testsupport.NewServer(t).NewGuest().Get("/media/"+uuid.NewString()).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestShopPhotoIsPublicOnlyWhenTheRepairerIsApproved(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	approvedKey := server.CreateShopPhoto(server.CreateRepairer())
	pendingKey := server.CreateShopPhoto(server.CreateRepairer(testsupport.WithStatus(repairer.StatusPending)))

	server.NewAnonymousClient().Get("/media/" + approvedKey.String()).RequireStatus(http.StatusOK)
	server.NewAnonymousClient().Get("/media/"+pendingKey.String()).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}
