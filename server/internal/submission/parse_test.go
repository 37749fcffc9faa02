package submission_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/directorytest"
	"gabayhalal/server/internal/submission"
)

const validBody = `{"id":"00000000-0000-4000-8000-000000000001","kind":"new","consent":true,` +
	`"createdAt":"2027-01-15T04:00:00Z","payload":{"category":"mosque","province":"Cebu","name":"Masjid Al-Noor"}}`

// editBody replaces the first occurrence of oldText in validBody.
func editBody(oldText, newText string) []byte {
	return []byte(strings.Replace(validBody, oldText, newText, 1))
}

func TestParseNamesTheInvalidFields(t *testing.T) {
	testCases := []struct {
		name, oldText, newText string
		expectedFields         []string
	}{
		{"NUL in the name", `Al-Noor`, `Al\u0000Noor`, []string{"payload.name"}},
		{"NUL in a tag", `"name"`, `"tags":["a","\u0000"],"name"`, []string{"payload.tags.1"}},
		{"blank name", `Masjid Al-Noor`, `   `, []string{"payload.name"}},
		{"null note", `"kind"`, `"note":null,"kind"`, []string{"note"}},
		{"correction without a place", `"new"`, `"correction"`, []string{"placeId"}},
		{"latitude alone", `"name"`, `"lat":10,"name"`, []string{"payload.lng"}},
		{"nonexistent date", `01-15T`, `02-30T`, []string{"createdAt"}},
		{"year 10000 in UTC", `2027-01-15T04:00:00Z`, `9999-12-31T23:00:00-12:00`, []string{"createdAt"}},
		{"version over 32 bits", `"kind"`, `"directoryVersion":2147483648,"kind"`, []string{"directoryVersion"}},
		{"iqamah without a time", `"kind"`, `"iqamahTimes":[{"prayer":"isha"}],"kind"`, []string{"iqamahTimes.0.time"}},
		{"payload of another type", `"payload":`, `"payload":[],"other":`, []string{"payload"}},
		{"several fields", `"kind":"new","consent":true`, `"consent":false`, []string{"consent", "kind"}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			_, refusal := submission.Parse(editBody(testCase.oldText, testCase.newText))

			require.NotNil(t, refusal)
			assert.Equal(t, testCase.expectedFields, refusal.Fields)
		})
	}
}

func TestParseRefusesABodyThatIsNoJSONObject(t *testing.T) {
	for _, body := range []string{"", "null", "[]", "<html>", validBody[:40], validBody + validBody, strings.Repeat("[", 60_000)} {
		_, refusal := submission.Parse([]byte(body))

		assert.Equal(t, &submission.Refusal{Message: "The body is not a JSON object."}, refusal)
	}
}

func TestParseIgnoresAPropertyThatDiffersOnlyInCase(t *testing.T) {
	parsed, refusal := submission.Parse(editBody(`Al-Noor"`, `Al-Noor","WEBSITE":"javascript:alert(1)"`))

	require.Nil(t, refusal)
	assert.Nil(t, parsed.Payload.Website)
}

func TestEveryValidPlacePrefillsAValidCorrection(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		drawText := func(field string) string {
			maxLength := directory.GetMaxLength(field)
			length := rapid.SampledFrom([]int{1, 2, maxLength - 1, maxLength, maxLength + 1}).Draw(t, field+" length")
			return strings.Repeat(rapid.SampledFrom([]string{"a", "ñ", "🍛", " "}).Draw(t, field), length)
		}
		candidate := directorytest.NewPlace("a", func(place *directory.Place) {
			place.Name, place.Address, place.City = drawText("name"), drawText("address"), drawText("city")
			place.HalalStatement, place.SourceLabel = drawText("halalStatement"), drawText("sourceLabel")
			place.Phone = rapid.StringMatching(`\+63[0-9]{8,11}(;\+63[0-9]{10}){0,16}`).Draw(t, "phone")
			place.Website = rapid.StringMatching(`https?://[a-z.]{1,8}(/.{0,5})?`).Draw(t, "website")
			place.Badges = rapid.SliceOfN(rapid.SampledFrom(api.ListEnum[api.Badge]("Badge")), 0, 3).Draw(t, "badges")
		})
		place := directorytest.NewPlace("a")
		for _, field := range directory.Fields {
			edited := place
			if field.Copy(&edited, &candidate); len(directory.ValidatePlace(&edited)) == 0 {
				place = edited
			}
		}
		body, err := json.Marshal(directorytest.NewCorrection(place, 1))
		require.NoError(t, err)

		_, refusal := submission.Parse(body)

		assert.Nil(t, refusal)
	})
}

func FuzzParse(f *testing.F) {
	f.Add([]byte(validBody))
	f.Add(editBody(`"kind"`, `"email":"a@example.ph","iqamahTimes":[{"prayer":"isha","offsetMinutes":0}],"kind"`))
	f.Add(editBody(`"name"`, `"badges":["all_halal"],"sourceLabel":"Sign","lat":10,"lng":123,"name"`))
	f.Fuzz(func(t *testing.T, body []byte) {
		parsed, refusal := submission.Parse(body)
		if refusal != nil {
			return
		}
		acceptedBody, err := json.Marshal(parsed)
		require.NoError(t, err)
		_, refusal = submission.Parse(acceptedBody)
		assert.Nil(t, refusal, "an accepted submission is valid after decoding")
	})
}
