package seed

import (
	"context"
	"time"

	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
)

const reviewCountPerShop = 4

var sampleReviews = []struct {
	stars int
	text  string
}{
	{5, "Travail impeccable, on ne voit plus rien. Le prix annoncé dans l’application a été respecté."},
	{5, "Réponse en une heure et voiture rendue le jour prévu, lavée en plus. Je recommande."},
	{4, "Très bon résultat. Un jour de retard à cause d’une pièce, mais l’atelier m’a prévenu tout de suite."},
	{5, "Accueil chaleureux et explications claires. Moins cher que ma franchise."},
	{5, "Rendu de leasing sans aucun frais après leur passage. Merci à toute l’équipe."},
	{4, "Réparation soignée et tarif correct. Il est un peu difficile de se garer devant l’atelier."},
	{5, "Dépôt en cinq minutes, suivi par message, résultat parfait."},
}

// insertReviews gives a rated shop the reviews that its rating counts. Only the latest have an author and a text.
func insertReviews(ctx context.Context, tx database.Tx, shopIndex int, now time.Time) error {
	shop := shops[shopIndex]
	remaining := shop.rating
	for index := range min(reviewCountPerShop, shop.rating.Count) {
		review, author := sampleReviews[(shopIndex+index)%len(sampleReviews)], otherDrivers[(shopIndex+index)%len(otherDrivers)]
		err := tx.InsertReview(ctx, dbgen.InsertReviewParams{
			ID: deriveID(shop.name, "review", index), RepairerID: deriveID(shop.name), AuthorID: new(deriveUserID(author.login)),
			Stars: review.stars, Text: review.text, CreatedAt: now.AddDate(0, 0, -9-17*index-shopIndex),
		})
		if err != nil {
			return err
		}
		remaining.Count, remaining.Sum = remaining.Count-1, remaining.Sum-review.stars
	}
	// Dividing the sum with a rising remainder gives whole stars that add up to it.
	return discardResult(tx.Conn.Exec(ctx, `
		INSERT INTO reviews (id, repairer_id, stars, text, created_at)
		SELECT gen_random_uuid(), $1, $2 * number / $3 - $2 * (number - 1) / $3, '', $4::timestamptz - number * interval '3 days'
		FROM generate_series(1, $3::integer) AS number`,
		deriveID(shop.name), remaining.Sum, remaining.Count, now.AddDate(0, -3, 0)))
}
