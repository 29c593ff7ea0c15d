import { planReminders } from '../../../src/domain/reminders/plan';
import { formatReminder } from '../../../src/i18n/reminderText';
import { getTranslator } from '../../../src/i18n/translator';
import {
  BRITISH,
  createPhone,
  formatLocalTime,
  launchRuntime,
  parseLocalTime,
} from '../../support/phone';
import { buildData, buildDate, buildGift, buildNotebook, buildStep } from '../../support/records';

const planWith = (lists, limits) =>
  planReminders({
    data: buildData(lists),
    now: parseLocalTime('2027-01-07 10:00'),
    limits: { capacity: 64, repeatsYearly: true, ...limits },
  });
const listTexts = (lists, language = 'en') =>
  planWith({ dates: [buildDate()], ...lists }).map(({ content }) =>
    formatReminder(getTranslator({ language, era: 'device' }, BRITISH), content),
  );
const buildDates = (count) =>
  Array.from({ length: count }, (_, i) =>
    buildDate({ id: `d${i}`, month: 4 + (i % 9), day: 1 + (i % 28) }),
  );
const listIds = (reminders) => reminders.map(({ id }) => id);

describe('words', () => {
  test.each([
    ['en', ['Nim’s birthday in 7 days', 'Nim’s birthday tomorrow', 'Nim’s birthday today']],
    ['th', ['Nim’s birthday อีก 7 วัน', 'Nim’s birthday พรุ่งนี้แล้ว', 'Nim’s birthday วันนี้แล้ว']],
  ])('%s titles hold no age or year', (language, titles) => {
    expect(
      listTexts({ dates: [buildDate({ year: 1996 })] }, language).map(({ title }) => title),
    ).toEqual(titles);
  });

  test('the body has at most three gifts, or asks for one', () => {
    expect(listTexts({ gifts: [...'ABCD'].map((text) => buildGift({ text })) })[0].body).toBe(
      'A · B · C',
    );
    expect(listTexts({})[0].body).toBe('No gift ideas yet — add one');
  });

  test.each([
    ['Nim', 'Anniversary', 'Nim: Anniversary today'],
    ['Ann', 'Anniversary', 'Ann: Anniversary today'],
    ['Nim', 'NIM’s day', 'NIM’s day today'],
    ['นิ่ม', 'วันเกิดนิ่ม', 'วันเกิดนิ่ม today'],
    ['ใหม่', 'ของขวัญปีใหม่', 'ใหม่: ของขวัญปีใหม่ today'],
    ['ต้น', 'วันปลูกต้นไม้', 'ต้น: วันปลูกต้นไม้ today'],
    ['$& (a', '%{count} $1', '$& (a: %{count} $1 today'],
  ])('among several people, %s’s "%s" reads "%s"', (name, title, expected) => {
    const notebooks = [buildNotebook({ name }), buildNotebook({ id: 'mum', name: 'Mum' })];
    expect(listTexts({ notebooks, dates: [buildDate({ title })] })[2].title).toBe(expected);
  });

  test('the date’s own ideas come before the person’s ideas for any occasion', () => {
    const gifts = [
      buildGift({ text: 'Any', dateId: null }),
      buildGift({ text: 'Mum’s', dateId: null, notebookId: 'mum' }),
      buildGift({ text: 'Own' }),
    ];
    expect(listTexts({ gifts })[0].body).toBe('Own · Any');
  });

  test.each([
    ['2027-01-17', 'See your gifts and plan'],
    ['2026-01-17', 'No gift ideas yet — add one'],
  ])('with the only gift bought for %s, the body is "%s"', (boughtFor, body) => {
    expect(listTexts({ gifts: [buildGift({ boughtFor })] })[0].body).toBe(body);
  });

  test('a memorial mentions no gift', () => {
    const dates = [buildDate({ kind: 'other', isGiftDay: false })];
    expect(listTexts({ dates, gifts: [buildGift({ dateId: null })] })[0].body).toBe(
      'A day you wanted to remember',
    );
  });

  test('a discreet reminder has no name, title or gift', () => {
    expect(listTexts({ gifts: [buildGift()], settings: { discreet: true } })[0]).toEqual({
      title: 'A date to remember in 7 days',
      body: 'Open Saijai to see it',
    });
  });
});

