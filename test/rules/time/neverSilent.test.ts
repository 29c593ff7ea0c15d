import * as fc from 'fast-check';
import { dateValues } from '../../support/arbitraries';
import { launchRuntime, createPhone, flushTasks } from '../../support/phone';
import { buildData } from '../../support/records';

const HOUR = 3_600_000;
const THREE_YEARS = 3 * 365 * 24 * HOUR;
const platform = fc.constantFrom('ios', 'android');
const label = (dateId, lead, instant) => `${dateId}, ${lead} ahead, ${instant.toDateString()}`;

function fallsOn(date, day) {
  const year = day.getFullYear();
  if (date.repeatsYearly ? year < (date.year ?? 0) : year !== date.year) return false;
  const wanted = date.month === 2 && date.day === 29 && year % 4 !== 0 ? 28 : date.day;
  return day.getMonth() + 1 === date.month && day.getDate() === wanted;
}

/** Walks the calendar day by day, and shares no code with the app. */
function oracle(dates, from, to) {
  const expected = [];
  const dayAt = (offset, ...time) =>
    new Date(from.getFullYear(), from.getMonth(), from.getDate() + offset, ...time);
  for (const date of dates) {
    const leads = [date.advanceDays || false, date.remindDayBefore && 1, date.remindOnDay && 0];
    const time = date.remindTime.split(':').map(Number);
    for (const lead of new Set(leads.filter((each) => each !== false))) {
      for (let offset = 0; dayAt(offset, ...time) <= to; offset += 1) {
        const instant = dayAt(offset, ...time);
        if (instant > from && fallsOn(date, dayAt(offset + lead, 12)))
          expected.push(label(date.id, lead, instant));
      }
    }
  }
  return expected.sort();
}

const leadOf = (title) => Number(/in (\d+) days$/.exec(title)?.[1] ?? title.endsWith('tomorrow'));

function expectRightFirings(phone, dates, duration) {
  const from = phone.now();
  const to = new Date(from.getTime() + duration);
  const fired = phone
    .travelTo(to)
    .map(({ dateId, title, fireAt }) => label(dateId, leadOf(title), fireAt));
  expect(fired.sort()).toEqual(oracle(dates, from, to));
}

test('with the app closed for three years, no reminder is missed, doubled or misplaced', () =>
  fc.assert(
    fc.asyncProperty(
      platform,
      fc.noBias(fc.nat(2 * 365 * 24)),
      fc.array(dateValues, { minLength: 1, maxLength: 5 }),
      async (system, startHour, dates) => {
        const phone = createPhone({ platform: system, data: buildData() });
        phone.clockOffset = startHour * HOUR;
        const app = await launchRuntime(phone);
        for (const values of dates) await app.runAction('saveDate', 'nim', undefined, values);
        app.close();
        expectRightFirings(phone, app.getData().dates, THREE_YEARS);
      },
    ),
    { seed: 2027, numRuns: 120 },
  ));

const event = fc.record({
  kind: fc.constantFrom('save', 'save', 'delete', 'gift', 'foreground', 'restart'),
  slot: fc.nat(4),
  values: dateValues,
  refusals: fc.array(fc.boolean(), { maxLength: 4 }),
  hoursLater: fc.constantFrom(0, 0.5, 23, 24 * 6, 24 * 50, 24 * 400),
});

test('edits, opens and refused calls never leave a wrong reminder behind', () =>
  fc.assert(
    fc.asyncProperty(
      platform,
      fc.array(event, { minLength: 4, maxLength: 14 }),
      async (system, events) => {
        const phone = createPhone({ platform: system, data: buildData() });
        let app = await launchRuntime(phone);
        for (const { kind, slot, values, refusals, hoursLater } of events) {
          const answers = [...refusals];
          let refused = false;
          phone.reminders.refuses = () => Boolean(answers.shift()) && (refused = true);

          const id = app.getData().dates[slot]?.id;
          if (kind === 'save') await app.runAction('saveDate', 'nim', id, values);
          if (kind === 'delete' && id) await app.runAction('deleteDate', id);
          if (kind === 'gift' && id) await app.runAction('addGift', id, 'A scarf');
          if (kind === 'restart') {
            app.close();
            if (system === 'android') phone.reminders.forceStop();
            app = await launchRuntime(phone);
          }
          expect(app.getState().schedulingFailed).toBe(refused);

          answers.length = 0;
          if (refused || kind === 'foreground') phone.returnToApp();
          await flushTasks();
          expectRightFirings(phone, app.getData().dates, hoursLater * HOUR);
          await flushTasks();
        }
        phone.returnToApp();
        await flushTasks();
        app.close();
        expectRightFirings(phone, app.getData().dates, THREE_YEARS);
      },
    ),
    { seed: 2570, numRuns: 60 },
  ));
