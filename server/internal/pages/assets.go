package pages

import (
	"crypto/sha256"
	"embed"
	"fmt"
	"net/http"
	"path"
	"regexp"

	"github.com/gin-gonic/gin"
)

// The artwork is a copy of the app's. The fonts are subsets of Poppins, licensed under OFL.txt.
//
//go:embed assets styles
var embeddedFiles embed.FS

var (
	// stylesheetNames is in cascade order.
	stylesheetNames = []string{"layout.css", "controls.css", "content.css"}
	cssURLPattern   = regexp.MustCompile(`url\((.+?)\)`)

	contentTypesByExtension = map[string]string{".css": "text/css; charset=utf-8", ".svg": "image/svg+xml", ".woff2": "font/woff2"}

	assets         = assetSet{}
	iconPath       = assets.addAsset("icon.svg", mustReadFile("assets/icon.svg"))
	stylesheetPath = assets.addStylesheet()
)

// assetSet maps URL paths to contents. A path holds the hash of its content, so it can be cached without expiry.
type assetSet map[string][]byte

// addAsset returns the asset's URL path.
func (set assetSet) addAsset(name string, content []byte) string {
	urlPath := fmt.Sprintf("/assets/%.4x-%s", sha256.Sum256(content), name)
	set[urlPath] = content
	return urlPath
}

// addStylesheet joins the stylesheets into one asset, and adds each file that they name.
func (set assetSet) addStylesheet() string {
	var css []byte
	for _, name := range stylesheetNames {
		css = append(css, mustReadFile("styles/"+name)...)
	}
	return set.addAsset("pages.css", cssURLPattern.ReplaceAllFunc(css, func(reference []byte) []byte {
		name := string(cssURLPattern.FindSubmatch(reference)[1])
		return fmt.Appendf(nil, "url(%s)", set.addAsset(name, mustReadFile("assets/"+name)))
	}))
}

func (set assetSet) registerRoutes(router *gin.Engine) {
	for urlPath, content := range set {
		router.GET(urlPath, func(c *gin.Context) {
			c.Header("Cache-Control", "public, max-age=31536000, immutable")
			c.Data(http.StatusOK, contentTypesByExtension[path.Ext(urlPath)], content)
		})
	}
}

func mustReadFile(name string) []byte {
	content, err := embeddedFiles.ReadFile(name)
	if err != nil {
		panic(err)
	}
	return content
}
