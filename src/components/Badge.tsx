import { StyleSheet, View } from 'react-native';
import type { ColorName, Tone } from '../styles/colors';
import { useColors } from '../styles/theme';
import { radii, spacing } from '../styles/tokens';
import { Text } from './Text';

interface Props {
  label: string;
  /** Neutral when absent. */
  tone?: Tone;
  /** Replaces the tone's tint, for a badge on a tinted background. */
  background?: ColorName;
}

export function Badge({
  label,
  tone,
  background = tone ? `${tone}Tint` : 'background',
}: Props) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="badge" color={tone ?? 'text'}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs - 1,
    borderRadius: radii.input,
  },
});
