package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
)

func TestPostcodeKeepsItsLeadingZero(t *testing.T) {
	t.Parallel()

	actual := testsupport.Decode[api.Location](testsupport.NewServer(t).NewAnonymousClient().Get("/postcodes/01%20000"), http.StatusOK)

	assert.Equal(t, api.Location{Postcode: "01000", City: "Bourg-en-Bresse", Lat: 46.2053, Lng: 5.2212}, actual)
}

func TestRefusedPostcodeNamesTheCause(t *testing.T) {
	t.Parallel()
	client := testsupport.NewServer(t).NewAnonymousClient()

	client.Get("/postcodes/6000").RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodePostcodeInvalid)
	client.Get("/postcodes/%00%FF").RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodePostcodeInvalid)
	client.Get("/postcodes/97400").RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodePostcodeOverseas)
	client.Get("/postcodes/00000").RequireProblem(http.StatusNotFound, api.ProblemCodePostcodeUnknown)
}

func sendLocation(t *testing.T, input api.LocationInput) *testsupport.Response {
	t.Helper()
	guest := testsupport.NewServer(t).NewGuest()
	request := guest.SaveRequest(guest.NewRequestInput())
	return guest.Put(testsupport.FormatRequestPath(request.ID, "/location"), input)
}

func TestCoordinatesAreKeptWithTheNearestPostcode(t *testing.T) {
	t.Parallel()

	response := sendLocation(t, api.LocationInput{Coordinates: &api.Coordinates{Lat: 48.858, Lng: 2.38}})

	expected := &api.Location{Postcode: "75011", City: "Paris 11e", Lat: 48.858, Lng: 2.38}
	assert.Equal(t, expected, testsupport.Decode[api.RepairRequest](response, http.StatusOK).Location)
}

func TestCoordinatesAbroadAreOutsideCoverage(t *testing.T) {
	t.Parallel()

	sendLocation(t, api.LocationInput{Coordinates: &api.Coordinates{Lat: 51.5, Lng: -0.12}}).
		RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeLocationOutsideCoverage)
}

func TestLocationNeedsExactlyOneProperty(t *testing.T) {
	t.Parallel()

	sendLocation(t, api.LocationInput{}).RequireValidationErrors(testsupport.FieldErrors{"postcode": "required"})
	sendLocation(t, api.LocationInput{Postcode: new("75011"), Coordinates: &api.Coordinates{}}).
		RequireValidationErrors(testsupport.FieldErrors{"coordinates": "invalid"})
}
