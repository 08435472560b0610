package testsupport

import (
	"flag"
	"testing"

	"github.com/samber/lo"
)

// RunWithSeed is a TestMain that makes property tests repeatable. -rapid.seed=0 draws a new seed.
func RunWithSeed(m *testing.M) {
	lo.Must0(flag.Set("rapid.seed", "20270111"))
	m.Run()
}
