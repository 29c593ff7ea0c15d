import { planReminders } from '../../src/domain/reminders/plan';
import { formatReminder } from '../../src/i18n/reminderText';
import { getTranslator } from '../../src/i18n/words';
import { at, BRITISH, launchRuntime, createPhone, formatLocalTime } from '../support/phone';
import { buildDate, buildGift, buildNotebook, buildData } from '../support/records';

const plan = (lists, limits) =>
  planReminders({
    data: buildData(lists),
    now: parseLocalTime('2027-01-07 10:00'),
    limits: { capacity: 64, repeatsYearly: true, ...limits },
    maybeUndelivered: new Set(),
  });
const texts = (lists, language = 'en') =>
  plan({ dates: [buildDate()], ...lists }).map(({ content }) =>
    formatReminder(getTranslator({ language, era: 'device' }, BRITISH), content),
  );
const manyDates = (count) =>
  Array.from({ length: count }, (_, i) =>
    buildDate({ id: `d${i}`, month: 4 + (i % 9), day: 1 + (i % 28) }),
  );
const ids = (reminders) => reminders.map(({ id }) => id);

describe('words', () => {
  test.each([
    ['en', ['Nim’s birthday in 7 days', 'Nim’s birthday tomorrow', 'Nim’s birthday today']],
    ['th', ['Nim’s birthday อีก 7 วัน', 'Nim’s birthday พรุ่งนี้แล้ว', 'Nim’s birthday วันนี้แล้ว']],
  ])('%s titles hold no age or year', (language, titles) => {
    expect(
      texts({ dates: [buildDate({ year: 1996 })] }, language).map(({ title }) => title),
    ).toEqual(titles);
  });

  test('the body has at most three gifts, or asks for one', () => {
    expect(texts({ gifts: [...'ABCD'].map((text) => buildGift({ text })) })[0].body).toBe(
      'A · B · C',
    );
    expect(texts({})[0].body).toBe('No gift ideas yet — add one');
  });

  test.each([
    ['Nim', 'Anniversary', 'Nim: Anniversary today'],
    ['Ann', 'Anniversary', 'Ann: Anniversary today'],
    ['Nim', 'NIM’s day', 'NIM’s day today'],
    ['นิ่ม', 'วันเกิดนิ่ม', 'วันเกิดนิ่ม today'],
    ['$& (a', '%{count} $1', '$& (a: %{count} $1 today'],
  ])('among several people, %s’s "%s" reads "%s"', (name, title, expected) => {
    const notebooks = [buildNotebook({ name }), buildNotebook({ id: 'mum', name: 'Mum' })];
    expect(texts({ notebooks, dates: [buildDate({ title })] })[2].title).toBe(expected);
  });

  test('a discreet reminder has no name, title or gift', () => {
    expect(texts({ gifts: [buildGift()], settings: { discreet: true } })[0]).toEqual({
      title: 'A date to remember in 7 days',
      body: 'Open Saijai to see it',
    });
  });
});

describe('capacity', () => {
  test('22 dates on an iPhone: none is silent, the soonest fire, and the test still fits', async () => {
    const dates = manyDates(22);
    const phone = createPhone({ data: buildData({ dates, settings: { weeklyNudge: true } }) });
    await (await launchRuntime(phone)).runAction('sendTestReminder');
    const { pending } = phone.reminders;
    const soonest = ids(plan({ dates }, { capacity: 400 })).slice(0, 15);

    expect(pending).toHaveLength(64);
    expect(ids(pending)).toEqual(
      expect.arrayContaining([...soonest, 'weekly-nudge', 'open-app', 'test']),
    );
    expect(pending.filter(({ title }) => title.endsWith('today'))).toHaveLength(22);
  });

  test.each([22, 80])(
    'with %i dates, a notice comes a day before the first reminder left out',
    (count) => {
      const dates = manyDates(count);
      const kept = plan({ dates });
      const all = plan({ dates }, { capacity: 400 });
      const firstLeftOut = all.findIndex(({ id }) => !ids(kept).includes(id));
      expect(kept).toHaveLength(63);
      expect(firstLeftOut).toBeGreaterThanOrEqual(15);
      expect(all[firstLeftOut].fireAt - kept.find(({ id }) => id === 'open-app').fireAt).toBe(
        86_400_000,
      );
    },
  );

  test('spare years give way first', () => {
    const kept = plan({ dates: [buildDate({ month: 2, day: 29 }), ...manyDates(19)] });
    const leapDays = kept.filter(({ dateId }) => dateId === 'birthday');
    expect(kept.filter(({ repeat }) => repeat === 'yearly')).toHaveLength(57);
    expect(leapDays.map(({ fireAt }) => formatLocalTime(fireAt).slice(0, 10))).toEqual([
      '2027-02-21',
      '2027-02-27',
      '2027-02-28',
      '2028-02-22',
      '2028-02-28',
    ]);
  });
});

test('a phone that cannot repeat yearly gets four years of one-shots', () => {
  const reminders = plan({ dates: [buildDate()] }, { repeatsYearly: false });
  expect(reminders.map(({ repeat }) => repeat)).toEqual(Array(12).fill(null));
});

test('a past one-off date has no reminders', () => {
  expect(plan({ dates: [buildDate({ repeatsYearly: false, year: 2026 })] })).toEqual([]);
});
