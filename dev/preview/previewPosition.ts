import {
  POSITION_TIMEOUT_MS,
  type PositionResult,
} from '../../src/ports/PositionProvider';
import type { PreviewSettings } from './settings';

export const QUIAPO = { lat: 14.5958, lng: 120.9853 };
const MARAWI = { lat: 8.0001, lng: 124.2928 };

function getBrowserPosition(): Promise<PositionResult> {
  return new Promise(resolve => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'found',
          coordinates: { lat: coords.latitude, lng: coords.longitude },
          isApproximate: false,
        }),
      ({ code }) => {
        const statuses = ['denied', 'unavailable', 'timeout'] as const;
        resolve({ status: statuses[code - 1] ?? 'unavailable' });
      },
      { timeout: POSITION_TIMEOUT_MS },
    );
  });
}

export async function getPreviewPosition(
  setting: PreviewSettings['position'],
): Promise<PositionResult> {
  switch (setting) {
    case 'browser':
      return getBrowserPosition();
    case 'quiapo':
      return { status: 'found', coordinates: QUIAPO, isApproximate: false };
    case 'marawi':
      return { status: 'found', coordinates: MARAWI, isApproximate: false };
    case 'approximate':
      return { status: 'found', coordinates: QUIAPO, isApproximate: true };
    default:
      return { status: setting };
  }
}
