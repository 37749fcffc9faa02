package directory

import "time"

// Date is a calendar date formatted as YYYY-MM-DD, so dates compare as strings.
// The empty Date means that there is none.
type Date string

// MaxDate compares as later than any other date.
const MaxDate Date = "9999-12-31"

var manilaZone = time.FixedZone("Asia/Manila", 8*60*60)

// NewDate returns the date that instant has in its own location.
func NewDate(instant time.Time) Date {
	return Date(instant.Format(time.DateOnly))
}

// GetManilaDate returns the date in Asia/Manila at instant.
func GetManilaDate(instant time.Time) Date {
	return NewDate(instant.In(manilaZone))
}

// IsValid reports whether the date exists and has the format YYYY-MM-DD.
func (date Date) IsValid() bool {
	return !date.Time().IsZero()
}

// Time returns midnight UTC of the date, or the zero time if it is invalid.
func (date Date) Time() time.Time {
	midnight, _ := time.Parse(time.DateOnly, string(date))
	return midnight
}

// AddDays returns the date dayCount days later. dayCount may be negative.
func (date Date) AddDays(dayCount int) Date {
	return NewDate(date.Time().AddDate(0, 0, dayCount))
}
