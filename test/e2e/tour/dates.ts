export async function tourDates(app, visit) {
  const { t, tap, press, pickText } = app;
  await tap(t('gifts.heading'));
  await visit('gifts');
  await tap(t('common.optionsFor', { text: pickText('Silver moon earrings', 'ต่างหูเงินรูปพระจันทร์') }));
  await visit('gift-menu');
  await press('common.edit');
  await visit('gift-editor');
  await app.goBack(3);

  await tap(t('notebooks.plan', { done: 2, total: 3 }));
  await visit('date');
  await tap(t('reminders.next'));
  await app.getText(t('reminders.onDay')).scrollIntoViewIfNeeded();
  await visit('date-reminders');
  await tap(t('plan.title'));
  await visit('plan');
  await tap(t('common.optionsFor', { text: pickText('Invite her sister', 'ชวนพี่สาวนิ่ม') }));
  await tap(t('plan.editHint'));
  await visit('step-editor');
  await app.goBack(2);
  await app.runCommand('moveClock', 5);
  await tap('Clear notifications');
  await app
    .getText(t('countdown.turns', { count: 31 }))
    .evaluate((text) => text.scrollIntoView(false));
  await visit('date-today');
  await app.goBack();
  await app.runCommand('moveClock', 1);
  await visit('notebooks-day-after');

  await app.openTab('AllDates');
  await visit('all-dates');
  await tap(t('occasions.mothers_day'));
  await press('dateEditor.editTitle');
  await visit('occasion');
  await tap(t('common.change'));
  await visit('occasion-days');
  await press('common.cancel');
  await app.goBack(2);
}
