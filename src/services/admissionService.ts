import type { Admission } from '@skaftin/domain/admissions';
import { MEALS } from '@skaftin/domain/campus';
import type { CampusDate } from '@skaftin/domain/campusTime';
import { limit, query, where, type Firestore } from 'firebase/firestore';
import { getCollection, subscribeToQuery, type Observer } from './subscriptions';

export function createAdmissionService(firestore: Firestore) {
  return {
    subscribeToAdmissions(studentId: string, date: CampusDate, observer: Observer<Admission[]>) {
      const admissions = query(
        getCollection<Admission>(firestore, 'admissions'),
        where('studentId', '==', studentId),
        where('date', '==', date),
        limit(MEALS.length),
      );
      return subscribeToQuery(admissions, observer);
    },
  };
}
