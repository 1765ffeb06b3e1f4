// Package linktoken generates the secret part of a link that needs no sign-in.
package linktoken

import (
	"crypto/rand"
	"encoding/hex"
)

const entropyBytes = 16

// IsValid reports whether Generate could have returned text.
func IsValid(text string) bool {
	entropy, err := hex.DecodeString(text)
	return err == nil && len(entropy) == entropyBytes
}

// Generate returns 32 hexadecimal characters. Messaging apps can cut a link at "-" or "_".
func Generate() string {
	entropy := make([]byte, entropyBytes)
	rand.Read(entropy)
	return hex.EncodeToString(entropy)
}
