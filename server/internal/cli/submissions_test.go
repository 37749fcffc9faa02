package cli

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/directorytest"
	"gabayhalal/server/internal/submission"
)

// receiveSubmission stores sent as received on 2027-01-15 in Manila, which is still 01-14 in UTC.
func (runner *runner) receiveSubmission(sent api.Submission) {
	require.NoError(runner.t, runner.database.InsertSubmissions(runner.t.Context(), &sent))
	require.NoError(runner.t, runner.database.Execute(runner.t, "UPDATE submissions SET received_at = '2027-01-14T20:00Z'"))
}

// approveSubmission returns the place that the approval created or changed.
func (runner *runner) approveSubmission(sent api.Submission, flags ...string) (directory.Place, commandResult) {
	runner.t.Helper()
	runner.receiveSubmission(sent)
	result := runner.requireSuccess(append([]string{"submissions", "approve", sent.ID}, flags...)...)
	record := runJSON[submission.Record](runner, "submissions", "show", sent.ID)
	return runner.database.RequirePlace(runner.t, *record.ApprovedPlaceID), result
}

func TestApprovedPlaceIsPublishedAsAUserSubmission(t *testing.T) {
	runner := newRunner(t)
	runner.approveSubmission(directorytest.NewSubmission())

	runner.requireSuccess("publish")

	place := runner.getPublishedContent().Places[0]
	assert.Equal(t, "Pastil sa Kanto", place.Name)
	assert.Equal(t, "User submission", place.SourceLabel)
	assert.Equal(t, directory.Date("2027-01-15"), place.SourceCheckedAt)
}

func TestApproveNormalizesTypedValues(t *testing.T) {
	sent := directorytest.NewSubmission()
	sent.Payload.Name, sent.Payload.City = " Pastil \x1b sa\nKanto ", new("Pasay City")
	sent.Payload.Phone, sent.Payload.Website = new("0917 555 0100; 0917 555 010"), new("https://facebook.com/amina")

	place, result := newRunner(t).approveSubmission(sent)

	assert.Equal(t, []string{"Pastil sa Kanto", "Pasay", "+639175550100", "", "https://facebook.com/amina"},
		[]string{place.Name, place.City, place.Phone, place.Website, place.Facebook})
	assert.Contains(t, result.stderr, `Warning: phone "0917 555 010"`)
}

func TestApproveWithoutAPinAsksForCoordinates(t *testing.T) {
	runner := newRunner(t)
	sent := directorytest.NewSubmission()
	sent.Payload.Lat, sent.Payload.Lng = nil, nil
	runner.receiveSubmission(sent)

	assert.Contains(t, runner.requireFailure("submissions", "approve", sent.ID).stderr, "--lat and --lng")
	place, _ := runner.approveSubmission(sent, "--lat", "14.6", "--lng", "121")
	assert.Equal(t, []float64{14.6, 121}, []float64{place.Lat, place.Lng})
}

func TestApproveTakesAMissingCityFromTheBoundaries(t *testing.T) {
	runner := newRunner(t)
	runner.variables["BOUNDARIES_DIRECTORY"] = "../boundary/testdata"

	place, _ := runner.approveSubmission(directorytest.NewSubmission())

	assert.Equal(t, "Manila", place.City)
}

func TestApproveWarnsOfAPinInAnotherProvince(t *testing.T) {
	runner := newRunner(t)
	runner.variables["BOUNDARIES_DIRECTORY"] = "../boundary/testdata"
	sent := directorytest.NewSubmission()
	sent.Payload.Province = api.ProvinceCebu

	_, result := runner.approveSubmission(sent)

	assert.Contains(t, result.stderr, "the pin is in Metro Manila, not in Cebu")
}

func TestRejectRecordsTheTimeAndReason(t *testing.T) {
	runner := newRunner(t)
	sent := directorytest.NewSubmission()
	runner.receiveSubmission(sent)

	runner.requireSuccess("submissions", "reject", sent.ID, "--reason", "Not a place")

	records := runJSON[[]submission.Record](runner, "submissions", "list", "--status", "rejected")
	require.Len(t, records, 1)
	assert.Equal(t, submission.Decision{Status: submission.StatusRejected, DecidedAt: &runner.now, DecisionReason: "Not a place"},
		records[0].Decision)
}

func TestSubmissionIsDecidedOnlyOnce(t *testing.T) {
	runner := newRunner(t)
	sent := directorytest.NewSubmission()
	runner.approveSubmission(sent)

	assert.Contains(t, runner.requireFailure("submissions", "approve", sent.ID).stderr, "already approved")
	assert.Contains(t, runner.requireFailure("submissions", "reject", sent.ID).stderr, "already approved")
}

func TestOnlyShowPrintsTheEmail(t *testing.T) {
	runner := newRunner(t)
	sent := directorytest.NewSubmission()
	sent.Email = new("amina@example.ph")
	_, approval := runner.approveSubmission(sent)

	assert.Contains(t, runner.requireSuccess("submissions", "show", sent.ID).stdout, *sent.Email)
	assert.NotContains(t, approval.stdout, *sent.Email)
	assert.NotContains(t, runner.requireSuccess("submissions", "list", "--status", "all", "--json").stdout, *sent.Email)
	assert.NotContains(t, runner.requireSuccess("places", "list", "--json").stdout, *sent.Email)
}

func TestSubmissionOutputHasNoControlCharacters(t *testing.T) {
	runner := newRunner(t)
	sent := directorytest.NewSubmission()
	sent.Payload.Name, sent.Note = "Kitchen\x1b[2J\u009b\u202e", new("Fine.\r\nstatus approved")
	runner.receiveSubmission(sent)

	for _, arguments := range [][]string{{"list"}, {"list", "--json"}, {"show", sent.ID}, {"show", sent.ID, "--json"}} {
		stdout := runner.requireSuccess(append([]string{"submissions"}, arguments...)...).stdout

		assert.Contains(t, stdout, `Kitchen\u001b[2J\u009b\u202e`)
		assert.NotRegexp(t, "[\x1b\r\u009b\u202e]|\nstatus approved", stdout)
	}
}

func TestShowListsLikelyDuplicates(t *testing.T) {
	runner := newRunner(t)
	runner.database.SeedPlaces(t,
		directorytest.NewPlace("same", func(place *directory.Place) { place.Name = "Pastil Sa Kanto" }),
		directorytest.NewPlace("other"),
	)
	withPin, withoutPin := directorytest.NewSubmission(), directorytest.NewSubmission()
	withoutPin.Payload.Lat, withoutPin.Payload.Lng = nil, nil

	for evidence, sent := range map[string]api.Submission{"0 m away": withPin, "similar name": withoutPin} {
		runner.receiveSubmission(sent)

		stdout := runner.requireSuccess("submissions", "show", sent.ID).stdout

		assert.Contains(t, stdout, "Likely duplicates:\n    same  Pastil Sa Kanto, Manila (live, "+evidence+")\n")
		assert.NotContains(t, stdout, "Kitchen other")
	}
}

func TestShowRefusesAnIDThatIsNoUUID(t *testing.T) {
	assert.Contains(t, newRunner(t).requireFailure("submissions", "show", "7").stderr, "is not a UUID")
}
