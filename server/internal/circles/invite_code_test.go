package circles

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestGeneratedCodesOmitLookAlikeCharacters(t *testing.T) {
	t.Parallel()
	for range 200 {
		require.Regexp(t, `^[^01OIL]{8}$`, generateInviteCode())
	}
}

func TestCodeIsFoundHoweverItWasTyped(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"K7QM2XHD",
		"k7qm 2xhd",
		"K7QM-2XHD\n",
		"K7QM–2XHD",
		"k 7 q m 2 x h d",
		"Join Northside on Thirdrow! Our code is K7QM 2XHD.",
		"thirdrow://join/K7QM2XHD",
		"Join Team 2345 on Thirdrow with the code K7QM 2XHD: https://rides.example.com/join/K7QM2XHD",
	} {
		require.Contains(t, findInviteCodes(text), "K7QM2XHD", text)
	}
}

func TestOneTextTriesAtMostThreeCodes(t *testing.T) {
	t.Parallel()
	require.Len(t, findInviteCodes("AAAAAAA2 AAAAAAA3 AAAAAAA4 AAAAAAA5 AAAAAAA6"), 3)
}
