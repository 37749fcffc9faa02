import { useTranslation } from 'react-i18next';
import { FreeTextField } from '../fields/FreeTextField';
import { TextField } from '../fields/TextField';
import { FormSection } from './FormSection';

interface Props {
  isReport: boolean;
}

export function EditorSection({ isReport }: Props) {
  const { t } = useTranslation();
  return (
    <FormSection title={t('contribute.sections.editor')} isOptional>
      <FreeTextField
        name="note"
        multiline
        placeholder={t(
          `contribute.placeholders.${isReport ? 'reportNote' : 'note'}`,
        )}
      />
      <TextField
        name="email"
        label={t('contribute.fields.email')}
        placeholder="name@example.com"
        hint={t('contribute.hints.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSection>
  );
}
