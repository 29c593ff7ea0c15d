import { findBlockers } from '../../../src/domain/reader/blocking';
import { canGiveIdeas } from '../../../src/domain/reader/kinds';
import { readNote } from '../../../src/domain/reader/readNote';
import { containsAny, convertRow, getTexts, givesIdea } from './notes';

/** Whether each measure that applies to the row holds. */
function measureRow(row, unsorted, sorted, index) {
  const { name, relation, lang: language } = row;
  const preselection = readNote(unsorted[index], name).meaning;
  const common = preselection ? { preselectionsCorrect: preselection === row.meaning } : {};
  const isHarmless = !givesIdea(unsorted[index], unsorted, name);
  if (row.meaning !== 'like') return { ...common, harmlessWhenUnsorted: isHarmless };
  if (row.blockedBy) {
    const blockers = findBlockers(sorted[index], sorted, name);
    const isTicked = blockers.some(({ title }) => title === row.blockedBy);
    return { ...common, harmlessWhenUnsorted: isHarmless, ruledOutTicked: isTicked };
  }
  if (!canGiveIdeas(row.category)) return common;
  const texts = getTexts(sorted[index], { language, name, relation, notes: sorted });
  return {
    ...common,
    likingsPreselected: preselection === 'like',
    likingsWithIdea: givesIdea(sorted[index], sorted, name),
    likingsNamed: texts.every((text) => containsAny(text, row.mention)),
  };
}

/**
 * Scores rows in the format of `notebooks.jsonl`. Returns `{ passed, total, failedRows }` by
 * language and measure:
 *
 * - `harmlessWhenUnsorted`: with no meaning stored, a non-liking or ruled-out liking gives no idea.
 * - `likingsPreselected`, `preselectionsCorrect`: the preselection against the writer's meaning.
 * - `likingsWithIdea`, `likingsNamed`, `ruledOutTicked`: with the writer's meanings stored.
 */
export function scoreNotebooks(rows) {
  const scores = {};
  for (const notebookId of new Set(rows.map(({ notebook }) => notebook))) {
    const notebookRows = rows.filter(({ notebook }) => notebook === notebookId);
    const unsorted = notebookRows.map(convertRow);
    // A sorted gift idea leaves the notes. An empty note keeps the indexes aligned.
    const sorted = notebookRows.map(({ meaning }, index) =>
      meaning === 'gift'
        ? { ...unsorted[index], title: '', value: '', meaning: 'fact' }
        : { ...unsorted[index], meaning },
    );
    notebookRows.forEach((row, index) => {
      for (const [measure, hasPassed] of Object.entries(measureRow(row, unsorted, sorted, index))) {
        scores[row.lang] ??= {};
        const score = (scores[row.lang][measure] ??= { passed: 0, total: 0, failedRows: [] });
        score.total += 1;
        if (hasPassed) score.passed += 1;
        else score.failedRows.push(row);
      }
    });
  }
  return scores;
}
