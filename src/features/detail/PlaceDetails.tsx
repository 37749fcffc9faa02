import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { hasHalalClaim, isSourceStale } from '../../domain/placeClaims';
import type { Place } from '../../domain/types';
import { useNow } from '../../hooks/useNow';
import { MosqueTimes } from '../iqamah/MosqueTimes';
import { NearbyPlaces } from './NearbyPlaces';
import { PlaceActions } from './PlaceActions';
import { PlaceHero } from './PlaceHero';
import { formatSource } from './placeLabels';
import { StatementCard } from './StatementCard';
import { VisitCard } from './VisitCard';

interface Props {
  place: Place;
}

export function PlaceDetails({ place }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const isMosque = place.category === 'mosque';
  const hasStatementCard = !isMosque || hasHalalClaim(place);

  function openCorrectionForm() {
    navigation.navigate('SubmissionForm', { placeId: place.id });
  }

  const staleNotice = isSourceStale(place, now) && (
    <Notice
      icon="calendar"
      title={t('detail.stale.title')}
      message={t('detail.stale.message')}
      action={{ label: t('detail.stale.action'), onPress: openCorrectionForm }}
    />
  );

  return (
    <>
      <PlaceHero place={place} />
      <PlaceActions place={place} />
      {isMosque && <MosqueTimes place={place} />}
      {hasStatementCard && <StatementCard place={place} />}
      {hasStatementCard && staleNotice}
      <VisitCard place={place} />
      <NearbyPlaces origin={place} />
      {!hasStatementCard && staleNotice}
      {!hasStatementCard && (
        <Text variant="caption" color="secondaryText" align="center">
          {formatSource(t, place)}
        </Text>
      )}
      <Button
        variant="link"
        icon="edit-3"
        label={t('detail.suggestCorrection')}
        onPress={openCorrectionForm}
      />
    </>
  );
}
