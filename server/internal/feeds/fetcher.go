package feeds

import (
	"context"
	"errors"
	"io"
	"net"
	"net/http"
	"net/netip"
	"strings"
	"syscall"
	"time"
)

// FetchTimeout covers a whole fetch: connections, redirects and the body.
const FetchTimeout = 20 * time.Second

const (
	maxFeedBytes           = 10 << 20
	maxResponseHeaderBytes = 64 << 10
	maxRedirectCount       = 5
	// userAgent starts as a browser's does, because Outlook has refused others.
	userAgent = "Mozilla/5.0 (compatible; Thirdrow/1.0; calendar subscription)"
)

// Fetcher is the only HTTP client that requests addresses given by users.
type Fetcher struct {
	client  *http.Client
	timeout time.Duration
}

// cacheValidators make a request conditional, unless both are empty.
type cacheValidators struct{ etag, lastModified string }

type download struct {
	isNotModified bool
	body          []byte
	validators    cacheValidators
}

// NewFetcher returns a Fetcher that connects only to public addresses and to allowedNetworks.
func NewFetcher(allowedNetworks []netip.Prefix, timeout time.Duration) *Fetcher {
	// Control sees the resolved address of each connection, so neither DNS nor a redirect can evade it.
	dialer := &net.Dialer{Control: func(_, address string, _ syscall.RawConn) error {
		addressAndPort, err := netip.ParseAddrPort(address)
		if err != nil || !isAddressAllowed(addressAndPort.Addr(), allowedNetworks) {
			return errPrivateAddress
		}
		return nil
	}}
	// The transport has no Proxy: the guard would see the proxy's address in place of the feed's.
	transport := &http.Transport{
		DialContext:            dialer.DialContext,
		DisableKeepAlives:      true,
		TLSHandshakeTimeout:    timeout,
		MaxResponseHeaderBytes: maxResponseHeaderBytes,
	}
	return &Fetcher{client: &http.Client{Transport: transport, CheckRedirect: checkRedirect}, timeout: timeout}
}

func checkRedirect(request *http.Request, earlierRequests []*http.Request) error {
	if len(earlierRequests) > maxRedirectCount {
		return errTooManyRedirects
	}
	request.Header.Del("Referer") // It would give the feed's URL to the next host.
	return nil
}

// fetchFeed returns only the errors of failures.go. Those of net/http quote the URL.
func (f *Fetcher) fetchFeed(ctx context.Context, feedURL string, validators cacheValidators) (download, error) {
	ctx, cancel := context.WithTimeout(ctx, f.timeout)
	defer cancel()
	response, err := f.openFeed(ctx, feedURL, validators)
	if err != nil {
		return download{}, explainNetworkError(err)
	}
	defer response.Body.Close()

	if response.StatusCode == http.StatusNotModified && validators != (cacheValidators{}) {
		return download{isNotModified: true}, nil
	}
	if response.StatusCode != http.StatusOK {
		return download{}, explainStatus(response.StatusCode)
	}
	return readDownload(response)
}

// openFeed requests a webcal link over HTTPS, and over HTTP only if the host serves no HTTPS.
func (f *Fetcher) openFeed(ctx context.Context, feedURL string, validators cacheValidators) (*http.Response, error) {
	address, isWebcal := strings.CutPrefix(feedURL, "webcal://")
	if !isWebcal {
		return f.sendRequest(ctx, feedURL, validators)
	}
	response, err := f.sendRequest(ctx, "https://"+address, validators)
	if errors.Is(err, syscall.ECONNREFUSED) || errors.Is(err, http.ErrSchemeMismatch) {
		return f.sendRequest(ctx, "http://"+address, validators)
	}
	return response, err
}

func (f *Fetcher) sendRequest(ctx context.Context, feedURL string, validators cacheValidators) (*http.Response, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, feedURL, nil)
	if err != nil {
		return nil, err
	}
	request.Header.Set("User-Agent", userAgent)
	request.Header.Set("Accept", "text/calendar, application/calendar+xml, */*;q=0.5")
	if validators.etag != "" {
		request.Header.Set("If-None-Match", validators.etag)
	}
	if validators.lastModified != "" {
		request.Header.Set("If-Modified-Since", validators.lastModified)
	}
	return f.client.Do(request)
}

// readDownload counts bytes after the transport has decompressed them.
func readDownload(response *http.Response) (download, error) {
	body, err := io.ReadAll(io.LimitReader(response.Body, maxFeedBytes+1))
	if err != nil {
		return download{}, explainNetworkError(err)
	}
	if len(body) > maxFeedBytes {
		return download{}, errFeedTooLarge
	}
	return download{body: body, validators: cacheValidators{
		etag:         strings.ToValidUTF8(response.Header.Get("ETag"), ""),
		lastModified: strings.ToValidUTF8(response.Header.Get("Last-Modified"), ""),
	}}, nil
}
