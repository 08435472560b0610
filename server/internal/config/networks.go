package config

import (
	"fmt"
	"net/netip"
	"strings"
)

// Networks is a list of CIDR prefixes and single addresses, separated by commas or spaces.
type Networks []netip.Prefix

// UnmarshalText implements encoding.TextUnmarshaler.
func (n *Networks) UnmarshalText(text []byte) error {
	for item := range strings.FieldsSeq(strings.ReplaceAll(string(text), ",", " ")) {
		if address, err := netip.ParseAddr(item); err == nil {
			*n = append(*n, netip.PrefixFrom(address, address.BitLen()))
			continue
		}
		prefix, err := netip.ParsePrefix(item)
		if err != nil {
			return fmt.Errorf("%q is not an IP address or a CIDR prefix", item)
		}
		*n = append(*n, prefix)
	}
	return nil
}
