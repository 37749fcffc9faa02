import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { Tone } from '../styles/colors';
import { useColors } from '../styles/theme';
import { radii, sizes, spacing } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

/** An inline banner. Screen readers announce its title when it appears. */
export function Notice({
  title,
  message,
  icon = 'alert-circle',
  tone = 'warning',
  action,
}: Props) {
  const colors = useColors();
  useAnnouncement(title);
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} />
      <View style={styles.texts}>
        <Text variant="label" color={tone}>
          {title}
        </Text>
        {message ? <Text variant="caption">{message}</Text> : null}
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="label" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon name="arrow-right" size={16} color={tone} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  texts: { flex: 1, gap: 2 },
  action: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  actionLabel: { flexShrink: 1 },
});
