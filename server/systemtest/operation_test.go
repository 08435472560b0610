package systemtest

import (
	"maps"
	"slices"
	"strconv"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/testsupport"
	"galbe.fr/server/internal/weather"
)

// operation is an operation of the contract with its row.
type operation struct {
	operationRow

	id, method, pathTemplate string
	successStatus            int
}

// listOperations fails the test unless the contract and rowsByOperation name the same operations.
func listOperations(t *testing.T) []operation {
	t.Helper()
	contract, err := api.LoadContract()
	require.NoError(t, err)
	var operations []operation
	for _, path := range contract.Paths.InMatchingOrder() {
		for method, declared := range contract.Paths.Value(path).Operations() {
			require.True(t, lo.HasKey(rowsByOperation, declared.OperationID), "operation %s has no row in rowsByOperation", declared.OperationID)
			successStatus, err := strconv.Atoi(slices.Min(slices.Collect(maps.Keys(declared.Responses.Map()))))
			require.NoError(t, err)
			operations = append(operations, operation{rowsByOperation[declared.OperationID], declared.OperationID, method, path, successStatus})
		}
	}
	require.Len(t, operations, len(rowsByOperation), "rowsByOperation has a row for no operation")
	return operations
}

// newRequest returns a function that sends the same request each time, with the credentials of its client.
func (o operation) newRequest(s *scenario) func(*testsupport.Client) *testsupport.Response {
	path := s.formatPath(o.pathTemplate) + "?" + o.query
	var body any
	if o.newBody != nil {
		body = o.newBody(s)
	}
	return func(client *testsupport.Client) *testsupport.Response {
		if _, isUpload := body.(photoUpload); isUpload {
			return uploadMessagePhoto(client, smallPhoto)
		}
		return client.SendJSON(o.method, path, body)
	}
}

// createScenarioFor returns a scenario in which the operation succeeds for the returned client.
func (d *deployment) createScenarioFor(o operation, role owner) (*scenario, *testsupport.Client) {
	d.t.Helper()
	s := d.createScenario(o.stage, role == ownerGuest)
	return s, map[owner]*testsupport.Client{ownerGuest: s.Driver, ownerDriver: s.Driver, ownerShop: s.Shop.Client, ownerCurator: s.curator}[role]
}

func (d *deployment) importForecast() {
	d.t.Helper()
	forecasts := []weather.Forecast{{Department: testsupport.Postcode[:2], Date: clock.ToDate(slotStart), Condition: weather.Rain}}
	require.NoError(d.t, weather.NewService(d.DB, lo.Must(geo.LoadTable()), d.Clock).ImportForecasts(d.t.Context(), forecasts))
}
