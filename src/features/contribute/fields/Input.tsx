import { useState, type ReactNode, type Ref } from 'react';
import {
  TextInput,
  useWindowDimensions,
  type TextInputProps,
} from 'react-native';
import { createThemedStyles, useColors } from '../../../styles/theme';
import { fonts, sizes, spacing, typography } from '../../../styles/tokens';
import { InputBox } from './InputBox';

const MAX_FONT_SCALE = 2;

/** Returns the width that shows "12:30 PM" at the phone's text size. */
export function useTimeInputWidth(): number {
  return 104 * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

export interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  isInvalid: boolean;
  /** Moves under the text when it would leave no room for a time. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  isInvalid,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const colors = useColors();
  const styles = useStyles();
  const timeInputWidth = useTimeInputWidth();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputBox isInvalid={isInvalid} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        autoComplete="off"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          trailing !== undefined && { minWidth: timeInputWidth },
        ]}
        {...inputProps}
      />
      {trailing}
    </InputBox>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.text,
    // InputBox draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    maxHeight: 160,
    paddingTop: spacing.md + 2,
    paddingBottom: spacing.md + 2,
    textAlignVertical: 'top',
  },
}));
