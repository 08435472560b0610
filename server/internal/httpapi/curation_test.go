package httpapi_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/curation"
	"galbe.fr/server/internal/enum"
	"galbe.fr/server/internal/repairer"
	"galbe.fr/server/internal/testsupport"
)

const curatorNote = "Attestation <b>expirée</b>."

func formatCurationPath(repairerID uuid.UUID) string {
	return "/curation/repairers/" + repairerID.String()
}

// decideShop sends a note and the whole checklist.
func decideShop(curator *testsupport.Client, repairerID uuid.UUID, kind api.DecisionKind) *testsupport.Response {
	checklist := enum.Convert[api.CharterItem](curation.CharterItems)
	return curator.Post(formatCurationPath(repairerID)+"/decisions", api.DecisionInput{Kind: kind, Note: new(curatorNote), Checklist: &checklist})
}

func TestDecisionsFollowTheStatusTable(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	curator := server.NewCurator()
	for from, resultsByKind := range map[repairer.Status]map[api.DecisionKind]api.RepairerStatus{
		"pending": {"approve": "approved", "reject": "rejected"}, "approved": {"suspend": "suspended"},
		"suspended": {"reinstate": "approved"}, "rejected": {},
	} {
		for _, kind := range []api.DecisionKind{"approve", "reject", "suspend", "reinstate"} {
			id := server.CreateRepairer(testsupport.WithStatus(from))
			assert.ElementsMatch(t, lo.Keys(resultsByKind), testsupport.Get[api.CuratedShop](curator, formatCurationPath(id)).AllowedDecisions)
			response := decideShop(curator, id, kind)
			if expected, isAllowed := resultsByKind[kind]; isAllowed {
				assert.Equal(t, expected, testsupport.Decode[api.CuratedShop](response, http.StatusOK).Shop.Status)
			} else {
				response.RequireProblem(http.StatusConflict, api.ProblemCodeInvalidTransition)
			}
		}
	}
}

func TestIncompleteDecisionNamesItsField(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	curator, path := server.NewCurator(), formatCurationPath(server.CreateRepairer(testsupport.WithStatus(repairer.StatusPending)))+"/decisions"
	repeatedItem := lo.Times(6, func(int) api.CharterItem { return api.CharterItemActiveBusiness })

	curator.Post(path, api.DecisionInput{Kind: "approve", Checklist: &repeatedItem}).RequireValidationErrors(testsupport.FieldErrors{"checklist": "required"})
	curator.Post(path, api.DecisionInput{Kind: "reject", Note: new(" \n")}).RequireValidationErrors(testsupport.FieldErrors{"note": "required"})
	curator.Post(path, api.DecisionInput{Kind: "suspend"}).RequireValidationErrors(testsupport.FieldErrors{"note": "required"})
	curator.Post(path, api.DecisionInput{Kind: "resubmit"}).RequireValidationErrors(testsupport.FieldErrors{"kind": "invalid"})
}

func TestRejectedShopReadsTheNoteAndAppliesAgain(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	curator, owner := server.NewCurator(), server.NewApplicant()
	input := owner.NewShopInput()
	id := owner.SaveShop(input).ID
	decideShop(curator, id, api.DecisionKindReject).RequireStatus(http.StatusOK)
	assert.Equal(t, new(curatorNote), testsupport.Get[api.Shop](owner, "/shop").StatusNote)

	resubmitted := owner.SaveShop(withNewSIRET(input))

	assert.Equal(t, api.RepairerStatusPending, resubmitted.Status)
	assert.Nil(t, resubmitted.StatusNote)
	assert.Equal(t, []api.Decision{
		{Kind: "resubmit", DecidedAt: testsupport.StartTime},
		{Kind: "reject", Note: curatorNote, CuratorName: &curator.User.Name, DecidedAt: testsupport.StartTime},
	}, testsupport.Get[api.CuratedShop](curator, formatCurationPath(id)).Decisions)
}

func TestDecisionLogIsAppendOnlyAndOutlivesItsCurator(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	curator := server.NewCurator()
	decideShop(curator, server.CreateRepairer(), api.DecisionKindSuspend).RequireStatus(http.StatusOK)

	deleteAccount(curator).RequireStatus(http.StatusNoContent)

	for _, statement := range []string{"DELETE FROM decisions", "UPDATE decisions SET note = 'x'"} {
		_, err := server.DB.Pool.Exec(t.Context(), statement)
		assert.ErrorContains(t, err, "append-only")
	}
}

func TestRetriedDecisionSendsOneEmailWithTheNoteAsText(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	inbox, curator, shop := server.StartWorkers(), server.NewCurator().WithIdempotencyKey(), server.CreateShop()

	for range 2 {
		decideShop(curator, shop.ID, api.DecisionKindSuspend).RequireStatus(http.StatusOK)
	}

	emails := inbox.TakeEmails()
	require.Len(t, emails, 1)
	assert.Equal(t, []string{shop.User.Email}, emails[0].Recipients)
	assert.Contains(t, emails[0].GetHeader("Subject"), "votre atelier est suspendu")
	assert.Contains(t, emails[0].Text, "Message de l’équipe Galbe\u00a0: "+curatorNote)
	assert.NotContains(t, emails[0].HTML, "<b>expirée")
}

