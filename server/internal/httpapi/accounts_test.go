package httpapi_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
)

const day = 24 * time.Hour

func TestSignUpNormalisesContactData(t *testing.T) {
	t.Parallel()
	input := api.SignUpInput{Email: " Camille@Example.TEST ", Password: testsupport.Password, Name: " Camille ", Phone: "06 12 34 56 78"}

	user := testsupport.NewServer(t).NewGuest().SignUp(input).User

	assert.Equal(t, []string{"camille@example.test", "Camille", "+33612345678"}, []string{user.Email, user.Name, user.Phone})
}

func TestSignUpRefuses(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	driver, input := server.NewDriver(), testsupport.NewSignUpInput()

	input.Email = strings.ToUpper(driver.User.Email)
	driver.Post("/auth/sign-up", input).RequireProblem(http.StatusConflict, api.ProblemCodeEmailInUse)
	input.Email, input.Name, input.Phone = "camille", "Camille\nBcc: x@example.test", "06 12 34"
	driver.Post("/auth/sign-up", input).RequireValidationErrors(testsupport.FieldErrors{"email": "invalid", "name": "invalid", "phone": "invalid"})
	input.Role = new(api.SignUpInputRole("curator"))
	driver.Post("/auth/sign-up", input).RequireValidationErrors(testsupport.FieldErrors{"role": "invalid"})
}

func TestSignInIsLimitedPerEmailAndAddress(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	driver, other := server.NewDriver(), server.NewDriver()
	for range 10 {
		driver.Post("/auth/sign-in", api.SignInInput{Email: driver.User.Email, Password: "wrong"}).
			RequireProblem(http.StatusUnauthorized, api.ProblemCodeInvalidCredentials)
	}

	driver.WithHeader("X-Forwarded-For", "192.0.2.1").Post("/auth/sign-in", api.SignInInput{Email: driver.User.Email, Password: testsupport.Password}).
		RequireProblem(http.StatusTooManyRequests, api.ProblemCodeRateLimited)
	other.SignIn(other.User.Email)
	server.Clock.Advance(15 * time.Minute)
	driver.SignIn(driver.User.Email)
}

func TestUnknownEmailIsInvalidCredentials(t *testing.T) {
	t.Parallel()

	testsupport.NewServer(t).NewGuest().Post("/auth/sign-in", api.SignInInput{Email: "nobody@example.test"}).
		RequireProblem(http.StatusUnauthorized, api.ProblemCodeInvalidCredentials)
}

func TestSessionExpiresAfter30IdleDays(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	driver := server.NewDriver()
	for range 2 {
		server.Clock.Advance(29 * day)
		driver.Get("/me").RequireStatus(http.StatusOK)
	}

	server.Clock.Advance(30 * day)

	driver.Get("/cases").RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthenticated)
}

func TestSignOutRevokesOnlyItsSession(t *testing.T) {
	t.Parallel()
	driver := testsupport.NewServer(t).NewDriver()
	otherSession := driver.SignIn(driver.User.Email)

	driver.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	driver.Get("/me").RequireStatus(http.StatusUnauthorized)
	otherSession.Get("/me").RequireStatus(http.StatusOK)
}

func TestPasswordChangeRevokesTheOtherSessions(t *testing.T) {
	t.Parallel()
	driver := testsupport.NewServer(t).NewDriver()
	otherSession := driver.SignIn(driver.User.Email)
	driver.Put("/me/password", api.PasswordChange{CurrentPassword: "wrong", NewPassword: "a new password"}).
		RequireValidationErrors(testsupport.FieldErrors{"currentPassword": "invalid"})

	driver.Put("/me/password", api.PasswordChange{CurrentPassword: testsupport.Password, NewPassword: "a new password"}).RequireStatus(http.StatusNoContent)

	driver.Get("/me").RequireStatus(http.StatusOK)
	otherSession.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestProfileUpdateKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	driver := testsupport.NewServer(t).NewDriver()
	expected := driver.User
	expected.Phone = "+33712345678"

	response := driver.SendJSON(http.MethodPatch, "/me", api.UserUpdate{Phone: new("07.12.34.56.78")})

	assert.Equal(t, expected, testsupport.Decode[api.User](response, http.StatusOK))
}

func TestPasswordReset(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	inbox := server.StartWorkers()
	requestCode := func(t *testing.T) (driver *testsupport.Client, code string, confirm func(code string) *testsupport.Response) {
		t.Helper()
		driver = server.NewDriver()
		driver.Post("/auth/password-reset", api.PasswordResetRequest{Email: driver.User.Email}).RequireStatus(http.StatusNoContent)
		return driver, regexp.MustCompile(`\d{6}`).FindString(inbox.TakeEmails()[0].Text), func(code string) *testsupport.Response {
			return driver.Post("/auth/password-reset/confirm", api.PasswordResetConfirmation{Email: driver.User.Email, Code: code, Password: "a new password"})
		}
	}

	t.Run("works once and revokes the sessions", func(t *testing.T) {
		driver, code, confirm := requestCode(t)
		confirm(code[:3] + " " + code[3:]).RequireStatus(http.StatusOK)
		driver.Get("/me").RequireStatus(http.StatusUnauthorized)
		driver.Post("/auth/sign-in", api.SignInInput{Email: driver.User.Email, Password: "a new password"}).RequireStatus(http.StatusOK)
		confirm(code).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeResetCodeInvalid)
	})
	t.Run("ends after five attempts", func(t *testing.T) {
		_, code, confirm := requestCode(t)
		for _, attempt := range []string{"1", "2", "3", "4", "5", code} {
			confirm(attempt).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeResetCodeInvalid)
		}
	})
	t.Run("ends after 30 minutes", func(t *testing.T) {
		_, code, confirm := requestCode(t)
		server.Clock.Advance(30 * time.Minute)
		confirm(code).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeResetCodeInvalid)
	})
	t.Run("leaves no code in the jobs", func(t *testing.T) {
		_, code, _ := requestCode(t)
		assert.Zero(t, server.CountRows(`river_job WHERE args::text LIKE '%"`+code+`"%'`))
	})
	t.Run("succeeds without an email for an unknown address", func(t *testing.T) {
		server.NewGuest().Post("/auth/password-reset", api.PasswordResetRequest{Email: "nobody@example.test"}).RequireStatus(http.StatusNoContent)
		assert.Empty(t, inbox.TakeEmails())
	})
}

func TestVehiclePlateIsUniquePerDriver(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	driver, path := server.NewDriver(), "/me/vehicles/"+uuid.NewString()
	require.Equal(t, "AB-123-CD", testsupport.Decode[api.Vehicle](driver.Put(path, testsupport.Vehicle), http.StatusOK).Plate)

	driver.Put("/me/vehicles/"+uuid.NewString(), testsupport.Vehicle).RequireValidationErrors(testsupport.FieldErrors{"plate": "duplicate"})
	server.NewDriver().Put(path, testsupport.Vehicle).RequireStatus(http.StatusOK)
	driver.SendJSON(http.MethodDelete, path, nil).RequireStatus(http.StatusNoContent)
	assert.Empty(t, testsupport.Get[api.VehicleList](driver, "/me/vehicles").Items)
}
