package testsupport

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/enum"
	"galbe.fr/server/internal/form"
	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/photo"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/repairer"
)

// Postcode is where the factories place repairers and requests.
const Postcode = "69003"

// PostcodePoint is the position of Postcode.
var PostcodePoint = geo.Point{Lat: 45.7612, Lng: 4.8518}

const kilometresPerLatitudeDegree = 111.195

// RepairerOption changes a repairer before CreateRepairer inserts it.
type RepairerOption = func(*dbgen.UpsertRepairerParams)

// CreateRepairer inserts an approved, unrated repairer at PostcodePoint that offers bodywork and
// glass at the reference rates: 70, 115 and 65 euros, with a 10% markup.
func (s *Server) CreateRepairer(options ...RepairerOption) uuid.UUID {
	s.tb.Helper()
	row := dbgen.UpsertRepairerParams{
		ID:             uuid.New(),
		OwnerID:        new(s.createUser(auth.RoleRepairer, "Dominique Témoin")),
		Phone:          "+33465710000",
		Status:         string(repairer.StatusApproved),
		BusinessName:   "Carrosserie Témoin",
		FoldedName:     form.FoldText("Carrosserie Témoin"),
		RegNumber:      GenerateSIRET(),
		Address:        "1 rue de la Villette",
		Postcode:       Postcode,
		City:           "Lyon 3e",
		Lat:            PostcodePoint.Lat,
		Lng:            PostcodePoint.Lng,
		BodyRateCents:  70_00,
		PaintRateCents: 115_00,
		GlassRateCents: 65_00,
		MarkupPercent:  10,
		Services:       []string{string(repairer.Bodywork), string(repairer.Glass)},
		CreatedAt:      s.Clock.Now(),
	}
	applyOptions(&row, options)
	require.NoError(s.tb, s.DB.UpsertRepairer(s.tb.Context(), row))
	return row.ID
}

// WithDistanceKm places a repairer that far north of PostcodePoint.
func WithDistanceKm(distanceKm float64) RepairerOption {
	return func(row *dbgen.UpsertRepairerParams) { row.Lat += distanceKm / kilometresPerLatitudeDegree }
}

// WithStatus sets a repairer's status.
func WithStatus(status repairer.Status) RepairerOption {
	return func(row *dbgen.UpsertRepairerParams) { row.Status = string(status) }
}

// WithServices replaces a repairer's services.
func WithServices(services ...repairer.ServiceType) RepairerOption {
	return func(row *dbgen.UpsertRepairerParams) { row.Services = enum.Convert[string](services) }
}

// WithBodyRateCents sets a repairer's hourly body rate.
func WithBodyRateCents(rateCents int64) RepairerOption {
	return func(row *dbgen.UpsertRepairerParams) { row.BodyRateCents = rateCents }
}

// WithRating sets the sum and the number of a repairer's ratings.
func WithRating(sum, count int) RepairerOption {
	return func(row *dbgen.UpsertRepairerParams) { row.RatingSum, row.RatingCount = sum, count }
}

// CreateOffer inserts an active 10% offer that runs from today to tomorrow.
func (s *Server) CreateOffer(repairerID uuid.UUID, options ...func(*dbgen.UpsertOfferParams)) uuid.UUID {
	s.tb.Helper()
	today := clock.ToDate(s.Clock.Now())
	row := dbgen.UpsertOfferParams{
		ID:         uuid.New(),
		RepairerID: repairerID,
		Title:      "Offre d’hiver",
		Body:       "Sur toute la réparation.",
		Kind:       string(pricing.DiscountPercent),
		Value:      10,
		StartsOn:   today,
		EndsOn:     today.AddDate(0, 0, 1),
		Active:     true,
		CreatedAt:  s.Clock.Now(),
	}
	applyOptions(&row, options)
	require.NoError(s.tb, s.DB.UpsertOffer(s.tb.Context(), row))
	return row.ID
}

// CreateShopPhoto stores the first photo of a repairer's shop, and returns its key.
func (s *Server) CreateShopPhoto(repairerID uuid.UUID) uuid.UUID {
	s.tb.Helper()
	const width, height = 64, 48
	key := uuid.New()
	renditions, err := photo.Encode(GenerateImage(width, height))
	require.NoError(s.tb, err)
	require.NoError(s.tb, s.MediaStore.Save(key, renditions))
	require.NoError(s.tb, s.DB.InsertMedia(s.tb.Context(), dbgen.InsertMediaParams{
		Key: key, Purpose: string(media.PurposeRepairer), Width: width, Height: height, CreatedAt: s.Clock.Now(),
	}))
	require.NoError(s.tb, s.DB.InsertRepairerPhoto(s.tb.Context(), dbgen.InsertRepairerPhotoParams{RepairerID: repairerID, MediaKey: key}))
	return key
}
