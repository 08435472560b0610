package httpapi_test

import (
	"fmt"
	"net/http"
	"net/netip"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/app"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/testsupport"
)

const forwardedForHeader = "X-Forwarded-For"

func trustProxies(prefix string) func(*app.Dependencies) {
	return func(dependencies *app.Dependencies) {
		dependencies.TrustedProxies = []netip.Prefix{netip.MustParsePrefix(prefix)}
	}
}

// setAttemptCounts stands for that many earlier attempts on every counter that exists.
func setAttemptCounts(server *testsupport.Server, attemptCount int) {
	server.ExecuteSQL("UPDATE attempt_counters SET attempt_count = $1", attemptCount)
}

func requireRateLimited(t *testing.T, response *testsupport.Response, expectedDelay time.Duration) {
	t.Helper()
	response.RequireProblem(http.StatusTooManyRequests, api.ProblemCodeRateLimited)
	assert.Equal(t, fmt.Sprint(expectedDelay.Seconds()), response.Header.Get("Retry-After"))
}

func assertNotRateLimited(t *testing.T, response *testsupport.Response) {
	t.Helper()
	assert.NotEqual(t, http.StatusTooManyRequests, response.Status, "body: %s", response.Body)
}

// A call counts before its body is read, so these need none.
var limitedOperations = map[string]struct {
	method, path          string
	perCaller, perAddress int
}{
	"upload":             {http.MethodPost, "/media", 600, 20_000},
	"request":            {http.MethodPost, "/requests", 600, 60_000},
	"submission":         {http.MethodPost, testsupport.FormatRequestPath(uuid.New(), "/submit"), 60, 3_000},
	"notification email": {http.MethodPut, testsupport.FormatRequestPath(uuid.New(), "/notification-email"), 30, 1_000},
	"message":            {http.MethodPost, "/messages", 600, 60_000},
	"case summary":       {http.MethodGet, "/cases/" + uuid.NewString() + "/summary?language=fr", 120, 6_000},
	"shop":               {http.MethodPut, "/shop", 120, 1_000},
	"offer":              {http.MethodPut, "/shop/offers/" + uuid.NewString(), 120, 1_000},
	"end of an offer":    {http.MethodPost, "/shop/offers/" + uuid.NewString() + "/end", 120, 1_000},
}

func TestOperationIsLimitedPerAccountForAnHour(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	for name, operation := range limitedOperations {
		t.Run(name, func(t *testing.T) {
			server := server.WithTest(t)
			send := func(client *testsupport.Client) *testsupport.Response {
				return client.SendJSON(operation.method, operation.path, nil)
			}
			driver := server.InsertUser(auth.RoleDriver, "Camille Martin")
			send(driver)
			setAttemptCounts(server, operation.perCaller-1)
			assertNotRateLimited(t, send(driver))
			server.Clock.Advance(20 * time.Minute)

			requireRateLimited(t, send(server.InsertSession(driver.User.ID)), 40*time.Minute)

			assertNotRateLimited(t, send(server.InsertUser(auth.RoleDriver, "Noa Petit")))
			server.Clock.Advance(40 * time.Minute)
			assertNotRateLimited(t, send(driver))
		})
	}
}

func TestGuestIsLimitedPerDevice(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	guest := server.NewGuest()
	guest.UploadPhoto()
	setAttemptCounts(server, 600)

	requireRateLimited(t, guest.UploadFile(generateJPEG(t, 64, 48)), time.Hour)

	server.NewGuest().UploadPhoto()
}

func TestOperationHasACeilingPerAddress(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t, trustProxies("127.0.0.0/8"))
	for name, operation := range limitedOperations {
		t.Run(name, func(t *testing.T) {
			sendFrom := func(address string) *testsupport.Response {
				client := server.WithTest(t).InsertUser(auth.RoleDriver, "Camille Martin")
				return client.WithHeader(forwardedForHeader, address).SendJSON(operation.method, operation.path, nil)
			}
			sendFrom("192.0.2.1")
			setAttemptCounts(server, operation.perAddress-1)
			assertNotRateLimited(t, sendFrom("192.0.2.1"))

			requireRateLimited(t, sendFrom("192.0.2.1"), time.Hour)

			assertNotRateLimited(t, sendFrom("192.0.2.2"))
		})
	}
}

