package auth

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin/render"

	"thirdrow/server/api"
)

// Handler implements the contract's auth operations.
type Handler struct{ Service *Service }

func (h Handler) RequestSignInCode(
	ctx context.Context, request api.RequestSignInCodeRequestObject,
) (api.RequestSignInCodeResponseObject, error) {
	return api.RequestSignInCode204Response{}, h.Service.SendCode(ctx, request.Body.Email)
}

func (h Handler) VerifySignInCode(
	ctx context.Context, request api.VerifySignInCodeRequestObject,
) (api.VerifySignInCodeResponseObject, error) {
	return h.Service.SignIn(ctx, *request.Body)
}

func (h Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.Service.SignOut(ctx)
}

// VisitVerifySignInCodeResponse implements api.VerifySignInCodeResponseObject.
func (result SignInResult) VisitVerifySignInCodeResponse(writer http.ResponseWriter) error {
	return render.WriteJSON(writer, result)
}
