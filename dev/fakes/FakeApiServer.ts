import type { HttpFetch } from '../../src/api/client';
import type { Snapshot, SubmissionBody } from '../../src/domain/types';

/** `slow` answers only after the client's timeout. */
export type FakeApiMode = 'ok' | 'slow' | 'offline' | 'refusing' | 'failing';

interface RecordedRequest {
  method: string;
  url: string;
  body: string;
}

function createJsonResponse(status: number, body: unknown): Response {
  return new Response(JSON.stringify(body), { status });
}

function waitForAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}

/** Stands in for the server behind `fetch`, so the real API client runs. */
export class FakeApiServer {
  mode: FakeApiMode = 'ok';
  /** Replaces the body of the snapshot response, to serve a malformed one. */
  snapshotBodyOverride?: string;
  readonly requests: RecordedRequest[] = [];
  readonly submissions = new Map<string, SubmissionBody>();

  constructor(public snapshot: Snapshot) {}

  readonly fetch: HttpFetch = async request => {
    const { method, url, signal } = request;
    const body = await request.text();
    this.requests.push({ method, url, body });
    switch (this.mode) {
      case 'offline':
        throw new TypeError('Network request failed');
      case 'slow':
        return waitForAbort(signal);
      case 'refusing':
        return createJsonResponse(400, {
          code: 'invalid_request',
          fields: ['payload.name'],
        });
      case 'failing':
        return createJsonResponse(503, { code: 'unavailable', fields: [] });
      case 'ok':
        return this.createResponse(url, body);
    }
  };

  private createResponse(url: string, body: string): Response {
    if (url.endsWith('/directory/version')) {
      return createJsonResponse(200, this.snapshot.meta);
    }
    if (url.endsWith('/directory/snapshot')) {
      return new Response(
        this.snapshotBodyOverride ?? JSON.stringify(this.snapshot),
      );
    }
    const submission: SubmissionBody = JSON.parse(body);
    if (!this.submissions.has(submission.id)) {
      this.submissions.set(submission.id, submission);
    }
    return createJsonResponse(201, { id: submission.id });
  }
}
