import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsReducedMotion } from '../hooks/useIsReducedMotion';
import { createThemedStyles } from '../styles/theme';
import { radii, spacing } from '../styles/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  isVisible: boolean;
  title: string;
  onClose(): void;
  /** Stays above the scrolling content, such as a search field. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Keeps the sheet at full height, for content whose length changes. */
  isTall?: boolean;
  /** False for content that scrolls by itself. It then gets no padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  header,
  footer,
  isTall,
  isScrollable = true,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isReducedMotion = useIsReducedMotion();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isReducedMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + spacing.xxl }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isTall && styles.fill,
            { paddingBottom: Math.max(insets.bottom, spacing.lg) },
          ]}
        >
          <View style={[styles.section, styles.titleRow]}>
            <Text role="heading" variant="subheading" style={styles.fill}>
              {title}
            </Text>
            <IconButton
              icon="x"
              variant="filled"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          {header ? <View style={styles.section}>{header}</View> : null}
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.section}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer ? (
            <View style={[styles.section, styles.footer]}>{footer}</View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  section: { gap: spacing.sm, paddingHorizontal: spacing.lg + spacing.xs },
  footer: { marginTop: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
}));
