package systemtest

import (
	"time"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
)

// owner is the party of a scenario that an operation is meant for.
type owner string

const (
	ownerGuest   owner = "guest"
	ownerDriver  owner = "driver"
	ownerShop    owner = "shop"
	ownerCurator owner = "curator"
)

// ok stands for the operation's success status. A stranger then acts on its own resources, or on public ones.
const ok = 0

// policy gives the status that each of strangerNames gets for the owner's request.
type policy struct {
	owners   []owner
	statuses [len(strangerNames)]int
}

var strangerNames = [...]string{
	"anonymous", "another guest", "another driver", "another repairer", "repairer that declined", "pending repairer", "suspended repairer", "curator",
}

var (
	driverOrGuest = []owner{ownerDriver, ownerGuest}

	public        = policy{[]owner{ownerDriver}, [...]int{ok, ok, ok, ok, ok, ok, ok, ok}}
	anyCaller     = policy{[]owner{ownerDriver}, [...]int{401, ok, ok, ok, ok, ok, ok, ok}}
	anyDevice     = policy{[]owner{ownerGuest}, [...]int{401, ok, ok, ok, ok, ok, ok, ok}}
	anyAccount    = policy{[]owner{ownerDriver}, [...]int{401, 401, ok, ok, ok, ok, ok, ok}}
	anyDriver     = policy{[]owner{ownerDriver}, [...]int{401, 401, ok, 403, 403, 403, 403, 403}}
	anyCustomer   = policy{driverOrGuest, [...]int{401, ok, ok, 403, 403, 403, 403, 403}}
	anyUploader   = policy{[]owner{ownerDriver}, [...]int{401, ok, ok, ok, ok, ok, ok, 403}}
	anyShop       = policy{[]owner{ownerShop}, [...]int{401, 401, 403, ok, ok, ok, ok, 403}}
	anyCurator    = policy{[]owner{ownerCurator}, [...]int{401, 401, 403, 403, 403, 403, 403, ok}}
	requestOwner  = policy{driverOrGuest, [...]int{401, 404, 404, 403, 403, 403, 403, 403}}
	bookedOwner   = policy{[]owner{ownerDriver}, requestOwner.statuses}
	guestOwner    = policy{[]owner{ownerGuest}, [...]int{401, 404, 403, 403, 403, 403, 403, 403}}
	signedInOwner = policy{[]owner{ownerDriver}, [...]int{401, 401, 404, 403, 403, 403, 403, 403}}
	shopOwner     = policy{[]owner{ownerShop}, [...]int{401, 401, 403, 404, 404, 404, 404, 403}}
	threadParty   = policy{[]owner{ownerDriver, ownerGuest, ownerShop}, [...]int{401, 404, 404, 404, 404, 404, 404, 403}}
	// A repairer keeps the photos that were submitted to it.
	photoReader = policy{[]owner{ownerDriver, ownerGuest, ownerShop}, [...]int{404, 404, 404, 404, ok, 404, 404, 404}}
	// The profile names the owner's SIRET and photos, which no other shop can take.
	profileOwner = policy{[]owner{ownerShop}, [...]int{401, 401, 403, 422, 422, 422, 422, 403}}
)

// operationRow describes a request that succeeds for its owners once the case is at stage.
type operationRow struct {
	policy policy
	stage  stage
	query  string
	// newBody is nil for a request without a body.
	newBody func(*scenario) any
}

var (
	reasonBody   = useBody(api.ReasonInput{Reason: "Pièce introuvable."})
	templateBody = useBody(object{"ranges": []object{{"weekday": 1, "start": "08:00", "end": "10:00", "lengthMin": 60, "capacity": 2}}})
	articleBody  = useBody(object{"category": "sell", "language": "fr", "title": "Vendre", "bodyMarkdown": "Texte.", "published": false})
)

