import { getLinkAction, parseAppLink } from './links';

test.each(['https://shop.example.com/app/orders/42', 'tallycrate://app/orders/42', '/app/orders/42'])(
  '%s opens the order',
  url => {
    expect(parseAppLink(url)?.action.payload).toMatchObject({ name: 'OrderDetail', params: { orderId: '42' } });
  },
);

test.each(['verify-email', 'invite', 'reset-password'])('a link to %s opens without a session', path => {
  expect(parseAppLink(`/app/${path}?token=abc`)).toMatchObject({
    isPublic: true,
    action: { payload: { params: { token: 'abc' } } },
  });
});

test('a link to an order needs a session', () => {
  expect(parseAppLink('/app/orders/42')?.isPublic).toBe(false);
});

test.each(['/app/unknown', 'https://shop.example.com/orders/42', '/app/orders/%E0%A4%A', '/app/'])(
  '%s opens nothing',
  url => {
    expect(parseAppLink(url)).toBeUndefined();
  },
);

test('a link to another order opens a new screen above the current order', () => {
  const link = parseAppLink('/app/approvals/42');

  const action = getLinkAction(link, { name: 'ApprovalDetail', params: { orderId: '41' } });

  expect(action).toMatchObject({ type: 'PUSH', payload: { name: 'ApprovalDetail', params: { orderId: '42' } } });
});

test('a link to the current order stays on its screen', () => {
  const link = parseAppLink('/app/approvals/42');

  const action = getLinkAction(link, { name: 'ApprovalDetail', params: { orderId: '42' } });

  expect(action.type).toBe('NAVIGATE');
});
