import type { IdeaWording } from '../../domain/ideas/sentences';

export const en: IdeaWording = {
  actions: {
    small: ['Surprise {name} with {thing}', 'Brighten an ordinary day for {name} with {thing}'],
    quote: ['Do something for {name} with this note in mind: {thing}'],
  },
  romantic: {},
  plain: 'For {name}: {thing}',
  withoutNote: 'Something small for {name}',
  list: (things) => things.map(({ words }) => words).join(' or '),
  join: (pieces) => pieces.join(''),
};
