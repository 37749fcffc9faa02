import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import type { SubmissionContent } from '../domain/submission/content';
import {
  draftSchema,
  getDraftTarget,
  hasTarget,
  type Draft,
  type DraftTarget,
} from '../domain/submission/draft';
import {
  getBlockedMinutes,
  getRecentTimes,
  submissionSchema,
  type Submission,
  type UnsentSubmission,
} from '../domain/submission/queue';
import type { KeyValueStorage } from '../ports/KeyValueStorage';
import { createStoredList } from '../storage/storedRecord';
import {
  createSubmissionSender,
  type SubmissionSenderDependencies,
} from './submissionSender';

interface Dependencies extends SubmissionSenderDependencies {
  storage: KeyValueStorage;
}

interface SubmitRequest {
  content: SubmissionContent;
  draft: Draft;
}

type SubmitOutcome =
  | { status: 'queued'; isOnline: boolean }
  | { status: 'limited'; blockedMinutes: number };

/**
 * An item that failed by timeout may have reached the server. Submitting it
 * unchanged therefore keeps its id, which the server stores only once.
 */
function selectSubmissionId(
  content: SubmissionContent,
  replacedItem: UnsentSubmission | undefined,
): string {
  if (replacedItem) {
    const { id, createdAt } = replacedItem.body;
    if (
      JSON.stringify({ id, ...content, createdAt }) ===
      JSON.stringify(replacedItem.body)
    ) {
      return id;
    }
  }
  return createUuid();
}

function createQueuedItem(
  id: string,
  { content, draft }: SubmitRequest,
  createdAt: number,
): Submission {
  return {
    id,
    kind: content.kind,
    name: content.payload.name,
    category: content.payload.category,
    createdAt,
    attemptCount: 0,
    status: 'queued',
    body: { id, ...content, createdAt: new Date(createdAt).toISOString() },
    draft,
  };
}

export function createSubmissionService(dependencies: Dependencies) {
  const { storage, clock, network, reportError } = dependencies;
  const queue = createStoredList(storage, 'submissions', submissionSchema);
  const drafts = createStoredList(storage, 'submissionDrafts', draftSchema);
  // Stored apart from the queue, so that deleting items keeps the hourly limit.
  const submitTimes = createStoredList(storage, 'submissionTimes', z.number());
  const { sendDueSubmissions } = createSubmissionSender(queue, dependencies);
  const submitMutex = new Mutex();

  async function discardDraft(target: DraftTarget): Promise<void> {
    await drafts.update(all => all.filter(draft => !hasTarget(draft, target)));
  }

  async function enqueueItem(request: SubmitRequest): Promise<SubmitOutcome> {
    const isOnline = await network.isOnline();

    const now = clock.now();
    const recentTimes = await submitTimes.update(times =>
      getRecentTimes(times, now),
    );
    const blockedMinutes = getBlockedMinutes(recentTimes, now);
    if (blockedMinutes > 0) {
      return { status: 'limited', blockedMinutes };
    }
    const replacedId = request.draft.replacedSubmissionId;
    await queue.update(items => {
      const replacedItem = items
        .filter(item => item.status !== 'sent')
        .find(item => item.id === replacedId);
      const id = selectSubmissionId(request.content, replacedItem);
      return [
        ...items.filter(item => item !== replacedItem),
        createQueuedItem(id, request, now),
      ];
    });
    // The item is stored, so a later failed write must not report a failure.
    await discardDraft(getDraftTarget(request.draft)).catch(reportError);
    await submitTimes.update(times => [...times, now]).catch(reportError);
    sendDueSubmissions();
    return { status: 'queued', isOnline };
  }

  return {
    /** Every submission, oldest first. */
    store: queue.store,
    draftStore: drafts.store,
    sendDueSubmissions,
    discardDraft,

    /** Fills both stores from storage. */
    loadStores: () => Promise.all([queue.read(), drafts.read()]),

    /** Resolves once the item is stored, and rejects when it cannot be. */
    submit(request: SubmitRequest): Promise<SubmitOutcome> {
      return submitMutex.runExclusive(() => enqueueItem(request));
    },

    /** Starts the attempts of a failed or waiting item again, at once. */
    async retrySubmission(id: string): Promise<void> {
      await queue.update(items =>
        items.map(item =>
          item.id === id && item.status !== 'sent' && item.status !== 'sending'
            ? {
                ...item,
                status: 'queued',
                attemptCount: 0,
                lastFailure: undefined,
              }
            : item,
        ),
      );
      await sendDueSubmissions();
    },

    async deleteSubmission(id: string): Promise<void> {
      await discardDraft({ submissionId: id });
      await queue.update(items => items.filter(item => item.id !== id));
    },

    async findDraft(target: DraftTarget): Promise<Draft | undefined> {
      return (await drafts.read()).find(draft => hasTarget(draft, target));
    },

    async saveDraft(draft: Draft): Promise<void> {
      const target = getDraftTarget(draft);
      await drafts.update(all => [
        ...all.filter(other => !hasTarget(other, target)),
        draft,
      ]);
    },

    /** Deletes the queue, the history and the drafts. */
    async deleteAll(): Promise<void> {
      await Promise.all([queue.clear(), drafts.clear()]);
    },
  };
}
