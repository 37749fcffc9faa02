import { useMemo } from 'react';
import type { Viewport } from '../../../domain/map/projection';
import { useTowns } from '../../../hooks/useTowns';
import type { Marker } from './markers';
import { layOutLabels, type Label } from './labels';

export function useLabels(
  viewport: Viewport,
  markers: Marker[],
  selectedPointId?: string,
): Label[] {
  const towns = useTowns();
  return useMemo(
    () => layOutLabels({ viewport, markers, towns, selectedPointId }),
    [viewport, markers, towns, selectedPointId],
  );
}
