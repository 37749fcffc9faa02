import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { PlaceRow } from '../../../components/PlaceRow';
import { Text } from '../../../components/Text';
import type { FormValues } from '../../../domain/submission/draft';
import {
  areNamesSimilar,
  getDistinctiveWords,
} from '../../../domain/submission/resemblance';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useDirectoryQuery } from '../../../hooks/useDirectoryQuery';
import { createThemedStyles } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';

const CANDIDATE_RANGE = { offset: 0, limit: 40 };
const MAX_SUGGESTION_COUNT = 3;

interface Props {
  onSelectPlace(placeId: string): void;
}

/** Offers a correction when a new place resembles a listed one. */
export function SimilarPlaces({ onSelectPlace }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const [name, category, province] = useWatch<
    FormValues,
    ['name', 'category', 'province']
  >({
    name: ['name', 'category', 'province'],
  });
  const [text] = getDistinctiveWords(name);
  const { data: candidates } = useDirectoryQuery(
    ['similarPlaces', text, province],
    repository =>
      repository.findPlaces(
        { text, province: province || undefined },
        CANDIDATE_RANGE,
      ),
    { enabled: text !== undefined, keepsPreviousData: true },
  );
  const places = (candidates?.places ?? [])
    .filter(
      place =>
        // A shop is often named after the mosque beside it.
        (category === '' ||
          (category === 'mosque') === (place.category === 'mosque')) &&
        !dismissedIds.includes(place.id) &&
        areNamesSimilar(name, place.name),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
  useAnnouncement(
    places.length > 0 ? t('contribute.similar.title') : undefined,
  );

  if (places.length === 0) {
    return null;
  }
  return (
    <View style={styles.panel}>
      <View style={styles.texts}>
        <Text role="heading" variant="rowTitle" color="warning">
          {t('contribute.similar.title')}
        </Text>
        <Text variant="caption">{t('contribute.similar.message')}</Text>
      </View>
      {places.map(place => (
        <PlaceRow
          key={place.id}
          place={place}
          onPress={() => onSelectPlace(place.id)}
        />
      ))}
      <Button
        variant="link"
        label={t('contribute.similar.dismiss')}
        onPress={() =>
          setDismissedIds([...dismissedIds, ...places.map(({ id }) => id)])
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    paddingBottom: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.warningTint,
  },
  texts: { paddingHorizontal: spacing.xs },
}));
