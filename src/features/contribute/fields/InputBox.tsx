import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../styles/theme';
import { radii, sizes } from '../../../styles/tokens';

interface Props {
  isInvalid: boolean;
  isFocused: boolean;
  children: ReactNode;
}

/** The mint box of every text and picker field. */
export function InputBox({ isInvalid, isFocused, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isInvalid && styles.invalidBox]}>
      {/* An overlay, so that a wider border does not move the content. */}
      <View
        style={[
          styles.border,
          isFocused && styles.focusedBorder,
          isInvalid && styles.invalidBorder,
        ]}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.input,
  },
  invalidBox: { backgroundColor: colors.surface },
  border: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.inputBorder,
    pointerEvents: 'none',
  },
  focusedBorder: { borderWidth: 2, borderColor: colors.accent },
  invalidBorder: { borderWidth: 2, borderColor: colors.error },
}));
