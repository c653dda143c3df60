import { expect, test } from 'vitest';
import { readDevConfig } from '../../../dev/devConfig.js';
import { renderMail } from './renderMail.js';

const config = readDevConfig({});
const MESSAGE = { title: 'Order rejected', body: 'Maya left a note.', path: '/app/orders/1' };

test("escapes users' text in every field of the HTML part", () => {
  const text = '<b>"Q&A"</b>';
  const details = [{ label: text, value: text }];

  const mail = renderMail({ ...MESSAGE, title: text, body: text, buttonLabel: text, footnote: text, details }, config);

  expect(mail.html).not.toContain('<b>');
  expect(mail.html).toContain('&#60;b&#62;&#34;Q&#38;A&#34;&#60;/b&#62;');
});

test('lists the details unescaped in the text part', () => {
  const mail = renderMail({ ...MESSAGE, details: [{ label: 'Cost centre', value: 'R&D' }] }, config);

  expect(mail.text).toContain('Cost centre: R&D');
});

test('keeps the subject on one line', () => {
  expect(renderMail({ ...MESSAGE, title: 'Join\r\nNorthgate' }, config).subject).toBe('Join Northgate');
});
