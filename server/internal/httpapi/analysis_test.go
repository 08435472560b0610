package httpapi_test

import (
	"errors"
	"image"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/app"
	"galbe.fr/server/internal/testsupport"
	"galbe.fr/server/internal/vision"
)

var errInference = errors.New("inference failed")

// analyseOneItem returns a guest and its analysed request, whose door photo gave prediction.
func analyseOneItem(t *testing.T, prediction vision.Prediction) (*testsupport.Client, api.RepairRequest) {
	t.Helper()
	server := testsupport.NewServer(t)
	server.Classifier.SetPrediction(prediction)
	guest := server.NewGuest()
	return guest, guest.CreateAnalysedRequest(guest.NewRequestInput(guest.NewItemInput(api.ZoneLeftDoor)))
}

func TestAnalysisGivesDamageHoursAndParts(t *testing.T) {
	t.Parallel()

	_, request := analyseOneItem(t, testsupport.NewPrediction(vision.Dent, 3, 0.5))

	assert.Equal(t, api.RequestStatusAnalysed, request.Status)
	assert.Equal(t, &api.Assessment{
		AiType: new(api.DamageTypeDent), AiSeverity: new(3), Confidence: new(0.5),
		DamageType: api.DamageTypeDent, Severity: 3, LaborHours: 3, PaintHours: 2.2,
		Parts:       []api.Part{{Name: api.PartNameDoor, PriceCents: 480_00}},
		SharesPanel: new(false),
	}, request.Items[0].Assessment)
}

func TestLowConfidenceIsPricedAtSeverity2AndMarked(t *testing.T) {
	t.Parallel()

	_, request := analyseOneItem(t, testsupport.NewPrediction(vision.Dent, 1, 0.49))

	actual := request.Items[0].Assessment
	assert.True(t, actual.NeedsCheck)
	assert.Equal(t, 2, actual.Severity)
	assert.Equal(t, new(1), actual.AiSeverity)
}

func TestAnalysisIsIdempotent(t *testing.T) {
	t.Parallel()
	guest, expected := analyseOneItem(t, testsupport.NewPrediction(vision.Dent, 2, 0.9))

	assert.Equal(t, expected, guest.AnalyseRequest(expected.ID))
}

func TestCorrectionKeepsTheDetectionAndTheMark(t *testing.T) {
	t.Parallel()
	guest, request := analyseOneItem(t, testsupport.NewPrediction(vision.Dent, 1, 0.3))

	guest.CorrectItem(request.ID, request.Items[0].ID, api.DamageTypeScratch, 1)

	assert.Equal(t, &api.Assessment{
		AiType: new(api.DamageTypeDent), AiSeverity: new(1), Confidence: new(0.3),
		DamageType: api.DamageTypeScratch, Severity: 1, Corrected: true, NeedsCheck: true,
		LaborHours: 1, Parts: []api.Part{}, SharesPanel: new(false),
	}, guest.GetRequest(request.ID).Items[0].Assessment)
}

func TestChoosingTheDetectedDamageRemovesTheCorrection(t *testing.T) {
	t.Parallel()
	guest, expected := analyseOneItem(t, testsupport.NewPrediction(vision.Dent, 2, 0.9))
	guest.CorrectItem(expected.ID, expected.Items[0].ID, api.DamageTypeDent, 3)

	assert.Equal(t, expected, guest.CorrectItem(expected.ID, expected.Items[0].ID, api.DamageTypeDent, 2))
}

