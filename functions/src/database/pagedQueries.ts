import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

export const PAGE_SIZE = 400;

/** Yields the results of `query`, at most `PAGE_SIZE` documents at a time. */
export async function* readPages<Data>(
  query: Query<Data>,
): AsyncGenerator<QueryDocumentSnapshot<Data>[]> {
  const pageQuery = query.limit(PAGE_SIZE);
  let page = await pageQuery.get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < PAGE_SIZE) return;
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
  }
}

/** Commits each page separately, so a failure can leave the later pages unchanged. */
export async function updateDocuments(query: Query, fields: DocumentData): Promise<void> {
  for await (const documents of readPages(query)) {
    const batch = query.firestore.batch();
    for (const { ref } of documents) batch.update(ref, fields);
    await batch.commit();
  }
}

export async function deleteDocuments(query: Query): Promise<void> {
  for await (const documents of readPages(query)) {
    const batch = query.firestore.batch();
    for (const { ref } of documents) batch.delete(ref);
    await batch.commit();
  }
}
