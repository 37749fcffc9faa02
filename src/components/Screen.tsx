import type { ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../styles/theme';
import { sizes, spacing } from '../styles/tokens';
import { ScreenHeader } from './ScreenHeader';

const SCROLL_EVENT_INTERVAL_MS = 50;

interface Props {
  title?: string;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  headerActions?: ReactNode;
  /** Stays under the content, above the home bar and the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls by itself. It then gets no padding. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  onScroll?: ScrollViewProps['onScroll'];
  children: ReactNode;
}

/** Safe areas, header, keyboard avoidance and scrolling for one screen. */
export function Screen({
  title,
  isTab = false,
  headerActions,
  footer,
  isScrollable = true,
  scrollRef,
  onScroll,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const stackClearance = footer ? 0 : insets.bottom;
  const bottomClearance = isTab ? sizes.tabBarOverhang : stackClearance;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isTab}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <ScreenHeader title={title} isTab={isTab} actions={headerActions} />
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          onScroll={onScroll}
          scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: bottomClearance + spacing.lg },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            { paddingBottom: Math.max(insets.bottom, spacing.md) },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
