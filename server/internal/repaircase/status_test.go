package repaircase_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/repaircase"
)

func TestValidateTransitionRefuses(t *testing.T) {
	for name, testCase := range map[string]struct {
		from, to repaircase.Status
		actor    repaircase.Actor
	}{
		"skipping the analysis":        {repaircase.Draft, repaircase.Quoted, repaircase.ActorServer},
		"the wrong actor":              {repaircase.Analysed, repaircase.Quoted, repaircase.ActorDriver},
		"expiring a booked request":    {repaircase.Booked, repaircase.Expired, repaircase.ActorServer},
		"reopening an expired request": {repaircase.Expired, repaircase.Draft, repaircase.ActorDriver},
	} {
		t.Run(name, func(t *testing.T) {
			err := repaircase.ValidateTransition(testCase.from, testCase.to, testCase.actor)

			assert.ErrorContains(t, err, string(problem.InvalidTransition))
		})
	}
}
