import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { getOpenState } from '../../domain/openingHours/openState';
import { parseOpeningHours } from '../../domain/openingHours/parseOpeningHours';
import type { Place } from '../../domain/types';
import { useNow } from '../../hooks/useNow';
import { describeOpenState } from './hoursLabels';

interface Props {
  place: Pick<Place, 'hoursText'>;
  /** Body size instead of a row's caption size. */
  isLarge?: boolean;
}

/** Open or closed, with the next change. Renders nothing for unknown hours. */
export function OpenStatus({ place: { hoursText }, isLarge }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const hours = useMemo(() => parseOpeningHours(hoursText), [hoursText]);
  if (!hours) {
    return null;
  }
  const state = getOpenState(hours, now);
  const { status, tone, nextChange } = describeOpenState(t, state, now);
  return (
    <Text
      variant={isLarge ? 'body' : 'caption'}
      color={isLarge ? 'text' : 'secondaryText'}
    >
      <Text variant={isLarge ? 'label' : 'captionBold'} color={tone}>
        {status}
      </Text>
      {nextChange && ` · ${nextChange}`}
    </Text>
  );
}
