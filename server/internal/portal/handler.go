package portal

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/httpserver"
	"thirdrow/server/internal/pages"
)

// Handler implements the contract's portal pages.
type Handler struct {
	Service   *Service
	PublicURL string
}

// RegisterRoutes adds the routes to the group of pages.
func (h Handler) RegisterRoutes(pageGroup *gin.RouterGroup) {
	group := pageGroup.Group("/portal/:token")
	group.GET("", pages.WrapHandler(h.getPage))
	group.GET("/calendar.ics", pages.WrapHandler(h.getCalendar))
	group.POST("/claim", pages.WrapHandler(h.claimSlot))
	group.POST("/release", pages.WrapHandler(h.releaseClaim))
	// A refusal is shown at its form's address, which a guest can reopen or pass on.
	redirectToPage := func(c *gin.Context) { c.Redirect(http.StatusSeeOther, getPagePath(c)) }
	group.GET("/claim", redirectToPage)
	group.GET("/release", redirectToPage)
}

func (h Handler) getPage(c *gin.Context) error {
	viewer := h.identifyGuest(c)
	sheet, err := h.Service.loadSheet(c.Request.Context(), c.Param("token"), viewer.deviceKeyHash)
	if err != nil {
		return err
	}
	changedSlotID := parseID(c.Query("slot"))
	page := buildSheetPage(sheet, getPagePath(c), viewer.name, changedSlotID)
	page.Confirmation = formatConfirmation(sheet, changedSlotID, c.Query("released") != "")
	sheetTemplate.Render(c, http.StatusOK, page)
	return nil
}

func (h Handler) getCalendar(c *gin.Context) error {
	sheet, err := h.Service.loadSheet(c.Request.Context(), c.Param("token"), h.identifyGuest(c).deviceKeyHash)
	if err != nil {
		return err
	}
	entries := listCalendarEntries(sheet, h.PublicURL+getPagePath(c))
	if len(entries) == 0 {
		return errNoClaims
	}
	pages.RenderCalendar(c, h.Service.Now(), entries)
	return nil
}

func (h Handler) claimSlot(c *gin.Context) error {
	claimant := h.identifyGuest(c)
	claimant.name = normalizeName(c.PostForm("guestName"))
	if validateName(claimant.name) == nil {
		h.saveGuest(c, claimant)
	}
	slotID := parseID(c.PostForm("slotId"))
	if err := h.Service.claimSlot(c.Request.Context(), c.Param("token"), slotID, claimant); err != nil {
		return h.renderRefusal(c, claimant, slotID, err)
	}
	c.Redirect(http.StatusSeeOther, getPagePath(c)+"?slot="+slotID.String()+"#slot")
	return nil
}

// releaseClaim takes the slot to return to from the query, because a released claim no longer names it.
func (h Handler) releaseClaim(c *gin.Context) error {
	claimant := h.identifyGuest(c)
	slotID := parseID(c.Query("slot"))
	if err := h.Service.releaseClaim(c.Request.Context(), c.Param("token"), parseID(c.PostForm("claimId")), claimant); err != nil {
		return h.renderRefusal(c, claimant, slotID, err)
	}
	c.Redirect(http.StatusSeeOther, getPagePath(c)+"?released=1&slot="+slotID.String()+"#slot")
	return nil
}

// renderRefusal shows the current sheet with the reason for cause, and keeps the typed name.
func (h Handler) renderRefusal(c *gin.Context, claimant guest, slotID uuid.UUID, cause error) error {
	refusal, isRefusal := errors.AsType[*apperror.Error](cause)
	if !isRefusal {
		return cause
	}
	sheet, err := h.Service.loadSheet(c.Request.Context(), c.Param("token"), claimant.deviceKeyHash)
	if err != nil {
		return err
	}
	status, _ := httpserver.DescribeError(cause)
	sheetTemplate.Render(c, status, buildRefusalPage(sheet, getPagePath(c), claimant.name, slotID, refusal))
	return nil
}

func getPagePath(c *gin.Context) string {
	return "/portal/" + c.Param("token")
}

// parseID returns uuid.Nil, which names no row, for malformed text.
func parseID(text string) uuid.UUID {
	id, err := uuid.Parse(text)
	if err != nil {
		return uuid.Nil
	}
	return id
}
