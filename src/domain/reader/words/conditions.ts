import type { WordList } from './lists';

/** The groups that each condition rules out. Each language lists its names for the keys. */
export const CONDITION_GROUPS: Readonly<Record<string, WordList>> = {
  diabetic: 'sugar',
  cholesterol: 'fatty, offal',
  hypertension: 'salt, alcohol',
  gout: 'offal, beer, shellfish, red meat, purine',
  ulcer: 'spicy, coffee, soda, sour, alcohol',
  coeliac: 'gluten',
  lactose: 'dairy',
  'alpha gal': 'red meat',
  ibs: 'onion, garlic, legume',
  diverticulitis: 'nut, seeds, popcorn',
  'bowel disease': 'fibre',
  'thyroid disease': 'iodine',
  favism: 'fava bean',
  'liver disease': 'alcohol',
  'kidney disease': 'salt, potassium',
  'kidney stone': 'oxalate',
  arrhythmia: 'coffee, energy drink',
  warfarin: 'leafy greens, cranberry',
  immunosuppressed: 'raw, soft cheese, crowds',
  parasite: 'raw',
  histamine: 'tyramine, wine',
  haemochromatosis: 'red meat, offal',
  'sensitive teeth': 'ice cream, sour',
  denture: 'hard food',
  slimming: 'dessert, fried, sweet drink, buffet',
  pregnant: 'alcohol, raw, soft cheese, pate, liver, cured meat, hot soak, thrill ride',
  breastfeeding: 'alcohol',
  sober: 'alcohol',

  'leg injury': 'leg exercise',
  fatigue: 'exercise',
  immobile: 'leg exercise, walk',
  'arm injury': 'arm exercise',
  'hand injury': 'arm exercise, handicraft',
  'back injury': 'high impact, thrill ride, back strain',
  osteoporosis: 'fall risk, thrill ride, thai massage',
  concussion: 'fall risk, thrill ride, noise',
  'eye surgery': 'swimming, eye makeup, hot soak',
  'low vision': 'close work',
  'open wound': 'swimming, hot soak',
  'lung injury': 'diving, smoke',
  'ear injury': 'swimming',
  'voice injury': 'singing, shouting',
  epilepsy: 'flashing lights',
  tinnitus: 'noise',
  asthma: 'smoke',
  hayfever: 'flower',
  'skin cancer': 'sun',
  raynauds: 'cold exposure',
  seasick: 'boat',
  carsick: 'car ride',
  'motion sick': 'boat, car ride, thrill ride',
  vertigo: 'heights, thrill ride, swaying',
  claustrophobic: 'small spaces',
  nonswimmer: 'deep water',

  halal: 'pork, alcohol, gelatin',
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

/** The concepts that a dish loses when the user names its filling: "chicken sausage". */
export const USUAL_FILLINGS: WordList = `${MEATS}, dessert, sugar`;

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
