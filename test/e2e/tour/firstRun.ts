export async function tourFirstRun(app, visit) {
  const { t, tap, press, type, pickText } = app;
  const name = pickText('Fah', 'ฟ้า');
  await app.runCommand('setPlatform', 'android');
  await visit('welcome');
  await app.openTab('AllDates');
  await visit('all-dates-empty');
  await app.openTab('Notebooks');
  await press('notebooks.addFirst');
  await press('common.save');
  await visit('person-error');
  await type(t('notebookEditor.name'), name);
  await app.goBack();
  await visit('discard');
  await press('common.keepEditing');
  await press('common.save');
  await visit('first-person');
  await app.openNotebook(name);
  await visit('notebook-empty');
  for (const [label, screenName] of [
    [t('home.tile', { category: t('categories.habits'), count: 0 }), 'category-empty'],
    [t('gifts.heading'), 'gifts-empty'],
    [t('doneIdeas.title'), 'done-ideas-empty'],
  ]) {
    await tap(label);
    await visit(screenName);
    await app.goBack();
  }

  await tap(t('dates.addBirthday', { name }));
  await type(t('dateEditor.day'), '30');
  await press('dateEditor.month');
  await visit('month-list');
  await tap(app.format.monthName(2), 'radio');
  await type(t('dateEditor.optionalYear'), '96');
  await press('common.save');
  await visit('date-errors');
  await type(t('dateEditor.day'), '14');
  await type(t('dateEditor.optionalYear'), pickText('1996', '2539'));
  await visit('date-editor');
  await press('common.save');
  await tap('Don’t allow');
  await tap(t('dateEditor.titles.birthday', { name }));
  await type(
    t('gifts.add'),
    pickText(
      'Tote bag https://shop.example/bags/canvas-tote?colour=moss',
      'กระเป๋าผ้า https://shop.example/bags/canvas-tote?colour=moss',
    ),
  );
  await press('common.add');
  await visit('date-first-gift');
  await tap(t('plan.title'));
  await visit('plan-empty');
  await app.goBack(3);
  await visit('notebooks-reminders-off');
  await app.runCommand('refuseReminders', true);
  await app.runCommand('setPermission', 'granted');
  await visit('android-guide');
  await press('guide.close');
  await app.openTab('Settings');
  await visit('settings-reminders-failed');
  await app.runCommand('refuseReminders', false);
  await app.runCommand('moveClock', 0);

  await app.openTab('Notebooks');
  await app.openNotebook(name);
  await press('notebookEditor.editTitle');
  await visit('notebook-settings');
  await press('notebookEditor.delete');
  await visit('notebook-delete');
  await press('common.delete');
}
