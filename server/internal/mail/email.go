// Package mail queues emails in a use case's transaction, renders them and delivers them over SMTP.
package mail

import (
	"time"

	"github.com/google/uuid"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database/dbgen"
)

// Kind selects the wording and the details of an email.
type Kind string

// The kinds.
const (
	KindNewRequest           Kind = "new_request"
	KindReminder             Kind = "reminder"
	KindAccepted             Kind = "accepted"
	KindDeclined             Kind = "declined"
	KindTimedOut             Kind = "timed_out"
	KindGuestUpdate          Kind = "guest_update"
	KindBooked               Kind = "booked"
	KindNewCustomer          Kind = "new_customer"
	KindRescheduled          Kind = "rescheduled"
	KindReleased             Kind = "released"
	KindAppointmentCancelled Kind = "appointment_cancelled"
	KindCaseCancelled        Kind = "case_cancelled"
	KindNoShow               Kind = "no_show"
	KindPriceChangeRequested Kind = "price_change_requested"
	KindPriceChangeApproved  Kind = "price_change_approved"
	KindPriceChangeRefused   Kind = "price_change_refused"
	KindPriceChangeWithdrawn Kind = "price_change_withdrawn"
	KindVehicleReady         Kind = "vehicle_ready"
	KindPasswordReset        Kind = "password_reset"
	KindShopApproved         Kind = "shop_approved"
	KindShopRejected         Kind = "shop_rejected"
	KindShopSuspended        Kind = "shop_suspended"
	KindShopReinstated       Kind = "shop_reinstated"
)

// Email is an email before rendering. It is stored as JSON until it is sent.
type Email struct {
	Kind      Kind      `json:"kind"`
	Recipient Recipient `json:"recipient"`
	Facts     Facts     `json:"facts"`
	// RequestID is the case whose erasure also deletes the unsent email, or nil.
	RequestID *uuid.UUID `json:"-"`
	// Lifetime is how long delivery is attempted. Zero selects a week.
	Lifetime time.Duration `json:"-"`
}

// Recipient is an account, or a guest, which has only Address and Language.
type Recipient struct {
	UserID   *uuid.UUID `json:"-"`
	Role     auth.Role  `json:"role"`
	Name     string     `json:"name"`
	Address  string     `json:"address"`
	Language string     `json:"language"`
}

// NewRecipient returns the recipient of an account.
func NewRecipient(user dbgen.User) Recipient {
	return Recipient{UserID: &user.ID, Role: auth.Role(user.Role), Name: user.Name, Address: user.Email, Language: user.Language}
}

// Facts are the values that an email can show. Phone numbers are in E.164.
type Facts struct {
	Reference        string       `json:"reference,omitzero"`
	ShopName         string       `json:"shopName,omitzero"`
	ShopAddress      string       `json:"shopAddress,omitzero"`
	ShopPhone        string       `json:"shopPhone,omitzero"`
	CustomerName     string       `json:"customerName,omitzero"`
	CustomerPhone    string       `json:"customerPhone,omitzero"`
	CustomerEmail    string       `json:"customerEmail,omitzero"`
	Vehicle          string       `json:"vehicle,omitzero"`
	Plate            string       `json:"plate,omitzero"`
	City             string       `json:"city,omitzero"`
	QuotedTotalCents int64        `json:"quotedTotalCents,omitzero"`
	TotalCents       int64        `json:"totalCents,omitzero"`
	ExtraCents       int64        `json:"extraCents,omitzero"`
	ResponseDeadline time.Time    `json:"responseDeadline,omitzero"`
	DeclineReason    string       `json:"declineReason,omitzero"`
	Appointment      *Appointment `json:"appointment,omitzero"`
	// Note is a text that the repairer or a curator typed.
	Note      string `json:"note,omitzero"`
	ResetCode string `json:"resetCode,omitzero"`
}

// Appointment is a booking. A calendar replaces its entry of the same ID and a lower Revision.
type Appointment struct {
	ID       uuid.UUID `json:"id"`
	Revision int       `json:"revision"`
	Start    time.Time `json:"start"`
	End      time.Time `json:"end"`
	ReadyOn  time.Time `json:"readyOn"`
}
