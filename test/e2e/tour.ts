// One walk through every screen, dialog, empty state and error, shared by the offline check, the
// accessibility check and the screenshots. It calls `visit` at each of them.
import { readFileSync } from 'node:fs';
import { sampleData } from '../../dev/sampleData';
import { encodeBackup } from '../../src/storage/backupFile';

async function firstRun(app, visit) {
  const { t, tap, press, type, say } = app;
  await app.preview('setPlatform', 'android');
  await visit('welcome');
  await app.tab('AllDates');
  await visit('all-dates-empty');
  await app.tab('Notebooks');
  await press('notebooks.addFirst');
  await press('common.save');
  await visit('person-error');
  await type(t('notebookEditor.name'), say('Fah', 'ฟ้า'));
  await app.back();
  await visit('discard');
  await press('common.keepEditing');
  await press('common.save');
  await app.openNotebook(say('Fah', 'ฟ้า'));
  await visit('notebook-empty');
  await tap(t('home.tile', { category: t('categories.habits'), count: 0 }));
  await visit('category-empty');
  await app.back();

  await press('dates.add');
  await type(t('dateEditor.day'), '30');
  await press('dateEditor.month');
  await visit('month-list');
  await tap(app.format.monthName(2), 'radio');
  await type(t('dateEditor.optionalYear'), '96');
  await press('common.save');
  await visit('date-errors');
  await type(t('dateEditor.day'), '14');
  await type(t('dateEditor.optionalYear'), say('1996', '2539'));
  await visit('date-editor');
  await press('common.save');
  await tap('Don’t allow');
  await tap(t('dateEditor.titles.birthday', { name: say('Fah', 'ฟ้า') }));
  await visit('date-reminders-off');
  await tap(t('plan.title'));
  await visit('plan-empty');
  await app.back(3);
  await visit('notebooks-reminders-off');
  await app.preview('refuseReminders', true);
  await app.preview('setPermission', 'granted');
  await visit('android-guide');
  await press('guide.close');
  await app.tab('Settings');
  await visit('settings-reminders-failed');
  await app.preview('refuseReminders', false);
  await press('reminders.retry');

  await app.tab('Notebooks');
  await app.openNotebook(say('Fah', 'ฟ้า'));
  await press('notebookEditor.editTitle');
  await visit('notebook-settings');
  await press('notebookEditor.delete');
  await visit('notebook-delete');
  await press('common.delete');
}

async function restoreSample(app, visit) {
  await app.pickFile('a shopping list');
  await app.text(app.t('backup.problems.foreign')).waitFor();
  await visit('restore-refused');
  await app.press('common.ok');
  const now = new Date(2027, 0, 7, 12);
  await app.pickFile(encodeBackup(sampleData(app.language, now), now));
  await app.text(app.t('backup.confirmTitle')).waitFor();
  await visit('restore');
  await app.press('backup.confirm');
  await app.text(app.t('backup.restored')).waitFor({ state: 'hidden' });
}

async function notesAndQuestions(app, visit) {
  const { t, tap, press, type, say, question } = app;
  const name = say('Nim', 'นิ่ม');
  await visit('notebooks');
  await app.openNotebook(name);
  await visit('notebook');
  await press('idea.options');
  await visit('idea-menu');
  await press('idea.saveAsGift');
  await visit('idea-to-gift');
  await press('common.cancel');
  await press('idea.done');
  await visit('idea-done');

  await tap(t('home.tile', { category: t('categories.food'), count: 6 }));
  await visit('category');
  await tap(question('disliked_food', name).title);
  await visit('note-warning');
  await press('noteEditor.delete');
  await tap(t('certainties.ask_again'), 'radio');
  await visit('category-no-match');
  await app.back();
  await tap(t('categories.small'));
  await press('categoryList.add');
  await tap(question('favourite_flower', name).title, 'radio');
  await type(t('noteEditor.details'), say('Tulips', 'ทิวลิป'));
  await app.text(t('categoryList.deleted')).waitFor({ state: 'hidden' });
  await visit('note-editor');
  await tap(t('noteEditor.question'));
  await visit('question-list');
  await press('common.cancel');
  await press('common.save');
  await app.back();

  await tap(t('home.score', { name }));
  await visit('questions');
  await tap(question('favourite_song', name).prompt);
  await type(t('questions.answer'), say('Dancing Queen', 'ฤดูที่แตกต่าง'));
  await visit('question');
  await press('common.save');
  await visit('question-saved');
  await app.back(3);
}

async function datesAndSettings(app, visit) {
  const { t, tap, press, say } = app;
  await tap(t('notebooks.giftsToBuy', { count: 3 }));
  await visit('date');
  await tap(t('plan.title'));
  await visit('plan');
  await tap(t('common.optionsFor', { text: say('Invite her sister', 'ชวนพี่สาวนิ่ม') }));
  await visit('step-menu');
  await press('common.edit');
  await visit('step-editor');
  await app.back(3);
  await app.tab('AllDates');
  await visit('all-dates');
  await press('dates.add');
  await visit('whose-date');
  await press('common.cancel');

  await app.tab('Settings');
  await visit('settings');
  await tap(t('settings.language'));
  await visit('language-list');
  await press('common.cancel');
  const [download] = await Promise.all([app.page.waitForEvent('download'), tap(t('backup.save'))]);
  await app.pickFile(readFileSync(await download.path()));
  await app.text(t('backup.nothingNew')).waitFor();
  await visit('restore-nothing-new');
  await press('common.cancel');
  await app.text(t('settings.privacy')).scrollIntoViewIfNeeded();
  await visit('settings-data');
  await press('erase.action');
  await press('erase.confirm');
  await visit('delete-all');
  await press('common.cancel');
}

/** Never reloads the page. */
export async function tourScreens(app, visit) {
  for (const leg of [firstRun, restoreSample, notesAndQuestions, datesAndSettings]) {
    await leg(app, visit);
  }
}

/** Follows `tourScreens`, and restarts the app on damaged storage. */
export async function tourStorageFaults(app, visit) {
  const { page, t } = app;
  const restartWith = async (value, awaited) => {
    await page.evaluate((text) => localStorage.setItem('saijai.notebooks', text), value);
    await page.reload();
    await app.text(t(awaited)).waitFor();
  };
  await restartWith('{"version":1,"data":[{"id"', 'storage.damaged');
  await visit('damaged');
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key === 'saijai.settings') throw new Error('The disk is full.');
      setItem.call(this, key, value);
    };
  });
  await app.press('storage.dismiss');
  await app.text(t('storage.saveFailed')).waitFor();
  await visit('save-failed');
  await restartWith('{"version":2,"data":[]}', 'stopped.newer.title');
  await visit('newer-data');
}
