import { useMemo } from 'react';
import type { Viewport } from '../../../domain/map/projection';
import { useDirectoryQuery } from '../../../hooks/useDirectoryQuery';
import type { Marker } from './markers';
import { layOutLabels, type Label } from './labels';

export function useLabels(
  viewport: Viewport,
  markers: Marker[],
  selectedPointId?: string,
): Label[] {
  const { data: towns } = useDirectoryQuery(['towns'], repository =>
    repository.getTowns(),
  );
  return useMemo(
    () =>
      layOutLabels({ viewport, markers, towns: towns ?? [], selectedPointId }),
    [viewport, markers, towns, selectedPointId],
  );
}
