import { useTranslation } from 'react-i18next';
import { useServices } from '../hooks/useServices';
import { showToast } from './Toast';

/** Returns a handler for a failed write, which logs it and tells the user. */
export function useSaveErrorHandler(): (error: unknown) => void {
  const { t } = useTranslation();
  const { reportError } = useServices();
  return error => {
    reportError(error);
    showToast(t('common.saveFailed'), { icon: 'alert-circle' });
  };
}
