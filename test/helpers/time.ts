/** Parses "YYYY-MM-DD HH:mm" or "YYYY-MM-DD HH:mm:ss" in Asia/Manila. */
export function parseManilaTime(dateTime: string): number {
  return Date.parse(`${dateTime.replace(' ', 'T')}+08:00`);
}
