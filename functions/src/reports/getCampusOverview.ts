import { addDays, type CampusDate } from '@skaftin/domain/campusTime';
import { ACTIVITY_DAY_COUNT, getAdmissionTotal } from '@skaftin/domain/reports';
import { sumBy } from 'es-toolkit/math';
import { AggregateField } from 'firebase-admin/firestore';
import { defineQuery } from '../calls/defineQuery';
import type { Database } from '../database/database';
import { readDailyTotals } from './dailyTotals';

export const getCampusOverview = defineQuery({
  name: 'getCampusOverview',
  roles: ['admin'],
  async run({ db, dateTime }) {
    const firstDate = addDays(dateTime.date, 1 - ACTIVITY_DAY_COUNT);
    const dates = Array.from({ length: ACTIVITY_DAY_COUNT }, (_, index) =>
      addDays(firstDate, index),
    );
    const [voucherTotals, admissionCounts, rosterRows] = await Promise.all([
      Promise.all(dates.map((date) => readVoucherTotals(db, date))),
      readDailyTotals(db.admissionCounts, firstDate, dateTime.date),
      db.roster.limit(1).get(),
    ]);

    const days = voucherTotals.map((totals) => {
      const counts = admissionCounts.filter(({ date }) => date === totals.date);
      return { ...totals, admissionCount: sumBy(counts, getAdmissionTotal) };
    });
    return { days, hasRoster: !rosterRows.empty };
  },
});

async function readVoucherTotals(db: Database, date: CampusDate) {
  const snapshot = await db.vouchers
    .where('date', '==', date)
    .where('status', '==', 'active')
    .aggregate({
      voucherCount: AggregateField.count(),
      voucherCents: AggregateField.sum('valueCents'),
    })
    .get();
  return { date, ...snapshot.data() };
}
