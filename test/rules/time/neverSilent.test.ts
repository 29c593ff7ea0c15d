import * as fc from 'fast-check';
import { DAY_RULES } from '../../../src/domain/dayRules';
import { planReminders } from '../../../src/domain/reminders/plan';
import { formatReminder } from '../../../src/i18n/reminderText';
import { dateValues } from '../../support/arbitraries';
import { MOVING_DAYS } from '../../support/movingDays';
import {
  buildDateValues,
  createPhone,
  flushTasks,
  formatLocalTime,
  launchRuntime,
} from '../../support/phone';
import { buildData, buildNotebook } from '../../support/records';

const HOUR = 3_600_000;
const THREE_YEARS = 3 * 365 * 24 * HOUR;
const platforms = fc.constantFrom('ios', 'android');
const describeFiring = (dateId, lead, instant) =>
  `${dateId}, ${lead} ahead, ${instant.toDateString()}`;

function occursOnDay(date, day) {
  const year = day.getFullYear();
  if (date.repeatsYearly ? year < (date.year ?? 0) : year !== date.year) return false;
  if (date.rule)
    return day.getDay() === 0 && MOVING_DAYS[date.rule].includes(formatLocalTime(day).slice(0, 10));
  const expectedDay = date.month === 2 && date.day === 29 && year % 4 !== 0 ? 28 : date.day;
  return day.getMonth() + 1 === date.month && day.getDate() === expectedDay;
}

/** Iterates over the calendar day by day, and shares no code with the app. */
function listExpectedFirings(dates, from, to) {
  const expected = [];
  const getDayAt = (offset, ...time) =>
    new Date(from.getFullYear(), from.getMonth(), from.getDate() + offset, ...time);
  for (const date of dates) {
    const leads = [date.advanceDays || false, date.remindDayBefore && 1, date.remindOnDay && 0];
    const time = date.remindTime.split(':').map(Number);
    for (const lead of new Set(leads.filter((each) => each !== false))) {
      for (let offset = 0; getDayAt(offset, ...time) <= to; offset += 1) {
        const instant = getDayAt(offset, ...time);
        if (instant > from && occursOnDay(date, getDayAt(offset + lead, 12)))
          expected.push(describeFiring(date.id, lead, instant));
      }
    }
  }
  return expected.sort();
}

const parseLead = (title) =>
  Number(/in (\d+) days$/.exec(title)?.[1] ?? title.endsWith('tomorrow'));

function expectCorrectFirings(phone, dates, duration) {
  const from = phone.now();
  const to = new Date(from.getTime() + duration);
  phone.leaveApp();
  const fired = phone
    .travelTo(to)
    .map(({ dateId, title, fireAt }) => describeFiring(dateId, parseLead(title), fireAt));
  expect(fired.sort()).toEqual(listExpectedFirings(dates, from, to));
}

const movingDateValues = fc
  .tuple(dateValues, fc.constantFrom(...DAY_RULES))
  .map(([values, rule]) => ({ ...values, rule, year: null, repeatsYearly: true }));

test('with the app closed for three years, no reminder is missed, doubled or misplaced', () =>
  fc.assert(
    fc.asyncProperty(
      platforms,
      fc.noBias(fc.nat(2 * 365 * 24)),
      fc.array(fc.oneof(dateValues, dateValues, movingDateValues), { minLength: 1, maxLength: 5 }),
      async (platform, startHour, dates) => {
        const phone = createPhone({ platform, data: buildData() });
        phone.clockOffset = startHour * HOUR;
        const app = await launchRuntime(phone);
        for (const values of dates)
          await app.runAction('saveDate', undefined, buildDateValues(values));
        app.close();
        expectCorrectFirings(phone, app.getData().dates, THREE_YEARS);
      },
    ),
    { seed: 2027, numRuns: 120 },
  ));

const events = fc.record({
  kind: fc.constantFrom('save', 'save', 'delete', 'gift', 'rename', 'discreet', 'none'),
  restarts: fc.boolean(),
  isBlocked: fc.constantFrom(false, false, true),
  dateIndex: fc.nat(4),
  values: dateValues,
  refusals: fc.array(fc.boolean(), { maxLength: 6 }),
  hoursLater: fc.constantFrom(0, 0.5, 23, 24 * 6, 24 * 50, 24 * 400),
});

function chooseAction({ kind, dateIndex, values }, { dates, settings }) {
  const dateId = dates[dateIndex]?.id;
  return {
    save: ['saveDate', dateId, buildDateValues({ ...values, title: 'Nim’s birthday' })],
    delete: dateId && ['deleteDate', dateId],
    gift: ['addGift', 'nim', dateId ?? null, { text: `Scarf ${dateIndex}`, details: '' }],
    rename: ['saveNotebook', 'nim', buildNotebook({ name: `Nim ${dateIndex}` })],
    discreet: ['changeSettings', { discreet: !settings.discreet }],
  }[kind];
}

function expectPendingToEqualPlan(phone, { data, translator }) {
  const plan = planReminders({ data, now: phone.now(), limits: phone.reminders.getLimits() });
  const pending = phone.reminders.pending.map(({ id, title, body }) => [id, { title, body }]);
  expect(new Map(pending)).toEqual(
    new Map(plan.map(({ id, content }) => [id, formatReminder(translator, content)])),
  );
}

test('edits, restarts, blocking and refused calls never leave a wrong reminder or a name behind', () =>
  fc.assert(
    fc.asyncProperty(
      platforms,
      fc.array(events, { minLength: 4, maxLength: 14 }),
      async (platform, sequence) => {
        const phone = createPhone({ platform, data: buildData() });
        const { reminders } = phone;
        let app = await launchRuntime(phone);
        const recoverApp = async () => {
          Object.assign(reminders, { permission: 'granted', refuses: () => false });
          phone.returnToApp();
          await flushTasks();
          // Delivers any overdue reminder that was sent again.
          phone.travelTo(new Date(phone.now().getTime() + 5000));
          await flushTasks();
        };

        for (const event of sequence) {
          const refusals = [...event.refusals];
          reminders.refuses = (callName) =>
            ['schedule', 'cancel'].includes(callName) && Boolean(refusals.shift());
          reminders.permission = event.isBlocked ? 'denied' : 'granted';
          if (event.restarts) {
            app.close();
            if (platform === 'android') reminders.forceStop();
            app = await launchRuntime(phone);
          }
          phone.returnToApp();
          const action = chooseAction(event, app.getData());
          if (action) await app.runAction(...action);
          await flushTasks();
          if (app.getData().settings.discreet)
            expect(JSON.stringify(reminders.pending)).not.toMatch(/Nim|Scarf/);

          await recoverApp();
          expectPendingToEqualPlan(phone, app.getState());
          expectCorrectFirings(phone, app.getData().dates, event.hoursLater * HOUR);
        }
        await recoverApp();
        app.close();
        expectCorrectFirings(phone, app.getData().dates, THREE_YEARS);
      },
    ),
    { seed: 2570, numRuns: 60 },
  ));
