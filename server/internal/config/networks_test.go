package config_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/internal/config"
)

func loadWithProxies(t *testing.T, trustedProxies string) (config.Server, error) {
	t.Helper()
	for _, name := range []string{"DATABASE_URL", "MEDIA_DIRECTORY", "SMTP_URL", "MAIL_FROM"} {
		t.Setenv(name, "unused")
	}
	t.Setenv("TRUSTED_PROXIES", trustedProxies)
	return config.LoadServer()
}

func TestTrustedProxiesAreReadAsOperatorsTypeThem(t *testing.T) {
	for _, example := range []struct{ input, expected string }{
		{"10.0.0.0/8,192.168.0.0/16", "[10.0.0.0/8 192.168.0.0/16]"},
		{" 10.0.0.0/8, 127.0.0.1 ::1, ", "[10.0.0.0/8 127.0.0.1/32 ::1/128]"},
		{"", "[]"},
	} {
		settings, err := loadWithProxies(t, example.input)

		require.NoError(t, err)
		assert.Equal(t, example.expected, fmt.Sprint(settings.TrustedProxies))
	}
}

func TestWrongTrustedProxyIsNamed(t *testing.T) {
	_, err := loadWithProxies(t, "10.0.0.0/8, nginx")

	assert.ErrorContains(t, err, `"nginx" is not an IP address`)
}
