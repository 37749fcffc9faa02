import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../styles/theme';
import { sizes, spacing } from '../../../styles/tokens';
import { Field } from './Field';
import { useFormField } from './useFormField';

export function ConsentField() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, error, containerRef } = useFormField('consent');
  return (
    <Field ref={containerRef} error={error}>
      <Touchable
        role="checkbox"
        aria-checked={field.value}
        aria-label={t('contribute.consent')}
        hasHaptic
        onPress={() => field.onChange(!field.value)}
        style={styles.row}
      >
        <View
          style={[
            styles.box,
            field.value && styles.checkedBox,
            error !== undefined && styles.invalidBox,
          ]}
        >
          {field.value && <Icon name="check" size={18} color="onText" />}
        </View>
        <Text style={styles.text}>{t('contribute.consent')}</Text>
      </Touchable>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.xs,
  },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: spacing.sm,
    borderColor: colors.controlTrack,
  },
  checkedBox: { borderColor: colors.text, backgroundColor: colors.text },
  invalidBox: { borderColor: colors.error },
  text: { flex: 1 },
}));
