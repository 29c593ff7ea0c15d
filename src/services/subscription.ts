export type Unsubscribe = () => void;

export const combineSubscriptions =
  (subscriptions: readonly Unsubscribe[]): Unsubscribe =>
  () =>
    subscriptions.forEach((unsubscribe) => unsubscribe());
