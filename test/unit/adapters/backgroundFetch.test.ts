import BackgroundFetch from 'react-native-background-fetch';
import { registerBackgroundRefresh } from '../../../src/adapters/backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const { configure, finish, registerHeadlessTask } =
  jest.mocked(BackgroundFetch);

async function registerRefresh(refresh = jest.fn(async () => {})) {
  await registerBackgroundRefresh(refresh);
  const [config, onEvent, onTimeout] = configure.mock.lastCall!;
  const [runHeadlessTask] = registerHeadlessTask.mock.lastCall!;
  return { config, onEvent, onTimeout, refresh, runHeadlessTask };
}

beforeEach(() => jest.resetAllMocks());

test('keeps running on Android after termination and a reboot', async () => {
  expect((await registerRefresh()).config).toMatchObject({
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

test('finishes the task only after the refresh', async () => {
  const { onEvent } = await registerRefresh();
  const task = onEvent('task');
  expect(finish).not.toHaveBeenCalled();

  await task;
  expect(finish).toHaveBeenCalledWith('task');
});

test('finishes the task when the refresh fails', async () => {
  const { runHeadlessTask } = await registerRefresh(
    jest.fn().mockRejectedValue(new Error('failed')),
  );

  await expect(
    runHeadlessTask({ taskId: 'task', timeout: false }),
  ).rejects.toThrow('failed');
  expect(finish).toHaveBeenCalledWith('task');
});

test('finishes a task that timed out', async () => {
  (await registerRefresh()).onTimeout?.('task');

  expect(finish).toHaveBeenCalledWith('task');
});

test('finishes a headless task that timed out without another refresh', async () => {
  const { refresh, runHeadlessTask } = await registerRefresh();
  await runHeadlessTask({ taskId: 'task', timeout: true });

  expect(refresh).not.toHaveBeenCalled();
  expect(finish).toHaveBeenCalledWith('task');
});

test('resolves when Background App Refresh is off', async () => {
  configure.mockRejectedValue(new Error('1'));

  await expect(registerBackgroundRefresh(jest.fn())).resolves.toBeUndefined();
});