describe('capacity', () => {
  test('22 dates on an iPhone: none is silent, the soonest fire, and the test still fits', async () => {
    const dates = buildDates(22);
    const phone = createPhone({ data: buildData({ dates, settings: { weeklyNudge: true } }) });
    await (await launchRuntime(phone)).runAction('sendTestReminder');
    const { pending } = phone.reminders;
    const soonest = listIds(planWith({ dates }, { capacity: 400 })).slice(0, 15);

    expect(pending).toHaveLength(64);
    expect(listIds(pending)).toEqual(
      expect.arrayContaining([
        ...soonest,
        'nudge_weekly_09:00',
        expect.stringMatching(/^open-app/),
        'test',
      ]),
    );
    expect(pending.filter(({ title }) => title.endsWith('today'))).toHaveLength(22);
  });

  test.each([22, 80])(
    'with %i dates, a notice comes a day before the first reminder left out',
    (count) => {
      const dates = buildDates(count);
      const kept = planWith({ dates });
      const all = planWith({ dates }, { capacity: 400 });
      const firstLeftOut = all.findIndex(({ id }) => !listIds(kept).includes(id));
      expect(kept).toHaveLength(63);
      expect(firstLeftOut).toBeGreaterThanOrEqual(15);
      expect(
        all[firstLeftOut].fireAt - kept.find(({ content }) => content.kind === 'openApp').fireAt,
      ).toBe(86_400_000);
    },
  );

  test('29 February among 21 dates still fires on its day in the second year', () => {
    const kept = planWith({ dates: [buildDate({ month: 2, day: 29 }), ...buildDates(20)] });
    expect(kept.map(({ fireAt }) => formatLocalTime(fireAt))).toContain('2028-02-29 09:00');
  });

  test('spare years give way first', () => {
    const kept = planWith({ dates: [buildDate({ month: 2, day: 29 }), ...buildDates(19)] });
    const leapDays = kept.filter(({ dateId }) => dateId === 'birthday');
    expect(kept.filter(({ repeat }) => repeat === 'yearly')).toHaveLength(57);
    expect(leapDays.map(({ fireAt }) => formatLocalTime(fireAt).slice(0, 10))).toEqual([
      '2027-02-21',
      '2027-02-27',
      '2027-02-28',
      '2028-02-22',
      '2028-02-29',
    ]);
  });
});

test('a phone that cannot repeat yearly gets four years of one-shots, then a notice', () => {
  const reminders = planWith({ dates: [buildDate()] }, { repeatsYearly: false });
  expect(reminders.map(({ repeat }) => repeat)).toEqual(Array(13).fill(null));
  expect(reminders.at(-1)).toMatchObject({
    content: { kind: 'openApp' },
    fireAt: parseLocalTime('2031-01-09 09:00'),
  });
});

describe('a plan step', () => {
  const steps = [
    buildStep({ text: 'Done', daysBefore: 6, doneFor: '2027-01-17' }),
    buildStep({ text: 'Undated' }),
    buildStep({ text: 'Collect the cake', daysBefore: 2 }),
    buildStep({ text: 'Order the cake', daysBefore: 5 }),
  ];
  const planSteps = (lists, limits) =>
    planWith({ dates: [buildDate()], steps, ...lists }, limits).filter(({ id }) =>
      id.includes('@step'),
    );

  test('that is undone and due next gets a reminder on its day', () => {
    expect(planSteps()).toMatchObject([
      { fireAt: parseLocalTime('2027-01-12 09:00'), content: { stepText: 'Order the cake' } },
    ]);
  });

  test('takes only a free slot', () => {
    expect(planSteps({}, { capacity: 4 })).toEqual([]);
  });

  test('obeys Discreet', () => {
    expect(listTexts({ steps, settings: { discreet: true } })[1]).toEqual({
      title: 'Something to do today',
      body: 'Open Saijai to see it',
    });
  });
});

test('a past one-off date has no reminders', () => {
  expect(planWith({ dates: [buildDate({ repeatsYearly: false, year: 2026 })] })).toEqual([]);
});
