import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListCard } from '../../../components/ListCard';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { findProvinces } from '../../../domain/search/findProvinces';
import type { Province } from '../../../domain/types';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import { useTowns } from '../../../hooks/useTowns';
import { ProvinceRow } from './ProvinceRow';
import { usePackActions } from './usePackActions';

interface Props {
  provinces: { name: Province; placeCount: number }[];
  onDownloadStart(): void;
}

/** The provinces that have listed places and no pack yet. */
export function ProvinceList({ provinces, onDownloadStart }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { downloadProvince } = usePackActions();
  const [text, setText] = useState('');
  const provincesWithPack = useStore(
    useServices().offlineMaps.store,
    useShallow(({ packs }) => packs.map(pack => pack.province)),
  );
  const candidates = provinces.filter(
    ({ name }) => !provincesWithPack.includes(name),
  );
  const matchingNames = findProvinces(text, useTowns());
  const matches = candidates.filter(({ name }) => matchingNames.includes(name));
  if (candidates.length === 0) {
    return null;
  }
  return (
    <>
      <Text role="heading" variant="rowTitle">
        {t('map.offline.available')}
      </Text>
      <SearchField
        variant="raised"
        placeholder={t('map.offline.search')}
        value={text}
        onChangeText={setText}
      />
      {matches.length === 0 ? (
        <Text color="secondaryText" align="center">
          {t('map.offline.noMatch', { text })}
        </Text>
      ) : (
        <ListCard>
          {matches.map(({ name, placeCount }) => (
            <ProvinceRow
              key={name}
              province={name}
              caption={t('common.placeCount', { count: placeCount })}
            >
              <IconButton
                icon={<Icon name="download" color="accent" />}
                variant="filled"
                label={t('map.offline.download', { province: name })}
                disabled={!isOnline}
                onPress={() => {
                  setText('');
                  onDownloadStart();
                  downloadProvince(name);
                }}
              />
            </ProvinceRow>
          ))}
        </ListCard>
      )}
    </>
  );
}
