/** Formats "Manila, Metro Manila", or the province alone when `city` is empty. */
export function formatLocality(place: {
  city: string;
  province: string;
}): string {
  return [place.city, place.province].filter(Boolean).join(', ');
}
