import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ListCard } from '../../../components/ListCard';
import { Text } from '../../../components/Text';
import type { Province } from '../../../domain/types';
import { useServices } from '../../../hooks/useServices';
import { PackRow } from './PackRow';
import { usePackActions } from './usePackActions';

/** The provinces that are downloaded, downloading or failed. */
export function PackList() {
  const { t } = useTranslation();
  const { packs } = useStore(useServices().offlineMaps.store);
  const { downloadProvince, deleteProvince } = usePackActions();
  const [provinceToDelete, setProvinceToDelete] = useState<Province>();
  if (packs.length === 0) {
    return null;
  }
  return (
    <>
      <Text role="heading" variant="rowTitle">
        {t('map.offline.downloaded')}
      </Text>
      <ListCard>
        {packs.map(pack => (
          <PackRow
            key={pack.province}
            pack={pack}
            onRetry={() => downloadProvince(pack.province)}
            onDelete={() =>
              pack.status === 'complete'
                ? setProvinceToDelete(pack.province)
                : deleteProvince(pack.province)
            }
          />
        ))}
      </ListCard>
      {provinceToDelete && (
        <ConfirmSheet
          isVisible
          title={t('map.offline.deleteTitle', { province: provinceToDelete })}
          message={t('map.offline.deleteMessage')}
          confirmLabel={t('common.delete')}
          onCancel={() => setProvinceToDelete(undefined)}
          onConfirm={() => {
            setProvinceToDelete(undefined);
            deleteProvince(provinceToDelete);
          }}
        />
      )}
    </>
  );
}
