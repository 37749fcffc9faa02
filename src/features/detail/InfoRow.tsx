import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { sizes, spacing, typography } from '../../styles/tokens';

/** Centres a 44-point button on the first line of text. */
const BUTTON_OVERHANG = (sizes.touchTarget - typography.body.lineHeight) / 2;

interface Props {
  icon: IconName;
  button?: ReactNode;
  children: ReactNode;
}

export function InfoRow({ icon, button, children }: Props) {
  return (
    <View style={styles.row}>
      <Icon name={icon} color="secondaryText" />
      <View style={styles.content}>{children}</View>
      {button ? <View style={styles.button}>{button}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md + 2,
  },
  content: { flex: 1 },
  button: { margin: -BUTTON_OVERHANG, marginLeft: 0 },
});
