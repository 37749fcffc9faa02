import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { createThemedStyles, useColors } from '../styles/theme';
import {
  fonts,
  radii,
  shadows,
  sizes,
  spacing,
  typography,
} from '../styles/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props extends Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText(text: string): void;
  /** Also the accessible label. */
  placeholder: string;
  /** `raised` sits on the screen's background, and `filled` in a sheet. */
  variant?: 'raised' | 'filled';
  leading?: ReactNode;
}

export function SearchField({
  variant = 'filled',
  leading,
  ...inputProps
}: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const hasText = inputProps.value !== '';
  // On a narrow screen the placeholder needs the icon's space.
  const hasSearchIcon = !useIsNarrowWindow() && !hasText;
  return (
    <View style={[styles.field, styles[variant]]}>
      {leading}
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondaryText}
        style={[styles.input, hasText && styles.inputWithText]}
        {...inputProps}
      />
      {hasText && (
        <IconButton
          icon="x"
          variant="plain"
          label={t('common.clearText')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {hasSearchIcon && (
        <View style={styles.searchIcon}>
          <Icon name="search" color="secondaryText" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
  },
  raised: {
    minHeight: sizes.searchBar,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  filled: { minHeight: sizes.input, backgroundColor: colors.background },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: 0,
    paddingVertical: 0,
    fontFamily: fonts.regular,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.text,
  },
  inputWithText: { fontFamily: fonts.bold },
  searchIcon: { width: sizes.touchTarget, alignItems: 'center' },
}));
