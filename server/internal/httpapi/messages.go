package httpapi

import (
	"context"

	"github.com/samber/lo"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/message"
)

func (s *Server) SendMessage(ctx context.Context, request api.SendMessageRequestObject) (api.SendMessageResponseObject, error) {
	key := decodeKey(request.Params.IdempotencyKey)
	sent, err := s.Messages.SendMessage(ctx, auth.GetCaller(ctx), key, message.Input{
		SubmissionID: request.Body.SubmissionID, Text: lo.FromPtr(request.Body.Text), PhotoKeys: lo.FromPtr(request.Body.PhotoKeys),
	})
	if err != nil {
		return nil, err
	}
	return api.SendMessage201JSONResponse(encodeMessage(sent)), nil
}

func (s *Server) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	query := decodePageQuery(request.Params.Cursor, request.Params.Limit)
	messages, err := s.Messages.ListMessages(ctx, auth.GetCaller(ctx), request.SubmissionID, query)
	if err != nil {
		return nil, err
	}
	return api.ListMessages200JSONResponse{
		Items: convertSlice(messages.Items, encodeMessage), NextCursor: lo.EmptyableToPtr(messages.NextCursor),
	}, nil
}

func (s *Server) MarkMessagesRead(
	ctx context.Context, request api.MarkMessagesReadRequestObject,
) (api.MarkMessagesReadResponseObject, error) {
	err := s.Messages.MarkMessagesRead(ctx, auth.GetCaller(ctx), request.SubmissionID, request.Body.MessageID)
	return api.MarkMessagesRead204Response{}, err
}

func (s *Server) ListThreads(ctx context.Context, request api.ListThreadsRequestObject) (api.ListThreadsResponseObject, error) {
	threads, err := s.Messages.ListThreads(ctx, auth.GetCaller(ctx), decodePageQuery(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListThreads200JSONResponse{
		Items: convertSlice(threads.Items, encodeThread), NextCursor: lo.EmptyableToPtr(threads.NextCursor),
	}, nil
}

func encodeMessage(stored message.Message) api.Message {
	return api.Message{
		ID: stored.ID, SubmissionID: stored.SubmissionID, IsOwn: stored.IsOwn, Text: stored.Text, SentAt: stored.SentAt.UTC(), Read: stored.IsRead,
		Photos: convertSlice(stored.Photos, encodePhoto),
	}
}

func encodeThread(thread message.Thread) api.Thread {
	return api.Thread{
		Case: encodeShopCaseSummary(thread.Submission), LastMessage: encodeMessage(thread.LastMessage), IsOpen: thread.Submission.IsThreadOpen,
	}
}
