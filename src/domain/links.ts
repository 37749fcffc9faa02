import { z } from 'zod';
import { constraints } from '../api/constraints.gen';

// React Native's URL class accepts invalid input, so links are matched against
// the API's pattern instead.
const httpsUrlSchema = z
  .string()
  .max(constraints.HttpsUrl.maxLength)
  .regex(new RegExp(constraints.HttpsUrl.pattern, 'u'));

// A scheme has no dot here, so that "example.ph:8443" is a host and a port.
const SCHEME_PATTERN = /^[a-z][a-z0-9+-]*:/i;
const FACEBOOK_URL_PATTERN =
  /^https:\/\/([a-z0-9-]+\.)*(facebook\.com|fb\.com|fb\.me|m\.me)([/?#]|$)/i;

/** Reports whether `url` may be submitted or opened. */
export function isHttpsUrl(url: string): boolean {
  return httpsUrlSchema.safeParse(url).success;
}

export function isFacebookUrl(url: string): boolean {
  return FACEBOOK_URL_PATTERN.test(url);
}

/** Lower-cases the scheme, or adds https:// when `text` has no scheme. */
export function normalizeLink(text: string): string {
  if (text === '' || SCHEME_PATTERN.test(text)) {
    return text.replace(SCHEME_PATTERN, scheme => scheme.toLowerCase());
  }
  return `https://${text}`;
}
