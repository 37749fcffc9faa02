package contact_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"gabayhalal/server/internal/contact"
)

func TestNormalizePhonesReturnsE164(t *testing.T) {
	for input, expected := range map[string]string{
		"0917 555 0100":                  "+639175550100",
		"+63 917-555-0100":               "+639175550100",
		"9175550100":                     "+639175550100",
		"639175550100":                   "+639175550100",
		"+63 (0)917 555 0100":            "+639175550100",
		"Globe: 0917 555 0100 (Amina)":   "+639175550100",
		"(02) 8555 0100":                 "+63285550100",
		"(02) 8555 0100 loc. 12":         "+63285550100",
		"(032) 255 0100":                 "+63322550100",
		"(063) 221 0100":                 "+63632210100",
		"0917 555 0100 / 0918 555 0101":  "+639175550100;+639185550101",
		"0917 555 0100; 0918 555 0101":   "+639175550100;+639185550101",
		"0917 555 0100, 0918 555 0101":   "+639175550100;+639185550101",
		"0917 555 0100 or 0918 555 0101": "+639175550100;+639185550101",
		"0917 555 0100;+639175550100":    "+639175550100",
	} {
		t.Run(input, func(t *testing.T) {
			phones, rejected := contact.NormalizePhones(input)
			assert.Equal(t, expected, phones)
			assert.Empty(t, rejected)
		})
	}
}

func TestNormalizePhonesRejectsInvalidNumbers(t *testing.T) {
	for _, input := range []string{"+60 12 345 6789", "555-0100", "0917 555 010", "0000000000", "255-010", "6.39176E+11", "ask"} {
		t.Run(input, func(t *testing.T) {
			phones, rejected := contact.NormalizePhones(input)
			assert.Empty(t, phones)
			assert.Equal(t, []string{input}, rejected)
		})
	}
}

func TestNormalizePhonesKeepsTheValidPartOfAList(t *testing.T) {
	phones, rejected := contact.NormalizePhones("555-0100 / 0917 555 0100")
	assert.Equal(t, "+639175550100", phones)
	assert.Equal(t, []string{"555-0100"}, rejected)
}

func TestNormalizeLinksReturnsHTTPS(t *testing.T) {
	for _, test := range []struct {
		name, website, facebook string
		expected                contact.Links
	}{
		{"website without a scheme", "www.example.ph", "", contact.Links{Website: "https://www.example.ph"}},
		{"uppercase scheme", "HTTPS://example.ph/Menu", "", contact.Links{Website: "https://example.ph/Menu"}},
		{"facebook without a scheme", "", "facebook.com/amina", contact.Links{Facebook: "https://facebook.com/amina"}},
		{"facebook as website", "https://m.facebook.com/amina", "", contact.Links{Facebook: "https://m.facebook.com/amina"}},
		{"facebook over http", "", "http://fb.com/amina", contact.Links{Facebook: "https://fb.com/amina"}},
		{"page name", "", "@amina.kitchen", contact.Links{Facebook: "https://www.facebook.com/amina.kitchen"}},
		{"similar host", "notfacebook.com/a", "", contact.Links{Website: "https://notfacebook.com/a"}},
	} {
		t.Run(test.name, func(t *testing.T) {
			links, problems := contact.NormalizeLinks(test.website, test.facebook)
			assert.Equal(t, test.expected, links)
			assert.Empty(t, problems)
		})
	}
}

func TestNormalizeLinksLeavesOutOtherWebsites(t *testing.T) {
	for _, input := range []string{
		"http://example.ph", "javascript:alert(1)", "intent://x", "amina@example.ph", "none", "https://example.ph/a b",
		"https://example.ph/" + strings.Repeat("a", 500),
	} {
		links, problems := contact.NormalizeLinks(input, "")
		assert.Zero(t, links, input)
		assert.Len(t, problems, 1, input)
	}
}

func TestNormalizeLinksLeavesOutAnotherSiteAsFacebook(t *testing.T) {
	links, problems := contact.NormalizeLinks("", "example.ph/amina")
	assert.Zero(t, links)
	assert.Equal(t, []contact.LinkProblem{{Field: "facebook", Value: "example.ph/amina", Reason: "is not a Facebook address"}}, problems)
}

func FuzzNormalizePhones(f *testing.F) {
	f.Add("+63 (0)917 555 0100 / (02) 8555 0100 loc 3")
	f.Fuzz(func(t *testing.T, text string) {
		phones, _ := contact.NormalizePhones(text)
		repeated, rejected := contact.NormalizePhones(phones)
		assert.Equal(t, phones, repeated)
		assert.Empty(t, rejected)
	})
}

func FuzzNormalizeLinks(f *testing.F) {
	f.Add("www.example.ph/menu?a=1", "amina.kitchen")
	f.Fuzz(func(t *testing.T, website, facebook string) {
		links, _ := contact.NormalizeLinks(website, facebook)
		assert.Regexp(t, `^(https://\S+)?$`, links.Website)
		assert.Regexp(t, `^(https://\S+)?$`, links.Facebook)
		repeated, problems := contact.NormalizeLinks(links.Website, links.Facebook)
		assert.Equal(t, links, repeated)
		assert.Empty(t, problems)
	})
}
