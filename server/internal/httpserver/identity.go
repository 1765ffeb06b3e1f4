package httpserver

import (
	"crypto/sha256"
	"fmt"
	"net/netip"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/auth"
	"thirdrow/server/internal/caller"
)

const idempotencyKeyHeader = "Idempotency-Key"

// ipv6SubscriberBits is the prefix that one subscriber controls, which rate limits treat as one address.
const ipv6SubscriberBits = 64

func setCaller(c *gin.Context, requestCaller caller.Caller) {
	c.Request = c.Request.WithContext(caller.NewContext(c.Request.Context(), requestCaller))
}

func identifyClient(c *gin.Context) {
	clientIP := c.ClientIP()
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		clientIP = netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	setCaller(c, caller.Caller{IP: clientIP})
}

// authenticateRequest requires a token on every operation that the contract does not mark as public.
func authenticateRequest(routes routeIndex, tokens *auth.Tokens) gin.HandlerFunc {
	return func(c *gin.Context) {
		route := routes.getRoute(c)
		if route.isPublic {
			return
		}
		scheme, signedToken, _ := strings.Cut(c.GetHeader("Authorization"), " ")
		token, err := tokens.Parse(signedToken)
		if err != nil || !strings.EqualFold(scheme, "Bearer") {
			abortWithError(c, apperror.ErrUnauthorized)
			return
		}
		// A poll checks for revocation in its own query, to stay at one round trip.
		if route.Operation.OperationID != "getChanges" {
			if err := tokens.CheckNotRevoked(c.Request.Context(), token.ID); err != nil {
				abortWithError(c, err)
				return
			}
		}

		requestCaller := caller.FromContext(c.Request.Context())
		requestCaller.UserID = token.UserID
		requestCaller.TokenID = token.ID
		// An operation that does not declare the header does not validate it.
		if route.Operation.Parameters.GetByInAndName(openapi3.ParameterInHeader, idempotencyKeyHeader) != nil {
			requestCaller.IdempotencyKey = c.GetHeader(idempotencyKeyHeader)
		}
		setCaller(c, requestCaller)
	}
}

func setRequestHash(c *gin.Context, body []byte) {
	requestCaller := caller.FromContext(c.Request.Context())
	if requestCaller.IdempotencyKey == "" {
		return
	}
	hash := sha256.Sum256(fmt.Appendf(nil, "%s %s %s", c.Request.Method, c.Request.URL.RequestURI(), body))
	requestCaller.RequestHash = hash[:]
	setCaller(c, requestCaller)
}
