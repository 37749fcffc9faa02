import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Skeleton } from '../../components/Skeleton';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../styles/tokens';
import { getAllFilterLabels } from './filterLabels';
import { useBrowseFilters } from './useBrowseQuery';
import type { PlaceResults } from './usePlaceResults';

interface Props {
  results: PlaceResults;
}

function NoMatch() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { browse } = useServices();
  const text = useStore(browse.store, state => state.searchText).slice(0, 60);
  const filters = getAllFilterLabels(t, useBrowseFilters()).join(', ');
  const textKey = filters ? 'withTextAndFilters' : 'withText';
  return (
    <EmptyState
      icon="search"
      title={t('browse.noMatch.title')}
      message={t(`browse.noMatch.${text ? textKey : 'withFilters'}`, {
        text,
        filters,
      })}
    >
      <Button label={t('browse.noMatch.clear')} onPress={browse.clearFilters} />
      <Button
        variant="link"
        label={t('browse.noMatch.add')}
        onPress={() => navigation.navigate('SubmissionForm')}
      />
    </EmptyState>
  );
}

/** Stands in for the rows while they load, fail or do not exist. */
export function ResultPlaceholder({ results }: Props) {
  const { t } = useTranslation();
  if (results.isError) {
    return (
      <View style={styles.state}>
        <EmptyState
          icon="alert-triangle"
          tone="error"
          title={t('browse.error.title')}
          message={t('browse.error.message')}
        >
          <Button label={t('common.retry')} onPress={results.retry} />
        </EmptyState>
      </View>
    );
  }
  return results.totalCount === undefined ? (
    <View style={styles.skeleton}>
      <Skeleton />
    </View>
  ) : (
    <View style={styles.state}>
      <NoMatch />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.lg },
  state: { padding: spacing.lg },
});
