package testserver

import (
	"html"
	"net/http"
	"net/http/cookiejar"
	"net/url"
	"regexp"
	"strings"

	"github.com/stretchr/testify/require"
)

var (
	inlineTagPattern = regexp.MustCompile(`</?(b|bdi)>`)
	tagPattern       = regexp.MustCompile(`<[^>]*>`)
)

// Browser keeps cookies and follows redirects.
type Browser struct {
	server     *Server
	httpClient http.Client
}

// NewBrowser returns a browser without cookies.
func (s *Server) NewBrowser() *Browser {
	jar, err := cookiejar.New(nil)
	require.NoError(s.T, err)
	return &Browser{server: s, httpClient: http.Client{Transport: s.transport, Jar: jar}}
}

// OpenPage gets path.
func (b *Browser) OpenPage(path string) Response {
	return b.sendRequest(http.MethodGet, path, nil)
}

// SubmitForm posts fields to path.
func (b *Browser) SubmitForm(path string, fields url.Values) Response {
	return b.sendRequest(http.MethodPost, path, fields)
}

func (b *Browser) sendRequest(method, path string, fields url.Values) Response {
	t := b.server.T
	request, err := http.NewRequestWithContext(t.Context(), method, b.server.URL+path, strings.NewReader(fields.Encode()))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	return fetchResponse(t, &b.httpClient, request)
}

// GetText returns the text of a page, without markup and with single spaces.
func (r Response) GetText() string {
	text := tagPattern.ReplaceAllString(inlineTagPattern.ReplaceAllString(r.Body, ""), " ")
	return strings.Join(strings.Fields(html.UnescapeString(text)), " ")
}

// RequirePage fails the test unless the response is a page that has the status and shows the text.
func (r Response) RequirePage(expectedStatus int, expectedText string) {
	r.t.Helper()
	require.Contains(r.t, r.GetText(), expectedText)
	require.Equal(r.t, expectedStatus, r.Status)
	require.Equal(r.t, "text/html; charset=utf-8", r.Header.Get("Content-Type"))
}

// ListCalendarLines returns the unfolded lines of an iCalendar body.
func (r Response) ListCalendarLines() []string {
	return strings.Split(strings.ReplaceAll(r.Body, "\r\n ", ""), "\r\n")
}
