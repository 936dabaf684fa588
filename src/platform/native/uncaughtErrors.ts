export function subscribeToUncaughtErrors(
  listener: (error: unknown) => void,
): () => void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    try {
      listener(error);
    } finally {
      defaultHandler(error, isFatal);
    }
  });
  return () => ErrorUtils.setGlobalHandler(defaultHandler);
}
