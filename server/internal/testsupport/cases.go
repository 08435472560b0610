package testsupport

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
)

// SlotTime is a slot of every Shop: Thursday 14 January 2027, 09:00 in Paris.
var SlotTime = time.Date(2027, time.January, 14, 8, 0, 0, 0, time.UTC)

// Vehicle is a valid vehicle, as a driver types it.
var Vehicle = api.VehicleInput{Plate: "ab 123 cd", Make: "Peugeot", Model: "208", Year: 2021}

// Shop is a repairer with its signed-in owner.
type Shop struct {
	*Client

	ID uuid.UUID
}

// CreateShop is CreateRepairer for a shop that receives one car an hour, daily from 09:00 to 12:00.
func (s *Server) CreateShop(options ...RepairerOption) Shop {
	s.tb.Helper()
	id := s.CreateRepairer(options...)
	s.SetTemplate(id, 9*60, 12*60, 60, 1)
	contact, err := s.DB.GetShopContact(s.tb.Context(), id)
	require.NoError(s.tb, err)
	return Shop{Client: s.NewAnonymousClient().SignIn(contact.User.Email), ID: id}
}

// SetTemplate gives a repairer the same range every day.
func (s *Server) SetTemplate(repairerID uuid.UUID, startMinute, endMinute, lengthMinutes, capacity int) {
	s.tb.Helper()
	s.ExecuteSQL("DELETE FROM slot_templates WHERE repairer_id = $1", repairerID)
	s.ExecuteSQL("INSERT INTO slot_templates SELECT $1, generate_series(1, 7), $2, $3, $4, $5",
		repairerID, startMinute, endMinute, lengthMinutes, capacity)
}

// ExecuteSQL makes a change that no operation offers.
func (s *Server) ExecuteSQL(statement string, arguments ...any) {
	s.tb.Helper()
	_, err := s.DB.Pool.Exec(s.tb.Context(), statement, arguments...)
	require.NoError(s.tb, err)
}

// CountRows counts the rows of source, which is what follows FROM in a query.
func (s *Server) CountRows(source string) (rowCount int) {
	s.tb.Helper()
	require.NoError(s.tb, s.DB.Pool.QueryRow(s.tb.Context(), "SELECT count(*) FROM "+source).Scan(&rowCount))
	return rowCount
}

// Case drives one request between a driver and a shop. Its methods return the raw responses.
type Case struct {
	Server       *Server
	Driver       *Client
	Shop         Shop
	Input        api.RequestInput
	QuoteID      uuid.UUID
	SubmissionID uuid.UUID
	BookingID    uuid.UUID
}

// NewCase takes a new request of driver to status, which is on the way from quoted to completed.
// The booking is at SlotTime, and the clock moves there for the repair.
func NewCase(driver *Client, shop Shop, status api.RequestStatus) *Case {
	server := driver.server
	server.tb.Helper()
	c := &Case{Server: server, Driver: driver, Shop: shop, Input: driver.NewRequestInput()}
	driver.CreateAnalysedRequest(c.Input)
	quote, _ := lo.Find(driver.ListQuotes(c.Input.ID, "").Items, func(quote api.Quote) bool { return quote.Repairer.ID == shop.ID })
	c.QuoteID = quote.ID
	for _, step := range []struct {
		from api.RequestStatus
		run  func()
	}{
		{api.RequestStatusQuoted, func() { c.SubmissionID = Decode[api.Case](c.Submit(), http.StatusOK).Submission.ID }},
		{api.RequestStatusAwaitingRepairer, func() { c.RequireShopAction("accept", api.AcceptanceInput{RepairDays: 2}) }},
		{api.RequestStatusAccepted, func() { c.BookingID = Decode[api.Booking](c.Book(SlotTime), http.StatusCreated).ID }},
		{api.RequestStatusBooked, func() { server.Clock.Set(SlotTime); c.RequireShopAction("receive", nil) }},
		{api.RequestStatusInRepair, func() { c.RequireShopAction("finish", nil) }},
	} {
		if step.from == status {
			break
		}
		step.run()
	}
	return c
}

// Submit submits QuoteID.
func (c *Case) Submit() *Response {
	return c.PostAsDriver("submit", api.SubmissionInput{QuoteID: c.QuoteID})
}

// Book books Vehicle at slotStart.
func (c *Case) Book(slotStart time.Time) *Response {
	return c.Driver.Post("/bookings", api.BookingInput{RequestID: c.Input.ID, SlotStart: slotStart, Vehicle: Vehicle})
}

// Reschedule moves the booking.
func (c *Case) Reschedule(slotStart time.Time) *Response {
	return c.Driver.Post("/bookings/"+c.BookingID.String()+"/reschedule", api.RescheduleInput{SlotStart: slotStart})
}

// Review reviews the booking.
func (c *Case) Review(stars int) *Response {
	return c.Driver.Post("/bookings/"+c.BookingID.String()+"/review", api.ReviewInput{Stars: stars, Text: new("Très bien.")})
}

// SendMessage writes in the thread as sender.
func (c *Case) SendMessage(sender *Client, text string) *Response {
	return sender.Post("/messages", api.MessageInput{SubmissionID: c.SubmissionID, Text: &text})
}

// PostAsDriver calls /requests/{id}/{action}.
func (c *Case) PostAsDriver(action string, body any) *Response {
	return c.Driver.Post(FormatRequestPath(c.Input.ID, "/"+action), body)
}

// PostAsShop calls /submissions/{id}/{action}.
func (c *Case) PostAsShop(action string, body any) *Response {
	return c.Shop.Post(c.FormatSubmissionPath("/"+action), body)
}

// RequireShopAction is PostAsShop that must succeed.
func (c *Case) RequireShopAction(action string, body any) api.ShopCase {
	c.Server.tb.Helper()
	return Decode[api.ShopCase](c.PostAsShop(action, body), http.StatusOK)
}

// FormatSubmissionPath returns the path of the submission, followed by suffix.
func (c *Case) FormatSubmissionPath(suffix string) string {
	return "/submissions/" + c.SubmissionID.String() + suffix
}

// GetCase reads the case as its driver.
func (c *Case) GetCase() api.Case {
	c.Server.tb.Helper()
	return Get[api.Case](c.Driver, "/cases/"+c.Input.ID.String())
}

// GetShopCase reads the case as its repairer.
func (c *Case) GetShopCase() api.ShopCase {
	c.Server.tb.Helper()
	return Get[api.ShopCase](c.Shop.Client, c.FormatSubmissionPath(""))
}

// Get returns the body of a GET request that must succeed.
func Get[Body any](client *Client, path string) Body {
	client.server.tb.Helper()
	return Decode[Body](client.Get(path), http.StatusOK)
}
