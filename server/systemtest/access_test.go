package systemtest

import (
	"cmp"
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/repairer"
	"galbe.fr/server/internal/testsupport"
)

// createStrangers returns the clients of strangerNames.
func (s *scenario) createStrangers() [len(strangerNames)]*testsupport.Client {
	d := s.deployment
	return [...]*testsupport.Client{
		d.NewAnonymousClient(),
		d.NewGuest(),
		d.InsertUser(auth.RoleDriver, "Noa Petit"),
		d.createShop(1).Client,
		s.decliner.Client,
		d.createShop(1, testsupport.WithStatus(repairer.StatusPending)).Client,
		d.createShop(1, testsupport.WithStatus(repairer.StatusSuspended)).Client,
		s.curator,
	}
}

// readOwnerViews returns the bodies in which the driver and the shop would notice a stranger's write.
func (s *scenario) readOwnerViews() (bodies []string) {
	for _, path := range []string{"/me", "/me/vehicles", "/requests/{requestId}", "/submissions/{submissionId}/messages"} {
		bodies = append(bodies, string(s.Driver.Get(s.formatPath(path)).Body))
	}
	for _, path := range []string{"/badges", "/shop", "/shop/calendar", "/shop/calendar/slots", "/shop/offers"} {
		bodies = append(bodies, string(s.Shop.Get(path).Body))
	}
	return bodies
}

// Each stranger sends the owner's request. The owner sends it last, which shows that it was valid.
func TestAccessControl(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.importForecast()
	for _, o := range listOperations(t) {
		for _, role := range o.policy.owners {
			t.Run(o.id+" of a "+string(role), func(t *testing.T) {
				s, ownerClient := d.withSubtest(t).createScenarioFor(o, role)
				assertStrangersAreExcluded(t, o, s, ownerClient)
				o.newRequest(s)(ownerClient).RequireStatus(o.successStatus)
			})
		}
	}
}

func assertStrangersAreExcluded(t *testing.T, o operation, s *scenario, ownerClient *testsupport.Client) {
	t.Helper()
	if o.method != http.MethodGet {
		expectedViews := s.readOwnerViews()
		defer func() { assert.Equal(t, expectedViews, s.readOwnerViews(), "a stranger changed the owner's data") }()
	}
	for index, stranger := range s.createStrangers() {
		if stranger == ownerClient {
			continue
		}
		response := o.newRequest(s)(stranger)

		assert.Equal(t, cmp.Or(o.policy.statuses[index], o.successStatus), response.Status, "%s: %.300s", strangerNames[index], response.Body)
		privateValues := s.listPersonalData()
		// A refusal can quote the ids that the stranger sent, and the decliner had a submission of its own.
		if response.Status == o.successStatus && stranger != s.decliner.Client {
			privateValues = append(privateValues, s.Input.ID.String(), s.SubmissionID.String())
		}
		leakedValues := lo.Filter(privateValues, func(value string, _ int) bool { return strings.Contains(string(response.Body), value) })
		assert.Empty(t, leakedValues, strangerNames[index])
	}
}
