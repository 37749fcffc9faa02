import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FormValues } from '../../../domain/submission/draft';
import { PinPicker } from '../../map/PinPicker';
import { Field } from '../fields/Field';
import { FreeTextField } from '../fields/FreeTextField';
import { useFormField } from '../fields/useFormField';
import { FormSection } from './FormSection';

interface Props {
  isCorrection: boolean;
}

export function LocationSection({ isCorrection }: Props) {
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
        hint={
          pin.value
            ? undefined
            : t(`contribute.hints.${isCorrection ? 'keptPin' : 'pin'}`)
        }
      >
        <PinPicker
          value={pin.value ?? undefined}
          onChange={coordinates => pin.onChange(coordinates ?? null)}
          category={category || undefined}
          province={province || undefined}
          city={city}
        />
      </Field>
    </FormSection>
  );
}
