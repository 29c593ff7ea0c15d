import { getLocalDay } from '../../src/domain/day';
import { chooseDay, hasText, openApp, tapControl, tapControls } from '../support/app';
import { BRITISH } from '../support/phone';
import { buildData, buildDate, buildNotebook } from '../support/records';

async function openMothersDateEditor(region, dates = []) {
  const notebooks = [buildNotebook({ name: 'Mum', relation: 'mother' })];
  const phone = await openApp({
    locale: { ...BRITISH, region },
    data: buildData({ notebooks, dates }),
  });
  await tapControls(/^Mum$/, 'Add date');
  return phone;
}

const listDaysOfOccasion = ({ reminders }) =>
  reminders
    .listSoonestFirst()
    .flatMap(({ title, fireAt }) => (title === 'Mother’s Day today' ? getLocalDay(fireAt) : []));

test('Save is the next tap after a chip, and travel does not change the rule', async () => {
  const phone = await openMothersDateEditor('GB');
  await tapControl('Mother’s Day', 'radio');
  expect(hasText('Fourth Sunday of Lent, yearly')).toBe(true);
  await tapControl('Save');
  await phone.restartApp(() => (phone.locale = { ...BRITISH, region: 'US' }));
  expect(listDaysOfOccasion(phone)).toEqual([
    '2027-03-07',
    '2028-03-26',
    '2029-03-11',
    '2030-03-31',
  ]);
});

test('an unlisted region is asked for the rule', async () => {
  const phone = await openMothersDateEditor('FR');
  await tapControl('Mother’s Day', 'radio');
  await tapControl('Second Sunday in May', 'radio');
  await tapControl('Save');
  expect(listDaysOfOccasion(phone)[0]).toBe('2027-05-09');
});

test('the rule can be replaced by a fixed day', async () => {
  const phone = await openMothersDateEditor('GB');
  await tapControl('Mother’s Day', 'radio');
  await tapControl('Change');
  await tapControl('Another fixed day', 'radio');
  await chooseDay('26', 'May');
  await tapControl('Save');
  expect(phone.readStored('dates')).toMatchObject([
    { occasion: 'mothers_day', rule: null, month: 5, day: 26 },
  ]);
});

test('an occasion that the person has is not offered', async () => {
  await openMothersDateEditor('GB', [buildDate({ kind: 'other', title: "mother's day" })]);
  expect(['Christmas', 'Mother’s Day'].map(hasText)).toEqual([true, false]);
});
