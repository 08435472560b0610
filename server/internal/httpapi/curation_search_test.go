package httpapi_test

import (
	"fmt"
	"net/url"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/curation"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/form"
	"galbe.fr/server/internal/repairer"
	"galbe.fr/server/internal/testsupport"
)

func withBusinessName(name string) testsupport.RepairerOption {
	return func(row *dbgen.UpsertRepairerParams) { row.BusinessName, row.FoldedName = name, form.FoldText(name) }
}

func searchApprovedShops(curator *testsupport.Client, search string, pageSize int) []string {
	path := fmt.Sprintf("/curation/repairers?status=approved&limit=%d&search=%s", pageSize, url.QueryEscape(search))
	return listAllPages(curator, path, func(shop api.CuratedShopSummary) string { return shop.BusinessName })
}

func TestSearchFindsAnyPartOfANameOrSIRET(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	const north, south, workshop = "Carrosserie de l’Étoile Nord", "Carrosserie de l’Étoile Sud", "Atelier Lefèvre"
	setSIRET := func(siret string) testsupport.RepairerOption {
		return func(row *dbgen.UpsertRepairerParams) { row.RegNumber = siret }
	}
	server.CreateRepairer(withBusinessName(south), setSIRET("11111111100011"))
	server.CreateRepairer(withBusinessName(north), setSIRET("22222222200022"))
	server.CreateRepairer(withBusinessName(workshop), setSIRET("73282932000074"))
	server.CreateRepairer(withBusinessName(workshop), testsupport.WithStatus(repairer.StatusSuspended))
	curator := server.NewCurator()

	for search, expected := range map[string][]string{
		"ETOILE":                      {north, south},
		"carrosserie de l'etoile sud": {south},
		"fèvr":                        {workshop},
		"v":                           {workshop},
		"732 829 320 00074":           {workshop},
		"829 320":                     {workshop},
		"lefevre 732":                 nil,
		"工房":                          nil,
		"'&!:*":                       {workshop, north, south},
	} {
		assert.Equal(t, expected, searchApprovedShops(curator, search, 1), search)
	}
}

func TestFrequentSearchTermListsEveryMatchByName(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	expected := lo.Times(curation.FrequentMatchCount+5, func(index int) string { return fmt.Sprintf("Garage %03d", index) })
	server.CreateRepairer(withBusinessName("Atelier Lefèvre"))
	for index := range expected {
		server.CreateRepairer(withBusinessName(expected[len(expected)-1-index]))
	}

	assert.Equal(t, expected, searchApprovedShops(server.NewCurator(), "garage", 20))
}
