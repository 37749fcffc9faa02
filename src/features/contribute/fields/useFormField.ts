import { createContext, use, useImperativeHandle, useRef } from 'react';
import { useController, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Keyboard,
  type TextInput,
  type View,
} from 'react-native';
import type { FormValues } from '../../../domain/submission/draft';
import type { FormErrorCode } from '../../../domain/submission/formSchema';

/** Fields whose error a change of another field can resolve. */
const DEPENDENT_FIELDS: Array<keyof FormValues> = ['sourceLabel', 'note'];

/** Scrolls the form so that the given view is near its top. */
export const ScrollToViewContext = createContext<(view: View | null) => void>(
  () => {},
);

/**
 * Connects one control to the form. `errorValues` are interpolated into the
 * text of its error.
 */
export function useFormField<Name extends FieldPath<FormValues>>(
  name: Name,
  errorValues: Record<string, string | number | undefined> = {},
) {
  const { t } = useTranslation();
  const scrollToView = use(ScrollToViewContext);
  const { field, fieldState } = useController<FormValues, Name>({
    name,
    rules: { deps: DEPENDENT_FIELDS },
  });
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const errorCode = fieldState.error?.message as FormErrorCode | undefined;
  const error =
    errorCode &&
    t(`contribute.errors.${errorCode}`, {
      ...errorValues,
      defaultValue: errorCode,
    });

  // The form's `setFocus` calls this handle, also for a control without a keyboard.
  useImperativeHandle(field.ref, () => ({
    focus() {
      if (inputRef.current) {
        inputRef.current.focus();
      } else {
        Keyboard.dismiss();
      }
      scrollToView(containerRef.current);
      if (error) {
        AccessibilityInfo.announceForAccessibility(error);
      }
    },
  }));

  return { field, error, containerRef, inputRef };
}
