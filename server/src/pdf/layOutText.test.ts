import { expect, test } from 'vitest';
import { layOutText } from './layOutText.js';

/** Every UTF-16 code unit is one unit wide. */
const layOut = (text: string, width = 100, maxLineCount = Infinity) =>
  layOutText(text, { width, maxLineCount, measureCluster: cluster => cluster.length });

const joinLines = (lines: string[][]) => lines.map(clusters => clusters.join(''));

test('breaks Chinese text between any two characters', () => {
  expect(joinLines(layOut('上海市浦东新区', 4))).toEqual(['上海市浦', '东新区']);
});

test('does not start a line with Japanese punctuation', () => {
  expect(joinLines(layOut('東京都、港区', 3))).toEqual(['東京', '都、港', '区']);
});

test('breaks Korean text at spaces', () => {
  expect(joinLines(layOut('서울시 강남구', 5))).toEqual(['서울시', '강남구']);
});

test('breaks a word that is wider than a line', () => {
  expect(joinLines(layOut('서울특별시', 3))).toEqual(['서울특', '별시']);
});

test('ends the last allowed line in an ellipsis', () => {
  expect(joinLines(layOut('上海市浦东新区', 3, 2))).toEqual(['上海市', '浦东…']);
});

test('orders Arabic words from right to left', () => {
  expect(layOut('شركة النور')).toEqual([['النور', ' ', 'شركة']]);
});

test.each(['12', '١٢'])('keeps the digits of %s from left to right in Arabic text', digits => {
  expect(layOut(`شارع ${digits}`)).toEqual([[...digits, ' ', 'شارع']]);
});

test('mirrors parentheses in Arabic text', () => {
  expect(layOut('فرع (دبي)')).toEqual([['(', 'دبي', ')', ' ', 'فرع']]);
});

test('puts the first words of wrapped Arabic text on the first line', () => {
  expect(layOut('شركة النور', 5)).toEqual([['شركة'], ['النور']]);
});

test('keeps a Latin label to the left of an Arabic name', () => {
  expect(layOut('To: محمد علي')).toEqual([[...'To: ', 'علي', ' ', 'محمد']]);
});
