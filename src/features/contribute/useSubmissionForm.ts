import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useForm, type FieldErrors, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { showToast } from '../../components/Toast';
import { useSaveErrorHandler } from '../../components/useSaveErrorHandler';
import { buildSubmissionContent } from '../../domain/submission/content';
import {
  formValuesSchema,
  getDraftTarget,
  type Draft,
  type FormValues,
} from '../../domain/submission/draft';
import { createFormSchema } from '../../domain/submission/formSchema';
import { useServices } from '../../hooks/useServices';
import type { RootStackParamList } from '../../navigation/types';
import { useDraftAutosave } from './useDraftAutosave';

function findFirstInvalidField(
  errors: FieldErrors<FormValues>,
): FieldPath<FormValues> | undefined {
  const name = formValuesSchema.keyof().options.find(key => errors[key]);
  return name === 'iqamahEntries'
    ? `${name}.${errors[name]?.findIndex?.(Boolean) ?? 0}.text`
    : name;
}

/** The state and the actions of one form, which starts from `initialDraft`. */
export function useSubmissionForm(
  initialDraft: Draft,
  onDiscarded: () => void,
) {
  const { t } = useTranslation();
  const { submissions } = useServices();
  const navigation = useNavigation<StackNavigationProp<RootStackParamList>>();
  const handleSaveError = useSaveErrorHandler();
  const { prefill } = initialDraft;
  const resolver = useMemo(
    () => zodResolver(createFormSchema(prefill)),
    [prefill],
  );
  // The library would focus in mounting order, which is not the display order.
  const form = useForm({
    defaultValues: initialDraft.values,
    resolver,
    shouldFocusError: false,
  });

  const [blockedMinutes, setBlockedMinutes] = useState<number>();
  const isSubmittedRef = useRef(false);
  useDraftAutosave(
    form.subscribe,
    initialDraft,
    useCallback(() => isSubmittedRef.current, []),
  );

  // An effect runs after the errors have been laid out.
  const [fieldToFocus, setFieldToFocus] = useState<{
    name?: FieldPath<FormValues>;
  }>({});
  useEffect(
    () => fieldToFocus.name && form.setFocus(fieldToFocus.name),
    [fieldToFocus, form],
  );

  const submit = form.handleSubmit(
    async values => {
      if (isSubmittedRef.current) {
        return;
      }
      isSubmittedRef.current = true;
      Keyboard.dismiss();
      const content = buildSubmissionContent(values, prefill);
      const draft = {
        ...initialDraft,
        values: formValuesSchema.parse(form.getValues()),
      };
      const outcome = await submissions
        .submit({ content, draft })
        .catch(handleSaveError);
      isSubmittedRef.current = outcome?.status === 'queued';
      if (outcome?.status === 'limited') {
        setBlockedMinutes(outcome.blockedMinutes);
      } else if (outcome?.status === 'queued') {
        navigation.popTo('MySubmissions');
        if (!outcome.isOnline) {
          showToast(t('contribute.toasts.queued'), { icon: 'cloud-off' });
        }
      }
    },
    errors => setFieldToFocus({ name: findFirstInvalidField(errors) }),
  );

  function discardDraft() {
    submissions
      .discardDraft(getDraftTarget(initialDraft))
      .then(onDiscarded, handleSaveError);
  }

  return {
    form,
    submit,
    discardDraft,
    blockedMinutes,
    dismissLimit: () => setBlockedMinutes(undefined),
  };
}
