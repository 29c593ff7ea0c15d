import type { Category } from '../../domain/questions';
import type { IconName } from '../controls/Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  food: 'silverware-fork-knife',
  habits: 'weather-sunset',
  sizes: 'ruler',
  dates: 'calendar-heart',
  fears: 'shield-half-full',
  small: 'flower-tulip-outline',
};
