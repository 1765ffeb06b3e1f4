package contract_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"mime/multipart"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

const (
	jsonType      = "application/json"
	multipartType = "multipart/form-data"
)

// operation is what the contract says of one route.
type operation struct {
	method, path, contentType string
	parameters                openapi3.Parameters
	bodySchema                *openapi3.Schema
	isPublic                  bool
}

var operationsByID = loadOperations()

func loadOperations() map[string]operation {
	spec, err := api.LoadSpec()
	if err != nil {
		panic(err)
	}
	operations := map[string]operation{}
	for path, pathItem := range spec.Paths.Map() {
		for method, source := range pathItem.Operations() {
			loaded := operation{
				method: method, path: path, parameters: slices.Concat(pathItem.Parameters, source.Parameters),
				isPublic: source.Security != nil && len(*source.Security) == 0,
			}
			if source.RequestBody != nil {
				for contentType, content := range source.RequestBody.Value.Content {
					loaded.contentType, loaded.bodySchema = contentType, content.Schema.Value
				}
			}
			operations[source.OperationID] = loaded
		}
	}
	return operations
}

// request is a call of an operation. In its body, objects are JSON and arrays are []any.
type request struct {
	operationID string
	parameters  JSON
	body        any
}

func (r request) getOperation() operation {
	return operationsByID[r.operationID]
}

// sendRequest encodes r as the contract says, and sends it with the guest's cookie.
func (f fixture) sendRequest(t *testing.T, client *testserver.Client, r request) testserver.Response {
	target := r.getOperation()
	path, query := target.path, url.Values{}
	for name, value := range r.parameters {
		if placeholder := "{" + name + "}"; strings.Contains(path, placeholder) {
			path = strings.Replace(path, placeholder, url.PathEscape(fmt.Sprint(value)), 1)
		} else {
			query.Set(name, fmt.Sprint(value))
		}
	}
	contentType, body := encodeBody(t, target.contentType, r.body)
	return client.WithHeader("Cookie", f.guestCookie).SendBody(target.method, path+"?"+query.Encode(), contentType, bytes.NewReader(body))
}

func encodeBody(t *testing.T, contentType string, body any) (string, []byte) {
	switch contentType {
	case "":
		return contentType, nil
	case jsonType:
		encodedBody, err := json.Marshal(body)
		require.NoError(t, err)
		return contentType, encodedBody
	case multipartType:
		return encodeMultipartForm(t, convertToForm(body.(JSON)))
	default:
		return contentType, []byte(convertToForm(body.(JSON)).Encode())
	}
}

func convertToForm(body JSON) url.Values {
	form := url.Values{}
	for name, value := range body {
		elements, isArray := value.([]any)
		if !isArray {
			elements = []any{value}
		}
		for _, element := range elements {
			form.Add(name, fmt.Sprint(element))
		}
	}
	return form
}

func encodeMultipartForm(t *testing.T, form url.Values) (string, []byte) {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for name, values := range form {
		for _, value := range values {
			require.NoError(t, writer.WriteField(name, value))
		}
	}
	require.NoError(t, writer.Close())
	return writer.FormDataContentType(), body.Bytes()
}
