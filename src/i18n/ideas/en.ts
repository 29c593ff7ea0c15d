import type { IdeaWording } from '../../domain/ideas/sentences';
import type { Subject } from '../../domain/reader/subject';
import { actions } from './enActions';

const VOWEL_SOUND = /^(?:[aeiouéè](?!ni|ke|uro|ne\b)|hour)/i;

/** Completes the article, and drops the verb that only a Thai sentence needs. */
function adaptSubject(subject: Subject): Subject {
  if (subject.prefix === 'the') return { ...subject, prefix: 'the ' };
  if (subject.prefix !== 'a') return { ...subject, prefix: undefined };
  return { ...subject, prefix: VOWEL_SOUND.test(subject.text) ? 'an ' : 'a ' };
}

export const en: IdeaWording = {
  actions,
  fallback: 'Do something small for {name} with this in mind: {subject}',
  kindLabels: {
    dish: 'Dish',
    treat: 'Snack or sweet',
    drink: 'Drink',
    restaurant: 'Eating out',
    flower: 'Flower or plant',
    gift: 'Small present',
    music: 'Music',
    screen: 'Film or show',
    book: 'Book',
    activity: 'Thing to do',
    place: 'Place nearby',
    trip: 'Trip',
    gesture: 'Thing you do for them',
    rest: 'Time to rest',
    motif: 'Animal or character',
    other: 'Something else',
  },
  adaptSubject,
  join: (pieces) => pieces.join(''),
};
