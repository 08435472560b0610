package account

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/problem"
)

const (
	// SessionIdleTimeout ends a session that has not been used for that long.
	SessionIdleTimeout = 30 * 24 * time.Hour
	// sessionTouchInterval spares most calls a write.
	sessionTouchInterval = 5 * time.Minute
)

// Session is a new session. Its Token is returned once, and stored only as a hash.
type Session struct {
	Token string
	User  dbgen.User
}

// Authenticate returns the caller that holds token. Errors: Unauthenticated.
func (s *Service) Authenticate(ctx context.Context, token string) (auth.Caller, error) {
	now, tokenHash := s.clock.Now(), hashToken(token)
	session, err := s.db.GetSession(ctx, dbgen.GetSessionParams{TokenHash: tokenHash, UsedAfter: now.Add(-SessionIdleTimeout)})
	if errors.Is(err, pgx.ErrNoRows) {
		return auth.Caller{}, problem.Errorf(problem.Unauthenticated, "the session token is unknown or has expired")
	}
	if err == nil && now.Sub(session.LastUsedAt) >= sessionTouchInterval {
		err = s.db.TouchSession(ctx, dbgen.TouchSessionParams{TokenHash: tokenHash, LastUsedAt: now})
	}
	if err != nil {
		return auth.Caller{}, database.WrapError(err, "check session")
	}
	return auth.Caller{
		SessionHash: tokenHash, UserID: session.UserID, Role: auth.Role(session.Role), RepairerID: lo.FromPtr(session.RepairerID),
	}, nil
}

// SignOut revokes caller's session.
func (s *Service) SignOut(ctx context.Context, caller auth.Caller) error {
	return database.WrapError(s.db.DeleteSession(ctx, caller.SessionHash), "delete session")
}

// QueueUserLock is LockUser without a round trip of its own. checkUser returns LockUser's error.
func QueueUserLock(ctx context.Context, tx database.Tx, caller auth.Caller) (checkUser func() error) {
	getUser := database.QueueQuery(ctx, tx, (*dbgen.Queries).LockUser, caller.UserID)
	return func() error {
		_, err := getUser()
		return wrapCallerError(err)
	}
}

func createSession(ctx context.Context, tx database.Tx, user dbgen.User, now time.Time) (Session, error) {
	token := rand.Text()
	err := tx.InsertSession(ctx, dbgen.InsertSessionParams{TokenHash: hashToken(token), UserID: user.ID, LastUsedAt: now})
	return Session{Token: token, User: user}, database.WrapError(err, "insert session")
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
