package seed

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/jpeg"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/dev/illustration"
	"galbe.fr/server/internal/app"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/estimate"
	"galbe.fr/server/internal/httpapi"
	"galbe.fr/server/internal/maintenance"
	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/repaircase"
	"galbe.fr/server/internal/repairer"
	"galbe.fr/server/internal/submission"
	"galbe.fr/server/internal/vision"
)

// stepInterval separates the steps of a case.
const stepInterval = 47 * time.Minute

var sampleShop, _ = lo.Find(shops, func(shop shop) bool { return shop.login == sampleShopLogin })

type photoSubject struct {
	driverLogin string
	zone        pricing.Zone
	// damageType is empty for the repaired car.
	damageType vision.DamageType
	purpose    media.Purpose
}

// casePlayer plays cases through the real services. It is their clock and their classifier.
type casePlayer struct {
	services   *httpapi.Server
	now        time.Time
	prediction vision.Prediction
	// photos lets a party attach one upload to several cases, since drawing takes most of the time.
	photos map[photoSubject]media.Photo

	// These describe the case being played.
	driver       driver
	driverCaller auth.Caller
	shopCall     submission.ShopCall
	submitted    submission.Submission
	booking      dbgen.Booking
	// variant selects the paint of the driver's car.
	variant int
}

func (p *casePlayer) Now() time.Time { return p.now }

func (p *casePlayer) Classify(image.Image) (vision.Prediction, error) { return p.prediction, nil }

// LoadSampleCases plays the sample cases in the past, unless the database has requests. It needs
// LoadData's data, and must run before the workers start, which then find no email to send.
func LoadSampleCases(ctx context.Context, dependencies app.Dependencies) error {
	db, now := dependencies.DB, dependencies.Clock.Now()
	var hasRequests bool
	if err := db.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM requests)").Scan(&hasRequests); err != nil || hasRequests {
		return err
	}
	player := &casePlayer{photos: make(map[photoSubject]media.Photo)}
	dependencies.Clock, dependencies.Classifier = player, player
	var err error
	if player.services, err = app.NewServices(dependencies); err != nil {
		return err
	}
	for index, sample := range slices.Concat(generateHistory(), sampleCases) {
		player.now = now.Add(-sample.age)
		if err := player.playCase(ctx, sample); err != nil {
			return fmt.Errorf("seed sample case %d: %w", index, err)
		}
	}
	if err := maintenance.RunTasks(ctx, db, now); err != nil {
		return err
	}
	return discardResult(db.Pool.Exec(ctx, "DELETE FROM pending_emails"))
}

func (p *casePlayer) playCase(ctx context.Context, sample sampleCase) error {
	p.driver, p.driverCaller = sample.driver, auth.Caller{UserID: deriveUserID(sample.driver.login), Role: auth.RoleDriver}
	p.variant = slices.Index(otherDrivers, sample.driver) + 1
	draft := estimate.Draft{ID: uuid.New(), Version: 1, Reason: lo.Ternary(sample.damages[0] == brokenWindow, repaircase.ReasonGlass, repaircase.ReasonImpact)}
	for _, damage := range sample.damages {
		p.prediction = vision.Prediction{
			IsVehicle: true, DamageType: damage.damageType, Severity: damage.severity, Confidence: damage.confidence, Region: &illustration.DamageRegion,
		}
		photo, err := p.uploadPhoto(ctx, media.PurposeDamage, damage.panel.Zone, damage.damageType)
		if err != nil {
			return err
		}
		draft.Items = append(draft.Items, estimate.DraftItem{ID: uuid.New(), Panel: damage.panel, Note: damage.note, PhotoKeys: []uuid.UUID{photo.Key}})
	}
	if err := p.submitDraft(ctx, draft); err != nil {
		return err
	}
	for _, step := range sample.steps {
		p.now = p.now.Add(stepInterval)
		if err := step(ctx, p); err != nil {
			return err
		}
	}
	return nil
}

// uploadPhoto uploads a damage photo as the driver, and any other as the shop.
func (p *casePlayer) uploadPhoto(ctx context.Context, purpose media.Purpose, zone pricing.Zone, damageType vision.DamageType) (media.Photo, error) {
	subject := photoSubject{p.driver.login, zone, damageType, purpose}
	if photo, found := p.photos[subject]; found {
		return photo, nil
	}
	var file bytes.Buffer
	if err := jpeg.Encode(&file, illustration.DrawDamage(zone, damageType, p.variant), &jpeg.Options{Quality: 92}); err != nil {
		return media.Photo{}, err
	}
	caller := lo.Ternary(purpose == media.PurposeDamage, p.driverCaller, p.shopCall.Caller)
	photo, err := p.services.Media.UploadPhoto(ctx, caller, purpose, bytes.NewReader(file.Bytes()))
	p.photos[subject] = photo
	return photo, err
}

// submitDraft places the driver in the sample shop's postcode, which makes it the closest repairer.
func (p *casePlayer) submitDraft(ctx context.Context, draft estimate.Draft) error {
	estimates, caller := p.services.Estimates, p.driverCaller
	if _, err := estimates.SaveRequest(ctx, caller, draft); err != nil {
		return err
	}
	if _, err := estimates.AnalyseRequest(ctx, caller, draft.ID); err != nil {
		return err
	}
	if _, err := estimates.SetLocation(ctx, caller, draft.ID, estimate.LocationInput{Postcode: &sampleShop.postcode}); err != nil {
		return err
	}
	list, err := estimates.ListQuotes(ctx, caller, draft.ID, estimate.Search{Sort: estimate.SortClosest, RadiusKm: repairer.DefaultRadiusKm})
	if err != nil {
		return err
	}
	created, err := p.services.Submissions.SubmitRequest(ctx, caller, "", draft.ID, list.Quotes[0].ID)
	p.submitted = created.Submission
	owner := auth.Caller{UserID: deriveUserID(sampleShop.login), Role: auth.RoleRepairer, RepairerID: deriveID(sampleShop.name)}
	p.shopCall = submission.ShopCall{Caller: owner, SubmissionID: p.submitted.ID}
	return err
}
