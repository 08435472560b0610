package systemtest

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/account"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/testsupport"
)

const (
	newPassword = "another long password"
	resetCode   = "481516"
)

var smallPhoto = testsupport.GenerateJPEG(64, 48, testsupport.JPEGEncoding{})

type object = map[string]any

// photoUpload is the body that is sent as a multipart form.
type photoUpload struct{}

// useBody returns the builder of a body that does not depend on the scenario.
func useBody(body any) func(*scenario) any {
	return func(*scenario) any { return body }
}

func (s *scenario) newEditedRequest() any {
	input := s.Input
	input.Version, input.Reason = 2, api.ReasonRenovation
	return input
}

func (s *scenario) newPriceChangeInput() any {
	photo := testsupport.Decode[api.Photo](uploadMessagePhoto(s.Shop.Client, smallPhoto), http.StatusCreated)
	return api.PriceChangeInput{AmountCents: 80_00, Reason: "Renfort plié.", PhotoKeys: []uuid.UUID{photo.Key}}
}

func (s *scenario) newShopInput() any {
	input, stored := s.Shop.NewShopInput(), testsupport.Get[api.Shop](s.Shop.Client, "/shop")
	input.BusinessName, input.RegNumber = stored.BusinessName, stored.RegNumber
	return input
}

func (s *scenario) newOfferInput() any {
	date := slotStart.Format(time.DateOnly)
	return object{"title": "Offre de printemps", "kind": "pct", "percent": 15, "from": date, "to": date}
}

// createUnrelatedUser keeps a public operation, which any caller may run, away from the scenario's driver.
func (s *scenario) createUnrelatedUser() api.User {
	return s.Server.InsertUser(auth.RoleDriver, "Noa Petit").User
}

func (s *scenario) newSignUpInput() any {
	input := testsupport.NewSignUpInput()
	input.Name = "Noa Petit"
	return input
}

func (s *scenario) newSignInInput() any {
	return api.SignInInput{Email: s.createUnrelatedUser().Email, Password: testsupport.Password}
}

func (s *scenario) newResetRequest() any {
	return api.PasswordResetRequest{Email: s.createUnrelatedUser().Email}
}

func (s *scenario) newResetConfirmation() any {
	t, user := s.deployment.t, s.createUnrelatedUser()
	codeHash, err := account.NewPasswordHasher().HashPassword(t.Context(), resetCode)
	require.NoError(t, err)
	require.NoError(t, s.Server.DB.UpsertPasswordReset(t.Context(), dbgen.UpsertPasswordResetParams{
		UserID: user.ID, CodeHash: codeHash, ExpiresAt: time.Now().Add(time.Hour),
	}))
	return api.PasswordResetConfirmation{Email: user.Email, Code: resetCode, Password: newPassword}
}

func (s *scenario) newSubmissionInput() any { return api.SubmissionInput{QuoteID: s.QuoteID} }
func (s *scenario) newBookingInput() any    { return newBookingInput(s.Case) }
func (s *scenario) newReadInput() any       { return api.MessageReadInput{MessageID: s.messageID} }

func (s *scenario) newMessageInput() any {
	return api.MessageInput{SubmissionID: s.SubmissionID, Text: new(messageText)}
}

func (s *scenario) newIdentityInput() any {
	return api.ShopIdentity{BusinessName: "Carrosserie du Parc", RegNumber: testsupport.GenerateSIRET()}
}
