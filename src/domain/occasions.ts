import type { DayRule } from './dayRules';
import { OCCASIONS, type Language, type Occasion, type Relation } from './records';

/** One convention for an occasion's day. */
export type Observance = ({ rule: DayRule } | { rule: null; month: number; day: number }) & {
  /** ISO 3166 codes, separated by spaces. Absent if the day is the same everywhere. */
  regions?: string;
};

export const OBSERVANCES: Record<Occasion, readonly Observance[]> = {
  valentines_day: [{ rule: null, month: 2, day: 14 }],
  mothers_day: [
    {
      rule: 'second_sunday_of_may',
      regions: 'US CA AU NZ AT BE BR CH CZ DE DK FI GR IN IT NL PH TW ZA',
    },
    { rule: 'fourth_sunday_of_lent', regions: 'GB IE' },
    { rule: null, month: 8, day: 12, regions: 'TH' },
    { rule: 'first_sunday_of_may', regions: 'ES HU LT PT' },
  ],
  fathers_day: [
    { rule: 'third_sunday_of_june', regions: 'US CA GB IE NL ZA' },
    { rule: 'first_sunday_of_september', regions: 'AU NZ' },
    { rule: null, month: 12, day: 5, regions: 'TH' },
    { rule: 'second_sunday_of_november', regions: 'EE FI NO' },
  ],
  christmas: [{ rule: null, month: 12, day: 25 }],
  new_year: [{ rule: null, month: 1, day: 1 }],
  songkran: [{ rule: null, month: 4, day: 13 }],
};

/** Undefined for a region that is not listed, where the user must choose. */
export function findObservance(occasion: Occasion, region: string | null): Observance | undefined {
  return OBSERVANCES[occasion].find(
    ({ regions }) => !regions || regions.split(' ').includes(region ?? ''),
  );
}

/** The occasions that suit a person. A father or a grandmother has the relation `other`. */
export function listOccasions(
  relation: Relation,
  { region, language }: { region: string | null; language: Language },
): Occasion[] {
  const isSuitable: Record<Occasion, boolean> = {
    valentines_day: relation === 'partner',
    mothers_day: relation === 'mother' || relation === 'other',
    fathers_day: relation === 'other',
    christmas: true,
    new_year: true,
    songkran: region === 'TH' || language === 'th',
  };
  return OCCASIONS.filter((occasion) => isSuitable[occasion]);
}
