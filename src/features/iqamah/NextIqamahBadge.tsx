import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { findNextIqamah } from '../../domain/iqamah/nextIqamah';
import { getDayNumber } from '../../domain/manilaTime';
import type { Place } from '../../domain/types';
import { useNow } from '../../hooks/useNow';
import { formatUpcomingTime } from './formatIqamah';
import { useTimetable } from './useTimetable';

interface Props {
  place: Place;
}

/** Renders nothing for a place without an upcoming iqamah. */
export function NextIqamahBadge({ place }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const { data: timetable } = useTimetable(place);
  const iqamah = timetable && findNextIqamah(timetable, now);
  if (!iqamah) {
    return null;
  }
  return (
    <Badge
      label={t('iqamah.badge', {
        prayer: t(`common.prayers.${iqamah.prayer}`),
        time: formatUpcomingTime(t, iqamah, getDayNumber(now)),
      })}
    />
  );
}
