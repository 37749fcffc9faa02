import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { HistoryLink } from './HistoryLink';

type FormMode = 'new' | 'correction' | 'edit';

export interface FormModeProps {
  mode: FormMode;
  onChangeMode(mode: 'new' | 'correction'): void;
}

const KINDS = ['new', 'correction'] as const;

/** The header and the type switch that every state of the form shares. */
export function FormLayout({
  mode,
  onChangeMode,
  children,
  ...screenProps
}: FormModeProps & ComponentProps<typeof Screen>) {
  const { t } = useTranslation();
  const isEdit = mode === 'edit';
  return (
    <Screen
      title={t(`contribute.titles.${mode}`)}
      headerActions={!isEdit && <HistoryLink />}
      {...screenProps}
    >
      {!isEdit && (
        <SegmentedControl
          options={KINDS.map(value => ({
            value,
            label: t(`contribute.kinds.${value}`),
          }))}
          value={mode}
          onChange={kind => kind !== mode && onChangeMode(kind)}
        />
      )}
      {children}
    </Screen>
  );
}
