import { useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { getDraftTarget, hasTarget } from '../../domain/submission/draft';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../styles/tokens';
import { describeFailure } from './describeFailure';
import { DiscardDraftSheet } from './DiscardDraftSheet';
import { ScrollToViewContext } from './fields/useFormField';
import { FormLayout, type FormModeProps } from './FormLayout';
import { FormSections } from './FormSections';
import { HourlyLimitSheet } from './HourlyLimitSheet';
import type { LoadedDraft } from './loadDraft';
import { useScrollToView } from './useScrollToView';
import { useSubmissionForm } from './useSubmissionForm';

export interface SubmissionFormProps extends FormModeProps {
  startsAtIqamah: boolean;
  onSelectPlace(placeId: string): void;
}

interface Props extends SubmissionFormProps, LoadedDraft {
  onDiscarded(): void;
}

export function SubmissionForm({
  draft,
  isRestored,
  mode,
  startsAtIqamah,
  onChangeMode,
  onSelectPlace,
  onDiscarded,
}: Props) {
  const { t } = useTranslation();
  const { submissions } = useServices();
  const { form, submit, discardDraft, blockedMinutes, dismissLimit } =
    useSubmissionForm(draft, onDiscarded);
  const { scrollRef, contentRef, scrollToView } = useScrollToView();
  const iqamahRef = useRef<View>(null);
  const needsIqamahScroll = useRef(startsAtIqamah);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const hasSavedDraft = useStore(submissions.draftStore, drafts =>
    drafts.some(saved => hasTarget(saved, getDraftTarget(draft))),
  );
  const replacedItem = useStore(submissions.store, items =>
    items.find(item => item.id === draft.replacedSubmissionId),
  );
  const discardAction = {
    label: t('contribute.draft.discard'),
    onPress() {
      Keyboard.dismiss();
      setIsDiscarding(true);
    },
  };
  const canChangeTarget = mode !== 'edit';

  function handleIqamahLayout() {
    if (needsIqamahScroll.current) {
      needsIqamahScroll.current = false;
      scrollToView(iqamahRef.current, { animated: false });
    }
  }

  return (
    <FormLayout
      mode={mode}
      onChangeMode={onChangeMode}
      scrollRef={scrollRef}
      footer={<Button label={t('contribute.submit')} onPress={submit} />}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {replacedItem?.status === 'failed' && (
          <Notice tone="error" title={describeFailure(t, replacedItem)} />
        )}
        {isRestored && (
          <Notice
            tone="accent"
            icon="edit-3"
            title={t('contribute.draft.restored')}
            message={t('contribute.draft.restoredMessage')}
            action={discardAction}
          />
        )}
        <FormProvider {...form}>
          <ScrollToViewContext value={scrollToView}>
            <FormSections
              listedValues={draft.prefill?.values}
              onSelectPlace={canChangeTarget ? onSelectPlace : undefined}
              onChangePlace={
                canChangeTarget ? () => onChangeMode('correction') : undefined
              }
              iqamahRef={iqamahRef}
              onIqamahLayout={handleIqamahLayout}
            />
          </ScrollToViewContext>
        </FormProvider>
        {hasSavedDraft && !isRestored && (
          <Button variant="link" icon="trash-2" {...discardAction} />
        )}
      </View>
      <DiscardDraftSheet
        isVisible={isDiscarding}
        onDiscard={discardDraft}
        onClose={() => setIsDiscarding(false)}
      />
      {blockedMinutes !== undefined && (
        <HourlyLimitSheet
          blockedMinutes={blockedMinutes}
          onClose={dismissLimit}
        />
      )}
    </FormLayout>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
