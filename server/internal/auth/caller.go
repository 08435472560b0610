// Package auth identifies the caller of an operation and decides what it owns.
package auth

import (
	"bytes"
	"context"
	"crypto/sha256"

	"github.com/google/uuid"

	"galbe.fr/server/internal/problem"
)

// Role is the kind of an account.
type Role string

// The roles.
const (
	RoleDriver   Role = "driver"
	RoleRepairer Role = "repairer"
	RoleCurator  Role = "curator"
)

// Caller is the identity behind a call. The zero value is anonymous.
type Caller struct {
	// DeviceHash is the SHA-256 of the device id. The id itself is a credential and is never kept.
	DeviceHash []byte

	// The fields below are zero without a session.
	SessionHash []byte
	UserID      uuid.UUID
	Role        Role
	// RepairerID is the shop that a repairer's account has registered.
	RepairerID uuid.UUID
}

// Owner is the identity stored with a resource: an account or a device, never both. Nobody owns a
// resource whose Owner is the zero value.
type Owner struct {
	UserID     *uuid.UUID
	DeviceHash []byte
}

// NewGuest returns the caller that holds deviceID.
func NewGuest(deviceID uuid.UUID) Caller {
	hash := sha256.Sum256(deviceID[:])
	return Caller{DeviceHash: hash[:]}
}

// HasDevice reports whether the caller sent a valid device id.
func (c Caller) HasDevice() bool {
	return len(c.DeviceHash) > 0
}

// IsSignedIn reports whether the caller has a session.
func (c Caller) IsSignedIn() bool {
	return c.UserID != uuid.Nil
}

// ToOwner returns the owner of what the caller creates. An account takes precedence over a device.
func (c Caller) ToOwner() Owner {
	if c.IsSignedIn() {
		return Owner{UserID: &c.UserID}
	}
	return Owner{DeviceHash: c.DeviceHash}
}

// IsOwner reports whether the caller is owner.
func (c Caller) IsOwner(owner Owner) bool {
	if c.IsSignedIn() {
		return owner.UserID != nil && *owner.UserID == c.UserID
	}
	return c.HasDevice() && bytes.Equal(c.DeviceHash, owner.DeviceHash)
}

// RequireRole checks that the caller is signed in with role. Errors: Forbidden.
func (c Caller) RequireRole(role Role) error {
	if c.Role != role {
		return problem.Errorf(problem.Forbidden, "the operation requires role %s", role)
	}
	return nil
}

// RequireDriverOrGuest refuses the accounts of other roles. Errors: Forbidden.
func (c Caller) RequireDriverOrGuest() error {
	if !c.IsSignedIn() {
		return nil
	}
	return c.RequireRole(RoleDriver)
}

// RequireShop checks that the caller is a repairer with a shop. Errors: Forbidden, ShopRequired.
func (c Caller) RequireShop() error {
	if err := c.RequireRole(RoleRepairer); err != nil {
		return err
	}
	if c.RepairerID == uuid.Nil {
		return problem.Errorf(problem.ShopRequired, "the account has not registered a shop")
	}
	return nil
}

type callerContextKey struct{}

// WithCaller returns a context that carries caller.
func WithCaller(ctx context.Context, caller Caller) context.Context {
	return context.WithValue(ctx, callerContextKey{}, caller)
}

// GetCaller returns the context's caller, which is anonymous when there is none.
func GetCaller(ctx context.Context) Caller {
	caller, _ := ctx.Value(callerContextKey{}).(Caller)
	return caller
}
