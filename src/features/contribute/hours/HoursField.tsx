import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { groupEqualDays } from '../../../domain/openingHours/dayGroups';
import { parseOpeningHours } from '../../../domain/openingHours/parseOpeningHours';
import type { FormValues } from '../../../domain/submission/draft';
import { formatDaySpan, formatRanges } from '../../hours/hoursLabels';
import { FreeTextField } from '../fields/FreeTextField';
import { HoursSheet } from './HoursSheet';

/** Says how the listing will show `hoursText`. */
function describeHours(t: TFunction, hoursText: string): string | undefined {
  const weeklyHours = parseOpeningHours(hoursText);
  if (!weeklyHours) {
    return hoursText.trim() ? t('contribute.hints.freeTextHours') : undefined;
  }
  return groupEqualDays(weeklyHours)
    .map(
      ({ weekdays, ranges }) =>
        `${formatDaySpan(t, weekdays)}: ${formatRanges(t, ranges)}`,
    )
    .join('\n');
}

export function HoursField() {
  const { t } = useTranslation();
  const { setValue, clearErrors } = useFormContext<FormValues>();
  const hoursText = useWatch<FormValues, 'hoursText'>({ name: 'hoursText' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <FreeTextField
        name="hoursText"
        autoCorrect={false}
        hint={describeHours(t, hoursText)}
      />
      <Button
        variant="secondary"
        isCompact
        icon="clock"
        label={t('contribute.hours.choose')}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetVisible(true);
        }}
      />
      <HoursSheet
        // The sheet keeps what was typed in it until the field changes.
        key={hoursText}
        isVisible={isSheetVisible}
        initialHoursText={hoursText}
        onApply={text => {
          setValue('hoursText', text);
          // The next press of Submit validates them again.
          clearErrors(['hoursText', 'note']);
          setIsSheetVisible(false);
        }}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
