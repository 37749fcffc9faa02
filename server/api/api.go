// Package api holds the OpenAPI document and the types generated from it.
package api

import (
	_ "embed"
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var documentYAML []byte

var getDocument = sync.OnceValue(func() *openapi3.T {
	document, err := openapi3.NewLoader().LoadFromData(documentYAML)
	if err != nil {
		panic(fmt.Sprintf("load the embedded openapi.yaml: %v", err))
	}
	return document
})

// GetSchema returns the schema that components.schemas defines under name.
func GetSchema(name string) *openapi3.Schema {
	return getDocument().Components.Schemas[name].Value
}

// ListEnum returns the values of the enum schema name, in document order.
func ListEnum[T ~string](name string) []T {
	var values []T
	for _, value := range GetSchema(name).Enum {
		values = append(values, T(value.(string)))
	}
	return values
}
