package main

import (
	"encoding/json"
	"net/http"
	"sync/atomic"
	"time"

	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/maintenance"
)

const maxAdvance = 10 * 365 * 24 * time.Hour

// offsetClock runs ahead of the host's clock, by nothing at first.
type offsetClock struct {
	offsetNanoseconds atomic.Int64
}

func (c *offsetClock) Now() time.Time {
	return clock.System{}.Now().Add(time.Duration(c.offsetNanoseconds.Load()))
}

// addClockEndpoint serves POST /dev/clock/advance beside api. It takes {"seconds": n}, runs the
// maintenance that has become due, and answers {"now": "…"}.
func addClockEndpoint(api http.Handler, movable *offsetClock, db *database.DB) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if r.Method != http.MethodPost || r.URL.Path != "/dev/clock/advance" {
			api.ServeHTTP(w, r)
			return
		}
		var body struct {
			Seconds *float64 `json:"seconds"`
		}
		if json.NewDecoder(r.Body).Decode(&body) != nil || body.Seconds == nil || *body.Seconds < 0 || *body.Seconds > maxAdvance.Seconds() {
			http.Error(w, `the body must be {"seconds": n}, with n from 0 to ten years`, http.StatusBadRequest)
			return
		}
		movable.offsetNanoseconds.Add(int64(time.Duration(*body.Seconds * float64(time.Second)).Round(time.Microsecond)))
		now := movable.Now()
		if err := maintenance.RunTasks(r.Context(), db, now); err != nil {
			http.Error(w, err.Error(), http.StatusInternalServerError)
			return
		}
		w.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(w).Encode(map[string]time.Time{"now": now.UTC()}) // The write fails only when the client has gone.
	})
}
