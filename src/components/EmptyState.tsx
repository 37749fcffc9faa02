import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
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
  // A short window keeps the next action in view with a smaller icon and title.
  const isCompact = useIsShortWindow();
  const tileSize = isCompact ? 48 : 96;
  return (
    <View style={[styles.container, !isCompact && styles.spacious]}>
      <IconTile background={`${tone}Tint`} size={tileSize} isRound>
        <Icon name={icon} size={isCompact ? 22 : 38} color={tone} />
      </IconTile>
      <Text
        role="heading"
        variant={isCompact ? 'subheading' : 'heading'}
        align="center"
        style={!isCompact && styles.title}
      >
        {title}
      </Text>
      {message ? (
        <Text
          variant={isCompact ? 'body' : 'bodyLarge'}
          color="secondaryText"
          align="center"
        >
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
  },
  spacious: { paddingVertical: spacing.xl },
  title: { marginTop: spacing.sm },
  actions: {
    minWidth: 240,
    maxWidth: '100%',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
