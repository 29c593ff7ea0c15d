import { shiftDay } from '../../../src/domain/day';
import { pickNote } from '../../../src/domain/ideas/pick';
import { findById } from '../../../src/domain/lists';
import { selectWeekIdea } from '../../../src/store/selectors';
import { createSeededRandom } from '../../fakes/seededRandom';
import {
  flushTasks,
  launchRuntime,
  launchWithData,
  returnAt,
  toNoteValues,
} from '../../support/phone';
import { buildNote, buildNotebook } from '../../support/records';

const LIKINGS = ['sunflowers', 'ramen', 'jazz', 'mango', 'Scrabble', 'sushi'];

const buildLiking = (title, fields) => buildNote({ id: title, title, meaning: 'like', ...fields });
const getIdea = (app) => selectWeekIdea(app.getState(), 'nim');

/** This week's idea and those of the following weeks. */
async function collectIdeas({ phone, app }, weekCount) {
  const ideas = [];
  for (let week = 0; week < weekCount; week += 1) {
    await returnAt(phone, `${shiftDay('2027-01-07', 7 * week)} 10:00`);
    ideas.push(getIdea(app));
  }
  return ideas;
}

describe('the rotation', () => {
  test('uses each of 20 notes before one returns', async () => {
    const notes = Array.from({ length: 20 }, (_, index) =>
      buildLiking(LIKINGS[index % 6], { id: `note-${index}` }),
    );
    const noteIds = (await collectIdeas(await launchWithData({ notes }), 40)).map(
      (idea) => idea.sourceNoteId,
    );
    expect([new Set(noteIds.slice(0, 20)).size, new Set(noteIds.slice(20)).size]).toEqual([20, 20]);
  });

  test('uses an ask-again note last', async () => {
    const notes = LIKINGS.map((title) =>
      buildLiking(title, { certainty: title === 'jazz' ? 'ask_again' : 'observed' }),
    );
    expect((await collectIdeas(await launchWithData({ notes }), 6)).at(-1).sourceNoteId).toBe(
      'jazz',
    );
  });

  test('favours a certain note two to one', () => {
    const input = {
      notes: [buildLiking('ramen', { certainty: 'certain' }), buildLiking('sushi')],
      personName: 'Nim',
      history: [],
      passedNoteIds: [],
      random: createSeededRandom(3),
    };
    const picks = Array.from({ length: 900 }, () => pickNote(input).id);
    expect(picks.filter((id) => id === 'ramen').length / picks.length).toBeCloseTo(2 / 3, 1);
  });

  test('words a single note differently in consecutive weeks', async () => {
    const ideas = await collectIdeas(
      await launchWithData({ notes: [buildLiking('sunflowers')] }),
      3,
    );
    expect(new Set(ideas.map(({ text }) => text)).size).toBe(3);
  });

  test('"Another idea" shows every note before one returns', async () => {
    const { app } = await launchWithData({ notes: LIKINGS.map((title) => buildLiking(title)) });
    const noteIds = [];
    for (let press = 0; press < 12; press += 1) {
      noteIds.push(getIdea(app).sourceNoteId);
      await app.runAction('showAnotherIdea', buildNotebook());
    }
    expect(new Set(noteIds.slice(0, 6)).size).toBe(6);
    expect(noteIds.slice(6)).toEqual(noteIds.slice(0, 6));
  });
});

describe('no idea comes in two years from', () => {
  test.each([
    ['a food that made her ill', [{ category: 'food', title: 'curry', value: 'salmonella' }]],
    [
      'a fear filed under habits',
      [{ category: 'habits', title: 'Spiders', value: 'wants me to catch them' }],
    ],
    ['a wish', [{ title: 'wants a Kindle' }]],
    [
      'a liking that a condition rules out',
      [
        { category: 'food', title: 'loves durian' },
        { category: 'habits', title: 'diabetes' },
      ],
    ],
    [
      'a liking that an allergy marked Just a note rules out',
      [
        { title: 'prawns', meaning: 'like' },
        { title: 'allergic to prawns', meaning: 'fact' },
      ],
    ],
    ['a note marked Just a note', [{ title: 'sunflowers', meaning: 'fact' }]],
    ['a Loves note under sizes', [{ category: 'sizes', title: 'sunflowers', meaning: 'like' }]],
  ])('%s', async (_name, notes) => {
    const ideas = await collectIdeas(await launchWithData({ notes: notes.map(buildNote) }), 104);
    expect(ideas.filter(Boolean)).toEqual([]);
  });
});

describe('this week’s idea', () => {
  const launchWithLikings = () =>
    launchWithData({ notes: LIKINGS.map((title) => buildLiking(title)) });

  test('stays when another note is added', async () => {
    const { app } = await launchWithLikings();
    const idea = getIdea(app);
    await app.runAction('saveNote', toNoteValues(buildLiking('tulips')));
    expect(getIdea(app)).toBe(idea);
  });

  test('follows a new name', async () => {
    const { app } = await launchWithLikings();
    const { text } = getIdea(app);
    await app.runAction('saveNotebook', 'nim', buildNotebook({ name: 'Fah' }));
    expect(getIdea(app).text).toBe(text.replaceAll('Nim', 'Fah'));
  });

  test('returns when the deletion of its note is undone', async () => {
    const { app } = await launchWithLikings();
    const idea = getIdea(app);
    await app.runAction('deleteNote', idea.sourceNoteId);
    expect(getIdea(app).sourceNoteId).not.toBe(idea.sourceNoteId);
    await app.undo();
    expect(getIdea(app)).toEqual(idea);
  });

  test('returns when "Don’t use this note" is undone', async () => {
    const { app } = await launchWithLikings();
    const idea = getIdea(app);
    await app.runAction('stopUsingNote', findById(app.getData().notes, idea.sourceNoteId));
    expect(getIdea(app).sourceNoteId).not.toBe(idea.sourceNoteId);
    await app.undo();
    expect(getIdea(app)).toEqual(idea);
  });

  test('stays skipped when its note is deleted', async () => {
    const { app } = await launchWithLikings();
    await app.runAction('setIdeaStatus', getIdea(app), 'skipped');
    await app.runAction('deleteNote', getIdea(app).sourceNoteId);
    expect(getIdea(app).dismissed).toBe(true);
  });

  test('is withdrawn at launch if the app stopped after storing a warning', async () => {
    const { phone, app } = await launchWithData({ notes: [buildLiking('prawns')] });
    phone.storage.failsWrite = (key) => key === 'saijai.ideas';
    await app.runAction(
      'saveNote',
      toNoteValues(buildNote({ title: 'allergic to prawns', meaning: 'avoid' })),
    );
    app.close();
    expect(phone.readStored('ideas')).toHaveLength(1);
    expect(getIdea(await launchRuntime(phone))).toBeUndefined();
  });
});

test('each of 20 notebooks has a stored idea shortly after launch', async () => {
  const notebooks = Array.from({ length: 20 }, (_, index) =>
    buildNotebook({ id: `p${index}`, name: `Person ${index}` }),
  );
  const { phone } = await launchWithData({
    notebooks,
    notes: notebooks.map(({ id }) => buildNote({ notebookId: id })),
  });
  await flushTasks(100);
  expect(phone.readStored('ideas')).toHaveLength(20);
});
