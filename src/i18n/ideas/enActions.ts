import type { IdeaWording } from '../../domain/ideas/sentences';

/** No verb agrees with the subject, which can be singular or plural. */
export const actions: IdeaWording['actions'] = {
  dish: [
    'Treat {name} to {subject} one day this week',
    'Pick up {subject} to share with {name}',
    'Make or order {subject} for {name} on a busy day',
    { partnerOnly: 'Have {subject} ready before {name} has to think about food' },
  ],
  ingredient: [
    'Make {name} something with {subject} this week',
    'Find a new recipe with {subject} and offer to cook it for {name}',
    'Take {name} somewhere with {subject} on the menu',
  ],
  food: [
    'Treat {name} to {subject} one day this week',
    'Ask {name} which day is best for {subject}, your treat',
  ],
  treat: [
    'Pick up {subject} for {name}, just because',
    'Bring {name} {subject} and stay for a chat',
    'Take {name} out for {subject} when you are both free',
    { partnerOnly: 'Bring {subject} home for {name} after a long day' },
  ],
  sweets: [
    'Pick up {subject} for {name}, just because',
    'Wrap up {subject} for {name} with a one-line note',
    { partnerOnly: 'Leave {subject} somewhere for {name} to find' },
  ],
  iceCream: [
    'Take {name} out for {subject} this week',
    'Treat {name} to {subject} on an ordinary weekday',
    { partnerOnly: 'Suggest going out for {subject} with {name} after dinner' },
  ],
  snack: [
    'Pick up {subject} for {name} next time you are out',
    'Bring {subject} to share when you next sit down with {name}',
    { partnerOnly: 'Bring {subject} home for {name} without being asked' },
  ],
  fruit: [
    'Pick up {subject} for {name} next time you shop',
    'Bring {name} {subject}, ready to eat',
    { partnerOnly: 'Leave {subject} in the kitchen with {name}’s name on a note' },
  ],
  drink: [
    'Bring {name} {subject} without being asked',
    'Treat {name} to {subject} and stay for a chat',
    'Turn up with {subject} on {name}’s busiest day this week',
  ],
  hotDrink: [
    { partnerOnly: 'Have a cup of {subject} waiting when {name} gets in' },
    'Make {name} a cup of {subject} and sit down together',
    'Take {name} out for a cup of {subject} this week',
    { partnerOnly: 'Bring {name} a cup of {subject} before being asked' },
  ],
  alcohol: [
    'Treat {name} to {subject} at the weekend',
    'Pick a free evening to catch up with {name} over {subject}',
  ],
  coffeeOrder: [
    'Bring {name} a coffee, just as you noted it: {subject}',
    'Take {name} out for coffee and order from memory: {subject}',
  ],
  restaurant: [
    'Take {name} to {subject} this week, your treat',
    'Ask {name} to pick a day, and go to {subject} together',
    { partnerOnly: 'Ask {name} out on a weekday date at {subject}' },
  ],
  mealOut: [
    'Take {name} out for {subject} this week',
    'Find a new place for {subject} and send it to {name} with a day to go',
    { partnerOnly: 'Ask {name} out on a weekday date for {subject}' },
  ],
  flower: [
    'Bring {name} {subject}, for no reason at all',
    'Ask a florist for {subject} and add a line for {name} in your own writing',
    { partnerOnly: 'Put {subject} on the table before {name} gets in' },
  ],
  plant: [
    'Pick out {subject} for {name}’s windowsill',
    'Take {name} to a plant shop to look for {subject}',
  ],
  gift: [
    'Pick out {subject} for {name}, with no occasion',
    'Wrap up {subject} for {name} with a one-line note',
    { partnerOnly: 'Leave {subject} somewhere for {name} to find' },
  ],
  goods: [
    'Keep an eye out for {subject} in {name}’s style, and send a photo',
    'Ask {name} what to look for in {subject}, and save the answer as a gift idea',
  ],
  music: [
    'Put on {subject} next time you are with {name}',
    'Send {name} a link to {subject} in the middle of the day',
    'Make {name} a short playlist that starts with {subject}',
    { partnerOnly: 'Have {subject} playing when {name} gets in' },
  ],
  audio: [
    'Ask {name} where to start with {subject}, and have a listen this week',
    'Put on {subject} next time you travel with {name}',
  ],
  screen: [
    'Set an evening aside to watch {subject} with {name}',
    'Bring something to nibble and watch {subject} with {name}, phone away',
    'Let {name} choose the evening for {subject}, and come and watch too',
  ],
  sport: [
    'Find out when you can next watch {subject} with {name}, and keep it free',
    'Catch up on {subject} and ask what {name} makes of it',
  ],
  book: [
    'Ask {name} what is so good about {subject}, and read a few pages yourself',
    'Take {name} to a bookshop or library to look for {subject} and more like it',
    { partnerOnly: 'Take over a chore so that {name} gets a quiet hour with {subject}' },
  ],
  activity: [
    'Make time for {subject} with {name} this week',
    'Ask {name} which day suits for {subject}, and do the organising',
    'Be the one to suggest {subject} to {name} this weekend',
  ],
  pastime: [
    'Help {name} find an hour for this: {subject}',
    'Ask {name} which day this week would suit for this: {subject}',
  ],
  hobby: [
    'Take a job off {name}’s list to free an hour for {subject}',
    'Ask {name} about {subject} this week, and listen to the long answer',
    'Ask {name} what would come in handy for {subject}, and pick it up',
  ],
  game: [
    'Set an evening aside for {subject} with {name}',
    'Ask {name} to play {subject} this week, and bring the snacks',
    'Ask {name} to show you how to get better at {subject}',
  ],
  puzzle: [
    'Sit down with {name} and do {subject} together',
    'Keep half an hour free this weekend for {subject} with {name}',
  ],
  place: [
    'Ask {name} to pick a day for {subject}, and go together',
    'Take {name} to {subject}, with no eye on the clock',
    'Suggest a visit to {subject} on {name}’s next free day',
  ],
  event: [
    'Look for {subject} nearby and send {name} a date that works',
    'Ask {name} to come along to {subject}, and do the organising',
  ],
  sight: [
    'Send {name} a photo of {subject} next time you get the chance',
    'Find a good spot for {subject} and tell {name} you would like to go together',
  ],
  trip: [
    'Find one lovely picture of {subject} and send it to {name}',
    'Watch a travel video about {subject} with {name}',
    'Ask {name} what appeals most about {subject}, and note it down',
    { partnerOnly: 'Spend ten minutes daydreaming about {subject} with {name}, map open' },
  ],
  gesture: [
    'Offer {name} {subject} this week, without being asked',
    'Pick an ordinary day and treat {name} to {subject}',
    { partnerOnly: 'Treat {name} to {subject} at the weekend, with no rush' },
  ],
  message: [
    'Send {name} {subject} in the middle of an ordinary day',
    'Start {name}’s day with {subject} once this week',
  ],
  favour: [
    '{name} loves this, so look for a chance to offer it: {subject}',
    'Next time it would help, do this before {name} has to ask: {subject}',
  ],
  comfort: [
    'Next time {name} has a hard day, remember what helps: {subject}',
    'Ask how {name}’s week is going, and keep in mind what helps: {subject}',
  ],
  rest: [
    'Take a job off {name}’s list to leave room for {subject}',
    'Ask {name} which day is best for {subject}, and help keep it clear',
    { partnerOnly: 'See to the chores this weekend so that {name} can have {subject}' },
  ],
  bath: [
    { partnerOnly: '{name} loves {subject}. Run one this week and put out a warm towel' },
    'Take a job off {name}’s list to leave time for {subject}',
    '{name} loves {subject}. Pick up something nice for the next one',
  ],
  motif: [
    'Look out for a card or sticker with {subject} on it for {name}',
    'Send {name} a picture of {subject} in the middle of the day',
  ],
  animal: [
    'Send {name} the best picture of {subject} you can find',
    'Find a short video of {subject} to brighten {name}’s day',
    'Look out for a card with {subject} on it and write {name} one line',
  ],
  style: [
    'Choose something small for {name} with this in mind: {subject}',
    'When you spot something that says {subject}, send {name} a photo',
  ],
  other: [
    'Ask {name} about {subject} this week, to show that you remembered',
    'Plan one small thing around {subject} for {name} this week',
    'Look out for something about {subject} to send to {name}',
  ],
  phobia: ['Ask {name} about {subject} this week, to show that you remembered'],
  memory: ['If the moment feels right, let {name} talk about {subject}, and just listen'],
  vice: ['You noted {subject}. Offer your company first: ask how {name}’s week is going'],
  unanswered: ['Listen out for {name}’s answer to this one: {subject}'],
};
