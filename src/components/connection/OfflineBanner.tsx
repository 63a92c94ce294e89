import { Banner } from '../ui/Banner';

export function OfflineBanner() {
  return <Banner tone="warning" icon="cloud-offline-outline" message="You're offline" />;
}
