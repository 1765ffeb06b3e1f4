package seed

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/dev/fakes"
)

type object = map[string]any

// seeder calls the API in process. After the first failure it sends nothing more and keeps the error.
type seeder struct {
	ctx     context.Context
	handler http.Handler
	mailer  *fakes.Mailer
	err     error
}

type user struct {
	*seeder
	id    uuid.UUID
	token string
}

func (s *seeder) signUp(person parent) user {
	account := user{seeder: s}
	account.sendRequest(http.MethodPost, "/auth/code", object{"email": person.email}, nil)
	var result api.SignInResult
	account.sendRequest(http.MethodPost, "/auth/verify", object{
		"email": person.email, "code": s.mailer.GetSignInCode(person.email),
	}, &result)
	account.id, account.token = result.User.ID, result.Token
	account.sendRequest(http.MethodPatch, "/me", object{
		"displayName": person.name, "phone": person.phone, "timeZone": getLocalTimeZone(),
		"homeAddress": person.home.text, "homeLat": person.home.lat, "homeLng": person.home.lng,
	}, nil)
	return account
}

func (u user) sendRequest(method, path string, body object, result any) {
	var bodyJSON []byte
	if u.err == nil && body != nil {
		bodyJSON, u.err = json.Marshal(body)
	}
	if u.err != nil {
		return
	}
	request := httptest.NewRequestWithContext(u.ctx, method, path, bytes.NewReader(bodyJSON))
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+u.token)
	response := httptest.NewRecorder()
	u.handler.ServeHTTP(response, request)

	if response.Code >= http.StatusBadRequest {
		u.err = fmt.Errorf("seed: %s %s: status=%d body=%s", method, path, response.Code, response.Body)
	} else if result != nil {
		u.err = json.Unmarshal(response.Body.Bytes(), result)
	}
}

func (u user) postJSON(path string, body object) {
	u.sendRequest(http.MethodPost, path, body, nil)
}

// createRow posts fields with a new id, and returns the id.
func (u user) createRow(path string, fields object) string {
	id := uuid.NewString()
	fields["id"] = id
	u.postJSON(path, fields)
	return id
}

// getCircleRows reads the first page of a sync, which holds all of the seed.
func (u user) getCircleRows(circleID string) api.SyncChanges {
	var page api.SyncPage
	u.sendRequest(http.MethodGet, "/sync", nil, &page)
	for _, scope := range page.Scopes {
		if scope.ID.String() == circleID {
			return scope.Changes
		}
	}
	return api.SyncChanges{}
}
