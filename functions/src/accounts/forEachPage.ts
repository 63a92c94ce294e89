import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

export const PAGE_SIZE = 400;

/** Passes the results of `query` to `processPage`, at most `PAGE_SIZE` documents at a time. */
export async function forEachPage<Data extends DocumentData>(
  query: Query<Data, Data>,
  processPage: (documents: QueryDocumentSnapshot<Data, Data>[]) => Promise<unknown>,
): Promise<void> {
  const pageQuery = query.limit(PAGE_SIZE);
  let page = await pageQuery.get();
  while (!page.empty) {
    await processPage(page.docs);
    if (page.size < PAGE_SIZE) return;
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
  }
}
