import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import { CATEGORIES, type SubmissionBody } from '../types';
import { draftSchema } from './draft';

const RETRY_DELAYS_MS = [1, 5, 30, 30].map(
  minutes => minutes * millisecondsInMinute,
);
export const MAX_ATTEMPT_COUNT = RETRY_DELAYS_MS.length + 1;
export const HOURLY_SUBMISSION_LIMIT = 5;

const failureSchema = z.object({
  reason: z.enum(['unreachable', 'serverError', 'refused']),
  /** The API's paths of the fields that it refused, such as payload.name. */
  invalidFields: z.array(z.string()),
  failedAt: z.number(),
});

const summarySchema = z.object({
  id: z.string(),
  kind: z.enum(['new', 'correction']),
  name: z.string(),
  category: z.enum(CATEGORIES),
  createdAt: z.number(),
  attemptCount: z.number().int().nonnegative(),
});

const unsentSubmissionSchema = summarySchema.extend({
  status: z.enum(['queued', 'sending', 'failed']),
  // The server validates the body. Checking it here would discard an item that
  // a release with other limits stored.
  body: z.custom<SubmissionBody>(body => z.object({}).safeParse(body).success),
  draft: draftSchema,
  lastFailure: failureSchema.optional(),
});

// A sent item keeps neither its content nor the submitter's e-mail.
const sentSubmissionSchema = summarySchema.extend({
  status: z.literal('sent'),
  sentAt: z.number(),
});

export const submissionSchema = z.union([
  unsentSubmissionSchema,
  sentSubmissionSchema,
]);

export type SendFailure = z.infer<typeof failureSchema>;
export type UnsentSubmission = z.infer<typeof unsentSubmissionSchema>;
export type Submission = z.infer<typeof submissionSchema>;

/** Reports whether the item will be sent without any action by the user. */
export function isPending(item: Submission): item is UnsentSubmission {
  return item.status === 'queued' || item.status === 'sending';
}

export function countPendingSubmissions(items: Submission[]): number {
  return items.filter(isPending).length;
}

/** Returns the milliseconds until the next attempt, or 0 when it is due. */
export function getRemainingDelay(item: UnsentSubmission, now: number): number {
  // A failure in the future means that the clock was set back. Waiting for the
  // original deadline could then take any length of time.
  if (!item.lastFailure || item.lastFailure.failedAt > now) {
    return 0;
  }
  const delay = RETRY_DELAYS_MS[item.attemptCount - 1] ?? 0;
  return Math.max(0, item.lastFailure.failedAt + delay - now);
}

export function markSent(item: UnsentSubmission, sentAt: number): Submission {
  return {
    ...summarySchema.parse(item),
    attemptCount: item.attemptCount + 1,
    status: 'sent',
    sentAt,
  };
}

export function markAttemptFailed(
  item: UnsentSubmission,
  lastFailure: SendFailure,
): Submission {
  const attemptCount = item.attemptCount + 1;
  const isFinal =
    lastFailure.reason === 'refused' || attemptCount >= MAX_ATTEMPT_COUNT;
  const status = isFinal ? 'failed' : 'queued';
  return { ...item, status, attemptCount, lastFailure };
}

/**
 * Returns the submission times that count towards the hourly limit. A time in
 * the future, left by a clock that was set back, moves to `now`.
 */
export function getRecentTimes(times: number[], now: number): number[] {
  return times
    .map(time => Math.min(time, now))
    .filter(time => now - time < millisecondsInHour);
}

/** Returns the minutes until the hourly limit allows a submission, or 0. */
export function getBlockedMinutes(recentTimes: number[], now: number): number {
  if (recentTimes.length < HOURLY_SUBMISSION_LIMIT) {
    return 0;
  }
  const unblockedAt = Math.min(...recentTimes) + millisecondsInHour;
  return Math.ceil((unblockedAt - now) / millisecondsInMinute);
}
