const getNim = (app) => ({ name: app.pickText('Nim', 'นิ่ม'), relation: 'partner' });

export async function tourNotebook(app, visit) {
  const { t, tap, press, type, pickText } = app;
  await visit('notebooks');
  await press('search.title');
  await visit('search-start');
  await type(t('search.title'), pickText('shoe', 'รองเท้า'));
  await visit('search');
  await type(t('search.title'), pickText('zebra', 'ม้าลาย'));
  await visit('search-empty');
  await app.goBack();

  await app.openNotebook(getNim(app).name);
  await tap(t('sorting.start', { count: 1 }));
  await visit('sorting');
  await tap(t('sorting.hints.fact'));
  await visit('notebook');
  await press('idea.options');
  await visit('idea-menu');
  await press('common.cancel');
  await press('idea.done');
  await visit('idea-done');
  await press('idea.nudgeNo');
  await tap(t('doneIdeas.title'));
  await visit('done-ideas');
  await app.goBack();
}

export async function tourNotes(app, visit) {
  const { t, tap, press, type, pickText } = app;
  await tap(t('home.tile', { category: t('categories.food'), count: 6 }));
  await visit('category');
  await tap(pickText('big green mug', 'หน้าปากซอย'));
  await visit('note-loves');
  await press('common.change');
  await visit('note-subject');
  await app.goBack();
  await tap(app.getQuestion('disliked_food', getNim(app)).title);
  await press('noteEditor.delete');
  await tap(t('certainties.ask_again'), 'radio');
  await visit('category-no-match');
  await app.goBack();

  await press('categoryList.add');
  await app.getText(t('categoryList.deleted')).waitFor({ state: 'hidden' });
  await visit('note-new');
  await tap(t('common.person'));
  await tap(pickText('Mum', 'แม่'), 'radio');
  await type(t('common.title'), pickText('allergic to fish', 'แพ้ปลา'));
  await visit('note-avoid');
  await tap(t('noteEditor.question'));
  await visit('question-list');
  await press('common.cancel');
  await press('common.save');
}

export async function tourQuestions(app, visit) {
  const { t, tap, press, type, pickText } = app;
  await tap(t('home.score', getNim(app)));
  await visit('questions');
  await tap(app.getQuestion('favourite_song', getNim(app)).prompt);
  await type(t('questions.answer'), pickText('Dancing Queen', 'ฤดูที่แตกต่าง'));
  await visit('question');
  await press('common.save');
  await visit('question-saved');
  await app.goBack(2);
}
