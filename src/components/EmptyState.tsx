import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../styles/colors';
import { spacing } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The next actions, as buttons. */
  children?: ReactNode;
}

/** Fills the free space with an empty, error, offline or denied state. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: Props) {
  return (
    <View style={styles.container}>
      <IconTile background={`${tone}Tint`} size={96} isRound>
        <Icon name={icon} size={38} color={tone} />
      </IconTile>
      <Text
        role="heading"
        variant="heading"
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      {message ? (
        <Text variant="bodyLarge" color="secondaryText" align="center">
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  title: { marginTop: spacing.sm },
  actions: {
    minWidth: 240,
    maxWidth: '100%',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
