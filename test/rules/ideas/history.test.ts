import { shiftDay } from '../../../src/domain/day';
import { listDoneIdeas } from '../../../src/domain/ideas/history';
import { launchWithData, returnAt, toNoteValues } from '../../support/phone';
import { buildIdea, buildNote } from '../../support/records';

async function launchWithDoneIdea() {
  const { phone, app } = await launchWithData({ notes: [buildNote({ id: 'flower' })] });
  await app.runAction('setIdeaStatus', app.getData().ideas[0], 'done');
  return { phone, app, doneIdeas: app.getData().ideas };
}

test.each([
  [
    'editing its note',
    'saveNote',
    toNoteValues(buildNote({ id: 'flower', title: 'tulips', meaning: 'like' })),
  ],
  ['deleting its note', 'deleteNote', 'flower'],
  ['changing the language', 'changeSettings', { language: 'th' }],
])('%s leaves a done idea unchanged', async (_name, ...action) => {
  const { app, doneIdeas } = await launchWithDoneIdea();
  await app.runAction(...action);
  expect(app.getData().ideas).toEqual(doneIdeas);
});

test.each(['2001-01-01', '2040-01-01'])('a clock set to %s erases no done idea', async (day) => {
  const { phone, app, doneIdeas } = await launchWithDoneIdea();
  await returnAt(phone, `${day} 10:00`);
  await returnAt(phone, '2027-01-08 10:00');
  expect(listDoneIdeas(app.getData().ideas)).toEqual(doneIdeas);
});

test('a full history drops its oldest ideas to stay under the size limit', async () => {
  const ideas = Array.from({ length: 900 }, (_, index) =>
    buildIdea({
      id: `week-${index}`,
      weekStart: shiftDay('2026-12-28', -7 * index),
      text: 'ก'.repeat(500),
    }),
  );
  const { phone } = await launchWithData({ ideas, notes: [buildNote()] });
  const weeks = phone.readStored('ideas').map(({ weekStart }) => weekStart);
  expect(Buffer.byteLength(phone.storage.values.get('saijai.ideas'))).toBeLessThan(1_500_000);
  expect(weeks).toEqual([
    ...ideas.slice(0, weeks.length - 1).map(({ weekStart }) => weekStart),
    '2027-01-04',
  ]);
});
