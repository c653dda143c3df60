import { expect, test } from 'vitest';
import { parseIntent } from './parseIntent.js';

test.each([
  ['find a stapler', 'stapler'],
  ['Search for blue pens.', 'blue pens'],
  ['Do you have any nitrile gloves?', 'nitrile gloves'],
  ["I'm looking for a standing desk", 'standing desk'],
  ['Can you show me label makers, please?', 'label makers'],
  ['I need a stapler', 'stapler'],
  ['we need more toner', 'toner'],
  ["We're out of coffee", 'coffee'],
  ['how much are paper towels', 'paper towels'],
  ['What laptops do you sell?', 'laptops'],
  ['are scissors in stock', 'scissors'],
  ['where can I find tape', 'tape'],
  ['recommend a laptop', 'laptop'],
  ['PAP-105', 'pap-105'],
  ['036000291452', '036000291452'],
])('reads "%s" as a search', (message, query) => {
  expect(parseIntent(message)).toEqual({ kind: 'search', query });
});

test.each([
  'shipping boxes',
  'package tape',
  'tracking labels',
  'building blocks',
  'utility cart',
  'approval stamp',
  'copy paper',
  'adding machine',
  'no smoking sign',
  'thank you cards',
  'clear tape',
  'first aid kit',
  '3 ring binder',
  '55 inch display',
  'the weather in paris',
])('does not mistake "%s" for an action', message => {
  expect(parseIntent(message).kind).toBe('search');
});

test.each([
  ['add two dozen legal pads', 24, 'legal pads'],
  ['Add 5 staplers to my cart', 5, 'staplers'],
  ['put a dozen highlighters in the basket', 12, 'highlighters'],
  ['Could you add half a dozen markers please', 6, 'markers'],
  ['order twenty-five folders', 25, 'folders'],
  ['buy one hundred and fifty envelopes', 150, 'envelopes'],
  ['add 1,200 cups', 1200, 'cups'],
  ['add two thousand five hundred labels', 2500, 'labels'],
  ['add a dozen and a half pens', 18, 'pens'],
  ['get me 3 boxes of nitrile gloves', 3, 'nitrile gloves'],
  ['I need 10 reams of copy paper', 10, 'copy paper'],
  ["I'd like a couple of scissors", 2, 'scissors'],
  ['can I get four staplers', 4, 'staplers'],
  ['I want to order 6 mops', 6, 'mops'],
  ['add a box of pens', 1, 'pens'],
  ['add 10x toner', 10, 'toner'],
  ['add toner x3', 3, 'toner'],
  ['add legal pads, qty 8', 8, 'legal pads'],
  ['add 2 13 gallon trash bags', 2, '13 gallon trash bags'],
  ['add 13 gallon trash bags', null, '13 gallon trash bags'],
  ['add 8.5x11 paper', null, '8.5x11 paper'],
  ['add 8.5 x 11 paper', null, '8.5 x 11 paper'],
  ['add 3-ring binders', null, '3-ring binders'],
  ['add some tennis balls', null, 'tennis balls'],
  ['24 legal pads please', 24, 'legal pads'],
  ['pls put 3 reams copy paper in my cart', 3, 'copy paper'],
  ['order paper for our delivery team', null, 'paper for our delivery team'],
  ['add salt and pepper', null, 'salt and pepper'],
  ['yes add 5', 5, ''],
  ['no, the second one', null, 'the second one'],
  ['add 5 of those', 5, ''],
  ['add 2 more', 2, ''],
  ['add it to my cart', null, ''],
  ['make it 12', 12, ''],
  ['the second one', null, 'the second one'],
])('reads "%s" as an addition', (message, quantity, query) => {
  expect(parseIntent(message)).toEqual({ kind: 'add_to_cart', quantity, query });
});

test.each([
  ['Where is my order?', null],
  ['where’s my package', null],
  ['wheres my stuff', null],
  ['track my last order', null],
  ['When will my delivery arrive?', null],
  ['has it shipped yet', null],
  ["where's the toner I ordered", null],
  ['what did I order last week', null],
  ['show me pending orders', null],
  ['order status', null],
  ['show my orders', null],
  ['is anything arriving today', null],
  ['why does my order need approval', null],
  ['why is my order blocked', null],
  ["what's the status of TC-1042", 1042],
  ['where is order #1042', 1042],
  ['track 1042', 1042],
  ['was tc 1042 approved', 1042],
])('reads "%s" as tracking', (message, orderNumber) => {
  expect(parseIntent(message)).toEqual({ kind: 'track_order', orderNumber });
});

test.each([
  ['reorder', null],
  ['Reorder my last order', null],
  ['repeat the previous order', null],
  ['order the same as last time', null],
  ['the usual, please', null],
  ['order what I ordered last time', null],
  ['I want my last order again', null],
  ['re-order TC-1042', 1042],
  ['order TC-1042 again', 1042],
])('reads "%s" as a reorder', (message, orderNumber) => {
  expect(parseIntent(message)).toEqual({ kind: 'reorder', orderNumber });
});

test.each([
  ['reorder toner', null, 'toner'],
  ['buy 4 legal pads again', 4, 'legal pads'],
])('reads "%s" as buying one product again', (message, quantity, query) => {
  expect(parseIntent(message)).toEqual({ kind: 'rebuy', quantity, query });
});

test.each([
  ['Why is this blocked?', ''],
  ['why is the office chair blocked', 'office chair'],
  ["Why can't I buy desks?", 'desks'],
  ['why cant i add this to my cart', ''],
  ['how come furniture is restricted', 'furniture'],
  ['am I allowed to buy a laptop', 'laptop'],
  ['why is it not letting me order the chair', 'chair'],
  ['who blocked furniture', 'furniture'],
  ['which categories are blocked', ''],
])('reads "%s" as a question about a block', (message, query) => {
  expect(parseIntent(message)).toEqual({ kind: 'explain_block', query });
});

test.each([
  ['What waits for my approval?', 'list_approvals'],
  ['anything to approve?', 'list_approvals'],
  ['do I have pending approvals', 'list_approvals'],
  ['what needs my sign-off', 'list_approvals'],
  ["what's waiting for me", 'list_approvals'],
  ['any orders waiting on me', 'list_approvals'],
  ['What did we spend?', 'report_spend'],
  ['how much have we spent on paper this year', 'report_spend'],
  ['show our expenses for March', 'report_spend'],
  ["what's our total for december", 'report_spend'],
  ['how much did paper cost us this year', 'report_spend'],
  ['what is my spending limit', 'show_limit'],
  ["what's in my cart", 'show_cart'],
  ['buy it again', 'repeat_topic'],
  ['reorder that one', 'repeat_topic'],
  ['place my order', 'place_order'],
  ['check out', 'place_order'],
  ['approve TC-1042', 'decide_approval'],
  ['cancel my order', 'cancel_order'],
  ['remove the stapler from my cart', 'remove_from_cart'],
  ['Yes, please', 'accept'],
  ['ok go ahead', 'accept'],
  ['no thanks', 'decline'],
  ['not now', 'decline'],
  ["don't add 5 staplers", 'decline'],
  ['never mind', 'decline'],
  ['Hello!', 'help'],
  ['what can you do', 'help'],
  ['thank you', 'thanks'],
])('reads "%s" as %s', (message, kind) => {
  expect(parseIntent(message).kind).toBe(kind);
});

test('keeps the further items of a request for later', () => {
  expect(parseIntent('add five staplers and 3 pens')).toMatchObject({
    quantity: 5,
    query: 'staplers',
    nextItems: '3 pens',
  });
});
