package mail

import ics "github.com/arran4/golang-ical"

// field is a labelled fact.
type field int

const (
	fieldNone field = iota
	fieldReference
	fieldShop
	fieldShopAddress
	fieldShopPhone
	fieldCustomer
	fieldCustomerPhone
	fieldCustomerEmail
	fieldVehicle
	fieldPlate
	fieldCity
	fieldEstimate
	// fieldFormerEstimate is shown only when the repairer changed the price.
	fieldFormerEstimate
	fieldAgreedPrice
	fieldExtraAmount
	fieldPriceIfApproved
	fieldResponseDeadline
	fieldDeclineReason
	fieldSlot
	fieldCancelledSlot
	fieldReadyDate
	fieldResetCode
)

// tone holds the colours of the highlighted fact.
type tone struct {
	Text       string
	Background string
}

var (
	tonePrimary = tone{Text: "#155E75", Background: "#D7F5FA"}
	toneSuccess = tone{Text: "#065F46", Background: "#D9F2E5"}
	toneWarning = tone{Text: "#92510A", Background: "#FDF0DC"}
	toneDanger  = tone{Text: "#B91C1C", Background: "#FEE2E2"}
)

// layout is what an email shows in every language. A field without a value is left out.
type layout struct {
	highlight       field
	tone            tone
	driverDetails   []field
	repairerDetails []field
	calendarMethod  ics.Method
}

var (
	shopDetails     = []field{fieldShop, fieldReference}
	requestDetails  = []field{fieldResponseDeadline, fieldCity, fieldReference}
	visitDetails    = []field{fieldShop, fieldShopAddress, fieldShopPhone, fieldVehicle, fieldPlate, fieldAgreedPrice, fieldReadyDate, fieldReference}
	customerDetails = []field{fieldCustomer, fieldCustomerPhone, fieldCustomerEmail, fieldVehicle, fieldPlate, fieldAgreedPrice, fieldReadyDate, fieldReference}
	answerDetails   = []field{fieldAgreedPrice, fieldCustomer, fieldCustomerPhone, fieldVehicle, fieldPlate, fieldReference}
	referenceOnly   = []field{fieldReference}
)

var layoutsByKind = map[Kind]layout{
	KindNewRequest:           {fieldEstimate, tonePrimary, nil, requestDetails, ""},
	KindReminder:             {fieldResponseDeadline, toneWarning, nil, []field{fieldEstimate, fieldCity, fieldReference}, ""},
	KindAccepted:             {fieldAgreedPrice, toneSuccess, []field{fieldFormerEstimate, fieldShop, fieldShopAddress, fieldReference}, nil, ""},
	KindDeclined:             {fieldNone, tonePrimary, []field{fieldDeclineReason, fieldShop, fieldReference}, nil, ""},
	KindTimedOut:             {fieldNone, tonePrimary, shopDetails, nil, ""},
	KindGuestUpdate:          {fieldReference, tonePrimary, nil, nil, ""},
	KindBooked:               {fieldSlot, toneSuccess, visitDetails, nil, ics.MethodPublish},
	KindNewCustomer:          {fieldSlot, toneSuccess, nil, customerDetails, ics.MethodPublish},
	KindRescheduled:          {fieldSlot, tonePrimary, visitDetails, customerDetails, ics.MethodPublish},
	KindReleased:             {fieldCancelledSlot, toneWarning, shopDetails, nil, ics.MethodCancel},
	KindAppointmentCancelled: {fieldCancelledSlot, toneDanger, shopDetails, referenceOnly, ics.MethodCancel},
	KindCaseCancelled:        {fieldNone, tonePrimary, shopDetails, referenceOnly, ""},
	KindNoShow:               {fieldCancelledSlot, toneDanger, []field{fieldShop, fieldShopPhone, fieldReference}, nil, ""},
	KindPriceChangeRequested: {fieldExtraAmount, toneWarning, []field{fieldPriceIfApproved, fieldShop, fieldShopPhone, fieldReference}, nil, ""},
	KindPriceChangeApproved:  {fieldExtraAmount, toneSuccess, nil, answerDetails, ""},
	KindPriceChangeRefused:   {fieldExtraAmount, toneDanger, nil, answerDetails, ""},
	KindPriceChangeWithdrawn: {fieldAgreedPrice, tonePrimary, []field{fieldShop, fieldShopPhone, fieldReference}, nil, ""},
	KindVehicleReady:         {fieldAgreedPrice, toneSuccess, []field{fieldShop, fieldShopAddress, fieldShopPhone, fieldReference}, nil, ""},
	KindPasswordReset:        {fieldResetCode, tonePrimary, nil, nil, ""},
	KindShopApproved:         {fieldNone, tonePrimary, nil, nil, ""},
	KindShopRejected:         {fieldNone, tonePrimary, nil, nil, ""},
	KindShopSuspended:        {fieldNone, tonePrimary, nil, nil, ""},
	KindShopReinstated:       {fieldNone, tonePrimary, nil, nil, ""},
}
