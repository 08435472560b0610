package testsupport

import (
	"fmt"
	"net/http"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/form"
)

// ReferenceRates are those of CreateRepairer.
var ReferenceRates = api.Rates{BodyRateCents: 70_00, PaintRateCents: 115_00, GlassRateCents: 65_00, MarkupPct: 10}

var siretCount atomic.Int64

// GenerateSIRET returns a valid SIRET that no other call returns.
func GenerateSIRET() string {
	return form.AppendLuhnDigit(form.AppendLuhnDigit(fmt.Sprintf("%08d", siretCount.Add(1))) + "0001")
}

// NewCurator returns a signed-in curator.
func (s *Server) NewCurator() *Client {
	s.tb.Helper()
	return s.signInAsNewUser(auth.RoleCurator, "Élise Moreau")
}

// NewApplicant returns a signed-in repairer that has no shop.
func (s *Server) NewApplicant() *Client {
	s.tb.Helper()
	return s.signInAsNewUser(auth.RoleRepairer, "Marc Perrin")
}

func (s *Server) signInAsNewUser(role auth.Role, name string) *Client {
	s.tb.Helper()
	user, err := s.DB.GetUser(s.tb.Context(), s.createUser(role, name))
	require.NoError(s.tb, err)
	return s.NewAnonymousClient().SignIn(user.Email)
}

// UploadShopPhoto uploads a small photo of purpose repairer.
func (c *Client) UploadShopPhoto() *Response {
	c.server.tb.Helper()
	return c.PostForm("/media",
		FormPart{Name: "purpose", Content: []byte(api.MediaPurposeRepairer)},
		FormPart{Name: "file", FileName: "shop.jpg", Content: EncodeJPEG(c.server.tb, GenerateImage(64, 48))})
}

// NewShopInput uploads a photo, and returns a valid profile at Postcode that shows it.
func (c *Client) NewShopInput() api.ShopInput {
	c.server.tb.Helper()
	return api.ShopInput{
		BusinessName: "Carrosserie Lefèvre, Père & Fils", RegNumber: GenerateSIRET(), Phone: "04 65 71 00 00",
		Address: "1 rue de la Villette", Postcode: Postcode, City: "Lyon",
		PhotoKeys: []uuid.UUID{Decode[api.Photo](c.UploadShopPhoto(), http.StatusCreated).Key},
		Rates:     ReferenceRates, Services: []api.Service{api.ServiceBodywork}, CharterAccepted: true,
	}
}

// SaveShop saves a profile that must be valid.
func (c *Client) SaveShop(input api.ShopInput) api.Shop {
	c.server.tb.Helper()
	return Decode[api.Shop](c.Put("/shop", input), http.StatusOK)
}
