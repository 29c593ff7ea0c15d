import { launch, newPhone, settle } from '../../support/phone';
import { aNote, aNotebook, someData } from '../../support/records';

test('each of 20 notebooks has a stored idea shortly after launch', async () => {
  const notebookIds = Array.from({ length: 20 }, (_, index) => `notebook-${index}`);
  const notebooks = notebookIds.map((id) => aNotebook({ id, name: id }));
  const notes = notebookIds.map((notebookId) => aNote({ notebookId }));
  const phone = newPhone({ data: someData({ notebooks, notes }) });

  await launch(phone);
  jest.advanceTimersByTime(100);
  await settle();

  expect(phone.stored('ideas').map((idea) => idea.notebookId)).toEqual(notebookIds);
});
