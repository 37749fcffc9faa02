import { getDayNumber } from '../../domain/manilaTime';
import {
  EMPTY_FORM_VALUES,
  type Draft,
  type DraftTarget,
} from '../../domain/submission/draft';
import type { Services } from '../../services/createServices';
import { createPrefill } from './createPrefill';

export interface LoadedDraft {
  draft: Draft;
  /** True when the user left this draft earlier. */
  isRestored: boolean;
}

async function startCorrection(
  services: Services,
  placeId: string,
): Promise<LoadedDraft | null> {
  const { directory, clock } = services;
  await directory.open();
  // Read before the place, so that it is never newer than the prefilled values.
  const directoryVersion = directory.store.getState().meta?.version;
  const place = await directory.repository.getPlace(placeId);
  if (!place || directoryVersion === undefined) {
    return null;
  }
  if (place.id !== placeId) {
    // The place was merged into another, which can have a draft of its own.
    return loadDraft(services, { placeId: place.id });
  }
  const iqamahTimes = await directory.repository.getIqamahTimes([placeId]);
  const prefill = createPrefill(
    { place, iqamahTimes, directoryVersion },
    getDayNumber(clock.now()),
  );
  return { draft: { values: prefill.values, prefill }, isRestored: false };
}

async function startEdit(
  { submissions }: Services,
  submissionId: string,
): Promise<LoadedDraft | null> {
  await submissions.loadStores();
  const item = submissions.store
    .getState()
    .find(({ id }) => id === submissionId);
  return item && item.status !== 'sent'
    ? {
        draft: { ...item.draft, replacedSubmissionId: submissionId },
        isRestored: false,
      }
    : null;
}

/** Returns null when the target's place or submission no longer exists. */
export async function loadDraft(
  services: Services,
  target: DraftTarget,
): Promise<LoadedDraft | null> {
  const savedDraft = await services.submissions.findDraft(target);
  if (savedDraft) {
    return { draft: savedDraft, isRestored: true };
  }
  if (target.submissionId) {
    return startEdit(services, target.submissionId);
  }
  if (target.placeId) {
    return startCorrection(services, target.placeId);
  }
  return { draft: { values: EMPTY_FORM_VALUES }, isRestored: false };
}
