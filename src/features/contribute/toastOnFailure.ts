import type { TFunction } from 'i18next';
import { showToast } from '../../components/Toast';

/** Tells the user when `write` fails, and then resolves to undefined. */
export async function toastOnFailure<Result>(
  t: TFunction,
  write: Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await write;
  } catch {
    showToast(t('common.saveFailed'), { icon: 'alert-circle' });
  }
}
