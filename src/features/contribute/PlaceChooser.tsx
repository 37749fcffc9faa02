import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PlaceRow } from '../../components/PlaceRow';
import { SearchField } from '../../components/SearchField';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useDirectoryQuery } from '../../hooks/useDirectoryQuery';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../styles/tokens';
import { LoadFailure } from './LoadFailure';
import { MissingDirectory } from './MissingDirectory';

const RESULT_RANGE = { offset: 0, limit: 20 };

interface Props {
  onSelectPlace(placeId: string): void;
  onAddPlace(): void;
}

/** Asks which listed place a correction is about. */
export function PlaceChooser({ onSelectPlace, onAddPlace }: Props) {
  const { t } = useTranslation();
  const directoryStatus = useStore(
    useServices().directory.store,
    state => state.status,
  );
  const [text, setText] = useState('');
  const {
    data: page,
    isPending,
    isError,
    refetch,
  } = useDirectoryQuery(
    ['placeChooser', text],
    repository => repository.findPlaces({ text }, RESULT_RANGE),
    { keepsPreviousData: true },
  );
  if (directoryStatus === 'empty') {
    return <MissingDirectory onAddPlace={onAddPlace} />;
  }
  return (
    <>
      <View style={styles.texts}>
        <Text role="heading" variant="subheading">
          {t('contribute.chooser.title')}
        </Text>
        <Text color="secondaryText">{t('contribute.chooser.prompt')}</Text>
      </View>
      <SearchField
        variant="raised"
        placeholder={t('contribute.chooser.search')}
        value={text}
        onChangeText={setText}
      />
      {isPending && <Skeleton />}
      {isError && <LoadFailure onRetry={refetch} />}
      {page?.totalCount === 0 && (
        <EmptyState
          icon="search"
          title={t('contribute.chooser.noMatch')}
          message={t('contribute.chooser.noMatchMessage')}
        >
          <Button label={t('contribute.chooser.addNew')} onPress={onAddPlace} />
        </EmptyState>
      )}
      <View style={styles.results}>
        {page?.places.map(place => (
          <PlaceRow
            key={place.id}
            place={place}
            onPress={() => onSelectPlace(place.id)}
          />
        ))}
      </View>
      {page && page.totalCount > page.places.length && (
        <Text color="secondaryText" align="center">
          {t('contribute.chooser.more')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  results: { gap: spacing.sm },
});
