import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../styles/theme';
import { fonts, spacing } from '../../../styles/tokens';
import { Field } from './Field';
import { InputBox } from './InputBox';
import { useFormField } from './useFormField';

interface Props {
  name: 'category' | 'province';
  options: ReadonlyArray<{ value: string; label: string }>;
  leading?: ReactNode;
}

/**
 * iOS shows its wheel in a sheet. Android's picker opens its own dialog, so it
 * lies invisibly over the box.
 */
export function PickerField({ name, options, leading }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, error, containerRef } = useFormField(name);
  const [isOpen, setIsOpen] = useState(false);
  const hasWheel = Platform.OS === 'ios';
  const label = t(`contribute.fields.${name}`);
  const placeholder = t(`contribute.placeholders.${name}`);
  const selectedLabel = options.find(
    ({ value }) => value === field.value,
  )?.label;

  function handleOpen() {
    Keyboard.dismiss();
    setIsOpen(true);
  }
  const handleClose = () => setIsOpen(false);

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={field.value}
      onValueChange={value => field.onChange(value)}
      onFocus={handleOpen}
      onBlur={handleClose}
      style={hasWheel ? undefined : styles.overlay}
      itemStyle={styles.wheelItem}
    >
      {[{ value: '', label: placeholder }, ...options].map(option => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  return (
    <Field ref={containerRef} label={label} error={error}>
      <InputBox isInvalid={error !== undefined} isFocused={isOpen}>
        <View aria-hidden style={styles.content}>
          {leading}
          <Text
            variant="bodyLarge"
            color={selectedLabel ? 'text' : 'secondaryText'}
            style={styles.value}
          >
            {selectedLabel ?? placeholder}
          </Text>
          <Icon name="chevron-down" />
        </View>
        {hasWheel ? (
          <Touchable
            aria-label={`${label}, ${selectedLabel ?? placeholder}`}
            onPress={handleOpen}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          picker
        )}
      </InputBox>
      {hasWheel && (
        <BottomSheet
          isVisible={isOpen}
          title={label}
          onClose={handleClose}
          isScrollable={false}
          footer={<Button label={t('common.done')} onPress={handleClose} />}
        >
          {picker}
        </BottomSheet>
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
  // TalkBack skips a view whose opacity is 0.
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    opacity: 0.01,
  },
  wheelItem: { fontFamily: fonts.semiBold, color: colors.text },
}));