func TestClientAddressFollowsTrustedProxies(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		option        func(*app.Dependencies)
		first, second string
		isSameClient  bool
	}{
		"no proxy is trusted":       {func(*app.Dependencies) {}, "192.0.2.1", "192.0.2.2", true},
		"the peer is not a proxy":   {trustProxies("10.0.0.0/8"), "192.0.2.1", "192.0.2.2", true},
		"the peer is a proxy":       {trustProxies("127.0.0.0/8"), "192.0.2.1", "192.0.2.2", false},
		"the client adds an entry":  {trustProxies("127.0.0.0/8"), "192.0.2.1", "192.0.2.2, 192.0.2.1", true},
		"one IPv6 subscriber":       {trustProxies("127.0.0.0/8"), "2001:db8:0:1::1", "2001:db8:0:1::2", true},
		"separate IPv6 subscribers": {trustProxies("127.0.0.0/8"), "2001:db8:0:1::1", "2001:db8:0:2::1", false},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := testsupport.NewServer(t, testCase.option)
			signUpFrom := func(address string) *testsupport.Response {
				return server.NewGuest().WithHeader(forwardedForHeader, address).Post("/auth/sign-up", testsupport.NewSignUpInput())
			}
			signUpFrom(testCase.first).RequireStatus(http.StatusCreated)
			setAttemptCounts(server, 1000)

			assert.Equal(t, testCase.isSameClient, signUpFrom(testCase.second).Status == http.StatusTooManyRequests)
		})
	}
}

func TestPasswordAttemptsAreLimited(t *testing.T) {
	t.Parallel()
	const email, wrongPassword = "camille@example.test", "not the password"
	for name, testCase := range map[string]struct {
		path            string
		body            any
		maxAttemptCount int
		window          time.Duration
	}{
		"reset request":      {"/auth/password-reset", api.PasswordResetRequest{Email: email}, 5, time.Hour},
		"reset confirmation": {"/auth/password-reset/confirm", api.PasswordResetConfirmation{Email: email, Code: "000000", Password: wrongPassword}, 15, time.Hour},
		"password check":     {"/me/deletion", api.AccountDeletion{Password: wrongPassword}, 10, 15 * time.Minute},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := testsupport.NewServer(t)
			driver := server.InsertUser(auth.RoleDriver, "Camille Martin")
			driver.Post(testCase.path, testCase.body)
			setAttemptCounts(server, testCase.maxAttemptCount-1)
			assertNotRateLimited(t, driver.Post(testCase.path, testCase.body))

			requireRateLimited(t, driver.Post(testCase.path, testCase.body), testCase.window)
		})
	}
}

func TestResetEmailsAreLimitedPerRecipientAcrossAddresses(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t, trustProxies("127.0.0.0/8"))
	requestFrom := func(address, email string) *testsupport.Response {
		return server.NewGuest().WithHeader(forwardedForHeader, address).Post("/auth/password-reset", api.PasswordResetRequest{Email: email})
	}
	requestFrom("192.0.2.1", "camille@example.test")
	setAttemptCounts(server, 19)
	requestFrom("192.0.2.2", "camille@example.test").RequireStatus(http.StatusNoContent)

	requireRateLimited(t, requestFrom("192.0.2.3", "Camille@example.test"), 24*time.Hour)

	requestFrom("192.0.2.3", "noa@example.test").RequireStatus(http.StatusNoContent)
}

func TestGuestEmailsAreLimitedPerRecipientAcrossDevices(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	shop := server.CreateShop()
	setEmailAsNewGuest := func(email string) *testsupport.Response {
		c := testsupport.NewCase(server.NewGuest(), shop, api.RequestStatusAwaitingRepairer)
		return c.Driver.Put(testsupport.FormatRequestPath(c.Input.ID, "/notification-email"), api.NotificationEmailInput{Email: email, Language: api.LanguageFr})
	}
	setEmailAsNewGuest("camille@example.test")
	setAttemptCounts(server, 9)
	setEmailAsNewGuest("camille@example.test").RequireStatus(http.StatusOK)

	requireRateLimited(t, setEmailAsNewGuest("Camille@example.test"), 24*time.Hour)

	setEmailAsNewGuest("noa@example.test").RequireStatus(http.StatusOK)
}
