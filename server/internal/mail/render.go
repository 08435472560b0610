package mail

import (
	"cmp"
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"

	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
)

//go:embed templates
var templateFiles embed.FS

var (
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/email.html.tmpl"))
	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/email.txt.tmpl"))
)

// Content is a rendered email.
type Content struct {
	Subject string
	Text    string
	HTML    string
}

type detail struct {
	Label string
	Value string
}

// templateData is the input of both templates. A detail without a Value is not shown.
type templateData struct {
	Language         string
	Subject          string
	Heading          string
	Intro            string
	Highlight        detail
	Tone             tone
	IsHighlightShort bool
	Note             detail
	Details          []detail
	Outro            string
	Footer           string
	LabelSeparator   string
}

// maxShortHighlightLength is the longest value that fits a phone's width in the large size.
const maxShortHighlightLength = 14

// RenderEmail returns the subject and both bodies of email, in its recipient's language.
func RenderEmail(email Email) (Content, error) {
	layout, found := layoutsByKind[email.Kind]
	if !found {
		return Content{}, fmt.Errorf("email kind %q has no layout", email.Kind)
	}
	data := newTemplateData(email, layout)
	var text, html strings.Builder
	if err := errors.Join(textTemplate.Execute(&text, data), htmlTemplate.Execute(&html, data)); err != nil {
		return Content{}, fmt.Errorf("render email kind %q: %w", email.Kind, err)
	}
	return Content{Subject: data.Subject, Text: text.String(), HTML: html.String()}, nil
}

func newTemplateData(email Email, layout layout) templateData {
	locale := selectLocale(email.Recipient.Language)
	wording, values, replacer := locale.wordings[email.Kind], locale.formatFacts(email.Facts), locale.newReplacer(email.Facts)
	detailFields := lo.Ternary(email.Recipient.Role == auth.RoleRepairer, layout.repairerDetails, layout.driverDetails)
	return templateData{
		Language:         email.Recipient.Language,
		Subject:          replacer.Replace(wording.subject),
		Heading:          wording.heading,
		Intro:            replacer.Replace(wording.intro),
		Highlight:        detail{Label: locale.labels[layout.highlight], Value: values[layout.highlight]},
		Tone:             layout.tone,
		IsHighlightShort: len(values[layout.highlight]) <= maxShortHighlightLength,
		Note:             detail{Label: cmp.Or(wording.noteLabel, locale.noteLabel), Value: email.Facts.Note},
		Details: lo.FilterMap(detailFields, func(shown field, _ int) (detail, bool) {
			return detail{Label: locale.labels[shown], Value: values[shown]}, values[shown] != ""
		}),
		Outro:          wording.outro,
		Footer:         locale.footer,
		LabelSeparator: locale.labelSeparator,
	}
}
