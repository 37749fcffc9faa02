package config

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestLoadAppliesDefaults(t *testing.T) {
	config, err := Load(map[string]string{"DATABASE_URL": "postgres://localhost/gabay"})

	require.NoError(t, err)
	assert.Equal(t, Config{
		DatabaseURL: "postgres://localhost/gabay", Port: 8080, SubmissionRateLimit: 60,
	}, config)
}

func TestLoadAllowsSpacesBetweenTrustedProxies(t *testing.T) {
	config, err := Load(map[string]string{"DATABASE_URL": "postgres://localhost/gabay", "TRUSTED_PROXIES": "10.0.0.0/8, ::1"})

	require.NoError(t, err)
	assert.Equal(t, []string{"10.0.0.0/8", "::1"}, config.TrustedProxies)
}

func TestLoadNamesTheInvalidVariable(t *testing.T) {
	for name, value := range map[string]string{
		"DATABASE_URL":          "",
		"SUBMISSION_RATE_LIMIT": "-1",
	} {
		t.Run(name, func(t *testing.T) {
			variables := map[string]string{"DATABASE_URL": "postgres://localhost/gabay"}
			variables[name] = value

			_, err := Load(variables)

			assert.ErrorContains(t, err, name)
		})
	}
}
