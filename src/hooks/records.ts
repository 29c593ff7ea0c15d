import { useShallow } from 'zustand/react/shallow';
import type { ListName, Lists } from '../domain/data';
import { findById } from '../domain/lists';
import type { ImportantDate, Settings } from '../domain/records';
import { answersOf, type Answer } from '../domain/score';
import { surprisePlanOf, type SurprisePlan } from '../domain/surprisePlan';
import { childrenOf } from '../store/selectors';
import type { AppState } from '../store/state';
import { useAppState, useToday } from './runtime';

/** Undefined once the record is deleted, which can happen while its screen is in the stack. */
export function useRecord<Name extends ListName>(
  list: Name,
  id: string | undefined,
): Lists[Name][number] | undefined {
  return useAppState((state) => findById<Lists[Name][number]>(state.data[list], id));
}

/** A notebook's or a date's records. Changes to anyone else's cause no render. */
export function useChildren<Name extends Exclude<ListName, 'notebooks'>>(
  list: Name,
  parentId: string,
): readonly Lists[Name][number][] {
  return useAppState(
    useShallow((state: AppState) => childrenOf<Lists[Name][number]>(state.data[list], parentId)),
  );
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useAppState((state) => state.data.settings[name]);
}

export function useAnswers(notebookId: string): Answer[] {
  return answersOf(useChildren('notes', notebookId), useChildren('dates', notebookId));
}

export function useSurprisePlan(date: ImportantDate): SurprisePlan {
  return surprisePlanOf(useChildren('steps', date.id), date, useToday());
}
