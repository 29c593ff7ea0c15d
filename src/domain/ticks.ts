import type { Lists } from './data';
import type { Day } from './day';
import { findById, mapChanged } from './lists';
import { comingYear } from './occurrence';
import type { GiftIdea, ImportantDate, PlanStep } from './records';

type Ticks = Pick<Lists, 'gifts' | 'steps'>;
type Tickable = GiftIdea | PlanStep;

function retick(lists: Ticks, yearFor: (record: Tickable) => number | null): Ticks {
  const update = <Item extends Tickable>(record: Item): Item => {
    const tickedFor = yearFor(record);
    return tickedFor === record.tickedFor ? record : { ...record, tickedFor };
  };
  return { gifts: mapChanged(lists.gifts, update), steps: mapChanged(lists.steps, update) };
}

/** A tick stored without a year belongs to the coming occurrence. */
export function pinUndatedTicks(lists: Lists, today: Day): Ticks {
  return retick(lists, (record) => {
    const ticked = 'bought' in record ? record.bought : record.done;
    const date = ticked && record.tickedFor === null && findById(lists.dates, record.dateId);
    return date ? comingYear(date, today) : record.tickedFor;
  });
}

/** A corrected day can fall in another year, and the current ticks go with it. */
export function carryTicks(
  lists: Ticks,
  before: ImportantDate,
  after: ImportantDate,
  today: Day,
): Ticks {
  const corrected = (['day', 'month', 'year'] as const).some((key) => before[key] !== after[key]);
  const [from, to] = [comingYear(before, today), comingYear(after, today)];
  return retick(lists, ({ dateId, tickedFor }) =>
    corrected && dateId === after.id && tickedFor === from ? to : tickedFor,
  );
}
