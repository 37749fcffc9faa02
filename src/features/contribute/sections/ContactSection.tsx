import { useEffect, useState } from 'react';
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

const TYPING_PAUSE_MS = 900;

/** Waits for a pause, since a valid number is unassigned before its last digit. */
function useIsPhoneDoubtful(): boolean {
  const phone = useWatch<FormValues, 'phone'>({ name: 'phone' });
  const [settledPhone, setSettledPhone] = useState(phone);
  useEffect(() => {
    const timer = setTimeout(() => setSettledPhone(phone), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [phone]);
  return phone === settledPhone && hasUnassignedPhoneNumber(phone);
}

export function ContactSection() {
  const { t } = useTranslation();
  const isPhoneDoubtful = useIsPhoneDoubtful();
  return (
    <FormSection title={t('contribute.sections.contact')} isOptional>
      <TextField
        name="phone"
        nextName="website"
        label={t('contribute.fields.phone')}
        placeholder="0917 555 0100"
        inputMode="tel"
        warning={isPhoneDoubtful ? t('contribute.hints.phone') : undefined}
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
