import { formatDate, getCampusDateTime } from '@skaftin/domain/campusTime';
import { formatStudentPayload } from '@skaftin/domain/qrPayload';
import { HttpsError, onCall } from 'firebase-functions/https';

import { readQuery } from '@/functions/src/database/readDocuments';
import { readSettings } from '@/functions/src/settings/campusConfiguration';

import type { DevRequests } from '../devCallables';
import { MERCHANTS } from '../testLogins';
import { callHandler } from './callHandler';
import { getNextOccurrence } from './clockTargets';
import { createDevDependencies, DEV_TIMEZONE } from './devDependencies';

const CHARGE_AMOUNT_CENTS = 1250;

async function formatClock() {
  const { clock } = createDevDependencies();
  const { date, time } = getCampusDateTime(clock.getNow(), DEV_TIMEZONE);
  return `${formatDate(date, 'EEE d MMM')}, ${time}`;
}

async function advanceClock({ target }: DevRequests['devAdvanceClock']) {
  const { db, clock } = createDevDependencies();
  const [settings, mealWindows] = await Promise.all([readSettings(db), readQuery(db.mealWindows)]);
  clock.setNow(getNextOccurrence(target, clock.getNow(), { settings, mealWindows }));
  return formatClock();
}

async function findNewestStudent() {
  const { users } = createDevDependencies().db;
  const [student] = await readQuery(
    users.where('role', '==', 'student').orderBy('createdAt', 'desc').limit(1),
  );
  if (!student) throw new Error('No student has registered.');
  return student;
}

async function issueQrPayload({ studentId }: DevRequests['devIssueQrPayload']) {
  const student = studentId === null ? await findNewestStudent() : { id: studentId };
  const { token } = await callHandler(createDevDependencies(), student, 'issueQrToken', {});
  return formatStudentPayload(token);
}

async function chargeCaller(_request: null, studentId: string) {
  const { payment } = await callHandler(
    createDevDependencies(),
    MERCHANTS.libraryCafe,
    'createCharge',
    {
      amountCents: CHARGE_AMOUNT_CENTS,
      student: { method: 'qr', text: await issueQrPayload({ studentId }) },
    },
  );
  return payment.id;
}

async function approveCharge(_request: null, merchantId: string) {
  const dependencies = createDevDependencies();
  const [payment] = await readQuery(
    dependencies.db.payments
      .where('merchantId', '==', merchantId)
      .where('status', '==', 'pending')
      .orderBy('createdAt', 'desc')
      .limit(1),
  );
  if (!payment) throw new Error('Sign in as a merchant and start a charge first.');

  await callHandler(dependencies, { id: payment.studentId }, 'approvePayment', {
    paymentId: payment.id,
  });
  return payment.id;
}

/** Passes the message of any failure to the dev panel, which displays it. */
function definePanelFunction<Request>(
  run: (request: Request, callerId: string) => Promise<string>,
) {
  return onCall<Request>(({ data, auth }) =>
    run(data, auth?.uid ?? 'signed-out').catch((error: Error) => {
      throw new HttpsError('failed-precondition', error.message);
    }),
  );
}

export const panelFunctions = {
  devGetClock: definePanelFunction(formatClock),
  devAdvanceClock: definePanelFunction(advanceClock),
  devIssueQrPayload: definePanelFunction(issueQrPayload),
  devChargeCaller: definePanelFunction(chargeCaller),
  devApproveCharge: definePanelFunction(approveCharge),
} satisfies Record<keyof DevRequests, unknown>;
