// Package seed fills a development database with fictitious data.
package seed

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/enum"
	"galbe.fr/server/internal/form"
	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/repairer"
)

// LoadData inserts the data unless the database has repairers. It always restores missing photo
// files, since a database can outlive its media directory.
func LoadData(ctx context.Context, db *database.DB, store *media.Store, now time.Time) error {
	if err := savePhotoFiles(store); err != nil {
		return err
	}
	postcodes, err := geo.LoadTable()
	if err != nil {
		return err
	}
	return db.RunTransaction(ctx, func(tx database.Tx) error {
		var isSeeded bool
		if err := tx.Conn.QueryRow(ctx, "SELECT EXISTS (SELECT FROM repairers)").Scan(&isSeeded); err != nil || isSeeded {
			return err
		}
		if err := insertUsers(ctx, tx, now); err != nil {
			return fmt.Errorf("seed users: %w", err)
		}
		for index, shop := range shops {
			if err := insertShop(ctx, tx, postcodes, index, now); err != nil {
				return fmt.Errorf("seed repairer %q: %w", shop.name, err)
			}
		}
		return nil
	})
}

// deriveID returns the same id for the same names in every database.
func deriveID(names ...any) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceURL, fmt.Appendln([]byte("galbe:seed:"), names...))
}

func insertShop(ctx context.Context, tx database.Tx, postcodes *geo.Table, index int, now time.Time) error {
	shop := shops[index]
	area, err := postcodes.FindPostcode(shop.postcode)
	if err != nil {
		return err
	}
	err = tx.UpsertRepairer(ctx, dbgen.UpsertRepairerParams{
		ID:             deriveID(shop.name),
		OwnerID:        new(deriveUserID(shop.login)),
		Phone:          formatShopPhone(index),
		Status:         string(cmp.Or(shop.status, repairer.StatusApproved)),
		BusinessName:   shop.name,
		FoldedName:     form.FoldText(shop.name),
		RegNumber:      formatSIRET(index),
		HasOwnPosition: true,
		Address:        shop.address,
		Postcode:       area.Code,
		City:           area.City,
		Lat:            shop.point.Lat,
		Lng:            shop.point.Lng,
		BodyRateCents:  shop.rates.BodyCents,
		PaintRateCents: shop.rates.PaintCents,
		GlassRateCents: shop.rates.GlassCents,
		MarkupPercent:  shop.rates.MarkupPercent,
		Services:       enum.Convert[string](shop.services),
		RatingCount:    shop.rating.Count,
		RatingSum:      shop.rating.Sum,
		CreatedAt:      shop.getRegistrationTime(now),
	})
	if err != nil {
		return err
	}
	if err := insertApproval(ctx, tx, shop, now); err != nil {
		return err
	}
	if err := insertOffers(ctx, tx, shop, now); err != nil {
		return err
	}
	if err := insertTemplate(ctx, tx, shop); err != nil {
		return err
	}
	if err := insertReviews(ctx, tx, index, now); err != nil {
		return err
	}
	return insertPhotos(ctx, tx, shop, now)
}

func insertOffers(ctx context.Context, tx database.Tx, shop shop, now time.Time) error {
	today := clock.ToDate(now)
	for _, offer := range shop.offers {
		err := tx.UpsertOffer(ctx, dbgen.UpsertOfferParams{
			ID:         deriveID(shop.name, offer.title),
			RepairerID: deriveID(shop.name),
			Title:      offer.title,
			Body:       offer.body,
			Kind:       string(offer.discount.Kind),
			Value:      offer.discount.Value,
			StartsOn:   today.AddDate(0, 0, offer.startOffset),
			EndsOn:     today.AddDate(0, 0, offer.endOffset),
			Active:     true,
			CreatedAt:  now.AddDate(0, 0, offer.startOffset),
		})
		if err != nil {
			return err
		}
	}
	return nil
}
