package httpapi_test

import (
	"image/color"
	"net/http"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
	"galbe.fr/server/internal/vision"
)

func sendPhotos(c *testsupport.Case, sender *testsupport.Client, keys ...uuid.UUID) *testsupport.Response {
	return sender.Post("/messages", api.MessageInput{SubmissionID: c.SubmissionID, PhotoKeys: &keys})
}

func sendNewPhoto(c *testsupport.Case, sender *testsupport.Client) api.Photo {
	return testsupport.Decode[api.Message](sendPhotos(c, sender, sender.UploadMessagePhoto().Key), http.StatusCreated).Photos[0]
}

// completeWithPhotos shares a photo in a message of each party, in a price change and at the finish.
func completeWithPhotos(t *testing.T) (c *testsupport.Case, driverPhoto api.Photo, shopPhotos []api.Photo) {
	t.Helper()
	c = newDriverCase(t, "in_repair")
	driverPhoto = sendNewPhoto(c, c.Driver)
	changePhoto := settlePriceChange(c, true).Submission.PriceChanges[0].Photos[0]
	finished := c.RequireShopAction("finish", api.CompletionInput{AfterPhotoKeys: &[]uuid.UUID{c.Shop.UploadMessagePhoto().Key}})
	return c, driverPhoto, []api.Photo{sendNewPhoto(c, c.Shop.Client), changePhoto, finished.Submission.AfterPhotos[0]}
}

func TestThreadListsAMessagesPhotosInOrder(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "awaiting_repairer")
	expected := []api.Photo{c.Driver.UploadMessagePhoto(), c.Driver.UploadMessagePhoto()}

	sendPhotos(c, c.Driver, expected[0].Key, expected[1].Key).RequireStatus(http.StatusCreated)

	assert.Equal(t, expected, testsupport.Get[api.MessagePage](c.Shop.Client, c.FormatSubmissionPath("/messages")).Items[0].Photos)
}

func TestMessageNeedsTextOrAPhoto(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "awaiting_repairer")

	c.Driver.Post("/messages", api.MessageInput{SubmissionID: c.SubmissionID}).RequireValidationErrors(testsupport.FieldErrors{"text": "required"})
}

func TestMessageTakesOnlyItsSendersMessagePhotos(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "awaiting_repairer")

	response := sendPhotos(c, c.Driver, c.Shop.UploadMessagePhoto().Key, c.Driver.UploadPhoto().Key)

	fields := response.RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeMediaNotFound)
	assert.Equal(t, testsupport.FieldErrors{"photoKeys.0": "not_found", "photoKeys.1": "not_found"}, fields)
	assert.Zero(t, c.Server.CountRows("messages"))
}

func TestOnlyThePartiesReadSharedPhotos(t *testing.T) {
	t.Parallel()
	c, driverPhoto, shopPhotos := completeWithPhotos(t)
	strangers := []*testsupport.Client{c.Server.NewGuest(), c.Server.NewDriver(), c.Server.CreateShop().Client}

	for _, photo := range append(shopPhotos, driverPhoto) {
		c.Driver.Get(photo.URL).RequireStatus(http.StatusOK)
		c.Shop.Get(photo.URL).RequireStatus(http.StatusOK)
		for _, stranger := range strangers {
			stranger.Get(photo.URL).RequireStatus(http.StatusNotFound)
		}
	}
}

func TestRetentionDeletesOnlyTheUnsentMessagePhoto(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "awaiting_repairer")
	sent, unsent := sendNewPhoto(c, c.Shop.Client), c.Shop.UploadMessagePhoto()

	c.Server.Clock.Advance(day)
	c.Server.RunMaintenance()

	c.Driver.Get(sent.URL).RequireStatus(http.StatusOK)
	c.Shop.Get(unsent.URL).RequireStatus(http.StatusNotFound)
}

func TestGuestsExpiryDeletesTheThreadsPhotos(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "awaiting_repairer")
	sendNewPhoto(c, c.Driver)
	sendNewPhoto(c, c.Shop.Client)

	c.Server.Clock.Advance(7 * day)
	c.Server.RunMaintenance()

	assert.Zero(t, c.Server.CountRows("media"))
}

func TestDeletedDriverLeavesNoPhotoOfItsCar(t *testing.T) {
	t.Parallel()
	c, _, _ := completeWithPhotos(t)

	deleteAccount(c.Driver).RequireStatus(http.StatusNoContent)

	assert.Zero(t, c.Server.CountRows("media"))
}

func TestDeletedRepairerLeavesOnlyTheDriversPhotos(t *testing.T) {
	t.Parallel()
	c, driverPhoto, shopPhotos := completeWithPhotos(t)

	deleteAccount(c.Shop.Client).RequireStatus(http.StatusNoContent)

	c.Driver.Get(driverPhoto.URL).RequireStatus(http.StatusOK)
	for _, photo := range shopPhotos {
		c.Driver.Get(photo.URL).RequireStatus(http.StatusNotFound)
	}
}

func TestThreadClosesWithItsSubmission(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "awaiting_repairer")
	sendNewPhoto(c, c.Driver)
	assert.True(t, testsupport.Get[api.ThreadPage](c.Shop.Client, "/shop/threads").Items[0].IsOpen)

	c.PostAsDriver("withdraw", nil).RequireStatus(http.StatusOK)

	assert.False(t, testsupport.Get[api.ThreadPage](c.Shop.Client, "/shop/threads").Items[0].IsOpen)
}

func TestRegionReachesTheDriverAndTheRepairer(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	prediction := testsupport.NewPrediction(vision.Scratch, 2, 0.9)
	prediction.Region = &vision.Region{X0: 0.1, Y0: 0.2, X1: 0.6, Y1: 0.9}
	server.Classifier.SetPrediction(prediction)

	c := testsupport.NewCase(server.NewGuest(), server.CreateShop(), "awaiting_repairer")

	expected := &api.Region{X0: 0.1, Y0: 0.2, X1: 0.6, Y1: 0.9}
	assert.Equal(t, expected, c.GetCase().Request.Items[0].Photos[0].Region)
	assert.Equal(t, expected, c.GetShopCase().Items[0].Photos[0].Region)
}

func TestDarkPhotoIsFlaggedAndStillUsable(t *testing.T) {
	t.Parallel()
	guest := testsupport.NewServer(t).NewGuest()

	photo := testsupport.Decode[api.Photo](guest.UploadFile(testsupport.EncodeJPEG(t, imaging.New(64, 48, color.Gray{Y: 20}))), http.StatusCreated)

	assert.Equal(t, &[]api.QualityIssue{"dark"}, photo.QualityIssues)
	input := guest.NewRequestInput(api.DamageItemInput{ID: uuid.New(), Zone: "wing", PhotoKeys: []uuid.UUID{photo.Key}})
	assert.Equal(t, []api.Photo{photo}, guest.CreateAnalysedRequest(input).Items[0].Photos)
}
