package api

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestDocumentIsValidOpenAPI(t *testing.T) {
	assert.NoError(t, getDocument().Validate(t.Context()))
}

func TestProvincesAreThe82ProvincesAndMetroManila(t *testing.T) {
	provinces := ListEnum[Province]("Province")

	assert.Len(t, provinces, 83)
	assert.Contains(t, provinces, ProvinceMetroManila)
}
