package cli

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/directorytest"
)

// newCorrectionRunner publishes the halal restaurant "a", and returns a correction prefilled from it.
func newCorrectionRunner(t *testing.T) (*runner, api.Submission) {
	runner := newRunner(t)
	place := directorytest.NewPlace("a", func(place *directory.Place) {
		place.Phone, place.HoursText, place.Tags = "+639175550100", "24/7", []string{"beef"}
		place.Badges, place.HalalStatement = []api.Badge{api.BadgeAllHalal, api.BadgeMuslimOwned}, "No pork."
	})
	runner.database.SeedPlaces(t, place)
	runner.requireSuccess("publish")
	return runner, directorytest.NewCorrection(place, 1)
}

func TestShowPrintsOnlyTheChangedFields(t *testing.T) {
	runner, correction := newCorrectionRunner(t)
	correction.Payload.Address, correction.Payload.Phone = new("14 Sample Street"), new("0917 555 0100")
	runner.receiveSubmission(correction)

	assert.Regexp(t, `Changes to place a:\n    address: "12 Sample Street" -> "14 Sample Street"\n$`,
		runner.requireSuccess("submissions", "show", correction.ID).stdout)
}

func TestOldCorrectionKeepsNewerEdits(t *testing.T) {
	runner, correction := newCorrectionRunner(t)
	require.NoError(t, runner.database.Execute(t, "UPDATE places SET phone = '+639185550101', name = 'New name'"))
	runner.requireSuccess("publish")
	expected := runner.database.RequirePlace(t, "a")
	correction.Payload.HoursText = nil

	place, _ := runner.approveSubmission(correction)

	expected.HoursText, expected.UpdatedAt = "", place.UpdatedAt
	assert.Equal(t, expected, place)
}

func TestOldCorrectionDoesNotRestoreAWithdrawnBadge(t *testing.T) {
	runner, correction := newCorrectionRunner(t)
	require.NoError(t, runner.database.Execute(t, "UPDATE places SET badges = '{muslim_owned}'"))
	correction.Payload.Badges = &[]api.Badge{api.BadgeAllHalal, api.BadgeMuslimOwned, api.BadgeVegetarian}

	place, _ := runner.approveSubmission(correction)

	assert.Equal(t, []api.Badge{api.BadgeMuslimOwned, api.BadgeVegetarian}, place.Badges)
}

func TestCorrectionLeavesOneHalalBadge(t *testing.T) {
	runner := newRunner(t)
	listed := directorytest.NewPlace("a", func(place *directory.Place) { place.Badges = nil })
	runner.database.SeedPlaces(t, listed)
	runner.requireSuccess("publish")
	require.NoError(t, runner.database.Execute(t, "UPDATE places SET badges = '{all_halal}'"))
	correction := directorytest.NewCorrection(listed, 1)
	correction.Payload.Badges = &[]api.Badge{api.BadgeHalalOptions}

	place, _ := runner.approveSubmission(correction)

	assert.Equal(t, []api.Badge{api.BadgeHalalOptions}, place.Badges)
}

func TestClaimCarriesTheDateOnWhichItWasSent(t *testing.T) {
	for createdAt, expected := range map[directory.Date]directory.Date{
		"2027-01-08": "2027-01-08", "2028-01-01": "2027-01-15", "1970-01-01": "2027-01-15",
	} {
		t.Run(string(createdAt), func(t *testing.T) {
			runner, correction := newCorrectionRunner(t)
			correction.Payload.HalalStatement, correction.CreatedAt = new("No alcohol."), createdAt.Time()

			place, _ := runner.approveSubmission(correction)

			assert.Equal(t, expected, place.SourceCheckedAt)
		})
	}
}

func TestCorrectionOfAnEditedFieldWarns(t *testing.T) {
	runner, correction := newCorrectionRunner(t)
	require.NoError(t, runner.database.Execute(t, "UPDATE places SET hours_text = 'Mo 08:00-17:00'"))
	correction.Payload.HoursText = new("Tu 08:00-17:00")
	runner.receiveSubmission(correction)

	assert.Contains(t, runner.requireSuccess("submissions", "show", correction.ID).stderr, "hoursText was also edited")
}

func TestApprovalComposesAccentsAndDropsDirectionOverrides(t *testing.T) {
	runner, correction := newCorrectionRunner(t)
	correction.Payload.Name = "Nin\u0303o \u202eGrill"

	place, _ := runner.approveSubmission(correction)

	assert.Equal(t, "Niño Grill", place.Name)
}

func TestMistypedPhoneKeepsTheListedOne(t *testing.T) {
	runner, correction := newCorrectionRunner(t)
	correction.Payload.Phone = new("0000000000")

	place, _ := runner.approveSubmission(correction)

	assert.Equal(t, "+639175550100", place.Phone)
}

