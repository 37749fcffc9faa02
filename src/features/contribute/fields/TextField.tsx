import { use, useEffect } from 'react';
import { useFormContext, type FieldPathByValue } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { FormValues } from '../../../domain/submission/draft';
import { Field } from './Field';
import type { FieldMessages } from './FieldMessage';
import { Input, type InputProps } from './Input';
import { ScrollToViewContext, useFormField } from './useFormField';

type TextFieldName = FieldPathByValue<FormValues, string>;

interface Props
  extends Omit<InputProps, 'isInvalid' | 'ref'>,
    Omit<FieldMessages, 'error'> {
  name: TextFieldName;
  errorValues?: Parameters<typeof useFormField>[1];
  /** The field that the keyboard's return key moves to. */
  nextName?: TextFieldName;
  /** Rewrites the text when the field loses focus. */
  formatText?(text: string): string;
}

export function TextField({
  name,
  errorValues,
  nextName,
  formatText,
  hint,
  warning,
  ...inputProps
}: Props) {
  const { setFocus } = useFormContext<FormValues>();
  const scrollToView = use(ScrollToViewContext);
  const { field, error, containerRef, inputRef } = useFormField(
    name,
    errorValues,
  );

  // The keyboard shortens the scroll view after the system has revealed the input.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (inputRef.current?.isFocused()) {
        scrollToView(containerRef.current);
      }
    });
    return () => subscription.remove();
  }, [containerRef, inputRef, scrollToView]);

  function handleBlur() {
    if (formatText) {
      field.onChange(formatText(field.value));
    }
    field.onBlur();
  }

  return (
    <Field
      ref={containerRef}
      label={inputProps.label}
      error={error}
      warning={warning}
      hint={hint}
    >
      <Input
        ref={inputRef}
        value={field.value}
        isInvalid={error !== undefined}
        onChangeText={field.onChange}
        onBlur={handleBlur}
        {...(nextName && {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => setFocus(nextName),
        })}
        {...inputProps}
      />
    </Field>
  );
}
