package pricing_test

import (
	"testing"

	"galbe.fr/server/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunWithSeed(m) }
