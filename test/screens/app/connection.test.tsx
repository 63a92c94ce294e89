import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import { createStudent } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { getBalanceCents } from '@/test/fixtures/storedData';
import { launchApp, type Phone } from '@/test/support/launchApp';

async function launchStudentApp() {
  const campus = await createCampus();
  const student = await createStudent(campus);
  const phone = await launchApp(campus, { account: student });
  await waitFor(() => expect(getStoredText(phone)).toContain('"status":"active"'));
  return { campus, student, phone };
}

function getStoredText(phone: Phone) {
  return [...phone.device.storedItems.values()].join();
}

function requestVoucher(phone: Phone) {
  return phone.services.callables.call('requestVoucher', { idempotencyKey: randomUUID() });
}

test('a call made offline fails without reaching the server', async () => {
  const { phone } = await launchStudentApp();
  phone.goOffline();

  await expect(requestVoucher(phone)).rejects.toMatchObject({ name: 'ConnectionError' });

  expect(phone.getCallCount('requestVoucher')).toBe(0);
});

test('a call whose response is lost fails although the server committed it', async () => {
  const { campus, student, phone } = await launchStudentApp();
  phone.dropNextResponse('requestVoucher');

  await expect(requestVoucher(phone)).rejects.toMatchObject({ name: 'ConnectionError' });

  expect(phone.getCallCount('requestVoucher')).toBe(1);
  expect(await getBalanceCents(campus, student)).toBe(4500);
});

test('a change made while the phone was offline is saved after it reconnects', async () => {
  const { campus, student, phone } = await launchStudentApp();
  phone.goOffline();
  await campus.db.users.doc(student.id).update({ status: 'suspended' });

  phone.goOnline();

  expect(getStoredText(phone)).toContain('"status":"active"');
  await waitFor(() => expect(getStoredText(phone)).toContain('"status":"suspended"'));
});

test('the user is still signed in after a restart', async () => {
  const { campus, student, phone } = await launchStudentApp();
  await phone.restart();

  await requestVoucher(phone);

  expect(await getBalanceCents(campus, student)).toBe(4500);
});

test('the user is still signed in after a restart without a connection', async () => {
  const { student, phone } = await launchStudentApp();
  phone.goOffline();

  await phone.restart();

  expect(await new Promise(phone.services.auth.subscribeToUserId)).toBe(student.id);
});
