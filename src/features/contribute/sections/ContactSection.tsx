import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FormValues } from '../../../domain/submission/draft';
import { hasUnassignedPhoneNumber } from '../../../domain/submission/phone';
import { TextField } from '../fields/TextField';
import { HoursField } from '../hours/HoursField';
import { FormSection } from './FormSection';

const LINK_INPUT_PROPS = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export function ContactSection() {
  const { t } = useTranslation();
  const phone = useWatch<FormValues, 'phone'>({ name: 'phone' });
  return (
    <FormSection title={t('contribute.sections.contact')} isOptional>
      <TextField
        name="phone"
        nextName="website"
        label={t('contribute.fields.phone')}
        placeholder="0917 555 0100"
        inputMode="tel"
        warning={
          hasUnassignedPhoneNumber(phone)
            ? t('contribute.hints.phone')
            : undefined
        }
      />
      <TextField
        name="website"
        nextName="facebook"
        label={t('contribute.fields.website')}
        placeholder="www.example.ph"
        {...LINK_INPUT_PROPS}
      />
      <TextField
        name="facebook"
        label={t('contribute.fields.facebook')}
        placeholder="facebook.com/…"
        {...LINK_INPUT_PROPS}
      />
      <HoursField />
    </FormSection>
  );
}
