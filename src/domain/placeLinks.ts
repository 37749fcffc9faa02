import type { Coordinates, Place } from './types';

const E164_PATTERN = /^\+\d{4,15}$/;

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat},${lng}`;
}

/** Also encodes parentheses, which delimit the label of a geo: URL. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

/** The URL has no origin: the maps app finds the user's position by itself. */
export function buildDirectionsUrl(place: Place, platform: string): string {
  const destination = formatCoordinates(place);
  return platform === 'android'
    ? `geo:0,0?q=${destination}(${encodeLabel(place.name)})`
    : `https://maps.apple.com/?daddr=${destination}`;
}

/** A link to the place's position that opens on any recipient's device. */
export function buildMapUrl(place: Place): string {
  const query = encodeURIComponent(formatCoordinates(place));
  return `https://www.google.com/maps/search/?api=1&query=${query}`;
}

/** Returns only E.164 numbers, so that no service code reaches the dialer. */
export function getPhoneNumbers({ phone = '' }: Place): string[] {
  return phone.split(';').filter(number => E164_PATTERN.test(number));
}
