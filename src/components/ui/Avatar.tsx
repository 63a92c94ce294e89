import type { Tone } from '@/constants/theme';

import { getInitials } from './getInitials';
import { IconTile } from './IconTile';

interface AvatarProps {
  name: string;
  tone?: Tone;
  isLarge?: boolean;
}

export function Avatar({ name, tone, isLarge }: AvatarProps) {
  return <IconTile initials={getInitials(name)} tone={tone} isLarge={isLarge} isRound />;
}