func TestSuspension(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	curator, driver, shop := server.NewCurator(), server.NewDriver(), server.CreateShop()
	server.CreateOffer(shop.ID)
	awaiting := testsupport.NewCase(driver, shop, api.RequestStatusAwaitingRepairer)
	accepted := testsupport.NewCase(driver, shop, api.RequestStatusAccepted)
	booked := testsupport.NewCase(driver, shop, api.RequestStatusBooked)
	before := testsupport.Get[api.CuratedShop](curator, formatCurationPath(shop.ID))

	after := testsupport.Decode[api.CuratedShop](decideShop(curator, shop.ID, api.DecisionKindSuspend), http.StatusOK)

	t.Run("the curator sees the counts", func(t *testing.T) {
		assert.Equal(t, []int{2, 1, 0, 1}, []int{before.OpenSubmissionCount, before.BookingCount, after.OpenSubmissionCount, after.BookingCount})
	})
	t.Run("unbooked submissions are declined", func(t *testing.T) {
		assert.Equal(t, api.RequestStatusDeclined, awaiting.GetCase().Request.Status)
		assert.Equal(t, api.RequestStatusDeclined, accepted.GetCase().Request.Status)
		assert.Equal(t, 2, server.CountRows("submissions WHERE decline_reason = 'suspended'"))
	})
	t.Run("the shop and its offers are hidden", func(t *testing.T) {
		assert.Equal(t, http.StatusNotFound, driver.Get("/repairers/"+shop.ID.String()).Status)
		assert.Empty(t, listPromotedOffers(driver))
	})
	t.Run("the shop keeps its jobs and messages", func(t *testing.T) {
		assert.Equal(t, http.StatusCreated, booked.SendMessage(shop.Client, "À jeudi.").Status)
		server.Clock.Set(testsupport.SlotTime)
		assert.Equal(t, http.StatusOK, booked.PostAsShop("receive", nil).Status)
	})
}

func TestSuspensionLeavesNoConcurrentSubmissionOpen(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	curator, driver, shop := server.NewCurator(), server.NewDriver(), server.CreateShop()
	cases := lo.Times(6, func(int) *testsupport.Case { return testsupport.NewCase(driver, shop, api.RequestStatusQuoted) })

	responses := testsupport.SendConcurrently(len(cases), func(index int) *testsupport.Response {
		if index == len(cases)/2 {
			return decideShop(curator, shop.ID, api.DecisionKindSuspend)
		}
		return cases[index].Submit()
	})

	for _, response := range responses {
		assert.Contains(t, []int{http.StatusOK, http.StatusConflict}, response.Status)
	}
	assert.Zero(t, server.CountRows("submissions WHERE status <> 'declined'"))
}

func TestShopLists(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	curator := server.NewCurator()
	names := []string{"Zénith Auto", "atelier Lefèvre", "Éclat 100%"}
	shops := lo.Map(names, func(name string, _ int) api.Shop {
		server.Clock.Set(server.Clock.Now().Add(time.Minute))
		owner := server.NewApplicant()
		input := owner.NewShopInput()
		input.BusinessName = name
		return owner.SaveShop(input)
	})
	listNames := func(query string) []string {
		return listAllPages(curator, "/curation/repairers?limit=2&"+query, func(shop api.CuratedShopSummary) string { return shop.BusinessName })
	}

	t.Run("pending shops come oldest first", func(t *testing.T) {
		assert.Equal(t, names, listNames("status=pending"))
	})
	t.Run("search ignores case, accents and separators", func(t *testing.T) {
		assert.Equal(t, names[1:2], listNames("status=pending&search=LEFEVRE"))
		assert.Equal(t, names[:1], listNames("status=pending&search="+url.QueryEscape(shops[0].RegNumber[:3]+" "+shops[0].RegNumber[3:])))
	})
	t.Run("approved shops come by name", func(t *testing.T) {
		for _, shop := range shops {
			decideShop(curator, shop.ID, api.DecisionKindApprove).RequireStatus(http.StatusOK)
		}
		assert.Equal(t, []string{"atelier Lefèvre", "Éclat 100%", "Zénith Auto"}, listNames("status=approved"))
	})
}

// listAllPages follows the cursors from path, which has a query.
func listAllPages[Item, Result any](client *testsupport.Client, path string, convert func(Item) Result) (results []Result) {
	for cursorQuery := ""; ; {
		page := testsupport.Get[struct {
			Items      []Item
			NextCursor string
		}](client, path+cursorQuery)
		results = append(results, lo.Map(page.Items, func(item Item, _ int) Result { return convert(item) })...)
		if page.NextCursor == "" {
			return results
		}
		cursorQuery = "&cursor=" + page.NextCursor
	}
}

func TestCuratorChangesAnIdentityUnlessItsSIRETIsInUse(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	curator, identity := server.NewCurator(), api.ShopIdentity{BusinessName: "Nouveau nom", RegNumber: "123 456 782 00010"}

	changed := testsupport.Decode[api.CuratedShop](curator.Put(formatCurationPath(server.CreateRepairer())+"/identity", identity), http.StatusOK)

	assert.Equal(t, []string{"Nouveau nom", "12345678200010"}, []string{changed.Shop.BusinessName, changed.Shop.RegNumber})
	curator.Put(formatCurationPath(server.CreateRepairer())+"/identity", identity).RequireValidationErrors(testsupport.FieldErrors{"regNumber": "duplicate"})
}

func TestOpenSessionFollowsAChangeOfRole(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	curator := server.NewCurator()

	server.ExecuteSQL("UPDATE users SET role = 'driver'")

	curator.Get("/curation/repairers?status=pending").RequireProblem(http.StatusForbidden, api.ProblemCodeForbidden)
}
