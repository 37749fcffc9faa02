import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '../../../components/CategoryIcon';
import type { FormValues } from '../../../domain/submission/draft';
import { CATEGORIES, PROVINCES } from '../../../domain/types';
import { FreeTextField } from '../fields/FreeTextField';
import { PickerField } from '../fields/PickerField';
import { FormSection } from './FormSection';

const PROVINCE_OPTIONS = PROVINCES.map(value => ({ value, label: value }));

export function PlaceSection() {
  const { t } = useTranslation();
  const category = useWatch<FormValues, 'category'>({ name: 'category' });
  return (
    <FormSection title={t('contribute.sections.place')}>
      <PickerField
        name="category"
        options={CATEGORIES.map(value => ({
          value,
          label: t(`common.category.${value}`),
        }))}
        leading={
          category ? <CategoryIcon category={category} size={20} /> : null
        }
      />
      <FreeTextField name="name" autoCapitalize="words" autoCorrect={false} />
      <PickerField name="province" options={PROVINCE_OPTIONS} />
    </FormSection>
  );
}
