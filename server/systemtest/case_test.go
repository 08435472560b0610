package systemtest

import (
	"encoding/json"
	"net/http"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/testsupport"
)

const driverName = "Camille Martin"

// slotStart is a slot of every shop on the real clock, which the replicas follow.
var slotStart = clock.ToInstant(clock.ToDate(time.Now()).AddDate(0, 0, 3), 9*60)

// createShop returns a shop that receives capacity cars an hour, daily from 09:00 to 12:00.
func (d *deployment) createShop(capacity int, options ...testsupport.RepairerOption) testsupport.Shop {
	d.t.Helper()
	id := d.CreateRepairer(options...)
	d.SetTemplate(id, 9*60, 12*60, 60, capacity)
	contact, err := d.DB.GetShopContact(d.t.Context(), id)
	require.NoError(d.t, err)
	return testsupport.Shop{Client: d.InsertSession(contact.User.ID), ID: id}
}

// createCase returns an analysed request of driver.
func (d *deployment) createCase(driver *testsupport.Client) *testsupport.Case {
	d.t.Helper()
	c := &testsupport.Case{Server: d.Server, Driver: driver, Input: driver.NewRequestInput()}
	driver.CreateAnalysedRequest(c.Input)
	return c
}

func selectShop(c *testsupport.Case, shop testsupport.Shop) {
	c.Shop, c.QuoteID = shop, c.Driver.ListQuotes(c.Input.ID, "repairerId="+shop.ID.String()).Items[0].ID
}

func submitCase(c *testsupport.Case) {
	c.SubmissionID = testsupport.Decode[api.Case](c.Submit(), http.StatusOK).Submission.ID
}

func acceptCase(c *testsupport.Case) {
	c.RequireShopAction("accept", api.AcceptanceInput{RepairDays: 2})
}

// createAcceptedCases returns cases of as many drivers at one shop, with no email pending. Each driver
// repeats one Idempotency-Key.
func (d *deployment) createAcceptedCases(caseCount, capacity int) []*testsupport.Case {
	d.t.Helper()
	shop := d.createShop(capacity)
	cases := make([]*testsupport.Case, caseCount)
	var group errgroup.Group
	group.SetLimit(4)
	for index := range cases {
		group.Go(func() error {
			c := d.createCase(d.InsertUser(auth.RoleDriver, driverName).WithIdempotencyKey())
			selectShop(c, shop)
			submitCase(c)
			acceptCase(c)
			cases[index] = c
			return nil
		})
	}
	require.NoError(d.t, group.Wait())
	d.discardEmails()
	return cases
}

func newBookingInput(c *testsupport.Case) api.BookingInput {
	return api.BookingInput{RequestID: c.Input.ID, SlotStart: slotStart, Vehicle: testsupport.Vehicle}
}

func bookSlot(c *testsupport.Case, replica *process) *testsupport.Response {
	return c.Driver.WithBaseURL(replica.waitForURL()).Post("/bookings", newBookingInput(c))
}

// startBookings books cases concurrently. wait returns their statuses, with 0 for a lost connection.
func startBookings(cases []*testsupport.Case, replica *process) (wait func() []int) {
	url, responses := replica.waitForURL(), make(chan []*testsupport.Response, 1)
	go func() {
		responses <- testsupport.SendConcurrently(len(cases), func(index int) *testsupport.Response {
			content := lo.Must(json.Marshal(newBookingInput(cases[index])))
			response, _ := cases[index].Driver.WithBaseURL(url).TrySend(http.MethodPost, "/bookings", "application/json", content)
			return response
		})
	}()
	return func() []int {
		return lo.Map(<-responses, func(response *testsupport.Response, _ int) int { return lo.FromPtr(response).Status })
	}
}
