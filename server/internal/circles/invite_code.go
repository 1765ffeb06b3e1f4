package circles

import (
	"crypto/rand"
	"regexp"
	"strings"
)

const (
	inviteCodeLength = 8
	// maxCandidateCount keeps one request from trying many codes.
	maxCandidateCount = 3
)

var (
	// inviteCodePattern omits the look-alikes 0, O, 1, I and L.
	inviteCodePattern = regexp.MustCompile(`^[A-HJKMNP-Z2-9]{8}$`)
	wordPattern       = regexp.MustCompile(`[A-Z0-9]+`)
)

// isInviteCode requires a digit, which tells a code from the words of an invitation.
func isInviteCode(text string) bool {
	return inviteCodePattern.MatchString(text) && strings.ContainsAny(text, "23456789")
}

func generateInviteCode() string {
	for {
		if code := rand.Text()[:inviteCodeLength]; isInviteCode(code) {
			return code
		}
	}
}

// findInviteCodes returns what can be a code in typed or pasted text: a run of whole words that
// spells one. It searches from the end, where an invitation has its link.
func findInviteCodes(text string) []string {
	words := wordPattern.FindAllString(strings.ToUpper(text), -1)
	var codes []string
	for start := len(words) - 1; start >= 0 && len(codes) < maxCandidateCount; start-- {
		candidate := ""
		for index := start; index < len(words) && len(candidate) < inviteCodeLength; index++ {
			candidate += words[index]
		}
		if isInviteCode(candidate) {
			codes = append(codes, candidate)
		}
	}
	return codes
}
