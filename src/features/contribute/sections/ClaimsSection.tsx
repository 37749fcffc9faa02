import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import type { FormValues } from '../../../domain/submission/draft';
import { BADGES, type Badge } from '../../../domain/types';
import { ChipRow } from '../fields/ChipRow';
import { FreeTextField } from '../fields/FreeTextField';
import { useFormField } from '../fields/useFormField';
import { FormSection } from './FormSection';

interface Props {
  listedValues?: FormValues;
}

/** "All halal" and "Halal options" contradict each other. */
const EXCLUDED_BADGES: Partial<Record<Badge, Badge>> = {
  all_halal: 'halal_options',
  halal_options: 'all_halal',
};

function toggleBadge(badges: Badge[], badge: Badge): Badge[] {
  return badges.includes(badge)
    ? badges.filter(other => other !== badge)
    : [...badges.filter(other => other !== EXCLUDED_BADGES[badge]), badge];
}

export function ClaimsSection({ listedValues }: Props) {
  const { t } = useTranslation();
  const { field: badges } = useFormField('badges');
  const sourceLabel = useWatch<FormValues, 'sourceLabel'>({
    name: 'sourceLabel',
  });
  const hasNewClaimUnderListedSource =
    sourceLabel === listedValues?.sourceLabel &&
    badges.value.some(badge => !listedValues.badges.includes(badge));
  return (
    <FormSection title={t('contribute.sections.claims')} isOptional>
      <ChipRow>
        {BADGES.map(badge => (
          <Chip
            key={badge}
            label={t(`common.badges.${badge}`)}
            isSelected={badges.value.includes(badge)}
            onPress={() => badges.onChange(toggleBadge(badges.value, badge))}
          />
        ))}
      </ChipRow>
      <FreeTextField
        name="sourceLabel"
        nextName="halalStatement"
        warning={
          hasNewClaimUnderListedSource
            ? t('contribute.hints.source')
            : undefined
        }
      />
      <FreeTextField name="halalStatement" multiline />
    </FormSection>
  );
}
