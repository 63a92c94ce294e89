import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  deleteField,
  doc,
  getDocFromServer,
  increment,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { createMerchant, createScanner, createStudent } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { createRulesEnvironment } from './rulesEnvironment';

let campus, environment, student, client;

beforeAll(async () => {
  campus = await createCampus();
  environment = await createRulesEnvironment(campus);
  student = await createStudent(campus);
  await campus.call(student, 'requestVoucher');
  client = environment.connectAs(student);
});

afterAll(() => environment.close());

describe('server-written fields', () => {
  test.each([
    ['users', 'role', 'admin'],
    ['users', 'status', 'pending'],
    ['users', 'email', 'other@campus.example'],
    ['users', 'emailVerified', false],
    ['users', 'studentNumber', 'MKNLER004'],
    ['users', 'registeredName', 'Naledi Khumalo'],
    ['studentProfiles', 'diningPlanId', 'lunch-and-dinner'],
    ['studentProfiles', 'fullName', 'Naledi Khumalo'],
    ['wallets', 'balanceCents', increment(1)],
  ])('an owner cannot write %s.%s', async (collectionName, field, value) => {
    await assertFails(updateDoc(doc(client, collectionName, student.id), { [field]: value }));
  });

  test('an owner cannot write a role together with a valid displayName', async () => {
    const fields = { displayName: 'Lee', role: 'admin' };

    await assertFails(updateDoc(doc(client, 'users', student.id), fields));
  });

  test('an owner cannot remove fields by replacing the document', async () => {
    await assertFails(setDoc(doc(client, 'users', student.id), { displayName: 'Lee' }));
  });

  test("an owner cannot raise a voucher's value", async () => {
    const voucher = doc(client, 'vouchers', `${student.id}_2027-02-16`);

    await assertFails(updateDoc(voucher, { valueCents: 50_000 }));
  });

  test('a merchant cannot change the approved shop name', async () => {
    const merchant = await createMerchant(campus);
    const user = doc(environment.connectAs(merchant), 'users', merchant.id);

    await assertFails(updateDoc(user, { shopName: 'Residence Office' }));
  });

  test('an owner cannot create a subcollection', async () => {
    await assertFails(setDoc(doc(client, 'users', student.id, 'roles', 'admin'), {}));
  });
});

describe.each(['pending', 'rejected', 'suspended'])('a %s owner', (status) => {
  let user;

  beforeAll(async () => {
    const scanner = await createScanner(campus, { status });
    user = doc(environment.connectAs(scanner), 'users', scanner.id);
  });

  test('can read their status', async () => {
    expect((await getDocFromServer(user)).get('status')).toBe(status);
  });

  test('cannot activate their account', async () => {
    await assertFails(updateDoc(user, { status: 'active' }));
  });

  test('cannot change their displayName', async () => {
    await assertFails(updateDoc(user, { displayName: 'Lee' }));
  });
});

describe('displayName', () => {
  test.each([
    ['one character', 'L'],
    ['80 characters', 'Ṱ'.repeat(80)],
    ['punctuation and an emoji', "Zoë O'Neil-Nkosi 🎓"],
  ])('can have %s', async (_description, displayName) => {
    await assertSucceeds(updateDoc(doc(client, 'users', student.id), { displayName }));
  });

  test.each([
    ['empty', ''],
    ['81 characters', 'L'.repeat(81)],
    ['untrimmed', ' Lee '],
    ['two lines', 'Lee\nMokoena'],
    ['a number', 7],
    ['null', null],
    ['a map', { role: 'admin' }],
    ['deleted', deleteField()],
  ])('cannot be %s', async (_description, displayName) => {
    await assertFails(updateDoc(doc(client, 'users', student.id), { displayName }));
  });
});

describe('a missing document', () => {
  test.each(['vouchers', 'dailyRevenue'])('in %s is readable under an own id', async (name) => {
    const snapshot = await getDocFromServer(doc(client, name, `${student.id}_2027-02-17`));

    expect(snapshot.exists()).toBe(false);
  });

  test("is denied under an id that only starts with the reader's", async () => {
    await assertFails(getDocFromServer(doc(client, 'vouchers', `${student.id}2_2027-02-17`)));
  });

  test('is denied by a rule that reads resource.data', async () => {
    await assertFails(getDocFromServer(doc(client, 'payments', 'missing')));
  });
});
