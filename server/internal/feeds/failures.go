package feeds

import (
	"context"
	"crypto/tls"
	"errors"
	"io"
	"net"
	"net/http"

	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/ical"
)

// Each message names a cause and a remedy. It becomes a link's lastError, or answers an upload.
var (
	errPrivateAddress = newFailure("This link points to a private network that we can’t reach. Ask the team for its public calendar link.")
	errUnknownHost    = newFailure("We couldn’t find this link’s website. Check the link for a typo, then add it again.")
	errUnreachable    = newFailure("We couldn’t connect to the schedule’s website. We’ll keep trying, or you can tap Refresh.")
	errTimeout        = newFailure("The schedule’s website took too long to answer. We’ll keep trying, or you can tap Refresh.")
	errBadCertificate = newFailure("The schedule’s website has a security certificate that we can’t trust. " +
		"Tell the team, or ask for another link.")
	errTooManyRedirects = newFailure("This link keeps forwarding to other pages. Copy the calendar link from the team’s app again.")
	errAccessDenied     = newFailure("This calendar is private or needs a sign-in. " +
		"In the team’s app, look for “Subscribe” or “Sync calendar” and add that link.")
	errLinkNotFound = newFailure("There’s no calendar at this link. " +
		"It may have expired or not be public. Copy a new link from the team’s app.")
	errSiteFailure = newFailure("The schedule’s website is having trouble. We’ll keep trying, or you can tap Refresh.")
	errWebPage     = newFailure("This link opens a web page or a sign-in page, not a calendar. " +
		"In the team’s app, look for “Subscribe” or “Sync calendar” and add that link.")
	errLinkNotCalendar = newFailure("This link isn’t a calendar. Look for one that starts with webcal:// or ends in .ics.")
	errEmptyResponse   = newFailure("The schedule’s website sent nothing back. We’ll keep trying, or you can tap Refresh.")
	errPartialDownload = newFailure("Only part of the schedule arrived, so we changed nothing. We’ll keep trying, or you can tap Refresh.")
	errFileNotCalendar = newFailure("That file isn’t a calendar. Choose one whose name ends in .ics.")
	errPartialFile     = newFailure("That file is cut off before its end. Download it again, then upload the new copy.")
	errNoEvents        = newFailure("This schedule has no events that we can read, so we kept the ones you have. " +
		"Check with the team that it’s still the right one.")

	errFeedTooLarge = apperror.New(apperror.TooLarge, "feed_too_large",
		"This calendar is too big: the limit is 10 MB and 10,000 events. Use the one for your team or class alone.")
)

func newFailure(message string) *apperror.Error {
	return apperror.New(apperror.Invalid, "invalid_feed", message)
}

func explainNetworkError(err error) error {
	if failure, isFailure := errors.AsType[*apperror.Error](err); isFailure {
		return failure
	}
	dnsError, isDNSError := errors.AsType[*net.DNSError](err)
	_, isCertificateError := errors.AsType[*tls.CertificateVerificationError](err)
	switch {
	case isDNSError && dnsError.IsNotFound:
		return errUnknownHost
	case isCertificateError:
		return errBadCertificate
	case errors.Is(err, context.DeadlineExceeded):
		return errTimeout
	case errors.Is(err, io.ErrUnexpectedEOF):
		return errPartialDownload
	default:
		return errUnreachable
	}
}

func explainStatus(status int) error {
	switch status {
	case http.StatusUnauthorized, http.StatusForbidden:
		return errAccessDenied
	case http.StatusBadRequest, http.StatusNotFound, http.StatusGone:
		return errLinkNotFound
	default:
		return errSiteFailure
	}
}

func explainLinkParseError(err error) error {
	switch {
	case errors.Is(err, ical.ErrEmptyBody):
		return errEmptyResponse
	case errors.Is(err, ical.ErrHTMLPage):
		return errWebPage
	case errors.Is(err, ical.ErrTruncated):
		return errPartialDownload
	case isOverParserLimit(err):
		return errFeedTooLarge
	default:
		return errLinkNotCalendar
	}
}

func explainFileParseError(err error) error {
	switch {
	case errors.Is(err, ical.ErrTruncated):
		return errPartialFile
	case isOverParserLimit(err):
		return errFeedTooLarge
	default:
		return errFileNotCalendar
	}
}

func isOverParserLimit(err error) bool {
	return errors.Is(err, ical.ErrTooLarge) || errors.Is(err, ical.ErrTooManyOccurrences) || errors.Is(err, ical.ErrDeadlineExceeded)
}
