package testsupport

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"net/http"
	"strings"
	"sync"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/account"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database/dbgen"
)

// Password is the password of the accounts that the factories create.
const Password = "correct horse battery"

var getPasswordHash = sync.OnceValues(func() (string, error) {
	return account.NewPasswordHasher().HashPassword(context.Background(), Password)
})

// NewSignUpInput returns a valid sign-up of an English-speaking driver, with a new email.
func NewSignUpInput() api.SignUpInput {
	return api.SignUpInput{
		Email: generateEmail(auth.RoleDriver), Password: Password, Name: "Camille Martin", Phone: "06 39 98 12 34", Language: new(api.LanguageEn),
	}
}

// NewDriver returns a signed-in driver that also has a device id.
func (s *Server) NewDriver() *Client {
	s.tb.Helper()
	return s.NewGuest().SignUp(NewSignUpInput())
}

// SignUp returns a client with c's device id and the session of a new account.
func (c *Client) SignUp(input api.SignUpInput) *Client {
	c.server.tb.Helper()
	return c.WithSession(Decode[api.Session](c.Post("/auth/sign-up", input), http.StatusCreated))
}

// SignIn returns a client with c's device id and a new session. The account's password is Password.
func (c *Client) SignIn(email string) *Client {
	c.server.tb.Helper()
	return c.WithSession(Decode[api.Session](c.Post("/auth/sign-in", api.SignInInput{Email: email, Password: Password}), http.StatusOK))
}

// WithSession returns a copy of c that sends the token of session.
func (c *Client) WithSession(session api.Session) *Client {
	client := c.WithHeader("Authorization", "Bearer "+session.Token)
	client.User = session.User
	return client
}

// WithHeader returns a copy of c that also sends a header.
func (c *Client) WithHeader(name, value string) *Client {
	client := *c
	client.Header = c.Header.Clone()
	client.Header.Set(name, value)
	return &client
}

// WithIdempotencyKey returns a copy of c that sends the same new key with every call.
func (c *Client) WithIdempotencyKey() *Client {
	return c.WithHeader("Idempotency-Key", uuid.NewString())
}

// InsertUser returns a new account that is signed in on a device. Unlike NewDriver, it hashes no
// password, so a test can create hundreds.
func (s *Server) InsertUser(role auth.Role, name string) *Client {
	s.tb.Helper()
	return s.InsertSession(s.createUser(role, name))
}

// InsertSession returns a client with a new device id and a new session of userID.
func (s *Server) InsertSession(userID uuid.UUID) *Client {
	s.tb.Helper()
	user, err := s.DB.GetUser(s.tb.Context(), userID)
	require.NoError(s.tb, err)
	token := rand.Text()
	tokenHash := sha256.Sum256([]byte(token))
	require.NoError(s.tb, s.DB.InsertSession(s.tb.Context(), dbgen.InsertSessionParams{TokenHash: tokenHash[:], UserID: userID, LastUsedAt: s.Clock.Now()}))
	return s.NewGuest().WithSession(api.Session{Token: token, User: api.User{ID: userID, Email: user.Email, Name: user.Name}})
}

// createUser inserts a French-speaking account.
func (s *Server) createUser(role auth.Role, name string) uuid.UUID {
	s.tb.Helper()
	passwordHash, err := getPasswordHash()
	require.NoError(s.tb, err)
	row := dbgen.InsertUserIfAbsentParams{
		ID: uuid.New(), Role: string(role), Email: generateEmail(role), PasswordHash: passwordHash,
		Name: name, Phone: "+33639980000", Language: "fr", CreatedAt: s.Clock.Now(),
	}
	_, err = s.DB.InsertUserIfAbsent(s.tb.Context(), row)
	require.NoError(s.tb, err)
	return row.ID
}

func generateEmail(role auth.Role) string {
	return string(role) + "-" + strings.ToLower(rand.Text()) + "@example.test"
}
