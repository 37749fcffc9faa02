import { useTranslation } from 'react-i18next';
import { ListCard } from '../components/ListCard';
import { Screen } from '../components/Screen';
import { PageHero } from '../features/settings/PageHero';
import { PageSection } from '../features/settings/PageSection';

const SECTIONS = [
  { name: 'badges', icon: 'tag' },
  { name: 'confirm', icon: 'message-circle' },
  { name: 'times', icon: 'moon' },
  { name: 'hours', icon: 'clock' },
  { name: 'correct', icon: 'edit-3' },
] as const;

export function DisclaimerScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.disclaimer.title')}>
      <PageHero
        icon="info"
        headline={t('settings.disclaimer.headline')}
        summary={t('settings.disclaimer.summary')}
      />
      <ListCard>
        {SECTIONS.map(({ name, icon }) => (
          <PageSection
            key={name}
            icon={icon}
            title={t(`settings.disclaimer.${name}.title`)}
            text={t(`settings.disclaimer.${name}.text`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
