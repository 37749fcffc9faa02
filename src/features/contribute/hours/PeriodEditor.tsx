import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { WEEKDAYS_FROM_MONDAY } from '../../../domain/submission/openingPeriods';
import { formatClockTime, formatShortWeekday } from '../../../i18n/formatter';
import { spacing } from '../../../styles/tokens';
import { ChipRow } from '../fields/ChipRow';
import { Field } from '../fields/Field';
import { Input, useTimeInputWidth } from '../fields/Input';
import { parseInputTimes, type PeriodInput } from './periodInputs';

const EXAMPLE_TIMES = { opens: '8:00 AM', closes: '9:00 PM' };

interface Props {
  input: PeriodInput;
  showsErrors: boolean;
  onChange(input: PeriodInput): void;
}

export function PeriodEditor({ input, showsErrors, onChange }: Props) {
  const { t } = useTranslation();
  const minWidth = useTimeInputWidth();
  const times = parseInputTimes(input);

  function toggleWeekday(weekday: number) {
    const weekdays = input.weekdays.includes(weekday)
      ? input.weekdays.filter(other => other !== weekday)
      : [...input.weekdays, weekday];
    onChange({ ...input, weekdays });
  }

  function renderTimeField(bound: 'opens' | 'closes') {
    const label = t(`contribute.hours.${bound}`);
    const example = EXAMPLE_TIMES[bound];
    const minute = times[`${bound}At`];
    const isInvalid = showsErrors && minute === undefined;
    const setText = (text: string) =>
      onChange({ ...input, [`${bound}Text`]: text });
    return (
      <View style={[styles.timeField, { minWidth }]}>
        <Field
          label={label}
          error={
            isInvalid
              ? t('contribute.hours.invalidTime', { example })
              : undefined
          }
        >
          <Input
            label={label}
            value={input[`${bound}Text`]}
            placeholder={example}
            // AM and PM need letters. Android shows its text keyboard.
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            isInvalid={isInvalid}
            onChangeText={setText}
            onBlur={() =>
              minute !== undefined && setText(formatClockTime(minute))
            }
          />
        </Field>
      </View>
    );
  }

  return (
    <View style={styles.period}>
      <Field
        error={
          showsErrors && input.weekdays.length === 0
            ? t('contribute.hours.noDays')
            : undefined
        }
      >
        <ChipRow>
          {WEEKDAYS_FROM_MONDAY.map(weekday => (
            <Chip
              key={weekday}
              label={formatShortWeekday(t, weekday)}
              isSelected={input.weekdays.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          ))}
        </ChipRow>
      </Field>
      <View style={styles.times}>
        {renderTimeField('opens')}
        {renderTimeField('closes')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  period: { gap: spacing.md },
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  timeField: { flex: 1 },
});
