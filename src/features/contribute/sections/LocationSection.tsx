import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FormValues } from '../../../domain/submission/draft';
import { PinPicker } from '../../map/PinPicker';
import { Field } from '../fields/Field';
import { FreeTextField } from '../fields/FreeTextField';
import { useFormField } from '../fields/useFormField';
import { FormSection } from './FormSection';

interface Props {
  listedValues?: FormValues;
}

export function LocationSection({ listedValues }: Props) {
  const { t } = useTranslation();
  const { field: pin, error, containerRef } = useFormField('pin');
  const [category, province, city] = useWatch<
    FormValues,
    ['category', 'province', 'city']
  >({
    name: ['category', 'province', 'city'],
  });
  return (
    <FormSection title={t('contribute.sections.location')} isOptional>
      <FreeTextField
        name="city"
        nextName="address"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FreeTextField
        name="address"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Field
        ref={containerRef}
        label={t('contribute.fields.pin')}
        error={error}
      >
        <PinPicker
          value={pin.value ?? undefined}
          // A listed place always has a position, so removing the pin restores it.
          onChange={coordinates =>
            pin.onChange(coordinates ?? listedValues?.pin ?? null)
          }
          category={category || undefined}
          province={province || undefined}
          city={city}
        />
      </Field>
    </FormSection>
  );
}
