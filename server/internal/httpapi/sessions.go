package httpapi

import (
	"context"

	"github.com/samber/lo"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/account"
	"galbe.fr/server/internal/auth"
)

func (s *Server) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	session, err := s.Accounts.SignUp(ctx, decodeKey(request.Params.IdempotencyKey), account.Registration{
		Role:     auth.Role(lo.FromPtrOr(request.Body.Role, api.SignUpInputRoleDriver)),
		Email:    request.Body.Email,
		Password: request.Body.Password,
		Name:     request.Body.Name,
		Phone:    request.Body.Phone,
		Language: string(lo.FromPtrOr(request.Body.Language, api.LanguageFr)),
	}, getClientAddress(ctx))
	if err != nil {
		return nil, err
	}
	return api.SignUp201JSONResponse{SessionJSONResponse: encodeSession(session)}, nil
}

func (s *Server) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	session, err := s.Accounts.SignIn(ctx, request.Body.Email, request.Body.Password, getClientAddress(ctx))
	if err != nil {
		return nil, err
	}
	return api.SignIn200JSONResponse{SessionJSONResponse: encodeSession(session)}, nil
}

func (s *Server) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, s.Accounts.SignOut(ctx, auth.GetCaller(ctx))
}

func (s *Server) RequestPasswordReset(
	ctx context.Context, request api.RequestPasswordResetRequestObject,
) (api.RequestPasswordResetResponseObject, error) {
	return api.RequestPasswordReset204Response{}, s.Accounts.RequestPasswordReset(ctx, request.Body.Email, getClientAddress(ctx))
}

func (s *Server) ConfirmPasswordReset(
	ctx context.Context, request api.ConfirmPasswordResetRequestObject,
) (api.ConfirmPasswordResetResponseObject, error) {
	key, body := decodeKey(request.Params.IdempotencyKey), request.Body
	session, err := s.Accounts.ConfirmPasswordReset(ctx, key, body.Email, body.Code, body.Password, getClientAddress(ctx))
	if err != nil {
		return nil, err
	}
	return api.ConfirmPasswordReset200JSONResponse{SessionJSONResponse: encodeSession(session)}, nil
}

func encodeSession(session account.Session) api.SessionJSONResponse {
	return api.SessionJSONResponse{Token: session.Token, User: encodeUser(session.User)}
}
