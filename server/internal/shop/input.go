package shop

import (
	"errors"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/enum"
	"galbe.fr/server/internal/form"
	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/repairer"
)

// maxPositionOffsetKm bounds the distance between a repairer's own position and its commune.
const maxPositionOffsetKm = 30

// mainServices are those that a request's reason can need. A shop without one matches no request.
var mainServices = []repairer.ServiceType{repairer.Bodywork, repairer.Glass, repairer.Appraisal}

// Identity is what only a curator can change once a shop is approved.
type Identity struct {
	BusinessName string
	RegNumber    string
}

// Parse returns the normalised identity, and records its errors in parser.
func (i Identity) Parse(parser *form.Parser) Identity {
	return Identity{BusinessName: parser.ParseLine("businessName", i.BusinessName), RegNumber: parser.ParseSIRET("regNumber", i.RegNumber)}
}

// WrapIdentityError is database.WrapError that turns a SIRET in use into ValidationFailed.
func WrapIdentityError(err error, operation string) error {
	if database.IsConstraintViolation(err, "repairers_reg_number_idx") {
		return problem.NewFieldError("regNumber", problem.FieldDuplicate)
	}
	return database.WrapError(err, operation)
}

// Input is a shop's profile as it was typed.
type Input struct {
	Identity

	Phone    string
	Address  string
	Postcode string
	City     string
	// Point is the repairer's own position, or nil.
	Point             *geo.Point
	PhotoKeys         []uuid.UUID
	Rates             pricing.Rates
	Services          []repairer.ServiceType
	IsCharterAccepted bool
}

// parse returns the profile columns of the shop. Errors: ValidationFailed.
func (i Input) parse(postcodes *geo.Table) (dbgen.UpsertRepairerParams, error) {
	var parser form.Parser
	identity, location := i.Parse(&parser), i.parseLocation(&parser, postcodes)
	row := dbgen.UpsertRepairerParams{
		BusinessName:   identity.BusinessName,
		FoldedName:     form.FoldText(identity.BusinessName),
		RegNumber:      identity.RegNumber,
		Phone:          parser.ParsePhone("phone", i.Phone),
		Address:        parser.ParseLine("address", i.Address),
		Postcode:       location.Code,
		City:           location.City,
		Lat:            location.Point.Lat,
		Lng:            location.Point.Lng,
		HasOwnPosition: i.Point != nil,
		BodyRateCents:  i.Rates.BodyCents,
		PaintRateCents: i.Rates.PaintCents,
		GlassRateCents: i.Rates.GlassCents,
		MarkupPercent:  i.Rates.MarkupPercent,
		Services:       enum.Convert[string](lo.Uniq(i.Services)),
	}
	if !lo.Some(i.Services, mainServices) {
		parser.AddError("services", problem.FieldRequired)
	}
	if len(lo.FindDuplicates(i.PhotoKeys)) > 0 {
		parser.AddError("photoKeys", problem.FieldDuplicate)
	}
	if !i.IsCharterAccepted {
		parser.AddError("charterAccepted", problem.FieldRequired)
	}
	return row, parser.Err()
}

func (i Input) parseLocation(parser *form.Parser, postcodes *geo.Table) geo.Postcode {
	location, err := postcodes.FindCommune(i.Postcode, parser.ParseLine("city", i.City))
	switch {
	case errors.Is(err, geo.ErrUnknownPostcode):
		parser.AddError("postcode", problem.FieldNotFound)
	case errors.Is(err, geo.ErrOverseasPostcode):
		parser.AddError("postcode", problem.FieldOutOfRange)
	case err != nil:
		parser.AddError("postcode", problem.FieldInvalid)
	case i.Point != nil && geo.CalculateDistanceKm(*i.Point, location.Point) > maxPositionOffsetKm:
		parser.AddError("coordinates", problem.FieldOutOfRange)
	}
	location.Point = lo.FromPtrOr(i.Point, location.Point)
	return location
}
