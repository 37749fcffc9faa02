import { daysInWeek } from 'date-fns/constants';
import {
  createTimetable,
  listSessions,
  type Timetable,
} from '../../domain/iqamah/timetable';
import type { DayNumber } from '../../domain/manilaTime';
import {
  EMPTY_FORM_VALUES,
  type IqamahEntry,
  type Prefill,
} from '../../domain/submission/draft';
import { formatPhoneList } from '../../domain/submission/phone';
import type { IqamahTime, Place } from '../../domain/types';
import { formatClockTime } from '../../i18n/formatter';

/** Fills in each prayer from its first day in the week that starts `today`. */
function listIqamahEntries(
  timetable: Timetable,
  today: DayNumber,
): IqamahEntry[] {
  const days = Array.from(
    { length: daysInWeek },
    (_item, offset) => today + offset,
  );
  return EMPTY_FORM_VALUES.iqamahEntries.flatMap(emptyEntry => {
    const sessions = days
      .map(day => listSessions(timetable, emptyEntry.prayer, day))
      .find(daySessions => daySessions.length > 0);
    return (
      sessions?.map(
        ({
          prayer,
          sessionIndex,
          minuteOfDay,
          offsetMinutes,
        }): IqamahEntry => ({
          prayer,
          sessionIndex,
          mode: offsetMinutes === undefined ? 'fixed' : 'offset',
          text: offsetMinutes?.toString() ?? formatClockTime(minuteOfDay),
        }),
      ) ?? emptyEntry
    );
  });
}

interface Listing {
  place: Place;
  iqamahTimes: IqamahTime[];
  directoryVersion: number;
}

export function createPrefill(
  { place, iqamahTimes, directoryVersion }: Listing,
  today: DayNumber,
): Prefill {
  return {
    placeId: place.id,
    directoryVersion,
    values: {
      ...EMPTY_FORM_VALUES,
      category: place.category,
      name: place.name,
      province: place.province,
      iqamahEntries: listIqamahEntries(
        createTimetable(place, iqamahTimes),
        today,
      ),
      badges: place.badges,
      sourceLabel: place.sourceLabel,
      halalStatement: place.halalStatement ?? '',
      city: place.city,
      address: place.address,
      pin: { lat: place.lat, lng: place.lng },
      phone: formatPhoneList(place.phone ?? ''),
      website: place.website ?? '',
      facebook: place.facebook ?? '',
      hoursText: place.hoursText ?? '',
    },
  };
}
