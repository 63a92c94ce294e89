import { getInitials } from './getInitials';
import { IconTile } from './IconTile';

interface AvatarProps {
  name: string;
  isLarge?: boolean;
}

export function Avatar({ name, isLarge }: AvatarProps) {
  return <IconTile initials={getInitials(name)} isLarge={isLarge} isRound />;
}
