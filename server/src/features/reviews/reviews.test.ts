import { describe, expect, test } from 'vitest';
import { createBusiness, createMember } from '../../../test/factories/accounts.js';
import { createProduct } from '../../../test/factories/catalog.js';
import { createOrder } from '../../../test/factories/orders.js';
import { listAllPages } from '../../../test/listAllPages.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { runTransaction } from '../../database/database.js';
import { deleteMemberReviews } from './deleteReviews.js';

const server = setUpTestServer();
const { database, operator } = server;

async function createReviewer(productId: string) {
  const member = await createMember(database, await createBusiness(database), { displayName: 'Dana Whitfield' });
  const client = await server.signIn(member);
  return {
    member,
    client,
    saveReview: (stars: unknown, text = '') => client.put(`/products/${productId}/review`).send({ stars, text }),
    reportReview: (reviewId: string) => client.post(`/reviews/${reviewId}/report`).send({ reason: 'spam' }),
    getReviews: async (query = {}) => (await client.get(`/products/${productId}/reviews`).query(query)).body,
    getProduct: async () => (await client.get(`/products/${productId}`)).body,
  };
}

/** A product with one review of two stars, its author, and a member of another business. */
async function createReviewedProduct() {
  const { id: productId } = await createProduct(database);
  const [author, reader] = [await createReviewer(productId), await createReviewer(productId)];
  const { body: review } = await author.saveReview(2, 'It jams.');
  return { productId, author, reader, review };
}

const findReported = async (reviewId: string) =>
  (await listAllPages(operator, '/operator/reviews/reported', { limit: 1 })).find(review => review.id === reviewId);

test("shows a review to other businesses with its author's display name", async () => {
  const { reader } = await createReviewedProduct();

  expect(await reader.getReviews()).toMatchObject({
    items: [{ stars: 2, text: 'It jams.', authorName: 'Dana Whitfield', isOwn: false, isVerifiedPurchase: false }],
    ownReview: null,
  });
});

test('marks a review as a verified purchase once its author has placed an order', async () => {
  const { productId, author, reader } = await createReviewedProduct();

  await createOrder(database, author.member, { lines: [{ productId, quantity: 1 }] });

  expect((await reader.getReviews()).items).toMatchObject([{ isVerifiedPurchase: true }]);
});

test('does not count a cancelled order as a purchase', async () => {
  const { productId, author, reader } = await createReviewedProduct();
  const order = await createOrder(database, author.member, { lines: [{ productId, quantity: 1 }] });

  await author.client.post(`/orders/${order.id}/cancel`).expect(200);

  expect((await reader.getReviews()).items).toMatchObject([{ isVerifiedPurchase: false }]);
});

test('returns the whole distribution whatever the filter', async () => {
  const { author, reader } = await createReviewedProduct();
  await reader.saveReview(5);

  const page = await author.getReviews({ stars: 5 });

  expect(page).toMatchObject({ items: [{ stars: 5 }], ratingAverage: 3.5 });
  expect(page.distribution.map(bar => bar.count)).toEqual([1, 0, 0, 1, 0]);
});

test('returns the own review whatever the filter', async () => {
  const { author, reader } = await createReviewedProduct();
  await reader.saveReview(5);

  const page = await author.getReviews({ stars: 5 });

  expect(page.ownReview).toMatchObject({ stars: 2, isOwn: true });
});

test('pages reviews newest first', async () => {
  const { productId, reader } = await createReviewedProduct();
  server.clock.advanceTime({ hours: 1 });
  await reader.saveReview(5);

  const items = await listAllPages(reader.client, `/products/${productId}/reviews`, { limit: 1 });

  expect(items.map(review => review.stars)).toEqual([5, 2]);
});

test("replaces the member's review on a second save", async () => {
  const { author, review } = await createReviewedProduct();

  const response = await author.saveReview(4);

  expect(response.body).toMatchObject({ id: review.id, stars: 4, editedAt: expect.any(String) });
  expect(await author.getProduct()).toMatchObject({ ratingAverage: 4, ratingCount: 1 });
});

test("deletes only the caller's review, and its share of the rating", async () => {
  const { productId, author, reader } = await createReviewedProduct();
  await reader.saveReview(5);

  await author.client.delete(`/products/${productId}/review`).expect(204);

  expect(await reader.getProduct()).toMatchObject({ ratingAverage: 5, ratingCount: 1 });
});

