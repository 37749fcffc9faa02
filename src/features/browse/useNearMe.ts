import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast';
import { useServices } from '../../hooks/useServices';
import type { PositionFailure } from '../../ports/PositionProvider';

export type LocationOffReason = Exclude<PositionFailure, 'timeout'>;

/** Returns a function that turns Near me on, or off if it is on or in progress. */
export function useNearMe(
  onLocationOff: (reason: LocationOffReason) => void,
): () => void {
  const { t } = useTranslation();
  const { foreground, position } = useServices();

  // The user may have travelled, or revoked the permission, since leaving the app.
  useEffect(
    () =>
      foreground.subscribe(() => {
        if (position.store.getState().coordinates) {
          position.requestPosition();
        }
      }),
    [foreground, position],
  );

  async function turnOn() {
    const outcome = await position.requestPosition();
    if (outcome === 'timeout') {
      showToast(t('browse.nearMe.timeout'), {
        icon: 'alert-circle',
        action: { label: t('common.retry'), onPress: turnOn },
      });
    } else if (outcome === 'denied' || outcome === 'unavailable') {
      onLocationOff(outcome);
    }
  }

  return () => {
    const { coordinates, isLocating } = position.store.getState();
    if (coordinates || isLocating) {
      position.clearPosition();
    } else {
      turnOn();
    }
  };
}
