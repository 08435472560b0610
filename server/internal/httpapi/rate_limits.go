package httpapi

import (
	"context"
	"encoding/hex"
	"time"

	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/ratelimit"
)

// hourlyLimit bounds the calls of one operation. A guest can draw new device ids, hence perAddress.
// That is only a ceiling, since a mobile carrier puts many phones behind one address.
type hourlyLimit struct{ perCaller, perAddress int }

// hourlyLimitsByOperation covers the operations that cost storage, processor time or someone's
// attention. Package account limits authentication, whose subject is an email in the body.
var hourlyLimitsByOperation = map[string]hourlyLimit{
	"uploadMedia":          {perCaller: 600, perAddress: 20_000},
	"saveRequest":          {perCaller: 600, perAddress: 60_000},
	"submitRequest":        {perCaller: 60, perAddress: 3_000},
	"setNotificationEmail": {perCaller: 30, perAddress: 1_000},
	"sendMessage":          {perCaller: 600, perAddress: 60_000},
	"getCaseSummary":       {perCaller: 120, perAddress: 6_000},

	// Each of these makes every replica reload its directory of repairers.
	"saveShop":  {perCaller: 120, perAddress: 1_000},
	"saveOffer": {perCaller: 120, perAddress: 1_000},
	"endOffer":  {perCaller: 120, perAddress: 1_000},
}

// countCall counts the caller first, so that one over its own limit leaves its address's ceiling to
// the others. Errors: RateLimited.
func (s *Server) countCall(ctx context.Context, operationID string) error {
	limit, found := hourlyLimitsByOperation[operationID]
	if !found {
		return nil
	}
	now, caller := s.Clock.Now(), auth.GetCaller(ctx)
	callerID := lo.Ternary(caller.IsSignedIn(), caller.UserID.String(), hex.EncodeToString(caller.DeviceHash))
	callerLimit := ratelimit.Limit{Name: operationID, MaxAttemptCount: limit.perCaller, Window: time.Hour}
	if err := callerLimit.CountAttempt(ctx, s.DB.Queries, now, callerID); err != nil {
		return err
	}
	addressLimit := ratelimit.Limit{Name: operationID + " from one address", MaxAttemptCount: limit.perAddress, Window: time.Hour}
	return addressLimit.CountAttempt(ctx, s.DB.Queries, now, getClientAddress(ctx))
}
