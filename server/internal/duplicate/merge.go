package duplicate

import (
	"cmp"
	"fmt"
	"slices"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
)

// Merge fills the empty fields of kept from duplicate, and marks duplicate as
// replaced by kept. It changes neither when it returns an error.
func Merge(kept, duplicate *directory.Place) error {
	if err := checkMerge(kept, duplicate); err != nil {
		return err
	}
	if isGenericName(kept.Name) && !isGenericName(duplicate.Name) {
		kept.Name = duplicate.Name
	}
	kept.Address = cmp.Or(kept.Address, duplicate.Address)
	kept.City = cmp.Or(kept.City, duplicate.City)
	kept.Phone = cmp.Or(kept.Phone, duplicate.Phone)
	kept.Website = cmp.Or(kept.Website, duplicate.Website)
	kept.Facebook = cmp.Or(kept.Facebook, duplicate.Facebook)
	kept.HoursText = cmp.Or(kept.HoursText, duplicate.HoursText)
	if kept.Category == duplicate.Category {
		kept.Subcategory = cmp.Or(kept.Subcategory, duplicate.Subcategory)
	}
	if len(kept.Tags) == 0 {
		kept.Tags = duplicate.Tags
	}
	// A claim moves only with its source, and only if an editor has approved it.
	if !kept.HasClaim() && duplicate.HasClaim() && duplicate.Status == directory.StatusLive {
		kept.Badges, kept.HalalStatement = duplicate.Badges, duplicate.HalalStatement
		kept.SourceLabel, kept.SourceCheckedAt = duplicate.SourceLabel, duplicate.SourceCheckedAt
	}
	duplicate.Status, duplicate.MergedIntoID = directory.StatusRemoved, kept.ID
	return nil
}

func checkMerge(kept, duplicate *directory.Place) error {
	switch {
	case kept.ID == duplicate.ID:
		return fmt.Errorf("place %q cannot be merged into itself", kept.ID)
	case kept.Status == directory.StatusRemoved:
		return fmt.Errorf("place %q is removed or merged, so it cannot be kept", kept.ID)
	case duplicate.MergedIntoID != "":
		return fmt.Errorf("place %q was already merged into %q", duplicate.ID, duplicate.MergedIntoID)
	case kept.Status == directory.StatusDraft && duplicate.Status == directory.StatusLive:
		return fmt.Errorf("place %q is a draft and %q is live; approve the draft first, or keep the live place", kept.ID, duplicate.ID)
	case duplicate.Category == api.CategoryMosque && kept.Category != api.CategoryMosque:
		return fmt.Errorf("mosque %q cannot be merged into %q, whose category %s has no reminders", duplicate.ID, kept.ID, kept.Category)
	}
	return nil
}

// MergeIqamahTimes returns keptRules, and duplicateRules for each prayer that
// keptRules lacks, all with the place id keptID.
func MergeIqamahTimes(keptID string, keptRules, duplicateRules []directory.IqamahTime) []directory.IqamahTime {
	merged := slices.Clone(keptRules)
	for _, rule := range duplicateRules {
		if !slices.ContainsFunc(keptRules, func(keptRule directory.IqamahTime) bool { return keptRule.Prayer == rule.Prayer }) {
			rule.PlaceID = keptID
			merged = append(merged, rule)
		}
	}
	return merged
}
