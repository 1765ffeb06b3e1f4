package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// JSON is a request body.
type JSON = map[string]any

// Client sends requests as one user, or as nobody. Each request has a new Idempotency-Key.
type Client struct {
	Server *Server
	UserID uuid.UUID
	Email  string
	Token  string
	header http.Header
}

// NewClient returns a client that is not signed in.
func (s *Server) NewClient() *Client {
	return &Client{Server: s, header: http.Header{}}
}

// WithHeader returns a copy of the client that sets a header on every request.
func (c *Client) WithHeader(name, value string) *Client {
	clone := *c
	clone.header = c.header.Clone()
	clone.header.Set(name, value)
	return &clone
}

// Get, Post, Put, Patch and Delete call SendJSON with their method.
func (c *Client) Get(path string) Response            { return c.SendJSON(http.MethodGet, path, nil) }
func (c *Client) Post(path string, body any) Response { return c.SendJSON(http.MethodPost, path, body) }
func (c *Client) Put(path string, body any) Response  { return c.SendJSON(http.MethodPut, path, body) }
func (c *Client) Patch(path string, body any) Response {
	return c.SendJSON(http.MethodPatch, path, body)
}
func (c *Client) Delete(path string) Response { return c.SendJSON(http.MethodDelete, path, nil) }

// SendJSON encodes body, unless it is nil.
func (c *Client) SendJSON(method, path string, body any) Response {
	var encodedBody bytes.Buffer
	if body != nil {
		require.NoError(c.Server.T, json.NewEncoder(&encodedBody).Encode(body))
	}
	return c.SendBody(method, path, "application/json", &encodedBody)
}

// SendBody sends body as it is.
func (c *Client) SendBody(method, path, contentType string, body io.Reader) Response {
	t := c.Server.T
	request, err := http.NewRequestWithContext(t.Context(), method, c.Server.URL+path, body)
	require.NoError(t, err)
	request.Header.Set("Content-Type", contentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
		request.Header.Set("Idempotency-Key", uuid.NewString())
	}
	maps.Copy(request.Header, c.header)
	return fetchResponse(t, &http.Client{Transport: c.Server.transport}, request)
}

func fetchResponse(t testing.TB, httpClient *http.Client, request *http.Request) Response {
	response, err := httpClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: string(responseBody), t: t}
}
