import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { createEmptyProject } from '@/test/fixtures/campus';
import { createPopulatedCampus } from '@/test/fixtures/populatedCampus';
import { findCollectionNames } from '@/test/fixtures/sourceCode';
import { createRulesEnvironment, RULES } from './rulesEnvironment';
import { RULES_TABLE } from './rulesTable';

let parties, environments, clients, emptyProjectClients;

function connectClients({ connectSignedOut, connectAs }) {
  return {
    signedOut: connectSignedOut(),
    unverifiedStudent: connectAs(parties.student, { email_verified: false }),
    unverifiedMerchant: connectAs(parties.merchant, { email_verified: false }),
    student: connectAs(parties.student),
    merchant: connectAs(parties.merchant),
    scanner: connectAs(parties.scanner),
    admin: connectAs(parties.admin),
    otherUser: connectAs({ id: 'other-user' }),
  };
}

/** Returns the names of the clients whose request the rules allow. Any other failure rejects. */
async function findAllowed(clientsByName, sendRequest) {
  const names = await Promise.all(
    Object.entries(clientsByName).map(async ([name, client]) => {
      try {
        await sendRequest(client);
        return name;
      } catch (error) {
        if (error.code === 'permission-denied') return null;
        throw error;
      }
    }),
  );
  return names.filter((name) => name !== null);
}

beforeAll(async () => {
  parties = await createPopulatedCampus();
  const projects = [parties.campus, createEmptyProject()];
  environments = await Promise.all(projects.map(createRulesEnvironment));
  [clients, emptyProjectClients] = environments.map(connectClients);
});

afterAll(() => Promise.all(environments.map((environment) => environment.close())));

test('the rules table lists every collection that the server or the rules name', () => {
  const matchedNames = [...RULES.matchAll(/match \/(?!databases)([^/\s]+)/g)].map(
    ([, name]) => name,
  );

  expect(new Set(RULES_TABLE.map(({ name }) => name))).toEqual(
    new Set([...findCollectionNames(), ...matchedNames]),
  );
});

describe.each(RULES_TABLE)('$name', ({ name, owner, get = [], list = [], update = [] }) => {
  const formatNames = (names) => names.join(', ') || 'nobody';
  let ownerId, path, data;

  beforeAll(async () => {
    ownerId = owner && parties[owner.role].id;
    const { docs } = await parties.campus.db.firestore.collection(name).get();
    const document = docs.find((candidate) => !owner || candidate.get(owner.field) === ownerId);
    if (!document) throw new Error(`createPopulatedCampus wrote no matching document in ${name}`);
    path = document.ref.path;
    // The client SDK cannot serialise the Admin SDK's Timestamp.
    data = JSON.parse(JSON.stringify(document.data()));
  });

  test(`get is allowed to ${formatNames(get)}`, async () => {
    const getDocument = (client) => getDocFromServer(doc(client, path));

    expect(await findAllowed(clients, getDocument)).toEqual(get);
  });

  test(`list is allowed to ${formatNames(list)}`, async () => {
    const filters = owner ? [where(owner.field, '==', ownerId)] : [];
    const listDocuments = (client) =>
      getDocsFromServer(query(collection(client, name), ...filters));

    expect(await findAllowed(clients, listDocuments)).toEqual(list);
  });

  test('create is allowed to nobody', async () => {
    const createDocument = (client) => setDoc(doc(client, path), data);

    expect(await findAllowed(emptyProjectClients, createDocument)).toEqual([]);
  });

  test(`update is allowed to ${formatNames(update)}`, async () => {
    const updateDocument = (client) => updateDoc(doc(client, path), { displayName: 'Lee' });

    expect(await findAllowed(clients, updateDocument)).toEqual(update);
  });

  test('delete is allowed to nobody', async () => {
    const deleteDocument = (client) => deleteDoc(doc(client, path));

    expect(await findAllowed(clients, deleteDocument)).toEqual([]);
  });
});

test.each(['admissions', 'ledgerEntries', 'payments', 'withdrawals'])(
  'a query of %s without the owner filter is allowed to nobody',
  async (name) => {
    const listDocuments = (client) => getDocsFromServer(collection(client, name));

    expect(await findAllowed(clients, listDocuments)).toEqual([]);
  },
);
