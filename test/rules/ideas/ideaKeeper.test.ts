import { launchRuntime, createPhone, flushTasks } from '../../support/phone';
import { buildNote, buildNotebook, buildData } from '../../support/records';

test('each of 20 notebooks has a stored idea shortly after launch', async () => {
  const notebookIds = Array.from({ length: 20 }, (_, index) => `notebook-${index}`);
  const notebooks = notebookIds.map((id) => buildNotebook({ id, name: id }));
  const notes = notebookIds.map((notebookId) => buildNote({ notebookId }));
  const phone = createPhone({ data: buildData({ notebooks, notes }) });

  await launchRuntime(phone);
  jest.advanceTimersByTime(100);
  await flushTasks();

  expect(phone.readStored('ideas').map((idea) => idea.notebookId)).toEqual(notebookIds);
});
