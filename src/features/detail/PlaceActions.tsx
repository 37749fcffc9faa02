import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { useExternalActions } from '../../components/useExternalActions';
import {
  buildDirectionsUrl,
  formatCoordinates,
  getPhoneNumbers,
} from '../../domain/placeLinks';
import type { Place } from '../../domain/types';
import { spacing } from '../../styles/tokens';
import { ActionTile } from './ActionTile';

interface Props {
  place: Place;
}

function formatPhoneNumber(number: string): string {
  return parsePhoneNumberFromString(number)?.formatInternational() ?? number;
}

export function PlaceActions({ place }: Props) {
  const { t } = useTranslation();
  const { openUrl, openWebPage } = useExternalActions();
  const [isChoosingNumber, setIsChoosingNumber] = useState(false);
  const phoneNumbers = getPhoneNumbers(place);
  const [firstNumber] = phoneNumbers;
  const { website, facebook } = place;

  function openDirections() {
    openUrl(
      buildDirectionsUrl(place, Platform.OS),
      t('detail.mapsFailed'),
      formatCoordinates(place),
    );
  }

  function openDialer(number: string) {
    setIsChoosingNumber(false);
    openUrl(
      `tel:${number}`,
      t('detail.dialerFailed', { number: formatPhoneNumber(number) }),
      number,
    );
  }

  if (!firstNumber && !website && !facebook) {
    return (
      <Button
        icon="navigation"
        label={t('detail.actions.directions')}
        onPress={openDirections}
      />
    );
  }

  return (
    <View style={styles.row}>
      <ActionTile
        isPrimary
        icon="navigation"
        label={t('detail.actions.directions')}
        onPress={openDirections}
      />
      {firstNumber ? (
        <ActionTile
          icon="phone"
          label={t('detail.actions.call')}
          onPress={() =>
            phoneNumbers.length > 1
              ? setIsChoosingNumber(true)
              : openDialer(firstNumber)
          }
        />
      ) : null}
      {website ? (
        <ActionTile
          icon="globe"
          label={t('detail.actions.website')}
          onPress={() => openWebPage(website)}
        />
      ) : null}
      {facebook ? (
        <ActionTile
          icon="facebook"
          label={t('detail.actions.facebook')}
          onPress={() => openWebPage(facebook)}
        />
      ) : null}
      <BottomSheet
        isVisible={isChoosingNumber}
        title={t('detail.chooseNumber')}
        onClose={() => setIsChoosingNumber(false)}
      >
        {phoneNumbers.map(number => (
          <ListRow
            key={number}
            icon="phone"
            label={formatPhoneNumber(number)}
            onPress={() => openDialer(number)}
          />
        ))}
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
