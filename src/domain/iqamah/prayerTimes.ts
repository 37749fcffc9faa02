import {
  CalculationMethod,
  Coordinates as AdhanCoordinates,
  PrayerTimes,
  Qibla,
} from 'adhan';
import { formatIsoDate, getMinuteOfDay, type DayNumber } from '../manilaTime';
import type { Coordinates, Place, Prayer, Province } from '../types';

export type PrayerLocation = Pick<Place, 'lat' | 'lng' | 'province'>;

/** Calculated times of one day, in minutes since midnight in Asia/Manila. */
export type CalculatedTimes = Record<
  Exclude<Prayer, 'jumuah'> | 'sunrise',
  number
>;

// The Karachi method fits the tables of the Bangsamoro Darul-Ifta. The Muslim
// World League method fits those of the Darul Ifta of Davao.
const KARACHI_PROVINCES: readonly Province[] = [
  'Basilan',
  'Lanao del Sur',
  'Maguindanao del Norte',
  'Maguindanao del Sur',
  'Tawi-Tawi',
];

export function getCalculationMethod(
  province: Province,
): 'Karachi' | 'MuslimWorldLeague' {
  return KARACHI_PROVINCES.includes(province) ? 'Karachi' : 'MuslimWorldLeague';
}

/** Uses Shafi'i Asr, which is the default of the adhan package. */
export function calculatePrayerTimes(
  { lat, lng, province }: PrayerLocation,
  day: DayNumber,
): CalculatedTimes {
  // adhan reads the calendar date in the phone's time zone.
  const localNoon = new Date(`${formatIsoDate(day)}T12:00:00`);
  const times = new PrayerTimes(
    new AdhanCoordinates(lat, lng),
    localNoon,
    CalculationMethod[getCalculationMethod(province)](),
  );
  return {
    fajr: getMinuteOfDay(times.fajr.getTime()),
    sunrise: getMinuteOfDay(times.sunrise.getTime()),
    dhuhr: getMinuteOfDay(times.dhuhr.getTime()),
    asr: getMinuteOfDay(times.asr.getTime()),
    maghrib: getMinuteOfDay(times.maghrib.getTime()),
    isha: getMinuteOfDay(times.isha.getTime()),
  };
}

/** Returns degrees clockwise from true north. */
export function calculateQiblaBearing({ lat, lng }: Coordinates): number {
  return Qibla(new AdhanCoordinates(lat, lng));
}
