import type { WordList } from './lists';

/** The groups that each condition rules out. The `condition` and `bodyPart` cues name the keys. */
export const CONDITION_GROUPS: Readonly<Record<string, WordList>> = {
  diabetic: 'sugar',
  cholesterol: 'fatty',
  hypertension: 'salt',
  gout: 'offal, beer, shellfish, red meat, purine',
  ulcer: 'spicy, coffee, soda, sour, alcohol',
  coeliac: 'gluten',
  lactose: 'dairy',
  'alpha gal': 'red meat',
  ibs: 'onion, garlic, legume',
  diverticulitis: 'nut, seeds, popcorn',
  favism: 'fava bean',
  'liver disease': 'alcohol',
  'kidney disease': 'salt, potassium',
  'kidney stone': 'oxalate',
  arrhythmia: 'coffee, energy drink',
  warfarin: 'leafy greens, cranberry, grapefruit',
  immunosuppressed: 'raw, soft cheese, crowds',
  parasite: 'raw',
  denture: 'hard food',
  slimming: 'dessert, fried, sweet drink',
  pregnant: 'alcohol, raw, soft cheese, pate, cured meat, hot soak, thrill ride',
  breastfeeding: 'alcohol',
  sober: 'alcohol',

  'leg injury': 'leg exercise',
  'arm injury': 'arm exercise',
  'hand injury': 'arm exercise, handicraft',
  'back injury': 'high impact, thrill ride',
  concussion: 'contact sport, thrill ride, noise',
  'eye surgery': 'swimming, eye makeup, hot soak',
  'ear injury': 'swimming',
  'voice injury': 'singing',
  epilepsy: 'flashing lights',
  tinnitus: 'noise',
  asthma: 'smoke',
  hayfever: 'flower',
  'skin cancer': 'sun',
  seasick: 'boat',
  carsick: 'car ride',
  'motion sick': 'boat, car ride, thrill ride',
  vertigo: 'heights, thrill ride',
  claustrophobic: 'small spaces',
  nonswimmer: 'deep water',

  halal: 'pork, alcohol',
  kosher: 'pork, shellfish',
  hindu: 'beef',
  jain: 'meat, sealife, egg, onion, garlic',
  mormon: 'alcohol, coffee, tea',
  keto: 'carbs',
  pescatarian: 'meat',
  vegetarian: 'meat, sealife, gelatin',
  vegan: 'meat, sealife, gelatin, dairy, egg, honey, pastry, doughnut, leather, wool',
};

const MEATS = 'meat, red meat, beef, pork, poultry, chicken';
const DAIRY = 'dairy, cheese, cream, butter';

/** The concepts that a liking lacks when it is described by the key: "gluten-free brownies". */
export const FREE_FROM_GROUPS: Readonly<Record<string, WordList>> = {
  'gluten free': 'gluten',
  'dairy free': DAIRY,
  'meat free': MEATS,
  'sugar free': 'sugar',
  'alcohol free': 'alcohol',
  decaf: 'caffeine',
  halal: 'pork',
  vegetarian: MEATS,
  vegan: `${MEATS}, ${DAIRY}, egg, pastry, doughnut`,
};
