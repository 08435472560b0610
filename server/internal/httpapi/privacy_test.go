package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
)

func deleteAccount(client *testsupport.Client) *testsupport.Response {
	return client.Post("/me/deletion", api.AccountDeletion{Password: testsupport.Password})
}

func TestStrangersCannotReachACase(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "booked")
	photoURL := c.GetShopCase().Items[0].Photos[0].URL
	otherShop := c.Server.CreateShop()
	for _, stranger := range []*testsupport.Client{c.Server.NewAnonymousClient(), c.Server.NewGuest(), c.Server.NewDriver(), otherShop.Client} {
		attempt := *c
		attempt.Driver, attempt.Shop.Client = stranger, stranger
		responses := append(lo.MapToSlice(caseActions, func(_ string, action caseAction) *testsupport.Response { return action(&attempt) }),
			attempt.Reschedule(testsupport.SlotTime), attempt.Review(5), c.SendMessage(stranger, "Bonjour"), stranger.Get(photoURL),
			stranger.Get("/cases/"+c.Input.ID.String()), stranger.Get(c.FormatSubmissionPath("")), stranger.Get(c.FormatSubmissionPath("/messages")))
		for _, response := range responses {
			assert.Contains(t, []int{http.StatusUnauthorized, http.StatusForbidden, http.StatusNotFound}, response.Status, string(response.Body))
		}
	}
}

func TestRepairerWithoutAShopIsToldToRegister(t *testing.T) {
	t.Parallel()
	input := testsupport.NewSignUpInput()
	input.Role = new(api.SignUpInputRoleRepairer)

	testsupport.NewServer(t).NewGuest().SignUp(input).Get("/shop/threads").RequireProblem(http.StatusConflict, api.ProblemCodeShopRequired)
}

func TestOnlyABookingSharesTheCustomer(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "accepted")
	assert.Nil(t, c.GetShopCase().Customer)

	c.Book(testsupport.SlotTime).RequireStatus(http.StatusCreated)

	assert.Equal(t, c.Driver.User.Email, c.GetShopCase().Customer.Email)
}

func TestAttachMovesOnlyTheGuestsRequests(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "accepted")
	guest := c.Driver
	guest.Put(testsupport.FormatRequestPath(c.Input.ID, "/notification-email"), api.NotificationEmailInput{Email: "g@example.test", Language: "en"}).
		RequireStatus(http.StatusOK)
	c.Driver = guest.SignUp(testsupport.NewSignUpInput())
	laterDriver := guest.SignUp(testsupport.NewSignUpInput())

	c.Driver.Post("/requests/attach", nil).RequireStatus(http.StatusNoContent)
	laterDriver.Post("/requests/attach", nil).RequireStatus(http.StatusNoContent)

	actual := c.GetCase()
	assert.Nil(t, actual.NotificationEmail)
	assert.Equal(t, testsupport.StartTime.Add(14*day), actual.Request.ExpiresAt)
	for client, expectedStatus := range map[*testsupport.Client]int{c.Driver: http.StatusOK, guest: http.StatusNotFound, laterDriver: http.StatusNotFound} {
		client.Get("/cases/" + c.Input.ID.String()).RequireStatus(expectedStatus)
		client.Get(actual.Request.Items[0].Photos[0].URL).RequireStatus(expectedStatus)
	}
}

func TestGuestExpiryDeletesThePhotos(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "accepted")
	photoURL := c.GetShopCase().Items[0].Photos[0].URL

	c.Server.Clock.Advance(7 * day)

	c.Shop.Get(photoURL).RequireStatus(http.StatusNotFound)
	c.Server.StartWorkers()
	c.Server.WaitUntil("EXISTS (SELECT FROM river_job WHERE kind = 'delete_photo_files' AND state = 'completed')")
	assert.Empty(t, c.Server.ListMediaFiles())
	assert.Equal(t, api.SubmissionStatusExpired, c.GetShopCase().Submission.Status)
}

func TestOnlyUnattachedPhotosAreDeletedAfter24Hours(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "quoted")
	unattached := c.Driver.UploadPhoto()
	c.Server.Clock.Advance(day)

	c.Server.RunMaintenance()

	c.Driver.Get(unattached.URL).RequireStatus(http.StatusNotFound)
	assert.Equal(t, 1, c.Server.CountRows("media"))
}

func TestGuestErasesItsDevice(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "awaiting_repairer")

	c.Driver.SendJSON(http.MethodDelete, "/device/requests", nil).RequireStatus(http.StatusNoContent)

	assert.Empty(t, testsupport.Get[api.CasePage](c.Driver, "/cases").Items)
	assert.Equal(t, api.SubmissionStatusCancelled, c.GetShopCase().Submission.Status)
	assert.Zero(t, c.Server.CountRows("media"))
}

func TestDriverDeletionAnonymisesACompletedCase(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "completed")
	c.Review(4).RequireStatus(http.StatusCreated)
	c.SendMessage(c.Driver, "Merci").RequireStatus(http.StatusCreated)

	deleteAccount(c.Driver).RequireStatus(http.StatusNoContent)

	c.Driver.Get("/me").RequireStatus(http.StatusUnauthorized)
	actual := c.GetShopCase()
	assert.Equal(t, api.SubmissionStatusCompleted, actual.Submission.Status)
	assert.True(t, actual.Customer == nil && actual.Booking.Vehicle == nil && actual.Review.AuthorName == nil)
	for _, source := range []string{"media", "messages", "vehicles", "pending_emails", "requests WHERE lat IS NOT NULL"} {
		assert.Zero(t, c.Server.CountRows(source), source)
	}
}

func TestDriverDeletionCancelsItsBookingWithNotice(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "booked")

	deleteAccount(c.Driver).RequireStatus(http.StatusNoContent)

	emails := c.Server.StartWorkers().TakeEmails()
	require.Len(t, emails, 1)
	assert.Equal(t, []string{c.Shop.User.Email}, emails[0].Recipients)
	assert.Contains(t, listFreeTimes(c.Shop), "09:00")
}

func TestRepairerDeletionDelistsItAndTellsItsDrivers(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "booked")
	c.Server.CreateOffer(c.Shop.ID)
	c.Server.CreateShopPhoto(c.Shop.ID)

	deleteAccount(c.Shop.Client).RequireStatus(http.StatusNoContent)

	c.Driver.Get("/repairers/" + c.Shop.ID.String()).RequireStatus(http.StatusNotFound)
	assert.Equal(t, api.RequestStatusCancelled, c.GetCase().Request.Status)
	assert.Zero(t, c.Server.CountRows("offers WHERE active")+c.Server.CountRows("media WHERE purpose = 'repairer'"))
	assert.Len(t, testsupport.FilterEmails(c.Server.StartWorkers().TakeEmails(), c.Driver.User.Email), 1)
}
