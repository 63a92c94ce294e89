import { useState } from 'react';
import { useSavedValue } from '../data/useSavedValue';
import { usePendingCharges } from './usePendingCharges';

/** Selects one charge for the student to answer. Only `closeCharge` lets another replace it. */
export function useDisplayedCharge() {
  const pendingCharges = usePendingCharges('studentId');
  const [unconfirmedCharge = null] = useSavedValue('unconfirmedCharge');
  const [charge, setCharge] = useState(unconfirmedCharge);
  // The listener can still list a charge as pending after a response has ended it.
  const [closedIds, setClosedIds] = useState<string[]>([]);

  const nextCharge = pendingCharges.find(({ id }) => !closedIds.includes(id));
  if (!charge && nextCharge) setCharge(nextCharge);

  function closeCharge() {
    if (charge) setClosedIds([...closedIds, charge.id]);
    setCharge(null);
  }

  return { charge, closeCharge };
}
