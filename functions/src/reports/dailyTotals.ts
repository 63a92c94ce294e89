import {
  getFirstDate,
  getLastDate,
  type CampusDate,
  type CampusMonth,
} from '@skaftin/domain/campusTime';
import {
  getAdmissionTotal,
  getNetRevenueCents,
  type MerchantRevenue,
  type ResidenceAdmissions,
} from '@skaftin/domain/reports';
import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Query } from 'firebase-admin/firestore';
import type { Database } from '../database/database';
import { mapConcurrently } from '../database/mapConcurrently';
import { readPages } from '../database/pagedQueries';
import { readQuery } from '../database/readDocuments';
import { readResidenceName } from '../settings/residences';

const LOOKUP_CONCURRENCY = 20;

/** Reads the counter documents from `firstDate` to `lastDate`, both included. */
export async function readDailyTotals<Totals extends { date: CampusDate }>(
  collection: Query<Totals, Totals>,
  firstDate: CampusDate,
  lastDate: CampusDate,
): Promise<Totals[]> {
  const totals: Totals[] = [];
  const query = collection
    .where('date', '>=', firstDate)
    .where('date', '<=', lastDate)
    .orderBy('date');
  for await (const documents of readPages(query)) {
    totals.push(...documents.map((document) => document.data()));
  }
  return totals;
}

/** Returns the residences with admissions in `month`, in descending order of admissions. */
export async function readResidenceAdmissions(
  db: Database,
  month: CampusMonth,
): Promise<ResidenceAdmissions[]> {
  const totals = await readDailyTotals(db.admissionCounts, getFirstDate(month), getLastDate(month));
  const groups = Object.entries(groupBy(totals, (day) => day.residenceId));
  const rows = await mapConcurrently(groups, LOOKUP_CONCURRENCY, async ([residenceId, days]) => ({
    residenceId,
    name: (await readResidenceName(db, residenceId)) ?? 'Unknown dining hall',
    breakfast: sumBy(days, (day) => day.breakfast ?? 0),
    lunch: sumBy(days, (day) => day.lunch ?? 0),
    dinner: sumBy(days, (day) => day.dinner ?? 0),
  }));
  return rows.sort((first, second) => getAdmissionTotal(second) - getAdmissionTotal(first));
}

/** Returns the merchants with payments or refunds in `month`, in descending order of net revenue. */
export async function readMerchantRevenue(
  db: Database,
  month: CampusMonth,
): Promise<MerchantRevenue[]> {
  const totals = await readDailyTotals(db.dailyRevenue, getFirstDate(month), getLastDate(month));
  const groups = Object.entries(groupBy(totals, (day) => day.merchantId));
  const rows = await mapConcurrently(groups, LOOKUP_CONCURRENCY, async ([merchantId, days]) => ({
    merchantId,
    shopName: (await readShopName(db, merchantId)) ?? 'Unknown shop',
    paymentCount: sumBy(days, (day) => day.paymentCount),
    paymentCents: sumBy(days, (day) => day.paymentCents),
    refundCents: sumBy(days, (day) => day.refundCents),
  }));
  return rows.sort((first, second) => getNetRevenueCents(second) - getNetRevenueCents(first));
}

/** A deleted merchant's shop name remains on its payments. */
async function readShopName(db: Database, merchantId: string): Promise<string | null> {
  const merchant = (await db.users.doc(merchantId).get()).data();
  if (merchant) return merchant.shopName;
  const [payment] = await readQuery(db.payments.where('merchantId', '==', merchantId).limit(1));
  return payment?.shopName ?? null;
}
