package summarypdf

import (
	"cmp"
	"fmt"
	"time"

	"github.com/samber/lo"
	"golang.org/x/text/language"

	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/longdate"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/vision"
)

// locale holds the texts of one language.
type locale struct {
	tag   language.Tag
	title string
	// subtitleFormat receives the reference and the date of completion.
	subtitleFormat string
	// omissionFormat receives omissionMark.
	omissionFormat string
	// itemFormat receives the panel, the damage type and the severity.
	itemFormat     string
	vehicle        string
	repairer       string
	submitted      string
	dropOff        string
	completed      string
	closedByDriver string
	priceHistory   string
	finalTotal     string
	before         string
	after          string
	noAfterPhotos  string
	footer         string
	priceKinds     map[PriceKind]string
	zones          map[pricing.Zone]string
	glassPanels    map[pricing.GlassPanel]string
	damageTypes    map[vision.DamageType]string
}

func selectLocale(languageCode string) locale {
	return lo.Ternary(languageCode == "en", english, french)
}

func (l locale) formatDate(instant time.Time) string {
	return longdate.FormatDate(l.tag, instant.In(clock.Paris))
}

func (l locale) describeItem(item Item) string {
	panel := cmp.Or(l.glassPanels[item.Panel.GlassPanel], l.zones[item.Panel.Zone])
	return fmt.Sprintf(l.itemFormat, panel, l.damageTypes[item.Damage.Type], item.Damage.Severity)
}
