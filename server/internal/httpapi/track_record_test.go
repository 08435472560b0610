package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
)

func TestMedianReplyTimeAppearsAtTheFifthReply(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	shop := server.CreateShop()

	for _, delayMinutes := range []time.Duration{10, 600, 45, 20, 90} {
		assert.Nil(t, getRepairer(server, shop.ID).MedianReplyMinutes)
		c := testsupport.NewCase(server.NewGuest(), shop, "awaiting_repairer")
		server.Clock.Advance(delayMinutes * time.Minute)
		c.RequireShopAction("accept", api.AcceptanceInput{RepairDays: 2})
	}

	assert.Equal(t, new(45), getRepairer(server, shop.ID).MedianReplyMinutes)
}

func TestPriceAdherence(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	shop, driver := server.CreateShop(), server.NewDriver()
	startRepair := func() *testsupport.Case {
		server.Clock.Set(testsupport.StartTime)
		return testsupport.NewCase(driver, shop, "in_repair")
	}
	for range 4 {
		startRepair().RequireShopAction("finish", api.CompletionInput{})
	}

	t.Run("is hidden below five completed jobs", func(t *testing.T) {
		assert.Nil(t, getRepairer(server, shop.ID).PriceAdherenceRate)
	})
	t.Run("counts a job above its estimate as a miss, although the driver approved it", func(t *testing.T) {
		c := startRepair()
		settlePriceChange(c, true)
		c.RequireShopAction("finish", api.CompletionInput{})

		assert.Equal(t, new(4.0/5), getRepairer(server, shop.ID).PriceAdherenceRate)
	})
	t.Run("counts a cancellation after drop-off as a miss", func(t *testing.T) {
		startRepair().RequireShopAction("cancel", map[string]string{"reason": "Pièce introuvable"})

		assert.Equal(t, new(4.0/6), getRepairer(server, shop.ID).PriceAdherenceRate)
	})
	t.Run("ignores a driver that did not come", func(t *testing.T) {
		server.Clock.Set(testsupport.StartTime)
		c := testsupport.NewCase(driver, shop, "booked")
		server.Clock.Set(testsupport.SlotTime.Add(time.Hour))
		c.RequireShopAction("no-show", nil)

		assert.Equal(t, new(4.0/6), getRepairer(server, shop.ID).PriceAdherenceRate)
	})
}