func TestNewClaimIsNotAttributedToTheOldSource(t *testing.T) {
	runner, correction := newCorrectionRunner(t)
	correction.Payload.HalalStatement = new("Certified halal.")

	place, _ := runner.approveSubmission(correction)

	assert.Equal(t, "User submission", place.SourceLabel)
	assert.Equal(t, directory.Date("2027-01-15"), place.SourceCheckedAt)
}

func TestClosedReportRemovesThePlace(t *testing.T) {
	runner, correction := newCorrectionRunner(t)
	correction.ReportType = new(api.ReportTypeClosed)

	place, _ := runner.approveSubmission(correction)

	assert.Equal(t, directory.StatusRemoved, place.Status)
}

func TestNotHalalReportDropsOnlyTheHalalClaim(t *testing.T) {
	runner, correction := newCorrectionRunner(t)
	correction.ReportType = new(api.ReportTypeNotHalal)

	place, _ := runner.approveSubmission(correction)

	assert.Equal(t, []api.Badge{api.BadgeMuslimOwned}, place.Badges)
	assert.Empty(t, place.HalalStatement)
}

func TestCorrectionFollowsAMerge(t *testing.T) {
	runner, correction := newCorrectionRunner(t)
	runner.database.SeedPlaces(t, directorytest.NewPlace("kept"), newMergedPlace("a", "kept"))
	correction.Payload.Address = new("14 Sample Street")

	place, _ := runner.approveSubmission(correction)

	assert.Equal(t, []string{"Kitchen kept", "14 Sample Street"}, []string{place.Name, place.Address})
}

func TestCorrectionOfAnUnknownPlaceCannotBeApproved(t *testing.T) {
	runner, correction := newCorrectionRunner(t)
	correction.PlaceID = new("unknown")
	runner.receiveSubmission(correction)

	assert.Contains(t, runner.requireFailure("submissions", "approve", correction.ID).stderr, `place "unknown" does not exist`)
}

func TestCorrectionOfAnUnknownVersionWarns(t *testing.T) {
	runner, correction := newCorrectionRunner(t)
	correction.DirectoryVersion = new(99)
	runner.receiveSubmission(correction)

	assert.Contains(t, runner.requireSuccess("submissions", "show", correction.ID).stderr, "version that the submitter saw is unknown")
}

func TestSubmittedIqamahTimes(t *testing.T) {
	newIsha := func(clockTime string, validFrom, validTo directory.Date) directory.IqamahTime {
		row := directorytest.NewIqamahTime("a", api.PrayerIsha, clockTime)
		row.ValidFrom, row.ValidTo = validFrom, validTo
		return row
	}
	onDays := func(row directory.IqamahTime, days ...int) directory.IqamahTime {
		row.Days = days
		return row
	}
	type rows = []directory.IqamahTime
	fajr := directorytest.NewIqamahTime("a", api.PrayerFajr, "05:20")
	openEnded, february := newIsha("19:30", "2026-01-01", ""), newIsha("20:00", "2027-02-08", "2027-03-09")
	testCases := []struct {
		name, submittedTime   string
		current, expectedRows rows
	}{
		{"a first time starts on the sent date", "19:45", rows{fajr}, rows{fajr, newIsha("19:45", "2027-01-15", "")}},
		{"a later dated row stays", "19:45", rows{openEnded, february}, rows{newIsha("19:45", "2026-01-01", ""), february}},
		{
			"a dated row in effect changes instead of the open-ended row", "19:45",
			rows{openEnded, newIsha("20:00", "2027-01-10", "2027-01-31")},
			rows{openEnded, newIsha("19:45", "2027-01-10", "2027-01-31")},
		},
		{
			"the row of other weekdays stays", "19:45",
			rows{onDays(openEnded, 0, 6), onDays(openEnded, 1, 2, 3, 4, 5)},
			rows{onDays(openEnded, 0, 6), onDays(newIsha("19:45", "2026-01-01", ""), 1, 2, 3, 4, 5)},
		},
		{
			"a row that starts within the week changes", "19:45",
			rows{newIsha("20:00", "2027-01-18", "2027-01-31")}, rows{newIsha("19:45", "2027-01-18", "2027-01-31")},
		},
		{"an implausible time is left out", "07:45", rows{openEnded}, rows{openEnded}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			runner := newRunner(t)
			mosque := directorytest.NewMosque("a")
			runner.database.SeedPlaces(t, mosque)
			runner.database.SeedIqamahTimes(t, testCase.current...)
			runner.requireSuccess("publish")
			correction := directorytest.NewCorrection(mosque, 1)
			correction.IqamahTimes = &[]api.SubmittedIqamahTime{{Prayer: api.PrayerIsha, Time: &testCase.submittedTime}}

			runner.approveSubmission(correction)

			runner.requireSuccess("publish")
			assert.Equal(t, testCase.expectedRows, runner.getPublishedContent().IqamahTimes)
		})
	}
}
