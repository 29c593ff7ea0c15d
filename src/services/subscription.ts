export type Unsubscribe = () => void;

export const stopAll =
  (subscriptions: readonly Unsubscribe[]): Unsubscribe =>
  () =>
    subscriptions.forEach((unsubscribe) => unsubscribe());
