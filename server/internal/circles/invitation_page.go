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

type invitationPage struct {
	pages.Layout
	InviteCode string
}

// RegisterInvitationPage adds the page behind an invitation's link. It reads no database, so it
// cannot be used to guess codes.
func RegisterInvitationPage(pageGroup *gin.RouterGroup) {
	pageGroup.GET("/join/:code", pages.WrapHandler(func(c *gin.Context) error {
		codes := findInviteCodes(c.Param("code"))
		if len(codes) == 0 {
			return pages.ErrUnknownLink
		}
		invitationTemplate.Render(c, http.StatusOK, invitationPage{pages.Layout{Eyebrow: "Thirdrow", Title: "You’re invited"}, codes[0]})
		return nil
	}))
}
