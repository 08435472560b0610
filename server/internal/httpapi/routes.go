package httpapi

import (
	"cmp"
	"net/http"
	"net/url"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"
)

type routeKey struct{ method, pattern string }

// routeTable holds the operations of the contract. It finds them through chi's tree, since the
// contract's own routers try the regular expression of each path in turn.
type routeTable map[routeKey]*routers.Route

func newRouteTable(contract *openapi3.T) routeTable {
	routes := routeTable{}
	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[routeKey{method, path}] = &routers.Route{Spec: contract, Path: path, PathItem: pathItem, Method: method, Operation: operation}
		}
	}
	return routes
}

// findRoute returns the operation to which chi will pass r, or nil, and its decoded path parameters.
func (t routeTable) findRoute(r *http.Request) (*routers.Route, map[string]string) {
	match := chi.NewRouteContext()
	pattern := chi.RouteContext(r.Context()).Routes.Find(match, r.Method, cmp.Or(r.URL.RawPath, r.URL.Path))
	parameters := make(map[string]string, len(match.URLParams.Keys))
	for index, name := range match.URLParams.Keys {
		parameters[name] = match.URLParams.Values[index]
		// The values of a RawPath are as they were sent, such as 16%3A00 for 16:00.
		if decoded, err := url.PathUnescape(parameters[name]); err == nil && r.URL.RawPath != "" {
			parameters[name] = decoded
		}
	}
	return t[routeKey{r.Method, pattern}], parameters
}
