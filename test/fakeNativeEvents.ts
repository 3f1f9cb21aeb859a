/** The `addListener` of an Expo module, with controls for tests. */
export function createFakeNativeEvents() {
  const subscriptions = new Set<{ eventName: string; listener: (event: unknown) => void }>();
  return {
    addListener(eventName, listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return { remove: () => void subscriptions.delete(subscription) };
    },
    emitEvent(eventName, event) {
      [...subscriptions]
        .filter((entry) => entry.eventName === eventName)
        .forEach((entry) => entry.listener(event));
    },
    countListeners: () => subscriptions.size,
  };
}
