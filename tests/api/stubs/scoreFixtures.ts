export const NOTE =
  'Ishmael shares a bed with Queequeg because the inn is full.';

export const SCORE_REQUEST = {
  title: 'Moby-Dick',
  authors: ['Herman Melville'],
  pageFrom: 10,
  pageTo: 40,
  chapters: ['The Spouter-Inn'],
  note: NOTE,
};

export const SCORE = {
  focus: 88,
  comprehension: 71,
  feedback: 'Clear and specific.',
};
