import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { setTimeout as delay } from 'node:timers/promises';
import { parseStudentPayload } from '@skaftin/domain/qrPayload';
import { fetchIdToken, postCallable } from '@/test/fixtures/httpCalls';
import { createPopulatedCampus } from '@/test/fixtures/populatedCampus';
import { BANK_DETAILS, getBankAccount } from '@/test/fixtures/withdrawals';
import { getEmulatorLogFile } from '@/test/support/emulatorHosts';

const LOG_POLL_INTERVAL_MS = 50;
const MAX_LOG_POLL_COUNT = 600;

let secrets, responses, logText;

async function waitForLog(expectedText) {
  for (let pollCount = 0; pollCount < MAX_LOG_POLL_COUNT; pollCount += 1) {
    const text = await readFile(getEmulatorLogFile(), 'utf8');
    if (text.includes(expectedText)) return text;
    await delay(LOG_POLL_INTERVAL_MS);
  }
  throw new Error(`the emulator log does not contain "${expectedText}"`);
}

// Sends the secrets over HTTP in accepted, refused and malformed requests, then causes a crash.
beforeAll(async () => {
  const { campus, student, merchant, scanner, admin, qrPayload, batch } =
    await createPopulatedCampus();
  const idTokens = await Promise.all([merchant, scanner, admin].map(fetchIdToken));
  const [merchantToken, scannerToken, adminToken] = idTokens;
  const { studentNumber, password } = student;
  const { accountNumber } = BANK_DETAILS;
  const admission = { qrPayload, meal: 'dinner', residenceId: 'protea-house' };
  secrets = {
    password: [password],
    'ID token': idTokens,
    'QR token': [parseStudentPayload(qrPayload).nonce],
    'account number': [accountNumber],
  };

  responses = [];
  for (const [idToken, name, fields] of [
    [null, 'resolveStudentNumber', { studentNumber, password }],
    [null, 'resolveStudentNumber', { studentNumber, password: `${password}x` }],
    [null, 'resolveStudentNumber', { studentNumber, password: [password] }],
    [merchantToken, 'saveBankAccount', BANK_DETAILS],
    [scannerToken, 'saveBankAccount', BANK_DETAILS],
    [merchantToken, 'saveBankAccount', { ...BANK_DETAILS, accountNumber: [accountNumber] }],
    [scannerToken, 'admitStudent', { ...admission, qrPayload: `${qrPayload}x` }],
    [scannerToken, 'admitStudent', { ...admission, qrPayload: [qrPayload] }],
  ]) {
    const data = { ...fields, idempotencyKey: randomUUID() };
    responses.push(await postCallable(campus, idToken, name, data));
  }

  const { providerBeneficiaryId } = await getBankAccount(campus, merchant);
  await campus.dependencies.payoutProvider.removeBeneficiaries(merchant.id);
  responses.push(
    await postCallable(campus, adminToken, 'exportPayoutBatch', { batchId: batch.id }),
  );
  logText = await waitForLog(`beneficiaryId ${providerBeneficiaryId} is not registered`);
});

test('the requests cover acceptance, refusal, malformed input and a crash', () => {
  expect(responses.map(({ status, body }) => body.error?.details?.code ?? status)).toEqual([
    200,
    'invalid_credentials',
    'invalid_request',
    200,
    'wrong_role',
    'invalid_request',
    'unknown_code',
    'invalid_request',
    500,
  ]);
});

test('the response to a crash does not describe it', () => {
  expect(responses.at(-1).body).toEqual({ error: { message: 'INTERNAL', status: 'INTERNAL' } });
});

describe.each(['password', 'ID token', 'QR token', 'account number'])('the %s', (kind) => {
  test('is in no response', () => {
    const responseText = JSON.stringify(responses);

    expect(secrets[kind].filter((secret) => responseText.includes(secret))).toEqual([]);
  });

  test('is not in the log', () => {
    expect(secrets[kind].filter((secret) => logText.includes(secret))).toEqual([]);
  });
});
