import {subscribeToUncaughtErrors} from './uncaughtErrors';

it("passes the error to the listener and then to React Native's handler", () => {
  const calls: string[] = [];
  const originalHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((_error, isFatal) =>
    calls.push(`handler fatal=${isFatal}`),
  );
  subscribeToUncaughtErrors(() => calls.push('listener'));

  ErrorUtils.getGlobalHandler()(new Error('failed'), true);
  ErrorUtils.setGlobalHandler(originalHandler);

  expect(calls).toEqual(['listener', 'handler fatal=true']);
});
