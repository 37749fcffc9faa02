import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { LEAD_MINUTES } from '../../domain/reminders/reminder';
import { spacing } from '../../styles/tokens';

const STEP_MINUTES = 5;

interface Props {
  minutes: number;
  onChange(minutes: number): void;
}

export function LeadTimeStepper({ minutes, onChange }: Props) {
  const { t } = useTranslation();

  function changeBy(deltaMinutes: number) {
    const newMinutes = minutes + deltaMinutes;
    onChange(newMinutes);
    AccessibilityInfo.announceForAccessibility(
      t('reminders.lead', { minutes: newMinutes }),
    );
  }

  return (
    <Card style={styles.card}>
      <IconButton
        variant="filled"
        icon="minus"
        label={t('reminders.settings.decreaseLead')}
        disabled={minutes - STEP_MINUTES < LEAD_MINUTES.min}
        hasHaptic
        onPress={() => changeBy(-STEP_MINUTES)}
      />
      <View accessible style={styles.texts}>
        <Text variant="title" align="center" maxFontSizeMultiplier={1.5}>
          {t('reminders.settings.leadValue', { minutes })}
        </Text>
        <Text variant="caption" color="secondaryText" align="center">
          {t('reminders.settings.leadHint')}
        </Text>
      </View>
      <IconButton
        variant="filled"
        icon="plus"
        label={t('reminders.settings.increaseLead')}
        disabled={minutes + STEP_MINUTES > LEAD_MINUTES.max}
        hasHaptic
        onPress={() => changeBy(STEP_MINUTES)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
