package httpapi

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/problem"
)

func TestEveryProblemCodeOfTheContractHasAStatus(t *testing.T) {
	contract, err := api.LoadContract()
	require.NoError(t, err)

	actual := lo.MapToSlice(statusesByCode, func(code problem.Code, _ int) any { return string(code) })

	assert.ElementsMatch(t, contract.Components.Schemas["ProblemCode"].Value.Enum, actual)
}
