package testsupport

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/database/dbgen"
)

// FormatRequestPath returns the path of a request, followed by suffix.
func FormatRequestPath(requestID uuid.UUID, suffix string) string {
	return "/requests/" + requestID.String() + suffix
}

// UploadFile sends content as a damage photo named photo.jpg.
func (c *Client) UploadFile(content []byte) *Response {
	c.server.tb.Helper()
	return c.uploadFile(api.MediaPurposeDamage, content)
}

// UploadMessagePhoto uploads a small photo for a message, a price change or a finished repair.
func (c *Client) UploadMessagePhoto() api.Photo {
	c.server.tb.Helper()
	return Decode[api.Photo](c.uploadFile(api.MediaPurposeMessage, EncodeJPEG(c.server.tb, GenerateImage(64, 48))), http.StatusCreated)
}

func (c *Client) uploadFile(purpose api.MediaPurpose, content []byte) *Response {
	c.server.tb.Helper()
	return c.PostForm("/media",
		FormPart{Name: "purpose", Content: []byte(purpose)},
		FormPart{Name: "file", FileName: "photo.jpg", Content: content})
}

// UploadPhoto uploads a small damage photo.
func (c *Client) UploadPhoto() api.Photo {
	c.server.tb.Helper()
	return Decode[api.Photo](c.UploadFile(EncodeJPEG(c.server.tb, GenerateImage(64, 48))), http.StatusCreated)
}

// NewItemInput uploads a photo, and returns an item in zone that shows it.
func (c *Client) NewItemInput(zone api.Zone) api.DamageItemInput {
	c.server.tb.Helper()
	return api.DamageItemInput{ID: uuid.New(), Zone: zone, PhotoKeys: []uuid.UUID{c.UploadPhoto().Key}}
}

// NewRequestInput returns version 1 of an impact request. Without items, it has one on the rear bumper.
func (c *Client) NewRequestInput(items ...api.DamageItemInput) api.RequestInput {
	c.server.tb.Helper()
	if len(items) == 0 {
		items = append(items, c.NewItemInput(api.ZoneRearBumper))
	}
	return api.RequestInput{ID: uuid.New(), Version: 1, Reason: api.ReasonImpact, Items: items}
}

// SaveRequest saves input.
func (c *Client) SaveRequest(input api.RequestInput) api.RepairRequest {
	c.server.tb.Helper()
	return Decode[api.RepairRequest](c.Post("/requests", input), http.StatusOK)
}

// GetRequest reads a request.
func (c *Client) GetRequest(requestID uuid.UUID) api.RepairRequest {
	c.server.tb.Helper()
	return Decode[api.RepairRequest](c.Get(FormatRequestPath(requestID, "")), http.StatusOK)
}

// AnalyseRequest analyses a request.
func (c *Client) AnalyseRequest(requestID uuid.UUID) api.RepairRequest {
	c.server.tb.Helper()
	return Decode[api.RepairRequest](c.Post(FormatRequestPath(requestID, "/analyse"), nil), http.StatusOK)
}

// CorrectItem corrects an item.
func (c *Client) CorrectItem(requestID, itemID uuid.UUID, damageType api.DamageType, severity int) api.RepairRequest {
	c.server.tb.Helper()
	path := FormatRequestPath(requestID, fmt.Sprintf("/items/%s/correction", itemID))
	return Decode[api.RepairRequest](c.Put(path, api.Damage{DamageType: damageType, Severity: severity}), http.StatusOK)
}

// CreateAnalysedRequest saves and analyses input, and locates it at Postcode, ready for ListQuotes.
// The default request costs 371 euros at the default repairer.
func (c *Client) CreateAnalysedRequest(input api.RequestInput) api.RepairRequest {
	c.server.tb.Helper()
	c.SaveRequest(input)
	c.AnalyseRequest(input.ID)
	response := c.Put(FormatRequestPath(input.ID, "/location"), api.LocationInput{Postcode: new(Postcode)})
	return Decode[api.RepairRequest](response, http.StatusOK)
}

// ListQuotes lists the quotes of a request. query is a URL query without its question mark.
func (c *Client) ListQuotes(requestID uuid.UUID, query string) api.QuoteList {
	c.server.tb.Helper()
	return Decode[api.QuoteList](c.Get(FormatRequestPath(requestID, "/quotes?"+query)), http.StatusOK)
}

// ListTransitions returns the case events of a request, each in the form "quoted by server".
func (s *Server) ListTransitions(requestID uuid.UUID) []string {
	s.tb.Helper()
	events, err := s.DB.ListCaseEvents(s.tb.Context(), requestID)
	require.NoError(s.tb, err)
	return lo.Map(events, func(event dbgen.CaseEvent, _ int) string { return event.ToStatus + " by " + event.Actor })
}
