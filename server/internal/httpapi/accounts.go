package httpapi

import (
	"context"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/account"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database/dbgen"
)

func (s *Server) GetUser(ctx context.Context, _ api.GetUserRequestObject) (api.GetUserResponseObject, error) {
	user, err := s.Accounts.GetUser(ctx, auth.GetCaller(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetUser200JSONResponse{UserJSONResponse: api.UserJSONResponse(encodeUser(user))}, nil
}

func (s *Server) UpdateUser(ctx context.Context, request api.UpdateUserRequestObject) (api.UpdateUserResponseObject, error) {
	update := account.ProfileUpdate{
		Name: request.Body.Name, Phone: request.Body.Phone, Language: (*string)(request.Body.Language), AllowsTraining: request.Body.AllowsTraining,
	}
	user, err := s.Accounts.UpdateUser(ctx, auth.GetCaller(ctx), update)
	if err != nil {
		return nil, err
	}
	return api.UpdateUser200JSONResponse{UserJSONResponse: api.UserJSONResponse(encodeUser(user))}, nil
}

func (s *Server) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	err := s.Accounts.ChangePassword(ctx, auth.GetCaller(ctx), request.Body.CurrentPassword, request.Body.NewPassword)
	return api.ChangePassword204Response{}, err
}

func (s *Server) DeleteAccount(ctx context.Context, request api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, s.Accounts.DeleteAccount(ctx, auth.GetCaller(ctx), request.Body.Password)
}

func (s *Server) AttachRequests(ctx context.Context, _ api.AttachRequestsRequestObject) (api.AttachRequestsResponseObject, error) {
	return api.AttachRequests204Response{}, s.Accounts.AttachRequests(ctx, auth.GetCaller(ctx))
}

func (s *Server) DeleteDeviceRequests(
	ctx context.Context, _ api.DeleteDeviceRequestsRequestObject,
) (api.DeleteDeviceRequestsResponseObject, error) {
	return api.DeleteDeviceRequests204Response{}, s.Accounts.EraseDevice(ctx, auth.GetCaller(ctx))
}

func encodeUser(user dbgen.User) api.User {
	return api.User{
		ID:             user.ID,
		Role:           api.Role(user.Role),
		Email:          user.Email,
		Name:           user.Name,
		Phone:          user.Phone,
		Language:       api.Language(user.Language),
		AllowsTraining: user.AllowsTraining,
		CreatedAt:      user.CreatedAt.UTC(),
	}
}
