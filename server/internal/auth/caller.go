// Package auth identifies the caller of an operation and decides what it owns.
package auth

import (
	"bytes"
	"context"
	"crypto/sha256"

	"github.com/google/uuid"
)

// Caller is the identity behind a call. The zero value is anonymous.
type Caller struct {
	// DeviceHash is the SHA-256 of the device id. The id itself is a credential and is never kept.
	DeviceHash []byte
}

// Owner is the identity stored with a resource. Nobody owns a resource whose Owner is the zero value.
type Owner struct {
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

// IsOwner reports whether the caller is owner.
func (c Caller) IsOwner(owner Owner) bool {
	return c.HasDevice() && bytes.Equal(c.DeviceHash, owner.DeviceHash)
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
