package httpserver

import (
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
)

type contractRoute struct {
	*routers.Route
	isPublic bool
}

type routeKey struct{ method, ginPath string }

// routeIndex finds the contract's operation for the route that Gin matched.
type routeIndex map[routeKey]contractRoute

func indexRoutes(spec *openapi3.T) routeIndex {
	routes := routeIndex{}
	pathReplacer := strings.NewReplacer("{", ":", "}", "")
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			// The validator gets no security requirement, because checking one buffers a body of any size.
			unsecuredOperation := *operation
			unsecuredOperation.Security = openapi3.NewSecurityRequirements()
			routes[routeKey{method, pathReplacer.Replace(path)}] = contractRoute{
				Route:    &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: &unsecuredOperation},
				isPublic: operation.Security != nil && len(*operation.Security) == 0,
			}
		}
	}
	return routes
}

func (routes routeIndex) getRoute(c *gin.Context) contractRoute {
	return routes[routeKey{c.Request.Method, c.FullPath()}]
}
