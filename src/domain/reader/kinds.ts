import type { Category, QuestionKey } from '../questions';

/** In the order of the editor's chips. */
export const SUBJECT_KINDS = [
  'dish',
  'treat',
  'drink',
  'restaurant',
  'flower',
  'gift',
  'music',
  'screen',
  'book',
  'activity',
  'place',
  'trip',
  'gesture',
  'rest',
  'motif',
  'other',
] as const;
export type SubjectKind = (typeof SUBJECT_KINDS)[number];

/** A topic is a subdivision of a kind with its own actions. Each kind is also its default topic. */
export const TOPIC_KINDS = {
  dish: 'dish',
  ingredient: 'dish',
  food: 'dish',
  treat: 'treat',
  sweets: 'treat',
  iceCream: 'treat',
  snack: 'treat',
  fruit: 'treat',
  drink: 'drink',
  hotDrink: 'drink',
  alcohol: 'drink',
  coffeeOrder: 'drink',
  restaurant: 'restaurant',
  mealOut: 'restaurant',
  flower: 'flower',
  plant: 'flower',
  gift: 'gift',
  goods: 'gift',
  music: 'music',
  audio: 'music',
  screen: 'screen',
  sport: 'screen',
  book: 'book',
  activity: 'activity',
  pastime: 'activity',
  hobby: 'activity',
  game: 'activity',
  puzzle: 'activity',
  place: 'place',
  event: 'place',
  sight: 'place',
  trip: 'trip',
  gesture: 'gesture',
  message: 'gesture',
  favour: 'gesture',
  comfort: 'gesture',
  rest: 'rest',
  bath: 'rest',
  motif: 'motif',
  animal: 'motif',
  style: 'motif',
  other: 'other',
  phobia: 'other',
  memory: 'other',
  vice: 'other',
  unanswered: 'other',
} as const satisfies Record<string, SubjectKind>;
export type Topic = keyof typeof TOPIC_KINDS;

/** The topic of an answer that has no more exact one. */
export const QUESTION_TOPICS: Partial<Record<QuestionKey, Topic>> = {
  favourite_food: 'food',
  coffee_sweetness: 'coffeeOrder',
  favourite_flower: 'flower',
  favourite_song: 'music',
  dream_trip: 'trip',
  stress_wish: 'comfort',
  mood_booster: 'comfort',
};

const EDIBLE_KINDS: readonly SubjectKind[] = ['dish', 'treat', 'drink', 'restaurant'];
const WORK_KINDS: readonly SubjectKind[] = ['music', 'screen', 'book'];

export const isEdible = (topic: Topic | undefined): boolean =>
  topic !== undefined && EDIBLE_KINDS.includes(TOPIC_KINDS[topic]);

/** Songs, films and books have titles, and a title can hold any word. */
export const isWork = (topic: Topic | undefined): boolean =>
  topic !== undefined && WORK_KINDS.includes(TOPIC_KINDS[topic]);

export const hasTopic = (item: { topic?: Topic } | undefined, topics: readonly Topic[]): boolean =>
  item?.topic !== undefined && topics.includes(item.topic);

export function canGiveIdeas(category: Category): boolean {
  return category === 'food' || category === 'habits' || category === 'small';
}
