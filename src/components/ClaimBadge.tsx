import { useTranslation } from 'react-i18next';
import type { Badge as BadgeName } from '../domain/types';
import type { ColorName, Tone } from '../styles/colors';
import { Badge } from './Badge';

const TONES: Partial<Record<BadgeName, Tone>> = {
  all_halal: 'accent',
  halal_options: 'warning',
};

interface Props {
  badge: BadgeName;
  background?: ColorName;
}

/** What a place states about itself. It has no check mark: it is not a seal. */
export function ClaimBadge({ badge, background }: Props) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`common.badges.${badge}`)}
      tone={TONES[badge]}
      background={background}
    />
  );
}
