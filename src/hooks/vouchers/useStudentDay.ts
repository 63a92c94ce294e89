import { useCallback } from 'react';
import type { Admission } from '@skaftin/domain/admissions';
import type { DiningPlan, Settings } from '@skaftin/domain/campus';
import type { CampusDateTime } from '@skaftin/domain/campusTime';
import type { Voucher } from '@skaftin/domain/vouchers';
import { useServices } from '@/src/contexts/ServicesContext';
import { useCampus } from '../campus/useCampus';
import { useCampusDateTime } from '../campus/useCampusDateTime';
import type { QueryResult } from '../data/queryResult';
import { useSavedSubscription } from '../data/useSavedSubscription';
import { useUserId } from '../session/useUserId';
import { useStudentDiningPlan, useStudentProfile } from '../useStudentProfile';

/** Everything that decides a student's voucher and meals on `dateTime.date`. */
export interface StudentDay {
  dateTime: CampusDateTime;
  settings: Settings;
  isLinked: boolean;
  diningPlan: DiningPlan | null;
  voucher: Voucher | null;
  admissions: Admission[];
}

export function useStudentDay(): QueryResult<StudentDay> {
  const services = useServices();
  const userId = useUserId();
  const { settings } = useCampus();
  const dateTime = useCampusDateTime();
  const { date } = dateTime;
  const profile = useStudentProfile();
  const diningPlan = useStudentDiningPlan(profile.data);
  const voucher = useSavedSubscription(
    'voucher',
    useCallback(
      (observer) => services.vouchers.subscribeToVoucher(userId, date, observer),
      [services, userId, date],
    ),
  );
  const admissions = useSavedSubscription(
    'admissions',
    useCallback(
      (observer) => services.admissions.subscribeToAdmissions(userId, date, observer),
      [services, userId, date],
    ),
  );

  const queries = [profile, diningPlan, voucher, admissions];
  const day = {
    dateTime,
    settings,
    isLinked: profile.data !== null,
    diningPlan: diningPlan.data ?? null,
    // The saved values can belong to an earlier date.
    voucher: voucher.data?.date === date ? voucher.data : null,
    admissions: admissions.data?.filter((admission) => admission.date === date) ?? [],
  };
  return {
    data: queries.every(({ data }) => data !== undefined) ? day : undefined,
    errorMessage: queries.find(({ errorMessage }) => errorMessage)?.errorMessage ?? null,
    retry: profile.retry,
  };
}
