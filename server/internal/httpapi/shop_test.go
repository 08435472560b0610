package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
)

func TestRegisteredShopIsNormalisedPendingAndHidden(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	owner := server.NewApplicant()
	owner.Get("/shop").RequireProblem(http.StatusConflict, api.ProblemCodeShopRequired)
	input := owner.NewShopInput()
	input.RegNumber, input.Postcode, input.City = "356 000 000 09075", "42 000", "st etienne"

	saved := owner.SaveShop(input)

	assert.Equal(t, api.RepairerStatusPending, saved.Status)
	assert.Equal(t, []string{"35600000009075", "+33465710000", "42000", "Saint-Étienne"}, []string{saved.RegNumber, saved.Phone, saved.Postcode, saved.City})
	assert.Nil(t, saved.Coordinates)
	assert.Equal(t, saved, testsupport.Get[api.Shop](owner, "/shop"))
	server.NewGuest().Get("/repairers/" + saved.ID.String()).RequireStatus(http.StatusNotFound)
}

func TestWrongProfileNamesItsField(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	other, owner := server.NewApplicant(), server.NewApplicant()
	usedSIRET, valid := other.SaveShop(other.NewShopInput()).RegNumber, owner.NewShopInput()
	for _, testCase := range []struct {
		field string
		code  api.FieldErrorCode
		edit  func(*api.ShopInput)
	}{
		{"businessName", "invalid", func(input *api.ShopInput) { input.BusinessName = "Garage\nBcc: x@example.test" }},
		{"regNumber", "invalid", func(input *api.ShopInput) { input.RegNumber = "11122233344455" }},
		{"regNumber", "duplicate", func(input *api.ShopInput) { input.RegNumber = usedSIRET }},
		{"phone", "invalid", func(input *api.ShopInput) { input.Phone = "06 12 34" }},
		{"postcode", "invalid", func(input *api.ShopInput) { input.Postcode = "6000" }},
		{"postcode", "not_found", func(input *api.ShopInput) { input.Postcode = "69399" }},
		{"postcode", "out_of_range", func(input *api.ShopInput) { input.Postcode = "97400" }},
		{"coordinates", "out_of_range", func(input *api.ShopInput) { input.Coordinates = &api.Coordinates{Lat: 48.85, Lng: 2.38} }},
		{"services", "required", func(input *api.ShopInput) { input.Services = []api.Service{api.ServicePickup} }},
		{"photoKeys", "duplicate", func(input *api.ShopInput) { input.PhotoKeys = []uuid.UUID{input.PhotoKeys[0], input.PhotoKeys[0]} }},
		{"charterAccepted", "required", func(input *api.ShopInput) { input.CharterAccepted = false }},
	} {
		input := valid
		testCase.edit(&input)
		owner.Put("/shop", input).RequireValidationErrors(testsupport.FieldErrors{testCase.field: testCase.code})
	}
}

func TestOwnPositionRefinesTheCommune(t *testing.T) {
	t.Parallel()
	owner := testsupport.NewServer(t).NewApplicant()
	input := owner.NewShopInput()
	input.Coordinates = &api.Coordinates{Lat: 45.75, Lng: 4.87}

	assert.Equal(t, input.Coordinates, owner.SaveShop(input).Coordinates)
}

func TestConcurrentRegistrationsCreateOneShop(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	owner := server.NewApplicant()
	input := owner.NewShopInput()

	for _, response := range testsupport.SendConcurrently(4, func(int) *testsupport.Response { return owner.Put("/shop", input) }) {
		response.RequireStatus(http.StatusOK)
	}

	assert.Equal(t, 1, server.CountRows("repairers"))
}

func TestApprovalLocksOnlyTheIdentity(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	owner := server.NewApplicant()
	input := owner.NewShopInput()
	decideShop(server.NewCurator(), owner.SaveShop(input).ID, api.DecisionKindApprove).RequireStatus(http.StatusOK)

	input.Rates.BodyRateCents = 62_50
	edited := owner.SaveShop(input)
	input.BusinessName, input.RegNumber = "Autre nom", testsupport.GenerateSIRET()

	assert.Equal(t, input.Rates, edited.Rates)
	assert.Equal(t, api.RepairerStatusApproved, edited.Status)
	owner.Put("/shop", input).RequireValidationErrors(testsupport.FieldErrors{"businessName": "locked", "regNumber": "locked"})
}

