import type { DateKind, ImportantDate, Occasion } from '../../domain/records';
import type { IconName } from '../controls/Icon';

const ICONS: Record<DateKind | Occasion, IconName> = {
  birthday: 'cake-variant-outline',
  anniversary: 'heart-multiple-outline',
  first_meeting: 'hand-wave-outline',
  other: 'calendar-star',
  valentines_day: 'heart-outline',
  mothers_day: 'flower-outline',
  fathers_day: 'account-heart-outline',
  christmas: 'pine-tree',
  new_year: 'firework',
  songkran: 'water-outline',
};

export function getDateIcon({ kind, occasion, isGiftDay }: ImportantDate): IconName {
  return isGiftDay ? ICONS[occasion ?? kind] : 'calendar-blank-outline';
}

/** The plan for a memorial or an exam is no surprise party. */
export function getPlanLook({ isGiftDay }: ImportantDate): {
  icon: IconName;
  textKey: 'plan' | 'plainPlan';
} {
  return isGiftDay
    ? { icon: 'party-popper', textKey: 'plan' }
    : { icon: 'format-list-checks', textKey: 'plainPlan' };
}
