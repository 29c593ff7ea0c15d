import { giftListOf } from '../../src/domain/gifts';
import { surprisePlanOf } from '../../src/domain/surprisePlan';
import { at, returnAt, toFormValues, launchRuntime, createPhone } from '../support/phone';
import { buildDate, buildGift, buildStep, buildData } from '../support/records';

async function open(lists, now) {
  const phone = createPhone({ now, data: buildData({ dates: [buildDate()], ...lists }) });
  const app = await launchRuntime(phone);
  const derive = (rule, name) =>
    rule(app.getData()[name], app.getData().dates[0], app.getState().today);
  return {
    phone,
    app,
    gifts: () => derive(giftListOf, 'gifts'),
    plan: () => derive(surprisePlanOf, 'steps'),
  };
}

test('after the day, bought gifts are given and unbought ones carry over', async () => {
  const { phone, gifts } = await open({
    gifts: [buildGift({ text: 'Scarf', bought: true }), buildGift()],
  });
  await returnAt(phone, '2027-01-17 23:00');
  expect(gifts().given).toEqual([]);
  await returnAt(phone, '2027-01-18 00:00');
  expect(gifts()).toMatchObject({
    current: [{ text: 'Earrings' }],
    given: [{ text: 'Scarf', tickedFor: 2027 }],
  });
});

test.each([
  ['2027-01-01', '2027-01-10', 2027],
  ['2027-01-01', '2027-01-24', 2027],
  ['2027-01-01', '2027-01-25', 2028],
  ['2027-01-18', '2027-01-19', 2028],
])(
  'a gift for 17 January, listed on %s and ticked on %s, is for %i',
  async (listed, ticked, year) => {
    const gift = buildGift({ createdAt: parseLocalTime(`${listed} 12:00`).toISOString() });
    const { app } = await open({ gifts: [gift] }, `${ticked} 12:00`);
    await app.runAction('setGiftBought', gift, true);
    expect(app.getData().gifts[0].tickedFor).toBe(year);
  },
);

test('year two opens with the same steps and no ticks', async () => {
  const { phone, plan } = await open({
    steps: [buildStep({ done: true }), buildStep({ done: true })],
  });
  expect(plan()).toMatchObject({ done: 2, total: 2 });
  await returnAt(phone, '2027-01-18 08:00');
  expect(plan()).toMatchObject({ done: 0, total: 2 });
});

test('a one-off date keeps its ticks once it has passed, and nothing is overdue', async () => {
  const dates = [buildDate({ repeatsYearly: false, year: 2027 })];
  const { phone, plan } = await open({
    dates,
    steps: [buildStep({ done: true }), buildStep({ daysBefore: 1 })],
  });
  await returnAt(phone, '2028-03-01 08:00');
  expect(plan()).toMatchObject({ done: 1, next: { overdue: false } });
});

test('correcting the date into another year keeps the current ticks', async () => {
  const { app, plan, gifts } = await open({
    steps: [buildStep({ done: true })],
    gifts: [buildGift({ bought: true })],
  });
  await app.runAction('saveDate', 'nim', 'birthday', toFormValues(buildDate({ day: 2 })));
  expect(plan().done).toBe(1);
  expect(gifts()).toMatchObject({ current: [{ bought: true }], given: [] });
});

test('a step is overdue from the day after it was due', async () => {
  const { plan } = await open({
    steps: [buildStep({ daysBefore: 11 }), buildStep({ daysBefore: 10 })],
  });
  expect(plan().steps).toMatchObject([
    { dueDay: '2027-01-06', overdue: true },
    { dueDay: '2027-01-07', overdue: false },
  ]);
});
