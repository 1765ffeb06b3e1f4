package feeds

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestPublicAddressesAreAllowed(t *testing.T) {
	t.Parallel()
	for _, address := range []string{"11.0.0.1", "100.128.0.1", "172.32.0.1", "::ffff:11.0.0.1", "2600::1"} {
		require.True(t, isAddressAllowed(netip.MustParseAddr(address), nil), address)
	}
}

func TestNonPublicAddressesAreRefused(t *testing.T) {
	t.Parallel()
	for _, address := range []string{
		"0.0.0.0", "0.1.2.3", "10.0.0.1", "100.64.0.1", "127.0.0.1", "169.254.0.1", "172.16.0.1", "192.0.0.8", "192.168.0.1",
		"198.18.0.1", "224.0.0.1", "240.0.0.1", "255.255.255.255",
		"::", "::1", "::ffff:10.0.0.1", "::10.0.0.1", "64:ff9b::10.0.0.1", "2001::1", "2002:a00:1::", "fd00::1", "fe80::1%eth0", "ff02::1",
	} {
		require.False(t, isAddressAllowed(netip.MustParseAddr(address), nil), address)
	}
}

func TestAllowedNetworkAdmitsOnlyItsOwnAddresses(t *testing.T) {
	t.Parallel()
	networks := []netip.Prefix{netip.MustParsePrefix("10.1.0.0/16")}

	require.True(t, isAddressAllowed(netip.MustParseAddr("10.1.2.3"), networks))
	require.False(t, isAddressAllowed(netip.MustParseAddr("10.2.2.3"), networks))
}
