package submission

import (
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"

	"gabayhalal/server/api"
)

var submissionSchema = api.GetSchema("Submission")

// Refusal says why a request body is not a valid submission. It quotes no value.
type Refusal struct {
	Message string
	// Fields holds dot-separated paths, such as payload.name.
	Fields []string
}

// Parse validates body against the Submission schema and the rules that the
// schema states only in prose. It ignores unknown properties.
func Parse(body []byte) (*api.Submission, *Refusal) {
	var document map[string]any
	if err := json.Unmarshal(body, &document); err != nil || document == nil {
		return nil, &Refusal{Message: "The body is not a JSON object."}
	}
	invalidFields := slices.Concat(
		pruneAndFindNULs(submissionSchema, document, nil),
		listSchemaErrorFields(submissionSchema.VisitJSON(document, openapi3.MultiErrors())),
		findRuleViolations(document),
	)
	if len(invalidFields) > 0 {
		slices.Sort(invalidFields)
		invalidFields = slices.Compact(invalidFields)
		return nil, &Refusal{fmt.Sprintf("Invalid fields: %s.", strings.Join(invalidFields, ", ")), invalidFields}
	}

	// Decoding body itself would let a property such as "NAME" replace the
	// validated "name", because encoding/json matches keys in any case.
	var parsed api.Submission
	validatedBody, err := json.Marshal(document)
	if err == nil {
		err = json.Unmarshal(validatedBody, &parsed)
	}
	if err != nil {
		return nil, &Refusal{Message: "The body is not a submission."}
	}
	return &parsed, nil
}

// pruneAndFindNULs deletes the properties that schema does not define, and
// returns the paths of strings with a NUL, which PostgreSQL cannot store.
func pruneAndFindNULs(schema *openapi3.Schema, value any, path []string) []string {
	var fields []string
	switch value := value.(type) {
	case string:
		if strings.ContainsRune(value, 0) {
			fields = append(fields, strings.Join(path, "."))
		}
	case []any:
		if schema.Items != nil {
			for index, element := range value {
				fields = append(fields, pruneAndFindNULs(schema.Items.Value, element, append(path, strconv.Itoa(index)))...)
			}
		}
	case map[string]any:
		for name, property := range value {
			if propertySchema := schema.Properties[name]; propertySchema != nil {
				fields = append(fields, pruneAndFindNULs(propertySchema.Value, property, append(path, name))...)
			} else {
				delete(value, name)
			}
		}
	}
	return fields
}

func listSchemaErrorFields(err error) []string {
	if multiError, isMultiError := errors.AsType[openapi3.MultiError](err); isMultiError {
		var fields []string
		for _, element := range multiError {
			fields = append(fields, listSchemaErrorFields(element)...)
		}
		return fields
	}
	if schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err); isSchemaError {
		return []string{strings.Join(schemaError.JSONPointer(), ".")}
	}
	if err != nil {
		return []string{"body"}
	}
	return nil
}

// findRuleViolations accepts a document that fails the schema, so that one
// refusal names every invalid field.
func findRuleViolations(document map[string]any) []string {
	var fields []string
	require := func(isValid bool, field string) {
		if !isValid {
			fields = append(fields, field)
		}
	}
	require(document["kind"] != string(api.SubmissionKindCorrection) || document["placeId"] != nil, "placeId")
	require(isStorableTime(document["createdAt"]), "createdAt")

	if payload, isObject := document["payload"].(map[string]any); isObject {
		badges, _ := payload["badges"].([]any)
		minNameLength := int(api.GetSchema("SubmissionPayload").Properties["name"].Value.MinLength)
		require(getTrimmedLength(payload["name"]) >= minNameLength, "payload.name")
		require(len(badges) == 0 || getTrimmedLength(payload["sourceLabel"]) > 0, "payload.sourceLabel")
		require(payload["lat"] != nil || payload["lng"] == nil, "payload.lat")
		require(payload["lng"] != nil || payload["lat"] == nil, "payload.lng")
	}
	iqamahTimes, _ := document["iqamahTimes"].([]any)
	for index, element := range iqamahTimes {
		if entry, isObject := element.(map[string]any); isObject {
			require((entry["time"] == nil) != (entry["offsetMinutes"] == nil), fmt.Sprintf("iqamahTimes.%d.time", index))
		}
	}
	return fields
}

func getTrimmedLength(value any) int {
	text, _ := value.(string)
	return utf8.RuneCountInString(strings.TrimSpace(text))
}

// isStorableTime accepts any wrong device clock, as long as the instant exists
// and has a four-digit year in UTC.
func isStorableTime(value any) bool {
	text, _ := value.(string)
	instant, err := time.Parse(time.RFC3339, text)
	return err == nil && instant.UTC().Year() >= 1 && instant.UTC().Year() <= 9999
}
