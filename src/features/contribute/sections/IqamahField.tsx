import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { FormValues, IqamahEntry } from '../../../domain/submission/draft';
import {
  getPlausibleRange,
  MAX_OFFSET_MINUTES,
  parsePrayerTime,
} from '../../../domain/submission/iqamahEntries';
import type { Prayer } from '../../../domain/types';
import { formatClockTime } from '../../../i18n/formatter';
import { createThemedStyles } from '../../../styles/theme';
import { radii, sizes, spacing } from '../../../styles/tokens';
import { TextField } from '../fields/TextField';

/** An iqamah needs no AM or PM. Android has no keypad that includes a colon. */
const TIME_KEYPAD =
  Platform.OS === 'android'
    ? ({ type: 'decimal-pad', separator: '.' } as const)
    : ({ type: 'numbers-and-punctuation', separator: ':' } as const);

const EXAMPLE_OFFSET = '10';
const EXAMPLE_TIMES: Record<Prayer, string> = {
  fajr: '5:20',
  dhuhr: '12:30',
  asr: '3:45',
  maghrib: '6:10',
  isha: '7:30',
  jumuah: '12:15',
};

interface Props {
  index: number;
  entry: IqamahEntry;
  listedEntry?: IqamahEntry;
  hasNextField: boolean;
}

/** One prayer's iqamah, as a clock time or as minutes after the adhan. */
export function IqamahField({
  index,
  entry,
  listedEntry,
  hasNextField,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { setValue, clearErrors } = useFormContext<FormValues>();
  const { prayer, sessionIndex, mode } = entry;
  const isFixed = mode === 'fixed';
  const { earliest, latest } = getPlausibleRange(prayer);
  const label =
    sessionIndex === 0
      ? t(`common.prayers.${prayer}`)
      : t('iqamah.session', { number: sessionIndex + 1 });
  const modeLabel = t(`contribute.iqamah.modes.${mode}`);

  function formatText(text: string): string {
    const minute = isFixed ? parsePrayerTime(prayer, text) : undefined;
    return minute === undefined ? text : formatClockTime(minute);
  }

  function switchMode() {
    const nextMode = isFixed ? 'offset' : 'fixed';
    // A bare number is kept, since it can be meant for either mode.
    const keptText = /^\+?\d+$/.test(entry.text) ? entry.text : '';
    const text =
      keptText || (listedEntry?.mode === nextMode ? listedEntry.text : '');
    setValue(`iqamahEntries.${index}.mode`, nextMode);
    setValue(`iqamahEntries.${index}.text`, text);
    clearErrors(`iqamahEntries.${index}.text`);
  }

  return (
    <TextField
      name={`iqamahEntries.${index}.text`}
      nextName={hasNextField ? `iqamahEntries.${index + 1}.text` : undefined}
      label={label}
      placeholder={t('contribute.iqamah.example', {
        value: isFixed
          ? EXAMPLE_TIMES[prayer].replace(':', TIME_KEYPAD.separator)
          : EXAMPLE_OFFSET,
      })}
      keyboardType={isFixed ? TIME_KEYPAD.type : 'number-pad'}
      autoCorrect={false}
      formatText={formatText}
      errorValues={{
        earliest: formatClockTime(earliest),
        latest: formatClockTime(latest),
        max: MAX_OFFSET_MINUTES,
      }}
      hint={
        listedEntry?.text && !entry.text
          ? t('contribute.iqamah.keptTime')
          : undefined
      }
      trailing={
        <Touchable
          aria-label={t('contribute.iqamah.switchMode', {
            prayer: label,
            mode: modeLabel,
          })}
          hasHaptic
          onPress={switchMode}
          style={styles.modeButton}
        >
          <Text variant="captionBold" color="accent" style={styles.modeLabel}>
            {modeLabel}
          </Text>
          <Icon name="repeat" size={14} color="accent" />
        </Touchable>
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  modeButton: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    margin: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input - spacing.xs,
    backgroundColor: colors.surface,
  },
  modeLabel: { flexShrink: 1 },
}));
