// Package config reads the settings from environment variables.
package config

import (
	"fmt"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Config holds every setting of the server and the editor's commands.
type Config struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	// Host is the address to listen on. Empty means every interface.
	Host string `env:"HOST"`
	Port uint16 `env:"PORT" envDefault:"8080"`
	// SubmissionRateLimit is the number of submissions per minute and client address.
	SubmissionRateLimit int `env:"SUBMISSION_RATE_LIMIT" envDefault:"60"`
	// TrustedProxies holds the addresses and CIDR ranges whose X-Forwarded-For is believed.
	TrustedProxies      []string `env:"TRUSTED_PROXIES"`
	BoundariesDirectory string   `env:"BOUNDARIES_DIRECTORY"`
}

// Load parses variables, which maps environment variable names to values.
func Load(variables map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: variables})
	switch {
	case err != nil:
		return Config{}, err
	case config.SubmissionRateLimit < 1:
		return Config{}, fmt.Errorf("SUBMISSION_RATE_LIMIT is %d; it must be at least 1", config.SubmissionRateLimit)
	}
	for index, proxy := range config.TrustedProxies {
		config.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	return config, nil
}
