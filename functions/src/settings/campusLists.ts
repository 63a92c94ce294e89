import { normaliseName } from '@skaftin/domain/campus';
import { RefusalError, type RefusalCode } from '@skaftin/domain/refusals';
import type { CollectionReference } from 'firebase-admin/firestore';
import type { Mutation } from '../calls/defineMutation';
import type { Database } from '../database/database';
import { readQuery } from '../database/readDocuments';

interface NamedItem {
  id: string;
  name: string;
}

/** A short collection that roster rows refer to by id, and roster files by name. */
export interface CampusList<Item extends NamedItem> {
  getCollection(db: Database): CollectionReference<Item, Item>;
  rosterField: 'diningPlanId' | 'residenceId';
  maxCount: number;
  limitRefusalCode: RefusalCode;
  inUseRefusalCode: RefusalCode;
  auditChange(mutation: Mutation, oldItem: Item | null, newItem: Item | null): void;
}

/** Replaces the item with `request.id`, or creates one when that is `null`. */
export async function saveListItem<Item extends NamedItem>(
  mutation: Mutation<{ id: string | null }>,
  list: CampusList<Item>,
  createItem: (id: string) => Item,
): Promise<Item> {
  const { db, transaction, request } = mutation;
  const collection = list.getCollection(db);
  const items = await readQuery(collection.limit(list.maxCount), transaction);
  const oldItem =
    request.id === null ? null : requireItem(items.find(({ id }) => id === request.id));
  if (!oldItem && items.length >= list.maxCount) {
    throw new RefusalError(
      list.limitRefusalCode,
      `${collection.id} is limited to ${list.maxCount} documents`,
    );
  }

  const item = createItem(request.id ?? collection.doc().id);
  if (
    items.some(({ id, name }) => id !== item.id && normaliseName(name) === normaliseName(item.name))
  ) {
    throw new RefusalError('duplicate_name', `name must be unique in ${collection.id}`, {
      field: 'name',
    });
  }
  transaction.set(collection.doc(item.id), item);
  list.auditChange(mutation, oldItem, item);
  return item;
}

/** Deletes the item with `request.id` and returns it. */
export async function deleteListItem<Item extends NamedItem>(
  mutation: Mutation<{ id: string }>,
  list: CampusList<Item>,
): Promise<Item> {
  const { db, transaction, request } = mutation;
  const reference = list.getCollection(db).doc(request.id);
  const [snapshot, rosterRows] = await Promise.all([
    transaction.get(reference),
    transaction.get(db.roster.where(list.rosterField, '==', request.id).limit(1)),
  ]);
  const item = requireItem(snapshot.data());
  if (!rosterRows.empty) {
    throw new RefusalError(
      list.inUseRefusalCode,
      `a roster row has ${list.rosterField} ${request.id}`,
    );
  }
  transaction.delete(reference);
  list.auditChange(mutation, item, null);
  return item;
}

function requireItem<Item>(item: Item | undefined): Item {
  if (!item) throw new RefusalError('not_found', 'id matches no document');
  return item;
}
