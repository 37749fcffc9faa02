package input

import (
	"fmt"

	"github.com/saintfish/chardet"
	"golang.org/x/text/encoding/htmlindex"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// DecodeText converts the content of a text file to UTF-8.
func DecodeText(content []byte) ([]byte, error) {
	detected, err := chardet.NewTextDetector().DetectBest(content)
	if err != nil {
		return nil, fmt.Errorf("the file is empty or is not text: %w", err)
	}
	encoding, err := htmlindex.Get(detected.Charset)
	if err != nil {
		return nil, fmt.Errorf("the encoding %s is not supported; save the file as UTF-8", detected.Charset)
	}
	text, _, err := transform.Bytes(unicode.BOMOverride(encoding.NewDecoder()), content)
	return text, err
}
