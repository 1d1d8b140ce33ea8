import { createPhrasePattern } from './phrases';

const pattern = createPhrasePattern(['WIND', 'U/S', 'WIND FARM', 'A'], 'g');

it('matches phrases with different initials', () => {
  expect('A WIND CONE U/S'.match(pattern)).toEqual(['A', 'WIND', 'U/S']);
});

it('prefers the longest phrase', () => {
  expect('WIND FARM'.match(pattern)).toEqual(['WIND FARM']);
});

it('does not match part of a word', () => {
  expect('UPWIND WINDSOCK'.match(pattern)).toBeNull();
});
