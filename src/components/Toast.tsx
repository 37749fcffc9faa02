import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../styles/theme';
import { radii, shadows, sizes, spacing } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const FADE_MS = 150;
const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 7000;
/** Clears the tab bar with its Add button, and a screen's footer button. */
const BOTTOM_CLEARANCE = 96;

interface ToastOptions {
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** Shows `message` above the tab bar and announces it to screen readers. */
export function showToast(message: string, options: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  showMessage({
    message,
    duration: options.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    renderCustomContent: () => <Toast message={message} {...options} />,
  });
}

function Toast({
  message,
  icon = 'check-circle',
  action,
}: ToastOptions & { message: string }) {
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const fadeIn = { toValue: 1, duration: FADE_MS, useNativeDriver: false };
    Animated.timing(opacity, fadeIn).start();
  }, [opacity]);
  return (
    <Animated.View style={[styles.toast, { opacity }]}>
      <Icon name={icon} color="highlight" />
      <Text variant="label" color="onCharcoal" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={() => {
            hideMessage();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="label" color="highlight">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

function ToastContent(props: { renderCustomContent(): ReactNode }) {
  return props.renderCustomContent();
}

/** Mount once, after the navigator. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <FlashMessage
      position={{ bottom: insets.bottom + BOTTOM_CLEARANCE, left: 0, right: 0 }}
      animated={false}
      MessageComponent={ToastContent}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.charcoal,
    boxShadow: shadows.raised,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
