package main

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"galbe.fr/server/internal/testsupport"
)

func TestResetRefusesADatabaseWithoutTheSuffix(t *testing.T) {
	err := prepareDatabase(t.Context(), testsupport.CreateEmptyDatabase(t), true)

	assert.ErrorContains(t, err, "does not end in _e2e")
}
