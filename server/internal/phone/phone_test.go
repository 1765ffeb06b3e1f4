package phone_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/internal/phone"
)

func TestTypedNumbersBecomeE164(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"(312) 555-0142":      "+13125550142",
		"1 312.555.0142":      "+13125550142",
		"312–555–0142":        "+13125550142",
		"tel:+1-312-5550142":  "+13125550142",
		"+44 (0)20 7946 0958": "+442079460958",
	} {
		actual, err := phone.Normalize(text)
		require.NoError(t, err, text)
		require.Equal(t, expected, actual, text)
	}
}

func TestIncompleteNumbersAreRefused(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"555-0142", "12", "call me"} {
		_, err := phone.Normalize(text)
		require.ErrorContains(t, err, "invalid_phone", text)
	}
}
