package portal

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/gin-gonic/gin"

	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/linktoken"
	"thirdrow/server/internal/wording"
)

const (
	deviceKeyCookie = "guestDeviceKey"
	nameCookie      = "guestName"
	cookieLifetime  = 365 * 24 * time.Hour
	maxNameLength   = 40
)

var (
	errNameMissing = apperror.NewInvalidInput("Type your name, then tap Claim.")
	errNameTooLong = apperror.NewInvalidInput("Your name can have at most 40 characters.")
)

// guest is one browser. Only deviceKeyHash is stored, so a copy of the database cannot release claims.
type guest struct {
	name          string
	deviceKey     string
	deviceKeyHash []byte
}

// identifyGuest reads the cookies, and gives a browser that has no device key a new one.
func (h Handler) identifyGuest(c *gin.Context) guest {
	deviceKey, _ := c.Cookie(deviceKeyCookie)
	if !linktoken.IsValid(deviceKey) {
		deviceKey = linktoken.Generate()
		h.setCookie(c, deviceKeyCookie, deviceKey)
	}
	name, _ := c.Cookie(nameCookie)
	hash := sha256.Sum256([]byte(deviceKey))
	return guest{name: normalizeName(name), deviceKey: deviceKey, deviceKeyHash: hash[:]}
}

// saveGuest also renews the device key's cookie, so that it outlasts the claim just made.
func (h Handler) saveGuest(c *gin.Context, claimant guest) {
	h.setCookie(c, deviceKeyCookie, claimant.deviceKey)
	h.setCookie(c, nameCookie, claimant.name)
}

func (h Handler) setCookie(c *gin.Context, name, value string) {
	isSecure := strings.HasPrefix(h.PublicURL, "https:")
	c.SetSameSite(http.SameSiteLaxMode)
	c.SetCookie(name, value, int(cookieLifetime.Seconds()), "/portal", "", isSecure, true)
}

// normalizeName joins the words of text with single spaces, and drops what PostgreSQL cannot store.
func normalizeName(text string) string {
	return wording.CollapseWhitespace(strings.ToValidUTF8(text, ""))
}

func validateName(name string) error {
	isVisible := func(character rune) bool { return !unicode.In(character, unicode.Cf, unicode.Zs) }
	if !strings.ContainsFunc(name, isVisible) {
		return errNameMissing
	}
	if length := utf8.RuneCountInString(name); length > maxNameLength {
		return fmt.Errorf("guestName length=%d: %w", length, errNameTooLong)
	}
	return nil
}
