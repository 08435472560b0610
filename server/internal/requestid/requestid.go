// Package requestid gives each HTTP request an id, which its response and its log lines carry.
package requestid

import (
	"context"
	"log/slog"
	"net/http"

	"github.com/google/uuid"
)

const header = "X-Request-Id"

type contextKey struct{}

// AssignID is a middleware. It keeps the id of a proxy only when that is a UUID, so that a client
// cannot write other text to the logs.
func AssignID(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		id := r.Header.Get(header)
		if uuid.Validate(id) != nil {
			id = uuid.NewString()
		}
		w.Header().Set(header, id)
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), contextKey{}, id)))
	})
}

// WrapLogger returns a logger that adds request_id to the records of a request's context.
func WrapLogger(logger *slog.Logger) *slog.Logger {
	return slog.New(logHandler{logger.Handler()})
}

type logHandler struct{ slog.Handler }

func (h logHandler) Handle(ctx context.Context, record slog.Record) error {
	if id, found := ctx.Value(contextKey{}).(string); found {
		record = record.Clone()
		record.AddAttrs(slog.String("request_id", id))
	}
	return h.Handler.Handle(ctx, record)
}

func (h logHandler) WithAttrs(attributes []slog.Attr) slog.Handler {
	return logHandler{h.Handler.WithAttrs(attributes)}
}

func (h logHandler) WithGroup(name string) slog.Handler {
	return logHandler{h.Handler.WithGroup(name)}
}
