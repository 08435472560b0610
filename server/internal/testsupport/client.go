package testsupport

import (
	"bytes"
	"cmp"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
)

// Client calls a Server with fixed headers. It fails the test on a response that breaks the contract.
type Client struct {
	Header http.Header
	// User is the account of a signed-in client.
	User api.User

	server *Server
	// baseURL replaces the address of server when it is not empty.
	baseURL string
}

// NewAnonymousClient returns a client without credentials.
func (s *Server) NewAnonymousClient() *Client {
	return &Client{Header: http.Header{}, server: s}
}

// NewGuest returns a client with a new device id.
func (s *Server) NewGuest() *Client {
	client := s.NewAnonymousClient()
	client.Header.Set("X-Device-Id", uuid.NewString())
	return client
}

// WithBaseURL returns a copy of c that calls another replica.
func (c *Client) WithBaseURL(baseURL string) *Client {
	client := *c
	client.baseURL = baseURL
	return &client
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.server.tb.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends body as JSON.
func (c *Client) Post(path string, body any) *Response {
	c.server.tb.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends body as JSON.
func (c *Client) Put(path string, body any) *Response {
	c.server.tb.Helper()
	return c.SendJSON(http.MethodPut, path, body)
}

// SendJSON sends body as JSON, or no body when it is nil.
func (c *Client) SendJSON(method, path string, body any) *Response {
	c.server.tb.Helper()
	if body == nil {
		return c.Send(method, path, "", nil)
	}
	content, err := json.Marshal(body)
	require.NoError(c.server.tb, err)
	return c.Send(method, path, "application/json", content)
}

// FormPart is a field of a multipart form. A part with a FileName is a file.
type FormPart struct {
	Name     string
	FileName string
	Content  []byte
}

// PostForm sends parts, in order, as a multipart form.
func (c *Client) PostForm(path string, parts ...FormPart) *Response {
	c.server.tb.Helper()
	contentType, content := EncodeForm(c.server.tb, parts...)
	return c.Send(http.MethodPost, path, contentType, content)
}

// EncodeForm returns parts, in order, as a multipart body.
func EncodeForm(tb testing.TB, parts ...FormPart) (contentType string, content []byte) {
	tb.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for _, part := range parts {
		if part.FileName == "" {
			require.NoError(tb, form.WriteField(part.Name, string(part.Content)))
			continue
		}
		writer, err := form.CreateFormFile(part.Name, part.FileName)
		require.NoError(tb, err)
		_, err = writer.Write(part.Content)
		require.NoError(tb, err)
	}
	require.NoError(tb, form.Close())
	return form.FormDataContentType(), body.Bytes()
}

// Send sends content unchanged.
func (c *Client) Send(method, path, contentType string, content []byte) *Response {
	c.server.tb.Helper()
	response, err := c.TrySend(method, path, contentType, content)
	require.NoError(c.server.tb, err)
	return response
}

// TrySend is Send that returns a network error.
func (c *Client) TrySend(method, path, contentType string, content []byte) (*Response, error) {
	tb := c.server.tb
	tb.Helper()
	request, err := http.NewRequestWithContext(tb.Context(), method, cmp.Or(c.baseURL, c.server.httpServer.URL)+path, bytes.NewReader(content))
	require.NoError(tb, err)
	request.Header = c.Header.Clone()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	received, err := c.server.httpServer.Client().Do(request)
	if err != nil {
		return nil, err
	}
	defer received.Body.Close()
	body, err := io.ReadAll(received.Body)
	if err != nil {
		return nil, err
	}

	response := &Response{Status: received.StatusCode, Header: received.Header, Body: body, tb: tb}
	response.requireContract(request)
	return response, nil
}

// SendConcurrently calls send from count goroutines at once, and returns the responses by index.
func SendConcurrently(count int, send func(index int) *Response) []*Response {
	responses := make([]*Response, count)
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()
	return responses
}
