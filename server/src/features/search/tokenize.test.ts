import { expect, test } from 'vitest';
import { tokenizeText } from './tokenize.js';

const listTerms = (text: string) => tokenizeText(text).map(token => token.term);

test.each([
  ['Pens', 'pen'],
  ['batteries', 'battery'],
  ['cookies', 'cookie'],
  ['boxes', 'box'],
  ['glasses', 'glass'],
  ['lenses', 'lens'],
  ['shelves', 'shelf'],
  ['valves', 'valve'],
  ['shoes', 'shoe'],
  ['tomatoes', 'tomato'],
  ['menus', 'menu'],
  ['TVs', 'tv'],
  ['CAFÉ', 'cafe'],
  ["Children's", 'child'],
  ['8.5x11', '8.5 x 11 in'],
  ['8½" × 11"', '8.50 x 11'],
  ['3-1/8', '3.125'],
  ['7qt', '7 quarts'],
  ['5,000', '5000'],
])('gives "%s" the terms of "%s"', (text, equivalentText) => {
  expect(listTerms(text)).toEqual(listTerms(equivalentText));
});

test('keeps a stapler apart from staples', () => {
  expect(listTerms('stapler')).not.toEqual(listTerms('staples'));
});

test('keeps a model number whole', () => {
  expect(listTerms('A4 N95')).toEqual(['a4', 'n95']);
});
