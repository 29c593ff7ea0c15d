import { createContext, use } from 'react';

export const TapGuardContext = createContext<() => void>(() => undefined);

/** Returns a function that makes the whole app ignore the second tap of a double tap. */
export const useTapGuard = (): (() => void) => use(TapGuardContext);
