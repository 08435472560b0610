package repaircase

import (
	"context"
	"fmt"
	"time"

	"github.com/samber/lo"

	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/mail"
)

// emailPlan names the email of each party. An empty kind sends none.
type emailPlan struct {
	toDriver   mail.Kind
	toRepairer mail.Kind
	// note is the reason that the repairer typed.
	note string
}

// selectEmails tells each party what the other did. Both hear of a change to the appointment, since
// its calendar attachment keeps their calendars right.
func selectEmails(transition Transition, hasBooking bool) emailPlan {
	if !transition.concernsSubmission() {
		return emailPlan{}
	}
	plan := emailPlan{note: transition.Text}
	switch transition.Trigger {
	case TriggerSubmit:
		plan.toRepairer = mail.KindNewRequest
	case TriggerAccept:
		plan.toDriver = mail.KindAccepted
	case TriggerDecline, TriggerSuspend:
		plan.toDriver = mail.KindDeclined
	case TriggerTimeOut:
		plan.toDriver = mail.KindTimedOut
	case TriggerBook:
		plan.toDriver, plan.toRepairer = mail.KindBooked, mail.KindNewCustomer
	case TriggerReschedule:
		plan.toDriver, plan.toRepairer = mail.KindRescheduled, mail.KindRescheduled
	case TriggerRelease:
		plan.toDriver, plan.toRepairer = mail.KindReleased, mail.KindAppointmentCancelled
	case TriggerRequestPriceChange:
		plan.toDriver = mail.KindPriceChangeRequested
	case TriggerApprovePriceChange:
		plan.toRepairer = mail.KindPriceChangeApproved
	case TriggerRefusePriceChange:
		plan.toRepairer = mail.KindPriceChangeRefused
	case TriggerWithdrawPriceChange:
		plan.toDriver = mail.KindPriceChangeWithdrawn
	case TriggerFinish:
		plan.toDriver = mail.KindVehicleReady
	case TriggerNoShow:
		plan.toDriver = mail.KindNoShow
	case TriggerCancelRepair:
		plan.toDriver = mail.KindCaseCancelled
	case TriggerCloseCancelled:
		plan.toRepairer = mail.KindCaseCancelled
	case TriggerCancel, TriggerDeleteAccount:
		plan.toRepairer = lo.Ternary(transition.From == Booked, mail.KindAppointmentCancelled, mail.KindCaseCancelled)
		if hasBooking || transition.Actor != ActorDriver {
			plan.toDriver = plan.toRepairer
		}
	default:
	}
	return plan
}

func queueEmails(ctx context.Context, tx database.Tx, request *Request, plan emailPlan, now time.Time) error {
	if plan.toDriver == "" && plan.toRepairer == "" {
		return nil
	}
	getShop := database.QueueQuery(ctx, tx, (*dbgen.Queries).GetShopContact, request.Submission.RepairerID)
	var driver dbgen.User
	var err error
	if request.Owner.UserID != nil {
		if driver, err = tx.GetUser(ctx, *request.Owner.UserID); err != nil {
			return database.WrapError(err, "get driver")
		}
	}
	shop, err := getShop()
	if err != nil {
		return database.WrapError(err, "get shop contact")
	}
	facts := newEmailFacts(request, shop, driver, plan.note)

	var emails []mail.Email
	if plan.toRepairer != "" {
		emails = append(emails, mail.Email{Kind: plan.toRepairer, Recipient: mail.NewRecipient(shop.User), Facts: facts})
	}
	if plan.toDriver != "" && request.Owner.UserID != nil {
		emails = append(emails, mail.Email{Kind: plan.toDriver, Recipient: mail.NewRecipient(driver), Facts: facts})
	}
	// Anyone can type any address as a guest, so this email holds no text that a user wrote.
	if plan.toDriver != "" && request.GuestEmail != "" {
		recipient := mail.Recipient{Address: request.GuestEmail, Language: request.GuestLanguage}
		emails = append(emails, mail.Email{Kind: mail.KindGuestUpdate, Recipient: recipient, Facts: mail.Facts{Reference: request.Reference}})
	}
	for index := range emails {
		emails[index].RequestID = &request.ID
	}
	return mail.QueueEmails(ctx, tx, emails, now)
}

func newEmailFacts(request *Request, shop dbgen.GetShopContactRow, driver dbgen.User, note string) mail.Facts {
	submission := request.Submission
	facts := mail.Facts{
		Reference:        request.Reference,
		ShopName:         shop.BusinessName,
		ShopAddress:      fmt.Sprintf("%s, %s %s", shop.Address, shop.Postcode, shop.City),
		ShopPhone:        shop.Phone,
		City:             submission.City,
		QuotedTotalCents: submission.TotalCents,
		TotalCents:       GetTotalCents(*submission),
		ResponseDeadline: submission.ResponseDeadline,
		DeclineReason:    lo.FromPtr(submission.DeclineReason),
		Note:             note,
	}
	if request.PriceChange != nil {
		facts.ExtraCents = request.PriceChange.AmountCents
	}
	booking := request.Booking
	if booking == nil {
		return facts
	}
	facts.Appointment = &mail.Appointment{
		ID: booking.ID, Revision: booking.Revision, Start: booking.SlotStart, End: booking.SlotEnd, ReadyOn: booking.ExpectedReadyOn,
	}
	// Only a booking that stands shares the driver's identity.
	if booking.Status == BookingBooked {
		facts.CustomerName, facts.CustomerPhone, facts.CustomerEmail = driver.Name, driver.Phone, driver.Email
		facts.Vehicle = fmt.Sprintf("%s %s (%d)", *booking.VehicleMake, *booking.VehicleModel, *booking.VehicleYear)
		facts.Plate = *booking.VehiclePlate
	}
	return facts
}
