import { installGlobalErrorHandler } from '../../../src/adapters/globalErrorHandler';

const originalHandler = ErrorUtils.getGlobalHandler();
const error = new TypeError('undefined is not a function');

function throwUncaughtError(reportError: () => Promise<void>) {
  const defaultHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  installGlobalErrorHandler(reportError);
  ErrorUtils.getGlobalHandler()(error, true);
  return defaultHandler;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

it('calls the default handler only after the report is written', async () => {
  const defaultHandler = throwUncaughtError(
    () => new Promise(resolve => setTimeout(resolve, 50)),
  );

  await jest.advanceTimersByTimeAsync(49);
  expect(defaultHandler).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

it('calls the default handler when the report never completes', async () => {
  const defaultHandler = throwUncaughtError(() => new Promise(() => {}));

  await jest.advanceTimersByTimeAsync(1000);

  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});
