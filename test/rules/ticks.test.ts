import { listGivenGifts } from '../../src/domain/gifts';
import { buildSurprisePlan } from '../../src/domain/surprisePlan';
import { buildDateValues, launchWithData } from '../support/phone';
import { buildDate, buildGift, buildStep } from '../support/records';

const ONE_OFF = { repeatsYearly: false, year: 2027 };

const getPlanProgress = (app) => {
  const { steps, dates } = app.getData();
  const { done, total } = buildSurprisePlan(steps, dates[0], app.getState().today);
  return `${done}/${total}`;
};
const launchAt = (now, lists) => launchWithData({ dates: [buildDate()], ...lists }, { now });

test.each([
  ['2027-01-17 22:00', '2027-01-17'],
  ['2027-01-18 08:00', '2027-01-17'],
  ['2027-02-16 08:00', '2027-01-17'],
  ['2027-02-17 08:00', '2028-01-17'],
])('a gift that is added and ticked at %s counts for %s', async (now, expectedDay) => {
  const { app } = await launchAt(now);
  await app.runAction('addGift', 'nim', 'birthday', { text: 'Scarf', details: '' });
  await app.runAction('setGiftBought', app.getData().gifts[0], true, buildDate());
  expect(app.getData().gifts).toMatchObject([{ bought: true, boughtFor: expectedDay }]);
});

test.each([
  ['2027-01-18 00:20', '2027-01-17', '0/2'],
  ['2027-01-24 23:00', '2027-01-17', '0/2'],
  ['2027-01-25 08:00', '2028-01-17', '1/2'],
])('a step ticked at %s counts for %s, so the next plan is %s', async (now, doneFor, progress) => {
  const { app } = await launchAt(now, { steps: [buildStep({ id: 'cake' }), buildStep()] });
  await app.runAction('setStepDone', 'cake', true, buildDate());
  expect([app.getData().steps[0].doneFor, getPlanProgress(app)]).toEqual([doneFor, progress]);
});

test('the message for a late tick names the day, and can move the tick to the next', async () => {
  const { app } = await launchAt('2027-01-18 08:00', { gifts: [buildGift()] });
  await app.runAction('setGiftBought', app.getData().gifts[0], true, buildDate());
  expect(app.getMessage().text).toBe('Counted for 17 Jan 2027');
  app.getMessage().action.run();
  expect(app.getData().gifts[0].boughtFor).toBe('2028-01-17');
});

describe('editing a date', () => {
  const TICKED = {
    gifts: [buildGift({ boughtFor: '2027-01-17' })],
    steps: [buildStep({ doneFor: '2027-01-17' })],
  };
  const getTickDays = (app) => [app.getData().gifts[0].boughtFor, app.getData().steps[0].doneFor];

  test.each([
    ['a later day', { day: 27 }, '2027-01-27'],
    ['a day that has just passed', { day: 5 }, '2027-01-05'],
    ['the end of the year', { month: 11 }, '2027-11-17'],
  ])('to %s moves the ticks for the coming day with it', async (_name, correction, expectedDay) => {
    const { app } = await launchAt('2027-01-07 10:00', TICKED);
    await app.runAction('saveDate', 'birthday', buildDateValues(correction));
    expect(getTickDays(app)).toEqual([expectedDay, expectedDay]);
  });

  test('never moves the ticks for a day that has passed', async () => {
    const { app } = await launchAt('2027-01-20 10:00', TICKED);
    await app.runAction('saveDate', 'birthday', buildDateValues({ day: 27 }));
    expect(getTickDays(app)).toEqual(['2027-01-17', '2027-01-17']);
  });

  test('from a past one-off to next year keeps the history and clears the plan', async () => {
    const { app } = await launchAt('2027-03-01 10:00', { ...TICKED, dates: [buildDate(ONE_OFF)] });
    expect(getPlanProgress(app)).toBe('1/1');
    await app.runAction('saveDate', 'birthday', buildDateValues({ ...ONE_OFF, year: 2028 }));
    expect([
      listGivenGifts(app.getData().gifts, '2027-03-01').length,
      getPlanProgress(app),
    ]).toEqual([1, '0/1']);
  });

  test('into a day without gifts moves its ideas to any occasion', async () => {
    const { app } = await launchAt('2027-01-07 10:00', { gifts: [buildGift()] });
    await app.runAction(
      'saveDate',
      'birthday',
      buildDateValues({ kind: 'other', isGiftDay: false }),
    );
    expect(app.getData().gifts).toMatchObject([{ dateId: null }]);
  });
});

test.each([
  ['2027-01-10', false],
  ['2027-01-11', true],
  ['2027-01-18', false],
])('on %s, a step due on 10 January is overdue: %s', (today, overdue) => {
  expect(
    buildSurprisePlan([buildStep({ daysBefore: 7 })], buildDate(ONE_OFF), today).next.overdue,
  ).toBe(overdue);
});
