import { MAX_RESIDENCE_COUNT, type Residence } from '@skaftin/domain/campus';
import { defineMutation } from '../calls/defineMutation';
import { getCollection, type Database } from '../database/database';
import { readDocuments } from '../database/readDocuments';
import { deleteListItem, saveListItem, type CampusList } from './campusLists';
import { auditResidenceChange } from './settingsAudit';

const residenceList: CampusList<Residence> = {
  getCollection: (db) => db.residences,
  rosterField: 'residenceId',
  maxCount: MAX_RESIDENCE_COUNT,
  limitRefusalCode: 'too_many_residences',
  inUseRefusalCode: 'residence_in_use',
  auditChange: auditResidenceChange,
};

export const saveResidence = defineMutation({
  name: 'saveResidence',
  roles: ['admin'],
  getReferences: () => ({}),
  async apply(mutation) {
    const { name } = mutation.request;
    return { residence: await saveListItem(mutation, residenceList, (id) => ({ id, name })) };
  },
});

export const deleteResidence = defineMutation({
  name: 'deleteResidence',
  roles: ['admin'],
  getReferences: () => ({}),
  async apply(mutation) {
    const residence = await deleteListItem(mutation, residenceList);
    mutation.transaction.set(getDeletedResidenceReference(mutation.db, residence.id), residence);
    return {};
  },
});

/** Also finds a deleted residence, which past admissions still refer to. */
export async function readResidenceName(db: Database, residenceId: string): Promise<string | null> {
  const { residence, deletedResidence } = await readDocuments(
    { db },
    {
      residence: db.residences.doc(residenceId),
      deletedResidence: getDeletedResidenceReference(db, residenceId),
    },
  );
  return (residence ?? deletedResidence)?.name ?? null;
}

function getDeletedResidenceReference(db: Database, residenceId: string) {
  return getCollection<Residence>(db.firestore, 'deletedResidences').doc(residenceId);
}
