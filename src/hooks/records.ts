import { useDeferredValue } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { ListName, Lists, Records } from '../domain/collections';
import { summarizeGifts, type GiftSummary } from '../domain/gifts';
import { NO_RECORDS, selectByDate, selectByNotebook } from '../domain/indexes';
import { findById, sortByKey } from '../domain/lists';
import type { ImportantDate, Note, Notebook } from '../domain/records';
import { listAnswers, type Answer } from '../domain/score';
import type { Settings } from '../domain/settings';
import { buildSurprisePlan, type SurprisePlan } from '../domain/surprisePlan';
import type { AppState } from '../store/state';
import { useAppState, useToday } from './runtime';

/** Undefined if `id` is absent or its record is deleted. */
export function useRecord<Name extends ListName>(
  listName: Name,
  id: string | null | undefined,
): Records[Name] | undefined {
  return useAppState((state) =>
    id ? findById<Records[Name]>(selectList(state.data, listName), id) : undefined,
  );
}

const selectList = <Name extends ListName>(
  lists: Lists,
  listName: Name,
): readonly Records[Name][] => lists[listName];

/** One notebook's records. A change to another notebook causes no render. */
export function useNotebookRecords<Name extends 'dates' | 'notes' | 'gifts' | 'ideas'>(
  listName: Name,
  notebookId: string,
): readonly Records[Name][] {
  return useAppState(
    useShallow((state: AppState) => selectByNotebook(selectList(state.data, listName), notebookId)),
  );
}

/** Empty on the first render, so that reading the notes does not delay a screen's first frame. */
export function useDeferredNotes(notebookId: string): readonly Note[] {
  return useDeferredValue<readonly Note[]>(useNotebookRecords('notes', notebookId), NO_RECORDS);
}

export function useNotebooks(): Notebook[] {
  const notebooks = useAppState((state) => state.data.notebooks);
  return sortByKey(notebooks, (notebook) => notebook.sortIndex);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useAppState((state) => state.data.settings[name]);
}

export function useAnswers(notebookId: string): Answer[] {
  return listAnswers(
    useNotebookRecords('notes', notebookId),
    useNotebookRecords('dates', notebookId),
  );
}

export function useSurprisePlan(date: ImportantDate): SurprisePlan {
  const steps = useAppState(
    useShallow((state: AppState) => selectByDate(state.data.steps, date.id)),
  );
  return buildSurprisePlan(steps, date, useToday());
}

export function useGiftSummary(date: ImportantDate): GiftSummary | null {
  const gifts = useNotebookRecords('gifts', date.notebookId);
  const dates = useNotebookRecords('dates', date.notebookId);
  return summarizeGifts(date, { gifts, dates }, useToday());
}
