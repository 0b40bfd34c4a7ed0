import type { ScoreRequest } from '@reading-focus/domain/api/ai';

/** The pages that a labelled note is about. */
export type Passage = Omit<ScoreRequest, 'note'>;

function createOpeningPassage(
  title: string,
  author: string,
  pageTo: number,
  chapters: string[] = [],
): Passage {
  return { title, authors: [author], pageFrom: 0, pageTo, chapters };
}

export const PRIDE_AND_PREJUDICE = createOpeningPassage(
  'Pride and Prejudice',
  'Jane Austen',
  24,
);
export const MOBY_DICK = createOpeningPassage(
  'Moby-Dick',
  'Herman Melville',
  30,
  ['Loomings', 'The Carpet-Bag', 'The Spouter-Inn'],
);
export const FRANKENSTEIN = createOpeningPassage(
  'Frankenstein',
  'Mary Shelley',
  55,
);
export const WEALTH_OF_NATIONS = createOpeningPassage(
  'The Wealth of Nations',
  'Adam Smith',
  22,
  ['Of the Division of Labour'],
);
export const METAMORPHOSIS = createOpeningPassage(
  'The Metamorphosis',
  'Franz Kafka',
  20,
);
export const DON_QUIJOTE = createOpeningPassage(
  'Don Quijote de la Mancha',
  'Miguel de Cervantes',
  35,
);
export const KOKORO = createOpeningPassage('こころ', '夏目漱石', 25);
/** An invented book, which no model knows. */
export const UNKNOWN_BOOK = createOpeningPassage(
  'The Tide Clerk of Orrowmere',
  'Ilsabet Varnholt',
  28,
);
