import type { Thing } from '../../domain/ideas/kinds';
import type { IdeaWording } from '../../domain/ideas/sentences';

const VOWEL_SOUND = /^(?:[aeio]|u(?!k|ni|s[eu])|hour)/i;

function withArticle({ words, article }: Thing): string {
  if (!article) return words;
  return `${article === 'a' && VOWEL_SOUND.test(words) ? 'an' : article} ${words}`;
}

function list(things: readonly Thing[]): string {
  const words = things.map(withArticle);
  const last = words.pop() ?? '';
  return words.length > 0 ? `${words.join(', ')} or ${last}` : last;
}

// A thing may be singular or plural, so no sentence makes it a subject or calls it "it".
export const en: IdeaWording = {
  actions: {
    dish: [
      'Save {name} from deciding what to eat: turn up with {thing}',
      'Find out where people go for {thing} near you, and take {name}',
      'On {name}’s busiest day this week, have {thing} delivered',
      'Have a go at making {thing} for {name}, however it turns out',
      'Ask {name} which day is free, then go out for {thing}',
    ],
    feast: [
      'Take {name} out for {thing} this week, no occasion needed',
      'Send {name} a short message: “How about {thing}? My treat”',
      'Pick a day for {thing} and tell {name} early, so there’s something to look forward to',
      'Round up a few of {name}’s favourite people for {thing}',
    ],
    dessert: [
      'Pick up {thing} for {name} on your way home',
      'After an ordinary dinner with {name}, bring out {thing}',
      'Rescue {name}’s slowest afternoon this week with {thing}',
      'Take {name} out for {thing}, just because',
      'Leave {thing} for {name} with a note that says “all yours”',
    ],
    snack: [
      'Have {thing} ready the next time {name} gets peckish',
      'Add {thing} to this week’s shopping, just for {name}',
      'Bring {thing} to share and ask {name} how the week is really going',
      'Turn up with {thing} when {name} is having a long day',
    ],
    fruit: [
      'Look out for {thing} this week and pick the best for {name}',
      'Get {thing} ready to eat and hand {name} the plate',
      'Leave {thing} in the fridge with {name}’s name on the box',
      'Sit down with {name} over {thing} and catch up on the day',
    ],
    drink: [
      'Show {name} that you know the order by heart: {thing}',
      'Before {name} thinks to ask, turn up with {thing}',
      'Talk {name} into a ten-minute break, and bring {thing}',
      'When {name}’s day starts to drag, appear with {thing}',
      'Next time you’re out with {name}, it’s your round: {thing}',
    ],
    alcohol: [
      'See the week out with {name} over {thing}',
      'Find one small win of {name}’s to toast with {thing}',
      'Have {thing} waiting on {name}’s next free evening',
      'Find somewhere cosy that serves {thing}, and take {name}',
    ],
    food: [
      'Surprise {name} with {thing}',
      'Next time you eat with {name}, make room on the table for {thing}',
      'Track down {thing} for {name} this week',
      'Treat {name} to {thing} on a day that needs a lift',
    ],
    flower: [
      'Pick up {thing} for {name} on your way home',
      'Leave {thing} where {name} will look first thing in the morning',
      'Send {name} a photo of {thing} with “saw this and thought of you”',
      'Give {name} {thing} on a day that is nothing special',
      'Draw {thing} on a card for {name}, however wobbly the result',
    ],
    music: [
      'Put on {thing} next time you’re with {name}, and say nothing',
      'Send {name} a link to {thing} in the middle of a working day',
      'Make {name} a short playlist that opens with {thing}',
      'Listen to {thing} with {name} and ask what memories come back',
    ],
    screen: [
      'Keep an evening free to watch {thing} with {name}, phones away',
      'Dim the lights, line up {thing} and give {name} the best seat',
      'Get {name} talking about {thing}, and ask for the best bits',
      'Hand {name} the remote and suggest {thing} yourself',
    ],
    book: [
      'Clear an hour for {name} to curl up with {thing}',
      'Get {name} talking about {thing}, and ask where you should start',
      'Take {name} to a bookshop and start by looking for {thing}',
      'Dip into {thing} yourself, then tell {name} what stayed with you',
    ],
    gift: [
      'Keep an eye out for {thing} this week, and surprise {name}',
      'Wrap up {thing} for {name}, no occasion needed',
      'Leave {thing} somewhere for {name} to find',
      'Go browsing for {thing} together and let {name} choose',
    ],
    motif: [
      'Find something small that nods to {name}’s love of {thing}',
      'When something makes you think of {thing} this week, send {name} a photo',
      'Make {name} a little card inspired by {thing}',
      'Ask {name} where the soft spot for {thing} began',
    ],
    animal: [
      'Send {name} the best video of {thing} that you can find',
      'Find {name} a little something that features {thing}',
      'Doodle {thing} on a note and leave it for {name}',
      'Save up pictures of {thing} for when {name} needs a smile',
    ],
    trip: [
      'Give {name} an evening at home with a theme: {thing}',
      'Find a travel video about {thing} and watch it with {name}',
      'Daydream with {name} about {thing}, and plan the first day together',
      'Start a savings jar labelled “{thing}” and let {name} spot it',
    ],
    place: [
      'Keep a few hours free this weekend for {thing} with {name}',
      'Message {name}: “How about {thing} this week?”',
      'Plan a little outing around {thing}, so all {name} has to do is come along',
      'Next time {name} asks what you should do, suggest {thing}',
    ],
    sight: [
      'When you get the chance, stop and enjoy {thing} with {name}',
      'Send {name} a few seconds of {thing} with “thought of you”',
      'Scout out a good spot for enjoying {thing}, and show {name}',
      'Ask {name} for a favourite memory of {thing}',
    ],
    activity: [
      'Make time for {thing} with {name} this week',
      'Be the one to suggest {thing}, and let {name} pick the day',
      'Take a chore off {name}’s hands to leave time for {thing}',
      'When {name} has a free hour, say “How about {thing}?”',
    ],
    game: [
      'Set an evening aside for {thing} with {name}',
      'Have {thing} ready to go when {name} is done for the day',
      'Ask {name} to teach you the secret of {thing}',
      'Swap half an hour of scrolling for {thing} with {name}',
    ],
    care: [
      'This week, don’t make {name} ask for {thing}',
      'When {name} has had a long day, remember what helps: {thing}',
      'Put your phone away and make time for something {name} loves: {thing}',
      'See that {name} doesn’t go the whole week without {thing}',
    ],
    space: [
      'Take over a chore so that {name} can enjoy {thing}',
      'Keep part of {name}’s weekend clear for {thing}',
      'Tell {name} you have everything covered, and that it’s time for {thing}',
      'When {name} looks worn out, be the one to suggest {thing}',
    ],
    habits: [
      'Do something that lifts {name}’s mood: {thing}',
      'Make room this week for something that does {name} good: {thing}',
      'Keep this ready for {name}’s next long day: {thing}',
      'Show {name} that you’ve been paying attention: {thing}',
    ],
    small: [
      'Surprise {name} with {thing}',
      'Brighten an ordinary day for {name} with {thing}',
      'Let {name} see that you haven’t forgotten about {thing}',
      'Find a way to work {thing} into {name}’s week',
    ],
    quote: [
      'Do one small thing for {name} with this in mind: “{thing}”',
      'You once wrote “{thing}”, and this is a good week to show {name} you remember',
      'Take a hint from your own note about {name}: “{thing}”',
      'Plan a small moment for {name} around what you noticed: “{thing}”',
    ],
  },
  romantic: {
    dish: ['Dim the lights and make a date of it: you, {name} and {thing}'],
    feast: ['Ask {name} out for {thing} as if it were your first date'],
    dessert: ['End the day on the sofa with {name}, sharing {thing}'],
    flower: ['Give {name} {thing} with one line about why you fell in love'],
    music: ['Put on {thing} and pull {name} close for a while'],
    screen: ['Share a blanket with {name} and put on {thing}'],
    trip: ['Write {name} a love note from the future, all about {thing}'],
    place: ['Ask {name} on a proper date, and make it {thing}'],
    activity: ['Turn {thing} into a date, just you and {name}'],
  },
  plain: 'For {name} this week: {thing}',
  withoutNote: 'Something small for {name}',
  list,
  join: (pieces) => pieces.join(''),
};