test.each([0, 6, 2.5, true, undefined])('refuses %s stars', async stars => {
  const { reader } = await createReviewedProduct();

  expect((await reader.saveReview(stars)).status).toBe(422);
});

test.each([
  [5000, 200],
  [5001, 422],
])('answers a text of %i code points with %i', async (length, status) => {
  const { reader } = await createReviewedProduct();

  expect((await reader.saveReview(5, '😀'.repeat(length))).status).toBe(status);
});

test('refuses a review of an unknown product', async () => {
  const reviewer = await createReviewer(crypto.randomUUID());

  expect((await reviewer.saveReview(5)).status).toBe(404);
});

test('counts each member once when many save at the same time', async () => {
  const { id: productId } = await createProduct(database);
  const reviewers = await Promise.all(Array.from({ length: 6 }, () => createReviewer(productId)));

  await Promise.all(reviewers.flatMap((reviewer, index) => [1, 2].map(() => reviewer.saveReview(index < 3 ? 5 : 4))));

  expect(await reviewers[0].getProduct()).toMatchObject({ ratingAverage: 4.5, ratingCount: 6 });
});

test("takes a deleted member's reviews out of the rating", async () => {
  const { author, reader } = await createReviewedProduct();

  await runTransaction(database, transaction => deleteMemberReviews(transaction, author.member.id));

  expect(await reader.getProduct()).toMatchObject({ ratingAverage: null, ratingCount: 0 });
});

test("lists a reported review for the operator, counting a member's report once", async () => {
  const { reader, review } = await createReviewedProduct();

  await Promise.all([reader.reportReview(review.id), reader.reportReview(review.id)]);

  expect(await findReported(review.id)).toMatchObject({ text: 'It jams.', reportCount: 1, reasons: ['spam'] });
});

test('tells a member which reviews they have reported', async () => {
  const { reader, review } = await createReviewedProduct();

  await reader.reportReview(review.id);

  expect((await reader.getReviews()).items).toMatchObject([{ isReported: true }]);
});

test('refuses a report of the own review', async () => {
  const { author, review } = await createReviewedProduct();

  expect((await author.reportReview(review.id)).status).toBe(409);
});

test.each(['hide', 'show'])(
  'takes a review off the reported list when the operator decides to %s it',
  async decision => {
    const { reader, review } = await createReviewedProduct();
    await reader.reportReview(review.id);

    await operator.post(`/operator/reviews/${review.id}/${decision}`).expect(204);

    expect(await findReported(review.id)).toBeUndefined();
  },
);

test('takes a hidden review out of the list and the rating', async () => {
  const { reader, review } = await createReviewedProduct();

  await operator.post(`/operator/reviews/${review.id}/hide`);

  expect(await reader.getReviews()).toMatchObject({ items: [], ratingCount: 0 });
  expect((await reader.getProduct()).ratingCount).toBe(0);
});

test('keeps a hidden review hidden when its author edits it', async () => {
  const { author, review } = await createReviewedProduct();
  await operator.post(`/operator/reviews/${review.id}/hide`);

  expect((await author.saveReview(1)).body.isHidden).toBe(true);
});

describe('after the author deletes a hidden review', () => {
  async function createDeletedHiddenReview() {
    const { productId, author, reader, review } = await createReviewedProduct();
    await operator.post(`/operator/reviews/${review.id}/hide`).expect(204);
    await author.client.delete(`/products/${productId}/review`).expect(204);
    return { author, reader, review };
  }

  test('the author no longer sees it', async () => {
    const { author } = await createDeletedHiddenReview();

    expect((await author.getReviews()).ownReview).toBeNull();
  });

  test('their next review of the product is hidden too', async () => {
    const { author, reader } = await createDeletedHiddenReview();

    await author.saveReview(1).expect(200);

    expect(await reader.getReviews()).toMatchObject({ items: [], ratingCount: 0 });
  });

  test("the operator can show the next review by the deleted one's id", async () => {
    const { author, reader, review } = await createDeletedHiddenReview();
    await author.saveReview(4, 'Better now.');

    await operator.post(`/operator/reviews/${review.id}/show`).expect(204);

    expect((await reader.getReviews()).items).toMatchObject([{ text: 'Better now.' }]);
  });

  test("another member's review of the product is visible", async () => {
    const { reader } = await createDeletedHiddenReview();

    expect((await reader.saveReview(5)).body.isHidden).toBe(false);
  });
});
