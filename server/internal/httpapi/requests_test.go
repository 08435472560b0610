package httpapi_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
)

const guestRequestLifetime = 7 * 24 * time.Hour

func TestNewRequestIsADraftForSevenDays(t *testing.T) {
	t.Parallel()
	guest := testsupport.NewServer(t).NewGuest()
	uploaded := guest.UploadPhoto()
	item := api.DamageItemInput{ID: uuid.New(), Zone: api.ZoneGlass, Note: new("Éclat"), PhotoKeys: []uuid.UUID{uploaded.Key}}
	input := guest.NewRequestInput(item)

	actual := guest.SaveRequest(input)

	assert.Equal(t, api.RepairRequest{
		Search: api.QuoteSearch{Sort: api.QuoteSortClosest, Services: []api.Service{}, RadiusKm: 30},
		ID:     input.ID, Version: 1, Reason: api.ReasonImpact, Status: api.RequestStatusDraft,
		Items: []api.DamageItem{{
			ID: item.ID, Zone: api.ZoneGlass, GlassPanel: new(api.GlassPanelWindscreen), Note: "Éclat", Photos: []api.Photo{uploaded},
		}},
		CreatedAt: testsupport.StartTime,
		ExpiresAt: testsupport.StartTime.Add(guestRequestLifetime),
	}, actual)
	assert.Equal(t, actual, guest.GetRequest(input.ID))
}

func TestRepeatedSaveReturnsTheStoredRequest(t *testing.T) {
	t.Parallel()
	guest := testsupport.NewServer(t).NewGuest()
	input := guest.NewRequestInput()
	expected := guest.CreateAnalysedRequest(input)

	assert.Equal(t, expected, guest.SaveRequest(input))
}

func TestConcurrentSavesCreateOneRequest(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	guest := server.NewGuest()
	input := guest.NewRequestInput()

	for _, response := range testsupport.SendConcurrently(8, func(int) *testsupport.Response { return guest.Post("/requests", input) }) {
		response.RequireStatus(http.StatusOK)
	}

	assert.Equal(t, []string{"draft by driver"}, server.ListTransitions(input.ID))
}

func TestDelayedSaveIsAVersionConflict(t *testing.T) {
	t.Parallel()
	guest := testsupport.NewServer(t).NewGuest()
	delayed := guest.NewRequestInput()
	latest := delayed
	latest.Version, latest.Reason = 2, api.ReasonRenovation
	guest.SaveRequest(latest)

	guest.Post("/requests", delayed).RequireProblem(http.StatusConflict, api.ProblemCodeVersionConflict)

	assert.Equal(t, api.ReasonRenovation, guest.GetRequest(latest.ID).Reason)
}

func TestOtherContentUnderTheStoredVersionIsAVersionConflict(t *testing.T) {
	t.Parallel()
	guest := testsupport.NewServer(t).NewGuest()
	input := guest.NewRequestInput()
	guest.SaveRequest(input)
	input.Items[0].Note = new("edited")

	guest.Post("/requests", input).RequireProblem(http.StatusConflict, api.ProblemCodeVersionConflict)
}

func TestEditKeepsTheResultOfAnItemWithTheSamePhotos(t *testing.T) {
	t.Parallel()
	guest := testsupport.NewServer(t).NewGuest()
	input := guest.NewRequestInput()
	guest.CreateAnalysedRequest(input)
	corrected := guest.CorrectItem(input.ID, input.Items[0].ID, api.DamageTypeDent, 3)
	input.Version, input.Items = 2, append(input.Items, guest.NewItemInput(api.ZoneWing))

	actual := guest.SaveRequest(input)

	assert.Equal(t, corrected.Items[0], actual.Items[0])
	assert.Nil(t, actual.Items[1].Assessment)
}

func TestNewPhotosReturnTheRequestToDraft(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	guest := server.NewGuest()
	input := guest.NewRequestInput()
	guest.CreateAnalysedRequest(input)
	input.Version, input.Items[0].PhotoKeys = 2, []uuid.UUID{guest.UploadPhoto().Key}

	actual := guest.SaveRequest(input)

	assert.Nil(t, actual.Items[0].Assessment)
	assert.Equal(t, []string{"draft by driver", "analysed by server", "draft by driver"}, server.ListTransitions(input.ID))
}

func TestMovingAnItemToTheGlassZoneReinterpretsItsPhotos(t *testing.T) {
	t.Parallel()
	guest := testsupport.NewServer(t).NewGuest()
	input := guest.NewRequestInput()
	guest.CreateAnalysedRequest(input)
	input.Version, input.Items[0].Zone = 2, api.ZoneGlass

	assert.Equal(t, api.DamageTypeCrack, guest.SaveRequest(input).Items[0].Assessment.DamageType)
}

func TestForeignAndUnknownPhotosCannotBeAttached(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	guest := server.NewGuest()
	input := guest.NewRequestInput()
	input.Items[0].PhotoKeys = append(input.Items[0].PhotoKeys, server.NewGuest().UploadPhoto().Key, uuid.New())

	fields := guest.Post("/requests", input).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeMediaNotFound)

	assert.Equal(t, testsupport.FieldErrors{"items.0.photoKeys.1": "not_found", "items.0.photoKeys.2": "not_found"}, fields)
	guest.Get(testsupport.FormatRequestPath(input.ID, "")).RequireStatus(http.StatusNotFound)
}

