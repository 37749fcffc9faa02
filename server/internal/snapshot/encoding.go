package snapshot

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"errors"
	"fmt"

	"gabayhalal/server/api"
)

// Snapshot is a published version. It never changes.
type Snapshot struct {
	api.DirectoryVersion
	// RestoredVersion is the version whose content a rollback republished.
	RestoredVersion *int `json:"restoredVersion,omitempty"`
	// GzipBody is the response of GET /directory/snapshot.
	GzipBody []byte `json:"-"`
}

type document struct {
	Meta api.DirectoryVersion `json:"meta"`
	*Content
}

// Encode serialises and compresses content as the version that meta describes.
func Encode(meta api.DirectoryVersion, content *Content) (*Snapshot, error) {
	var body bytes.Buffer
	compressor := gzip.NewWriter(&body)
	encoder := json.NewEncoder(compressor)
	encoder.SetEscapeHTML(false)
	if err := errors.Join(encoder.Encode(document{meta, content}), compressor.Close()); err != nil {
		return nil, fmt.Errorf("encode version %d: %w", meta.Version, err)
	}
	return &Snapshot{DirectoryVersion: meta, GzipBody: body.Bytes()}, nil
}

// Decode returns the content of the snapshot.
func (snapshot *Snapshot) Decode() (*Content, error) {
	var content Content
	decompressor, err := gzip.NewReader(bytes.NewReader(snapshot.GzipBody))
	if err == nil {
		err = json.NewDecoder(decompressor).Decode(&content)
	}
	if err != nil {
		return nil, fmt.Errorf("decode version %d: %w", snapshot.Version, err)
	}
	return &content, nil
}
