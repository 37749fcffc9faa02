import { millisecondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import { getDayNumber } from '../../../domain/manilaTime';
import {
  getRemainingDelay,
  MAX_ATTEMPT_COUNT,
  type Submission,
} from '../../../domain/submission/queue';
import { formatRelativeDay } from '../../../i18n/formatter';
import { describeFailure } from '../describeFailure';

const JUST_NOW_MS = 2 * millisecondsInMinute;

export function formatAge(
  t: TFunction,
  createdAt: number,
  now: number,
): string {
  return Math.abs(now - createdAt) < JUST_NOW_MS
    ? t('contribute.history.justNow')
    : formatRelativeDay(t, getDayNumber(createdAt), getDayNumber(now));
}

export function describeStatus(
  t: TFunction,
  item: Submission,
  now: number,
  isOnline: boolean,
): string {
  if (item.status === 'sent') {
    return t('contribute.history.received');
  }
  if (item.status === 'failed') {
    return describeFailure(t, item);
  }
  if (!isOnline) {
    return t('contribute.history.waitingForNetwork');
  }
  if (item.status === 'sending' || !item.lastFailure) {
    return t('contribute.history.onItsWay');
  }
  // `now` is renewed once a minute, so it can precede the failure.
  const delay = getRemainingDelay(
    item,
    Math.max(now, item.lastFailure.failedAt),
  );
  return t('contribute.history.nextAttempt', {
    attempt: item.attemptCount,
    max: MAX_ATTEMPT_COUNT,
    minutes: Math.max(1, Math.ceil(delay / millisecondsInMinute)),
  });
}
