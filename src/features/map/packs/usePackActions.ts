import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/Toast';
import type { Province } from '../../../domain/types';
import { useServices } from '../../../hooks/useServices';

const ERROR_TOAST = { icon: 'alert-circle' } as const;

/** Runs the offline maps service's commands and reports each outcome. */
export function usePackActions() {
  const { t } = useTranslation();
  const { offlineMaps } = useServices();

  async function downloadProvince(province: Province) {
    const outcome = await offlineMaps.downloadProvince(province);
    if (outcome === 'complete') {
      showToast(t('map.offline.completeToast', { province }));
    } else if (outcome === 'failed') {
      showToast(t('map.offline.failedToast', { province }), ERROR_TOAST);
    } else if (outcome === 'limitReached') {
      showToast(t('map.offline.limitToast'), ERROR_TOAST);
    }
  }

  async function deleteProvince(province: Province) {
    try {
      await offlineMaps.deleteProvince(province);
    } catch {
      showToast(t('map.offline.deleteFailed'), ERROR_TOAST);
    }
  }

  return { downloadProvince, deleteProvince };
}
