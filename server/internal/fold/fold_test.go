package fold_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"gabayhalal/server/internal/fold"
)

func TestKeyIgnoresCaseAccentsAndPunctuation(t *testing.T) {
	assert.Equal(t, "laspinas", fold.Key(" Las-Piñas "))
}

func TestWordsDoesNotSplitAtApostrophes(t *testing.T) {
	assert.Equal(t, []string{"zohar", "jamaat"}, fold.Words("Zohar_Jama’at"))
}
