export const CATEGORIES = ['food', 'habits', 'sizes', 'dates', 'fears', 'small'] as const;
export type Category = (typeof CATEGORIES)[number];

/** In the order in which they are listed and offered. */
export const QUESTION_KEYS = [
  'allergies',
  'favourite_food',
  'disliked_food',
  'coffee_sweetness',
  'ring_size',
  'shoe_size',
  'shirt_size',
  'stress_wish',
  'sleep_time',
  'mood_booster',
  'favourite_flower',
  'favourite_song',
  'dream_trip',
  'biggest_fear',
  'birthday',
  'first_meeting',
] as const;
export type QuestionKey = (typeof QUESTION_KEYS)[number];

export const QUESTION_CATEGORY: Record<QuestionKey, Category> = {
  allergies: 'food',
  favourite_food: 'food',
  disliked_food: 'food',
  coffee_sweetness: 'food',
  ring_size: 'sizes',
  shoe_size: 'sizes',
  shirt_size: 'sizes',
  stress_wish: 'habits',
  sleep_time: 'habits',
  mood_booster: 'habits',
  favourite_flower: 'small',
  favourite_song: 'small',
  dream_trip: 'small',
  biggest_fear: 'fears',
  birthday: 'dates',
  first_meeting: 'dates',
};

/** These two are answered by an important date of the same kind, not by a note. */
export function isDateQuestion(key: string): key is 'birthday' | 'first_meeting' {
  return key === 'birthday' || key === 'first_meeting';
}

export const NOTE_QUESTIONS = QUESTION_KEYS.filter((key) => !isDateQuestion(key));
