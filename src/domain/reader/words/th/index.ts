import { allergens } from './allergens';
import { foodGroups } from './foodGroups';
import { meals } from './meals';
import { objects } from './objects';
import { otherGroups } from './otherGroups';
import { pastimes } from './pastimes';
import { treats } from './treats';

export { conditions } from './conditions';
export { cues } from './cues';
export { grammar } from './grammar';
export { labels } from './labels';
export { tags } from './tags';
export const things = [meals, treats, objects, pastimes];
export const edibleGroups = [allergens, foodGroups];
export const groups = [otherGroups];
