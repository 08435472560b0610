package account

import (
	"cmp"
	"context"

	"galbe.fr/server/internal/idempotency"
	"galbe.fr/server/internal/problem"
)

// sessionCall is a call that sets a password and opens a session. The password is kept out of Call,
// whose hash is stored.
type sessionCall struct {
	idempotency.Call

	email, password, clientAddress string
}

// signInIfRepeated returns refusal unless call has already succeeded. The first call's token is not
// stored, so a repeat opens another session with the password that it set.
func (s *Service) signInIfRepeated(ctx context.Context, call sessionCall, refusal error) (Session, error) {
	isRepeated, err := idempotency.HasSucceeded(ctx, s.db.Queries, call.Call)
	if err != nil || !isRepeated {
		return Session{}, cmp.Or(err, refusal)
	}
	session, err := s.SignIn(ctx, call.email, call.password, call.clientAddress)
	if problem.HasCode(err, problem.InvalidCredentials) {
		return Session{}, refusal
	}
	return session, err
}
