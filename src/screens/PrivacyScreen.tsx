import { useTranslation } from 'react-i18next';
import { ListCard } from '../components/ListCard';
import { Screen } from '../components/Screen';
import { PageHero } from '../features/settings/PageHero';
import { PageSection } from '../features/settings/PageSection';

const SECTIONS = [
  { name: 'location', icon: 'navigation' },
  { name: 'stored', icon: 'smartphone' },
  { name: 'server', icon: 'send' },
  { name: 'maps', icon: 'map' },
  { name: 'deletion', icon: 'trash-2' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.privacy.title')}>
      <PageHero
        icon="lock"
        headline={t('settings.privacy.headline')}
        summary={t('settings.privacy.summary')}
      />
      <ListCard>
        {SECTIONS.map(({ name, icon }) => (
          <PageSection
            key={name}
            icon={icon}
            title={t(`settings.privacy.${name}.title`)}
            text={t(`settings.privacy.${name}.text`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