// rowsByOperation has a row for each operation of the contract.
var rowsByOperation = map[string]operationRow{
	"getHealth":      {public, stageQuoted, "", nil},
	"getReadiness":   {public, stageQuoted, "", nil},
	"getPostcode":    {public, stageQuoted, "", nil},
	"getRepairer":    {public, stageQuoted, "", nil},
	"listPromotions": {public, stageQuoted, "", nil},
	"listSlots":      {public, stageBooked, "", nil},
	"listReviews":    {public, stageQuoted, "", nil},
	"listArticles":   {public, stageQuoted, "language=fr", nil},
	"getWeather":     {public, stageQuoted, "postcode=" + testsupport.Postcode, nil},

	"signUp":               {public, stageQuoted, "", (*scenario).newSignUpInput},
	"signIn":               {public, stageQuoted, "", (*scenario).newSignInInput},
	"requestPasswordReset": {public, stageQuoted, "", (*scenario).newResetRequest},
	"confirmPasswordReset": {public, stageQuoted, "", (*scenario).newResetConfirmation},
	"signOut":              {anyAccount, stageQuoted, "", nil},
	"getUser":              {anyAccount, stageQuoted, "", nil},
	"updateUser":           {anyAccount, stageQuoted, "", useBody(object{"language": "en"})},
	"changePassword":       {anyAccount, stageQuoted, "", useBody(api.PasswordChange{CurrentPassword: testsupport.Password, NewPassword: newPassword})},
	"deleteAccount":        {anyAccount, stageBooked, "", useBody(api.AccountDeletion{Password: testsupport.Password})},
	"listVehicles":         {anyDriver, stageQuoted, "", nil},
	"saveVehicle":          {anyDriver, stageQuoted, "", useBody(api.VehicleInput{Plate: "EF-456-GH", Make: "Renault", Model: "Clio", Year: 2019})},
	"deleteVehicle":        {anyDriver, stageQuoted, "", nil},
	"attachRequests":       {anyDriver, stageQuoted, "", nil},
	"deleteDeviceRequests": {anyDevice, stageAwaiting, "", nil},
	"getBadges":            {anyCaller, stageAwaiting, "", nil},

	"uploadMedia":        {anyUploader, stageQuoted, "", useBody(photoUpload{})},
	"getMedia":           {photoReader, stageAwaiting, "", nil},
	"saveRequest":        {requestOwner, stageQuoted, "", (*scenario).newEditedRequest},
	"getRequest":         {requestOwner, stageQuoted, "", nil},
	"analyseRequest":     {requestOwner, stageQuoted, "", nil},
	"correctItem":        {requestOwner, stageQuoted, "", useBody(object{"damageType": "dent", "severity": 3})},
	"setRequestLocation": {requestOwner, stageQuoted, "", useBody(object{"postcode": "75011"})},
	"setRequestDetails":  {requestOwner, stageQuoted, "", useBody(object{"vehicleClass": "premium"})},
	"listQuotes":         {requestOwner, stageQuoted, "", nil},

	"submitRequest":        {requestOwner, stageQuoted, "", (*scenario).newSubmissionInput},
	"setNotificationEmail": {guestOwner, stageAwaiting, "", useBody(object{"email": "guest@example.test", "language": "fr"})},
	"withdrawSubmission":   {requestOwner, stageAwaiting, "", nil},
	"cancelRequest":        {bookedOwner, stageBooked, "", nil},
	"closeRequest":         {signedInOwner, stageSlotPassed, "", useBody(object{"outcome": "completed"})},
	"listCases":            {anyCustomer, stageAwaiting, "", nil},
	"getCase":              {requestOwner, stageAccepted, "", nil},
	"getCaseSummary":       {signedInOwner, stageCompleted, "language=fr", nil},
	"createBooking":        {signedInOwner, stageAccepted, "", (*scenario).newBookingInput},
	"rescheduleBooking":    {signedInOwner, stageBooked, "", useBody(api.RescheduleInput{SlotStart: slotStart.Add(time.Hour)})},
	"answerPriceChange":    {signedInOwner, stagePriceChangePending, "", useBody(object{"approved": true})},
	"createReview":         {signedInOwner, stageCompleted, "", useBody(object{"stars": 5})},

	"sendMessage":      {threadParty, stageAwaiting, "", (*scenario).newMessageInput},
	"listMessages":     {threadParty, stageAwaiting, "", nil},
	"markMessagesRead": {threadParty, stageAwaiting, "", (*scenario).newReadInput},

	"getShopCase":         {shopOwner, stageBooked, "", nil},
	"acceptSubmission":    {shopOwner, stageAwaiting, "", useBody(object{"repairDays": 2})},
	"declineSubmission":   {shopOwner, stageAwaiting, "", useBody(object{"reason": "no_capacity"})},
	"releaseBooking":      {shopOwner, stageBooked, "", reasonBody},
	"receiveVehicle":      {shopOwner, stageSlotPassed, "", nil},
	"recordNoShow":        {shopOwner, stageSlotPassed, "", nil},
	"createPriceChange":   {shopOwner, stageInRepair, "", (*scenario).newPriceChangeInput},
	"withdrawPriceChange": {shopOwner, stagePriceChangePending, "", nil},
	"finishRepair":        {shopOwner, stageInRepair, "", nil},
	"cancelRepair":        {shopOwner, stageInRepair, "", reasonBody},
	"listShopCases":       {anyShop, stageCompleted, "view=past", nil},
	"listThreads":         {anyShop, stageBooked, "", nil},

	"getShop":        {anyShop, stageQuoted, "", nil},
	"saveShop":       {profileOwner, stageQuoted, "", (*scenario).newShopInput},
	"previewPrices":  {anyShop, stageQuoted, "", useBody(testsupport.ReferenceRates)},
	"getCalendar":    {anyShop, stageBooked, "", nil},
	"saveTemplate":   {anyShop, stageBooked, "", templateBody},
	"addDayOff":      {anyShop, stageQuoted, "", nil},
	"removeDayOff":   {anyShop, stageQuoted, "", nil},
	"listShopSlots":  {anyShop, stageBooked, "", nil},
	"setSlotBlock":   {anyShop, stageQuoted, "", useBody(object{"blockedCount": 1})},
	"listShopOffers": {anyShop, stageQuoted, "", nil},
	"saveOffer":      {shopOwner, stageQuoted, "", (*scenario).newOfferInput},
	"endOffer":       {shopOwner, stageQuoted, "", nil},
	"getDashboard":   {anyShop, stageCompleted, "", nil},

	"listCuratedShops":    {anyCurator, stageQuoted, "status=approved", nil},
	"getCuratedShop":      {anyCurator, stageBooked, "", nil},
	"decideShop":          {anyCurator, stageAwaiting, "", useBody(object{"kind": "suspend", "note": "Assurance expirée."})},
	"setShopIdentity":     {anyCurator, stageQuoted, "", (*scenario).newIdentityInput},
	"listCuratedArticles": {anyCurator, stageQuoted, "", nil},
	"saveArticle":         {anyCurator, stageQuoted, "", articleBody},
	"deleteArticle":       {anyCurator, stageQuoted, "", nil},
}
