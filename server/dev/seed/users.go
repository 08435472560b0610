package seed

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/account"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/vehicle"
)

// Password is the password of every seeded account.
const Password = "galbe-dev-password" //nolint:gosec // It opens fictitious accounts in development only.

const (
	emailDomain  = "@galbe.test"
	curatorLogin = "curator"
)

// driver is a fictitious driver. Its vehicle is saved by its first sample booking.
type driver struct {
	login   string
	name    string
	vehicle vehicle.Details
}

var (
	mainDriver   = driver{"driver", "Camille Martin", vehicle.Details{Plate: "GH-482-KL", Make: "Peugeot", Model: "208", Year: 2022}}
	otherDrivers = []driver{
		{"ines", "Inès Benali", vehicle.Details{Plate: "FT-215-RA", Make: "Renault", Model: "Clio", Year: 2020}},
		{"thomas", "Thomas Girard", vehicle.Details{Plate: "EZ-907-MD", Make: "Citroën", Model: "C3", Year: 2018}},
		{"lea", "Léa Fontaine", vehicle.Details{Plate: "GR-336-BN", Make: "Toyota", Model: "Yaris", Year: 2023}},
		{"hugo", "Hugo Marchand", vehicle.Details{Plate: "DW-641-PC", Make: "Volkswagen", Model: "Golf", Year: 2016}},
		{"nadia", "Nadia Costa", vehicle.Details{Plate: "FK-058-TE", Make: "Dacia", Model: "Sandero", Year: 2019}},
	}
	ownerNames = []string{"Marc Perrin", "Sophie Roche", "Karim Haddad", "Claire Dumas", "Julien Faure", "Anne Lambert", "Paolo Ricci"}
)

// FormatLogins returns the seeded logins, for the terminal.
func FormatLogins() string {
	logins := lo.Map(shops, func(shop shop, _ int) string { return shop.login })
	lines := lo.Map(lo.Chunk(logins, 7), func(chunk []string, _ int) string { return strings.Join(chunk, ", ") })
	return fmt.Sprintf(`Test logins, all with the password %s:
  Driver    %s
  Repairer  %s (Carrosserie des Canuts)
  Pending   part-dieu%[5]s (Garage Part-Dieu)
  Curator   %[6]s
  Shops     %[4]s, each at %[5]s
`, Password, mainDriver.login+emailDomain, sampleShopLogin+emailDomain, strings.Join(lines, ",\n            "), emailDomain, curatorLogin+emailDomain)
}

func deriveUserID(login string) uuid.UUID {
	return deriveID("user", login)
}

// formatShopPhone returns a number from the range that is reserved for fiction.
func formatShopPhone(shopIndex int) string {
	return fmt.Sprintf("+334657101%02d", shopIndex)
}

func insertUsers(ctx context.Context, tx database.Tx, now time.Time) error {
	passwordHash, err := account.NewPasswordHasher().HashPassword(ctx, Password)
	if err != nil {
		return err
	}
	insertUser := func(role auth.Role, login, name, phone string) error {
		_, err := tx.InsertUserIfAbsent(ctx, dbgen.InsertUserIfAbsentParams{
			ID: deriveUserID(login), Role: string(role), Email: login + emailDomain, PasswordHash: passwordHash,
			Name: name, Phone: phone, Language: "fr", CreatedAt: now,
		})
		return err
	}
	for index, driver := range append([]driver{mainDriver}, otherDrivers...) {
		if err := insertUser(auth.RoleDriver, driver.login, driver.name, fmt.Sprintf("+336399801%02d", index)); err != nil {
			return err
		}
	}
	for index, shop := range shops {
		if err := insertUser(auth.RoleRepairer, shop.login, ownerNames[index%len(ownerNames)], formatShopPhone(index)); err != nil {
			return err
		}
	}
	return insertUser(auth.RoleCurator, curatorLogin, "Élise Moreau", "")
}
