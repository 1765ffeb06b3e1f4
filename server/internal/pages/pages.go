// Package pages holds what the pages for people without an account share: the layout and its assets,
// security, message pages and calendar files. No page uses JavaScript.
package pages

import (
	"bytes"
	_ "embed"
	"html/template"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
)

// typicalPageBytes fits a season's sheet, so that its buffer is allocated once.
const typicalPageBytes = 8 << 10

//go:embed layout.html
var layoutHTML string

// Layout is the data of the frame around a page. Each page's data embeds it.
type Layout struct {
	Eyebrow, Title string
	// Confirmation and Refusal answer a form. They stay in view wherever the page is scrolled.
	Confirmation, Refusal string
}

// Template is a page's content inside the layout.
type Template struct{ parsed *template.Template }

// MustParse returns the page with contentHTML. The asset paths are filled in here, not per request.
func MustParse(contentHTML string) Template {
	assetPaths := strings.NewReplacer("ICON_PATH", iconPath, "STYLESHEET_PATH", stylesheetPath)
	layout := template.Must(template.New("layout").Parse(assetPaths.Replace(layoutHTML)))
	template.Must(layout.New("content").Parse(contentHTML))
	return Template{parsed: layout}
}

// Render responds with the whole page in one write, which also compresses faster than many.
func (t Template) Render(c *gin.Context, status int, data any) {
	page := bytes.NewBuffer(make([]byte, 0, typicalPageBytes))
	if err := t.parsed.Execute(page, data); err != nil {
		_ = c.AbortWithError(http.StatusInternalServerError, err)
		return
	}
	c.Data(status, "text/html; charset=utf-8", page.Bytes())
}
