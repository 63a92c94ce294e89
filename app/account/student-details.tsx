import type { User } from '@skaftin/domain/accounts';
import { formatEmail } from '@/src/components/accounts/formatEmail';
import { Banner } from '@/src/components/ui/Banner';
import { DetailList } from '@/src/components/ui/DetailList';
import type { QueryResult } from '@/src/hooks/data/queryResult';
import {
  useStudentDiningPlan,
  useStudentProfile,
  useStudentResidence,
} from '@/src/hooks/useStudentProfile';

interface StudentDetailsProps {
  user: User;
}

export function StudentDetails({ user }: StudentDetailsProps) {
  const profile = useStudentProfile();
  const residence = useStudentResidence(profile.data);
  const diningPlan = useStudentDiningPlan(profile.data);

  function formatName({ data, errorMessage }: QueryResult<{ name: string } | null>): string {
    if (data !== undefined) return data?.name ?? 'None';
    return (errorMessage ?? profile.errorMessage) ? 'Not available' : 'Loading…';
  }

  return (
    <>
      <DetailList
        items={[
          { label: 'Student number', value: user.studentNumber ?? 'None' },
          { label: 'Email', value: formatEmail(user.email) },
          { label: 'Residence', value: formatName(residence) },
          { label: 'Dining plan', value: formatName(diningPlan) },
        ]}
      />
      {profile.data === null && (
        <Banner message="Ask the residence office to link your account to your dining plan." />
      )}
    </>
  );
}
