import { selectRegistrationDraft } from '@/src/store/accountSlice';
import { useAppSelector } from '@/src/store/store';

export function useRegistrationDraft() {
  return useAppSelector(selectRegistrationDraft);
}