func TestCorrectingAnUnknownItemIsNotFound(t *testing.T) {
	t.Parallel()
	guest, request := analyseOneItem(t, testsupport.NewPrediction(vision.Dent, 2, 0.9))
	path := testsupport.FormatRequestPath(request.ID, "/items/"+uuid.NewString()+"/correction")

	guest.Put(path, api.Damage{DamageType: api.DamageTypeDent, Severity: 1}).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestItemsOnOneBumperShareTheirPanel(t *testing.T) {
	t.Parallel()
	guest := testsupport.NewServer(t).NewGuest()
	zones := []api.Zone{api.ZoneRearBumper, api.ZoneRearBumper, api.ZoneFrontBumper, api.ZoneWing, api.ZoneWing}
	items := lo.Map(zones, func(zone api.Zone, _ int) api.DamageItemInput { return guest.NewItemInput(zone) })

	request := guest.CreateAnalysedRequest(guest.NewRequestInput(items...))

	actual := lo.Map(request.Items, func(item api.DamageItem, _ int) bool { return *item.Assessment.SharesPanel })
	assert.Equal(t, []bool{true, true, false, false, false}, actual)
}

// createRequestWithFailedItem returns a draft whose second item the classifier failed on.
func createRequestWithFailedItem(server *testsupport.Server, guest *testsupport.Client) api.RepairRequest {
	classifiedItem := guest.NewItemInput(api.ZoneWing)
	server.Classifier.SetError(errInference)
	return guest.CreateAnalysedRequest(guest.NewRequestInput(classifiedItem, guest.NewItemInput(api.ZoneRoof)))
}

func TestClassifierFailureLeavesOnlyThatItemWithoutAResult(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)

	request := createRequestWithFailedItem(server, server.NewGuest())

	assert.Equal(t, api.RequestStatusDraft, request.Status)
	assert.NotNil(t, request.Items[0].Assessment)
	assert.Nil(t, request.Items[1].Assessment)
}

func TestRetryClassifiesTheStoredPhoto(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	guest := server.NewGuest()
	request := createRequestWithFailedItem(server, guest)
	server.Classifier.SetPrediction(testsupport.NewPrediction(vision.Paint, 1, 0.8))

	actual := guest.AnalyseRequest(request.ID)

	assert.Equal(t, api.RequestStatusAnalysed, actual.Status)
	assert.Equal(t, api.DamageTypePaint, actual.Items[1].Assessment.DamageType)
}

func TestDescribingAFailedItemCompletesTheAnalysis(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	guest := server.NewGuest()
	request := createRequestWithFailedItem(server, guest)

	actual := guest.CorrectItem(request.ID, request.Items[1].ID, api.DamageTypeDent, 1)

	assert.Equal(t, api.RequestStatusAnalysed, actual.Status)
	assert.True(t, actual.Items[1].Assessment.NeedsCheck)
	assert.Nil(t, actual.Items[1].Assessment.AiType)
}

// useRealModel installs the embedded model and passes each prediction to observe. It overrides the
// vehicle verdict, because the model rightly refuses generated images.
func useRealModel(tb testing.TB, observe func(vision.Prediction)) func(*app.Dependencies) {
	tb.Helper()
	model, err := app.LoadModel()
	require.NoError(tb, err)
	tb.Cleanup(func() { assert.NoError(tb, model.Close()) })
	return func(dependencies *app.Dependencies) {
		dependencies.Classifier = testsupport.ClassifierFunc(func(photo image.Image) (vision.Prediction, error) {
			prediction, err := model.Classify(photo)
			prediction.IsVehicle = true
			observe(prediction)
			return prediction, err
		})
	}
}

func TestRealModelResultReachesTheAssessment(t *testing.T) {
	t.Parallel()
	predictions := make(chan vision.Prediction, 2)
	guest := testsupport.NewServer(t, useRealModel(t, func(prediction vision.Prediction) { predictions <- prediction })).NewGuest()

	actual := guest.CreateAnalysedRequest(guest.NewRequestInput()).Items[0].Assessment

	expected := <-predictions
	require.NotNil(t, actual)
	assert.Equal(t, new(api.DamageType(expected.DamageType)), actual.AiType)
	assert.Equal(t, &expected.Severity, actual.AiSeverity)
	assert.Equal(t, &expected.Confidence, actual.Confidence)
}
