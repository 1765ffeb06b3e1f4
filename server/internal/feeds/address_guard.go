package feeds

import (
	"net/netip"
	"slices"
)

// globalIPv6Network excludes the forms that embed an IPv4 address, such as NAT64's.
var globalIPv6Network = netip.MustParsePrefix("2000::/3")

// reservedNetworks are not public, although netip counts them as global unicast and not private.
var reservedNetworks = []netip.Prefix{
	netip.MustParsePrefix("0.0.0.0/8"),       // This network
	netip.MustParsePrefix("100.64.0.0/10"),   // Carrier-grade NAT
	netip.MustParsePrefix("192.0.0.0/24"),    // Protocol assignments
	netip.MustParsePrefix("192.0.2.0/24"),    // Documentation
	netip.MustParsePrefix("192.88.99.0/24"),  // 6to4 relays
	netip.MustParsePrefix("198.18.0.0/15"),   // Benchmarking
	netip.MustParsePrefix("198.51.100.0/24"), // Documentation
	netip.MustParsePrefix("203.0.113.0/24"),  // Documentation
	netip.MustParsePrefix("240.0.0.0/4"),     // Future use
	netip.MustParsePrefix("2001::/23"),       // Protocol assignments, including Teredo
	netip.MustParsePrefix("2001:db8::/32"),   // Documentation
	netip.MustParsePrefix("2002::/16"),       // 6to4
	netip.MustParsePrefix("3fff::/20"),       // Documentation
}

// isAddressAllowed reports whether address is public or lies in one of allowedNetworks.
func isAddressAllowed(address netip.Addr, allowedNetworks []netip.Prefix) bool {
	address = address.Unmap().WithZone("")
	return isPublicAddress(address) || isInAnyNetwork(address, allowedNetworks)
}

func isPublicAddress(address netip.Addr) bool {
	if address.Is6() && !globalIPv6Network.Contains(address) {
		return false
	}
	return address.IsGlobalUnicast() && !address.IsPrivate() && !isInAnyNetwork(address, reservedNetworks)
}

func isInAnyNetwork(address netip.Addr, networks []netip.Prefix) bool {
	return slices.ContainsFunc(networks, func(network netip.Prefix) bool { return network.Contains(address) })
}
