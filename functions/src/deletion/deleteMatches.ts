import type {Query} from 'firebase-admin/firestore';

const DELETE_PAGE_SIZE = 400;

/** Deletes every document that `query` matches, a page at a time. Subcollections are not deleted. */
export async function deleteMatches(query: Query): Promise<void> {
  const pageQuery = query.select().limit(DELETE_PAGE_SIZE);
  for (let page = await pageQuery.get(); !page.empty; page = await pageQuery.get()) {
    const batch = query.firestore.batch();
    page.docs.forEach(({ref}) => batch.delete(ref));
    await batch.commit();
  }
}
