package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
)

func newArticleInput() api.ArticleInput {
	return api.ArticleInput{Category: "safety", Language: "en", Title: "Driving in fog", BodyMarkdown: "Slow **down**. <script>"}
}

func TestNewInstallationHasTwoLinkedArticlesPerCategoryAndLanguage(t *testing.T) {
	t.Parallel()
	client := testsupport.NewServer(t).NewAnonymousClient()
	for _, language := range []string{"en", "fr"} {
		actual := listAllPages(client, "/articles?limit=3&language="+language, func(article api.Article) api.ArticleCategory {
			assert.Contains(t, article.BodyMarkdown, "](https://", article.Title)
			return article.Category
		})
		assert.Equal(t, []api.ArticleCategory{
			"sell", "sell", "maintain", "maintain", "accident_report", "accident_report", "safety", "safety", "fault_sharing", "fault_sharing",
		}, actual)
	}
}

func TestArticleLifeCycle(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	curator, path, input := server.NewCurator(), "/curation/articles/"+uuid.NewString(), newArticleInput()
	listBodies := func(listPath string) []string {
		return listAllPages(curator, listPath, func(article api.Article) string { return article.BodyMarkdown })
	}

	t.Run("a draft is listed first for curators only", func(t *testing.T) {
		curator.Put(path, input).RequireStatus(http.StatusOK)
		bodies := listBodies("/curation/articles?limit=8")
		assert.Len(t, bodies, 21)
		assert.Equal(t, input.BodyMarkdown, bodies[0])
		assert.NotContains(t, listBodies("/articles?language=en"), input.BodyMarkdown)
	})
	t.Run("publishing shows it in its language", func(t *testing.T) {
		input.Published = true
		curator.Put(path, input).RequireStatus(http.StatusOK)
		assert.Contains(t, listBodies("/articles?language=en"), input.BodyMarkdown)
		assert.NotContains(t, listBodies("/articles?language=fr"), input.BodyMarkdown)
	})
	t.Run("a blank text is refused", func(*testing.T) {
		blank := input
		blank.Title, blank.BodyMarkdown = " ", "\n"
		curator.Put(path, blank).RequireValidationErrors(testsupport.FieldErrors{"title": "required", "bodyMarkdown": "required"})
	})
	t.Run("deleting removes it, and can be repeated", func(t *testing.T) {
		for range 2 {
			curator.SendJSON(http.MethodDelete, path, nil).RequireStatus(http.StatusNoContent)
		}
		assert.NotContains(t, listBodies("/articles?language=en"), input.BodyMarkdown)
	})
}
