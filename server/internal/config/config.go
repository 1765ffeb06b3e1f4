// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// Config holds the settings that docs/deployment.md describes.
type Config struct {
	DatabaseURL         string   `env:"DATABASE_URL,notEmpty"`
	HTTPAddr            string   `env:"HTTP_ADDR" envDefault:":8080"`
	MetricsAddr         string   `env:"METRICS_ADDR"`
	PublicURL           string   `env:"PUBLIC_URL,notEmpty"`
	JWTSecret           string   `env:"JWT_SECRET,notEmpty"`
	SMTPURL             string   `env:"SMTP_URL,notEmpty"`
	MailFrom            string   `env:"MAIL_FROM,notEmpty"`
	TrustedProxies      Networks `env:"TRUSTED_PROXIES"`
	FeedAllowedNetworks Networks `env:"FEED_ALLOWED_NETWORKS"`
	ForecastURL         string   `env:"FORECAST_URL"`
	PushRelayURL        string   `env:"PUSH_RELAY_URL"`
	AppStoreURL         string   `env:"APP_STORE_URL"`
	PlayStoreURL        string   `env:"PLAY_STORE_URL"`
}

// Networks is a list of CIDR prefixes, separated by commas or spaces.
type Networks []netip.Prefix

// UnmarshalText implements encoding.TextUnmarshaler.
func (networks *Networks) UnmarshalText(text []byte) error {
	for field := range strings.FieldsSeq(strings.ReplaceAll(string(text), ",", " ")) {
		prefix, err := netip.ParsePrefix(field)
		if err != nil {
			return err
		}
		*networks = append(*networks, prefix)
	}
	return nil
}

// Parse validates environment, which has the form of os.Environ.
func Parse(environment []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Config{}, err
	}
	if len(config.JWTSecret) < minJWTSecretBytes {
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(config.JWTSecret), minJWTSecretBytes)
	}
	err = errors.Join(
		checkWebURL("PUBLIC_URL", config.PublicURL),
		checkWebURL("APP_STORE_URL", config.AppStoreURL),
		checkWebURL("PLAY_STORE_URL", config.PlayStoreURL),
	)
	if err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	return config, nil
}

// checkWebURL accepts an empty value, which is an unset variable.
func checkWebURL(name, value string) error {
	if value == "" {
		return nil
	}
	parsedURL, err := url.Parse(value)
	if err != nil || parsedURL.Host == "" || (parsedURL.Scheme != "http" && parsedURL.Scheme != "https") {
		return fmt.Errorf("%s=%q is not an http or https URL", name, value)
	}
	return nil
}
