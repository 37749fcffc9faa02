import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListCard } from '../components/ListCard';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { CreditRow } from '../features/settings/CreditRow';
import { DATA_CREDITS } from '../features/settings/credits';
import { PageHero } from '../features/settings/PageHero';
import { SoftwareLicenses } from '../features/settings/SoftwareLicenses';
import { spacing } from '../styles/tokens';

export function DataSourcesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.sources.title')}>
      <PageHero
        icon="book-open"
        headline={t('settings.sources.headline')}
        summary={t('settings.sources.summary')}
      />
      <ListCard>
        {DATA_CREDITS.map(({ subject, ...credit }) => (
          <CreditRow
            key={subject}
            title={t(`settings.sources.${subject}`)}
            {...credit}
          />
        ))}
      </ListCard>
      <Text
        role="heading"
        variant="label"
        color="secondaryText"
        style={styles.heading}
      >
        {t('settings.sources.software')}
      </Text>
      <SoftwareLicenses />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
});
