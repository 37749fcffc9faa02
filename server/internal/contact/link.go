package contact

import (
	"errors"
	"net/url"
	"regexp"
	"strings"
	"unicode"

	"gabayhalal/server/internal/directory"
)

// Field names in a LinkProblem.
const (
	WebsiteField  = "website"
	FacebookField = "facebook"
)

var (
	schemePrefix = regexp.MustCompile(`^[A-Za-z][A-Za-z0-9+-]*:`)
	hostName     = regexp.MustCompile(`^([\pL\pN_-]+\.)+\pL[\pL\pN-]+$`)
	// Page names may contain dots, so only common host forms are excluded.
	facebookPage   = regexp.MustCompile(`^@?[\w.-]{5,}(/\S*)?$`)
	commonHostForm = regexp.MustCompile(`(?i)^(www\.|[^/]+\.(com|ph|net|org|me)(/|$))`)

	errNotLink        = errors.New("is not a web address")
	errNotHTTPS       = errors.New("is not an https address")
	errNotFacebook    = errors.New("is not a Facebook address")
	errSecondFacebook = errors.New("is a second Facebook address")
)

// Links holds https URLs. An absent link is empty.
type Links struct {
	Website  string
	Facebook string
}

// LinkProblem describes a value that NormalizeLinks left out.
type LinkProblem struct {
	Field string
	Value string
	// Reason continues a sentence that starts with Value.
	Reason string
}

// NormalizeLinks adds a missing scheme, expands a Facebook page name, moves a
// Facebook URL out of website, and leaves out every value that is not https.
func NormalizeLinks(website, facebook string) (Links, []LinkProblem) {
	var links Links
	var problems []LinkProblem

	if facebook = strings.TrimSpace(facebook); facebook != "" {
		link, isFacebook, err := parseLink(expandFacebookPage(facebook))
		if err == nil && !isFacebook {
			err = errNotFacebook
		}
		if err != nil {
			problems = append(problems, LinkProblem{Field: FacebookField, Value: facebook, Reason: err.Error()})
		} else {
			links.Facebook = link
		}
	}

	if website = strings.TrimSpace(website); website != "" {
		link, isFacebook, err := parseLink(website)
		if isFacebook && links.Facebook != "" && links.Facebook != link {
			err = errSecondFacebook
		}
		switch {
		case err != nil:
			problems = append(problems, LinkProblem{Field: WebsiteField, Value: website, Reason: err.Error()})
		case isFacebook:
			links.Facebook = link
		default:
			links.Website = link
		}
	}
	return links, problems
}

func expandFacebookPage(text string) string {
	if !schemePrefix.MatchString(text) && !commonHostForm.MatchString(text) && facebookPage.MatchString(text) {
		return "https://www.facebook.com/" + strings.TrimPrefix(text, "@")
	}
	return text
}

func parseLink(text string) (link string, isFacebook bool, err error) {
	if !schemePrefix.MatchString(text) {
		text = "https://" + text
	}
	parsed, err := url.Parse(text)
	if err != nil || parsed.User != nil || strings.ContainsFunc(text, isInvisible) {
		return "", false, errNotLink
	}
	isFacebook = isFacebookHost(parsed.Hostname())
	// Facebook serves every page over https; another http site may not.
	if parsed.Scheme != "https" && (parsed.Scheme != "http" || !isFacebook) {
		return "", false, errNotHTTPS
	}
	link = "https" + text[len(parsed.Scheme):]
	if !hostName.MatchString(parsed.Hostname()) || !directory.IsValidURL(link) {
		return "", false, errNotLink
	}
	return link, isFacebook, nil
}

func isFacebookHost(host string) bool {
	host = "." + strings.ToLower(host)
	return strings.HasSuffix(host, ".facebook.com") || strings.HasSuffix(host, ".fb.com") || strings.HasSuffix(host, ".fb.me")
}

func isInvisible(character rune) bool {
	return character == ' ' || !unicode.IsPrint(character)
}
