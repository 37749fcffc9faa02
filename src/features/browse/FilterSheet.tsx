import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import type { PlaceQuery } from '../../domain/directory';
import { BADGES, CATEGORIES, type Badge } from '../../domain/types';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../styles/tokens';
import { CityOptions } from './CityOptions';
import { getCategoryLabel } from './filterLabels';
import { useBrowseFilters } from './useBrowseQuery';
import { useHasCategoryTiles } from './useHasCategoryTiles';

const HOURS_OPTIONS = ['any', 'open', 'unknown'] as const;

interface Props {
  query: PlaceQuery;
  totalCount: number;
  onClose(): void;
}

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color="secondaryText">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** Each choice applies at once, so the button can show the resulting count. */
export function FilterSheet({ query, totalCount, onClose }: Props) {
  const { t } = useTranslation();
  const { setFilters } = useServices().browse;
  const { badges, category, hours, province } = useBrowseFilters();
  const hasCategoryTiles = useHasCategoryTiles();

  function toggleBadge(badge: Badge) {
    const otherBadges = badges.filter(other => other !== badge);
    setFilters({
      badges: badges.includes(badge) ? otherBadges : [...badges, badge],
    });
  }

  return (
    <BottomSheet
      isVisible
      title={t('browse.filters.title')}
      onClose={onClose}
      footer={
        <View style={styles.footer}>
          <Button
            variant="link"
            label={t('browse.filters.reset')}
            onPress={() =>
              setFilters({
                badges: [],
                city: undefined,
                hours: 'any',
                category: hasCategoryTiles ? category : undefined,
              })
            }
          />
          <Button
            label={t('browse.filters.show', { count: totalCount })}
            onPress={onClose}
            style={styles.showButton}
          />
        </View>
      }
    >
      {!hasCategoryTiles && (
        <Section title={t('browse.categoryLabel')}>
          <View role="radiogroup" style={styles.row}>
            {[undefined, ...CATEGORIES].map(option => (
              <Chip
                key={option ?? 'all'}
                role="radio"
                label={getCategoryLabel(t, option)}
                isSelected={option === category}
                onPress={() => setFilters({ category: option })}
              />
            ))}
          </View>
        </Section>
      )}
      <Section title={t('browse.filters.badges')}>
        <View style={styles.row}>
          {BADGES.map(badge => (
            <Chip
              key={badge}
              label={t(`common.badges.${badge}`)}
              isSelected={badges.includes(badge)}
              onPress={() => toggleBadge(badge)}
            />
          ))}
        </View>
      </Section>
      <Section title={t('browse.filters.hours')}>
        <View role="radiogroup" style={styles.row}>
          {HOURS_OPTIONS.map(option => (
            <Chip
              key={option}
              role="radio"
              label={t(`browse.hours.${option}`)}
              isSelected={option === hours}
              onPress={() => setFilters({ hours: option })}
            />
          ))}
        </View>
      </Section>
      <Section title={t('browse.filters.city')}>
        {province ? (
          <CityOptions query={query} province={province} />
        ) : (
          <Text color="secondaryText">{t('browse.filters.cityHint')}</Text>
        )}
      </Section>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingBottom: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  showButton: { flex: 1 },
});
