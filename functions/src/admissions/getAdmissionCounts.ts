import { getAdmissionCountsId } from '@skaftin/domain/admissions';
import { defineQuery } from '../calls/defineQuery';

export const getAdmissionCounts = defineQuery({
  name: 'getAdmissionCounts',
  roles: ['scanner'],
  async run({ db, request, dateTime }) {
    const countsId = getAdmissionCountsId(request.residenceId, dateTime.date);
    const snapshot = await db.admissionCounts.doc(countsId).get();
    const { breakfast = 0, lunch = 0, dinner = 0 } = snapshot.data() ?? {};
    return { breakfast, lunch, dinner };
  },
});
