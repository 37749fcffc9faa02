import createClient from 'openapi-fetch';
import type {
  DirectoryVersion,
  Snapshot,
  SubmissionBody,
} from '../domain/types';
import type { paths } from './schema.gen';

const REQUEST_TIMEOUT_MS = 15_000;

export type HttpFetch = (request: Request) => Promise<Response>;

/** The server answered with an error status. */
export class ApiStatusError extends Error {
  constructor(readonly status: number, readonly invalidFields: string[] = []) {
    super(`API request failed with status ${status}`);
    this.name = 'ApiStatusError';
  }
}

/**
 * Each call rejects with ApiStatusError for an error status, and with another
 * error for a network failure, a timeout or a body that is not JSON. The shape
 * of a directory response is not validated here.
 */
export interface ApiClient {
  getDirectoryVersion(): Promise<DirectoryVersion>;
  getSnapshot(): Promise<Snapshot>;
  postSubmission(body: SubmissionBody): Promise<void>;
}

interface ApiResult<Data> {
  data?: Data;
  error?: { fields?: string[] };
  response: Response;
}

async function sendRequest<Data>(
  expectedStatus: number,
  send: (signal: AbortSignal) => Promise<ApiResult<Data>>,
): Promise<Data> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const { data, error, response } = await send(controller.signal);
    if (response.status !== expectedStatus || data === undefined) {
      throw new ApiStatusError(response.status, error?.fields);
    }
    return data;
  } finally {
    clearTimeout(timer);
  }
}

export function createApiClient(baseUrl: string, fetch: HttpFetch): ApiClient {
  const client = createClient<paths>({ baseUrl, fetch, credentials: 'omit' });
  return {
    getDirectoryVersion: () =>
      sendRequest(200, signal => client.GET('/directory/version', { signal })),
    getSnapshot: () =>
      sendRequest(200, signal => client.GET('/directory/snapshot', { signal })),
    async postSubmission(body) {
      await sendRequest(201, signal =>
        client.POST('/submissions', { body, signal }),
      );
    },
  };
}
