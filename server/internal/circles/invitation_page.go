package circles

import (
	_ "embed"
	"net/http"

	"github.com/gin-gonic/gin"

	"thirdrow/server/internal/pages"
)

//go:embed invitation.html
var invitationHTML string

var invitationTemplate = pages.MustParse(invitationHTML)

// StoreLinks holds the app's store pages. An empty URL gets no button.
type StoreLinks struct{ AppStoreURL, PlayStoreURL string }

type invitationPage struct {
	pages.Layout
	StoreLinks
	InviteCode string
}

// RegisterInvitationPage adds the page behind an invitation's link. It reads no database, so it
// cannot be used to guess codes.
func RegisterInvitationPage(pageGroup *gin.RouterGroup, storeLinks StoreLinks) {
	pageGroup.GET("/join/:code", pages.WrapHandler(func(c *gin.Context) error {
		codes := findInviteCodes(c.Param("code"))
		if len(codes) == 0 {
			return pages.ErrUnknownLink
		}
		layout := pages.Layout{Eyebrow: "Thirdrow", Title: "You’re invited"}
		invitationTemplate.Render(c, http.StatusOK, invitationPage{layout, storeLinks, codes[0]})
		return nil
	}))
}
