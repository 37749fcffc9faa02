import { FakeApiServer } from '../../../dev/fakes/FakeApiServer';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeNetworkMonitor } from '../../../dev/fakes/FakeNetworkMonitor';
import { createApiClient } from '../../../src/api/client';
import type { FormValues } from '../../../src/domain/submission/draft';
import { createSubmissionService } from '../../../src/services/submissionService';
import { buildSnapshot } from '../../factories/directory';
import { buildSubmitRequest } from '../../factories/submission';
import { FakeKeyValueStorage } from '../../fakes/FakeKeyValueStorage';
import { parseManilaTime } from '../../helpers/time';

/** A submission service on fake ports, under Jest's fake timers. */
export class QueueFixture {
  readonly clock = new FakeClock(parseManilaTime('2027-01-15 12:00'));
  readonly network = new FakeNetworkMonitor();
  readonly server = new FakeApiServer(buildSnapshot([]));
  readonly storage = new FakeKeyValueStorage();
  readonly api = createApiClient('https://api.example.ph', this.server.fetch);
  readonly reportError = jest.fn();
  service = createSubmissionService(this);

  constructor() {
    jest.useFakeTimers();
  }

  get items() {
    return this.service.store.getState();
  }

  /** Submits a new place and lets its first attempt run. */
  async submit(overrides?: Partial<FormValues>) {
    const outcome = await this.service.submit(buildSubmitRequest(overrides));
    await this.advanceTime(0);
    return { ...outcome, id: this.items.at(-1)?.id ?? '' };
  }

  async advanceTime(milliseconds: number): Promise<void> {
    this.clock.advance(milliseconds);
    await jest.advanceTimersByTimeAsync(milliseconds);
  }

  /** Kills the process, with its timers and requests, and launches it again. */
  async restart(): Promise<void> {
    jest.clearAllTimers();
    this.service = createSubmissionService(this);
    await this.service.sendDueSubmissions();
  }
}
