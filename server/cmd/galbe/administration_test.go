package main

import (
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/testsupport"
)

// startServer returns a server on the database that the commands use.
func startServer(t *testing.T) *testsupport.Server {
	t.Helper()
	server := testsupport.NewServer(t)
	server.Clock.Set(time.Now())
	t.Setenv("DATABASE_URL", server.DB.Pool.Config().ConnString())
	return server
}

func createCurator(t *testing.T, email, standardInput string) error {
	t.Helper()
	command := newRootCommand()
	command.SetArgs([]string{"create-curator", "--email", email, "--name", "Élise Moreau"})
	command.SetIn(strings.NewReader(standardInput))
	command.SetOut(io.Discard)
	return command.ExecuteContext(t.Context())
}

func importForecast(t *testing.T, rows string) error {
	t.Helper()
	path := filepath.Join(t.TempDir(), "forecast.csv")
	require.NoError(t, os.WriteFile(path, []byte("department;date;condition;min_temperature;max_temperature;precipitation_probability\n"+rows), 0o600))
	return runCommand(t, "import-forecast", path)
}

func TestCreatedCuratorSignsIn(t *testing.T) {
	server := startServer(t)

	require.NoError(t, createCurator(t, " Elise@Example.test", testsupport.Password+"\r\n"))

	assert.Equal(t, api.RoleCurator, server.NewAnonymousClient().SignIn("elise@example.test").User.Role)
}

func TestCreateCuratorNamesTheCauseOfARefusal(t *testing.T) {
	server := startServer(t)
	driver := server.NewDriver()

	assert.ErrorContains(t, createCurator(t, "elise@example.test", "short\n"), "10 to 128 characters")
	assert.ErrorContains(t, createCurator(t, "elise", testsupport.Password), "--email")
	assert.ErrorContains(t, createCurator(t, driver.User.Email, testsupport.Password), "an account has this email")
	assert.Zero(t, server.CountRows("users WHERE role = 'curator'"))
}

func TestRefusedImportKeepsTheServedForecast(t *testing.T) {
	server := startServer(t)
	today := clock.ToDate(server.Clock.Now()).Format("02/01/2006")
	require.NoError(t, importForecast(t, "1;"+today+";Neige;-2,5;3;90\n"))

	err := importForecast(t, "1;"+today+";Soleil;1;9;0\n99;"+today+";Soleil;1;9;0\n")

	assert.ErrorContains(t, err, `line 3: department "99"`)
	days := testsupport.Get[api.Weather](server.NewAnonymousClient(), "/weather?postcode=01000").Days
	require.Len(t, days, 1)
	assert.Equal(t, api.ForecastDay{Date: days[0].Date, Condition: "snow", MinTemperature: -2.5, MaxTemperature: 3, PrecipitationProbability: 90}, days[0])
}