func TestInvalidDraftNamesItsFields(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		edit     func(*api.RequestInput)
		expected testsupport.FieldErrors
	}{
		"no item": {
			func(input *api.RequestInput) { input.Items = input.Items[:0] },
			testsupport.FieldErrors{"items": "too_short"},
		},
		"seven items": {
			func(input *api.RequestInput) { input.Items = slices.Repeat(input.Items, 7) },
			testsupport.FieldErrors{"items": "too_long"},
		},
		"four photos": {
			func(input *api.RequestInput) {
				input.Items[0].PhotoKeys = lo.Times(4, func(int) uuid.UUID { return uuid.New() })
			},
			testsupport.FieldErrors{"items.0.photoKeys": "too_long"},
		},
		"long note and unknown zone": {
			func(input *api.RequestInput) {
				input.Items[0].Note, input.Items[0].Zone = new(strings.Repeat("é", 501)), "tyre"
			},
			testsupport.FieldErrors{"items.0.note": "too_long", "items.0.zone": "invalid"},
		},
		"version 0": {
			func(input *api.RequestInput) { input.Version = 0 },
			testsupport.FieldErrors{"version": "out_of_range"},
		},
		"repeated item id": {
			func(input *api.RequestInput) { input.Items = slices.Repeat(input.Items, 2) },
			testsupport.FieldErrors{"items.1.id": "duplicate"},
		},
		"repeated photo": {
			func(input *api.RequestInput) { input.Items[0].PhotoKeys = slices.Repeat(input.Items[0].PhotoKeys, 2) },
			testsupport.FieldErrors{"items.0.photoKeys.1": "duplicate"},
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			guest := testsupport.NewServer(t).NewGuest()
			input := guest.NewRequestInput()
			testCase.edit(&input)

			guest.Post("/requests", input).RequireValidationErrors(testCase.expected)
		})
	}
}

func TestUnusualNotesAreStored(t *testing.T) {
	t.Parallel()
	guest := testsupport.NewServer(t).NewGuest()
	for property, expected := range map[string]string{
		`"note": "a\u0000b"`:                         "ab",
		`"note": "\ud83d"`:                           "\uFFFD",
		"\"note\": \"\xff\"":                         "\uFFFD",
		`"note": "<b>'; --\\\n"`:                     "<b>'; --\\\n",
		`"note": "` + strings.Repeat("🚗", 500) + `"`: strings.Repeat("🚗", 500),
		`"NOTE": "` + strings.Repeat("a", 501) + `"`: "",
	} {
		requestID := uuid.New()
		body := fmt.Appendf(nil, `{"id": "%s", "version": 1, "reason": "impact", "items": [{"id": "%[1]s", "zone": "wing", "photoKeys": ["%s"], %s}]}`,
			requestID, guest.UploadPhoto().Key, property)

		guest.Send(http.MethodPost, "/requests", "application/json", body).RequireStatus(http.StatusOK)

		assert.Equal(t, expected, guest.GetRequest(requestID).Items[0].Note)
	}
}

func TestRequestExpiresAtItsDeadline(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	guest := server.NewGuest()
	request := guest.SaveRequest(guest.NewRequestInput())

	server.Clock.Advance(guestRequestLifetime - time.Second)
	assert.Equal(t, api.RequestStatusDraft, guest.GetRequest(request.ID).Status)
	server.Clock.Advance(time.Second)
	assert.Equal(t, api.RequestStatusExpired, guest.GetRequest(request.ID).Status)
}

func TestExpiryIsRecordedOnceAndDatedAtTheDeadline(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	guest := server.NewGuest()
	request := guest.SaveRequest(guest.NewRequestInput())
	server.Clock.Advance(2 * guestRequestLifetime)

	guest.GetRequest(request.ID)
	guest.GetRequest(request.ID)

	events, err := server.DB.ListCaseEvents(t.Context(), request.ID)
	require.NoError(t, err)
	require.Len(t, events, 2)
	assert.Equal(t, request.ExpiresAt, events[1].OccurredAt.UTC())
}

// sendRequestOperations calls every operation on the request of input except the plain read.
func sendRequestOperations(client *testsupport.Client, input api.RequestInput) []*testsupport.Response {
	input.Version++
	path := testsupport.FormatRequestPath(input.ID, "")
	return []*testsupport.Response{
		client.Post("/requests", input),
		client.Post(path+"/analyse", nil),
		client.Put(path+"/items/"+input.Items[0].ID.String()+"/correction", api.Damage{DamageType: api.DamageTypeDent, Severity: 3}),
		client.Put(path+"/location", api.LocationInput{Postcode: new("75011")}),
		client.Get(path + "/quotes"),
	}
}

func TestExpiredRequestRefusesEveryOperation(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	guest := server.NewGuest()
	input := guest.NewRequestInput()
	guest.CreateAnalysedRequest(input)
	server.Clock.Advance(guestRequestLifetime)

	for _, response := range sendRequestOperations(guest, input) {
		response.RequireProblem(http.StatusConflict, api.ProblemCodeInvalidTransition)
	}
}

func TestAnotherGuestCannotReachARequest(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	owner, otherGuest := server.NewGuest(), server.NewGuest()
	input := owner.NewRequestInput()
	expected := owner.CreateAnalysedRequest(input)

	for _, response := range append(sendRequestOperations(otherGuest, input), otherGuest.Get(testsupport.FormatRequestPath(input.ID, ""))) {
		response.RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
	}

	assert.Equal(t, expected, owner.GetRequest(input.ID))
}

func TestMissingOrMalformedDeviceIDIsUnauthenticated(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	input := server.NewGuest().NewRequestInput()
	for _, deviceID := range []string{"", "device-1", uuid.Nil.String()} {
		client := server.NewAnonymousClient()
		client.Header.Set("X-Device-Id", deviceID)

		for _, response := range append(sendRequestOperations(client, input), client.UploadFile(generateJPEG(t, 64, 48))) {
			response.RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthenticated)
		}
	}
}