func TestShopPhotos(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	owner, other, curator, anonymous := server.NewApplicant(), server.NewApplicant(), server.NewCurator(), server.NewAnonymousClient()
	input := owner.NewShopInput()
	saved := owner.SaveShop(input)
	url := saved.Photos[0].URL

	t.Run("only the owner and curators see them before approval", func(t *testing.T) {
		assert.Equal(t, []int{200, 200, 404, 404}, []int{owner.Get(url).Status, curator.Get(url).Status, other.Get(url).Status, anonymous.Get(url).Status})
	})
	t.Run("a curator sees no damage photo", func(t *testing.T) {
		assert.Equal(t, http.StatusNotFound, curator.Get(server.NewGuest().UploadPhoto().URL).Status)
	})
	t.Run("a guest cannot upload one", func(t *testing.T) {
		assert.Equal(t, http.StatusForbidden, server.NewGuest().UploadShopPhoto().Status)
	})
	t.Run("another repairer cannot attach them", func(t *testing.T) {
		fields := other.Put("/shop", withNewSIRET(input)).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeMediaNotFound)
		assert.Equal(t, testsupport.FieldErrors{"photoKeys.0": "not_found"}, fields)
	})
	t.Run("approval makes them public", func(t *testing.T) {
		decideShop(curator, saved.ID, api.DecisionKindApprove).RequireStatus(http.StatusOK)
		assert.Equal(t, http.StatusOK, anonymous.Get(url).Status)
	})
	t.Run("a removed one is deleted", func(t *testing.T) {
		input.PhotoKeys = owner.NewShopInput().PhotoKeys
		owner.SaveShop(input)
		assert.Equal(t, http.StatusNotFound, owner.Get(url).Status)
	})
}

func withNewSIRET(input api.ShopInput) api.ShopInput {
	input.RegNumber = testsupport.GenerateSIRET()
	return input
}

func TestDeletedAccountFreesItsSIRET(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	former, successor := server.NewApplicant(), server.NewApplicant()
	deleted := former.SaveShop(former.NewShopInput())
	deleteAccount(former).RequireStatus(http.StatusNoContent)
	input := successor.NewShopInput()
	input.RegNumber = deleted.RegNumber

	assert.NotEqual(t, deleted.ID, successor.SaveShop(input).ID)
}

func TestPreviewGivesTheReferencePricesWithoutAShop(t *testing.T) {
	t.Parallel()
	response := testsupport.NewServer(t).NewApplicant().Post("/shop/price-preview", testsupport.ReferenceRates)

	expected := api.PricePreview{BumperRepaintCents: 371_00, DoorDentCents: 539_00, WindscreenCents: 638_00}
	assert.Equal(t, expected, testsupport.Decode[api.PricePreview](response, http.StatusOK))
}

func TestShopAndCuratorOperationsRefuseOtherRoles(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	driver, shop := server.NewDriver(), server.CreateShop()
	shopPath, id := formatCurationPath(shop.ID), uuid.NewString()
	for index, response := range []*testsupport.Response{
		driver.Get("/shop"),
		driver.Put("/shop", shop.NewShopInput()),
		driver.Post("/shop/price-preview", testsupport.ReferenceRates),
		driver.Get("/shop/calendar"),
		driver.Get("/shop/calendar/slots"),
		driver.Put("/shop/calendar/days-off/2027-01-14", nil),
		driver.Get("/shop/offers"),
		driver.Put("/shop/offers/"+id, newOfferInput(0, 1)),
		driver.Get("/shop/dashboard"),
		shop.Get("/curation/repairers?status=pending"),
		shop.Get(shopPath),
		decideShop(shop.Client, shop.ID, api.DecisionKindSuspend),
		shop.Put(shopPath+"/identity", api.ShopIdentity{BusinessName: "Autre nom", RegNumber: testsupport.GenerateSIRET()}),
		shop.Get("/curation/articles"),
		shop.Put("/curation/articles/"+id, newArticleInput()),
		shop.SendJSON(http.MethodDelete, "/curation/articles/"+id, nil),
	} {
		assert.Equal(t, http.StatusForbidden, response.Status, "call %d", index)
	}
}
