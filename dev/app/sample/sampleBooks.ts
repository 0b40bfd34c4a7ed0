import type { Book } from '@reading-focus/domain/records';

export interface SampleBook extends Pick<
  Book,
  'title' | 'authors' | 'category' | 'format' | 'totalPages'
> {
  noteTexts: string[];
}

export const SAMPLE_BOOKS: SampleBook[] = [
  {
    title: 'Jane Eyre',
    authors: ['Charlotte Brontë'],
    category: 'Fiction',
    format: 'paperback',
    totalPages: 532,
    noteTexts: [
      'Jane puts out the fire in Rochester’s room, and he lets her believe it was Grace Poole. He is warm to her that night and gone by morning.',
      'Helen forgives where Jane wants to strike back. Jane never fully agrees with her, but she keeps a little of that calm for the rest of her life.',
      'Self-respect is the one thing Jane owns, so it is the one thing she will not trade.',
    ],
  },
  {
    title: 'Walden',
    authors: ['Henry David Thoreau'],
    category: 'Philosophy',
    format: 'ebook',
    totalPages: 224,
    noteTexts: [
      'The real price of anything is the amount of life you have to give up for it.',
      'He lists what the cabin cost down to the half cent, to show that his neighbours work for years to own what he built in one summer.',
    ],
  },
  {
    title: 'Frankenstein',
    authors: ['Mary Shelley'],
    category: 'Fiction',
    format: 'hardcover',
    totalPages: 280,
    noteTexts: [
      'The creature learns to speak by listening to the De Lacey family through a wall. Only the blind father is kind to him, and only for a minute.',
      'Victor’s failure is not making the creature but walking out of the room.',
    ],
  },
  {
    title:
      'On the Origin of Species by Means of Natural Selection, or the Preservation of Favoured Races in the Struggle for Life (Sixth Edition, with Additions)',
    authors: ['Charles Darwin'],
    category: 'Science',
    format: 'pdf',
    totalPages: 502,
    noteTexts: [
      'He starts with pigeon breeders because nobody doubts them. If people can change a bird that much in a century, nature can do far more with more time.',
      'Small advantages are enough when they are inherited and there is time.',
    ],
  },
  {
    title: 'Meditations',
    authors: ['Marcus Aurelius'],
    category: 'Philosophy',
    format: 'paperback',
    totalPages: 256,
    noteTexts: [
      'Even an emperor has to argue himself out of bed. He repeats the same few ideas because he is practising them, not teaching them.',
      'Expect difficult people each morning, and they cannot surprise you.',
    ],
  },
];
