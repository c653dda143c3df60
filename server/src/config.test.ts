import { expect, test } from 'vitest';
import { readConfig } from './config.js';

const environment = {
  DATABASE_URL: 'postgres://localhost/tallycrate',
  PUBLIC_BASE_URL: 'https://shop.example.com/',
  OPERATOR_API_KEY: 'k'.repeat(32),
  SELLER_NAME: 'Seller',
  SELLER_ADDRESS: 'Street',
  PAYMENT_INSTRUCTIONS: 'Bank transfer',
};

test('names a secret that is not set', () => {
  expect(() => readConfig({ ...environment, OPERATOR_API_KEY: '' })).toThrow('OPERATOR_API_KEY: is not set');
});

test('gives a new business no credit by default', () => {
  expect(readConfig(environment).STARTING_CREDIT_CENTS).toBe(0);
});

test.each(['JPY', 'KWD'])('refuses the currency %s, which does not have two decimals', currency => {
  expect(() => readConfig({ ...environment, CURRENCY: currency })).toThrow('two decimals');
});
