package systemtest

import (
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/testsupport"
)

// stage is how far a scenario's case has progressed. Each includes the earlier ones.
type stage int

const (
	stageQuoted stage = iota
	stageAwaiting
	stageAccepted
	stageBooked
	// stageSlotPassed has its slot four days ago.
	stageSlotPassed
	stageInRepair
	stagePriceChangePending
	stageCompleted
)

const (
	driverPhone = "+33639987654"
	driverPlate = "AB-123-CD"
	messageText = "Le code du portail est 4812."
)

// scenario holds one of every resource that a path can name. Its case was declined by decliner, then
// taken to Shop.
type scenario struct {
	*testsupport.Case

	deployment    *deployment
	decliner      testsupport.Shop
	curator       *testsupport.Client
	vehicleID     uuid.UUID
	offerID       uuid.UUID
	messageID     uuid.UUID
	priceChangeID uuid.UUID
}

func (d *deployment) createScenario(target stage, isGuest bool) *scenario {
	d.t.Helper()
	s := &scenario{deployment: d, decliner: d.createShop(1), curator: d.InsertUser(auth.RoleCurator, "Élise Moreau"), vehicleID: uuid.New()}
	driver := d.NewGuest()
	if !isGuest {
		driver = d.InsertUser(auth.RoleDriver, driverName)
		d.ExecuteSQL("UPDATE users SET phone = $1 WHERE id = $2", driverPhone, driver.User.ID)
		driver.Put("/me/vehicles/"+s.vehicleID.String(), testsupport.Vehicle).RequireStatus(http.StatusOK)
	}
	s.Case = d.createCase(driver)
	selectShop(s.Case, s.decliner)
	submitCase(s.Case)
	s.RequireShopAction("decline", api.DeclineInput{Reason: api.DeclineReasonNoCapacity})
	shop := d.createShop(1)
	s.offerID = d.CreateOffer(shop.ID)
	selectShop(s.Case, shop)
	for current := stageAwaiting; current <= target; current++ {
		s.enterStage(current)
	}
	return s
}

func (s *scenario) enterStage(next stage) {
	switch next {
	case stageQuoted:
	case stageAwaiting:
		submitCase(s.Case)
		s.messageID = testsupport.Decode[api.Message](s.SendMessage(s.Driver, messageText), http.StatusCreated).ID
	case stageAccepted:
		acceptCase(s.Case)
	case stageBooked:
		s.BookingID = testsupport.Decode[api.Booking](s.Book(slotStart), http.StatusCreated).ID
	case stageSlotPassed:
		s.Server.ExecuteSQL(`UPDATE bookings SET slot_start = slot_start - interval '7 days', slot_end = slot_end - interval '7 days'
			WHERE id = $1`, s.BookingID)
	case stageInRepair:
		s.RequireShopAction("receive", nil)
	case stagePriceChangePending:
		s.priceChangeID = s.RequireShopAction("price-changes", s.newPriceChangeInput()).Submission.PriceChanges[0].ID
	case stageCompleted:
		s.Driver.Post("/price-changes/"+s.priceChangeID.String()+"/answer", api.PriceChangeAnswer{Approved: true}).RequireStatus(http.StatusOK)
		s.RequireShopAction("finish", nil)
	}
}

// formatPath fills a path of the contract with the scenario's resources.
func (s *scenario) formatPath(template string) string {
	return strings.NewReplacer(
		"{articleId}", uuid.NewString(),
		"{bookingId}", s.BookingID.String(),
		"{date}", slotStart.AddDate(0, 0, 1).Format(time.DateOnly),
		"{itemId}", s.Input.Items[0].ID.String(),
		"{key}", s.Input.Items[0].PhotoKeys[0].String(),
		"{offerId}", s.offerID.String(),
		"{postcode}", testsupport.Postcode,
		"{priceChangeId}", s.priceChangeID.String(),
		"{repairerId}", s.Shop.ID.String(),
		"{requestId}", s.Input.ID.String(),
		"{slotStart}", slotStart.Add(time.Hour).Format(time.RFC3339),
		"{submissionId}", s.SubmissionID.String(),
		"{vehicleId}", s.vehicleID.String(),
	).Replace(template)
}

// listPersonalData returns what only the parties to the case may read.
func (s *scenario) listPersonalData() []string {
	return lo.Compact([]string{driverName, driverPhone, driverPlate, messageText, s.Driver.User.Email})
}
