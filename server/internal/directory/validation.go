package directory

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf16"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"

	"gabayhalal/server/api"
)

// The limits come from the OpenAPI document, so that every valid place can be
// prefilled into a valid correction.
var (
	payloadSchemas  = api.GetSchema("SubmissionPayload").Properties
	placeIDPattern  = regexp.MustCompile(api.GetSchema("PlaceId").Pattern)
	httpsURLPattern = regexp.MustCompile(api.GetSchema("HttpsUrl").Pattern)
	phonePattern    = regexp.MustCompile(`^\+63[0-9]{9,10}(;\+63[0-9]{9,10})*$`)
)

// FieldError says why the value of one field is invalid.
type FieldError struct {
	Field   string
	Message string
}

func (fieldError FieldError) Error() string {
	return fieldError.Field + ": " + fieldError.Message
}

// GetMaxLength returns the maximum character count of the text field fieldName.
func GetMaxLength(fieldName string) int {
	return int(*payloadSchemas[fieldName].Value.MaxLength)
}

// IsValidPhone reports whether phone holds ";"-separated +63 numbers of 9 or 10 digits.
func IsValidPhone(phone string) bool {
	return phonePattern.MatchString(phone)
}

// IsValidURL reports whether url is an https URL that the API can carry.
func IsValidURL(url string) bool {
	return len(url) <= GetMaxLength("website") && httpsURLPattern.MatchString(url)
}

// ValidatePlace returns an error for each invalid field of place.
func ValidatePlace(place *Place) []FieldError {
	var result fieldErrors
	if !placeIDPattern.MatchString(place.ID) {
		result.add("id", "%q must be 1 to 100 letters, digits or _.:- and start with a letter or digit", place.ID)
	}
	if !place.Category.Valid() {
		result.add("category", "%q is not one of %v", place.Category, api.ListEnum[string]("Category"))
	}
	if !place.Province.Valid() {
		result.add("province", "%q is not a Philippine province", place.Province)
	}
	if minLength := int(payloadSchemas["name"].Value.MinLength); utf8.RuneCountInString(strings.TrimSpace(place.Name)) < minLength {
		result.add("name", "%q has fewer than %d characters", place.Name, minLength)
	}
	for _, field := range Fields {
		if schema := payloadSchemas[field.Name]; schema != nil && schema.Value.MaxLength != nil {
			result.checkText(field.Name, field.Format(place), schema.Value)
		}
	}
	result.checkRange("lat", place.Lat, payloadSchemas["lat"].Value)
	result.checkRange("lng", place.Lng, payloadSchemas["lng"].Value)
	if place.Phone != "" && !IsValidPhone(place.Phone) {
		result.add("phone", `%q must hold +63 numbers of 9 or 10 digits, separated by ";"`, place.Phone)
	}
	result.checkURL("website", place.Website)
	result.checkURL("facebook", place.Facebook)
	result.checkClaim(place)
	result.checkTags(place.Tags)
	return result
}

type fieldErrors []FieldError

func (result *fieldErrors) add(field, format string, arguments ...any) {
	*result = append(*result, FieldError{field, fmt.Sprintf(format, arguments...)})
}

func (result *fieldErrors) checkText(field, text string, schema *openapi3.Schema) {
	// The app measures length in UTF-16 code units.
	length := 0
	for _, character := range text {
		length += utf16.RuneLen(character)
	}
	if length > int(*schema.MaxLength) {
		result.add(field, "has %d characters; the maximum is %d", length, *schema.MaxLength)
	}
	if !utf8.ValidString(text) || strings.ContainsFunc(text, IsForbiddenCharacter) {
		result.add(field, "%q contains a control character or invalid UTF-8", text)
	}
}

// IsForbiddenCharacter reports whether character is a control character other
// than a tab or a line break.
func IsForbiddenCharacter(character rune) bool {
	return unicode.IsControl(character) && !strings.ContainsRune("\t\r\n", character)
}

func (result *fieldErrors) checkRange(field string, value float64, schema *openapi3.Schema) {
	if isInRange := value >= *schema.Min && value <= *schema.Max; !isInRange {
		result.add(field, "%v is outside the range %v to %v", value, *schema.Min, *schema.Max)
	}
}

func (result *fieldErrors) checkURL(field, url string) {
	if url != "" && !httpsURLPattern.MatchString(url) {
		result.add(field, "%q is not an https URL", url)
	}
}

func (result *fieldErrors) checkDate(field string, date Date) {
	if !date.IsValid() {
		result.add(field, "%q is not a date in the format YYYY-MM-DD", date)
	}
}

func (result *fieldErrors) checkClaim(place *Place) {
	for index, badge := range place.Badges {
		if !badge.Valid() {
			result.add("badges", "%q is not one of %v", badge, api.ListEnum[string]("Badge"))
		} else if slices.Contains(place.Badges[:index], badge) {
			result.add("badges", "%q is repeated", badge)
		}
	}
	if place.HasClaim() && strings.TrimSpace(place.SourceLabel) == "" {
		result.add("sourceLabel", "is required for a place with a badge or a halal statement")
	}
	result.checkDate("sourceCheckedAt", place.SourceCheckedAt)
}

func (result *fieldErrors) checkTags(tags []string) {
	schema := payloadSchemas["tags"].Value
	if len(tags) > int(*schema.MaxItems) {
		result.add("tags", "has %d elements; the maximum is %d", len(tags), *schema.MaxItems)
	}
	for _, tag := range tags {
		result.checkText("tags", tag, schema.Items.Value)
	}
}
