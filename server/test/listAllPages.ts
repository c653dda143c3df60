import type { TestClient } from './testServer.js';

/** Follows `nextCursor` to the end of a list, and returns every item. */
export async function listAllPages(client: TestClient, path: string, query: object) {
  const items = [];
  let cursor: string | undefined;
  do {
    const { body } = await client
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    items.push(...body.items);
    cursor = body.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
