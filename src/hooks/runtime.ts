import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Day } from '../domain/day';
import type { Actions, Runtime } from '../store/runtime';
import type { AppState } from '../store/state';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useAppState<Slice>(select: (state: AppState) => Slice): Slice {
  return useStore(useRuntime().store, select);
}

export const useActions = (): Actions => useRuntime().actions;
export const useToday = (): Day => useAppState((state) => state.today);
