import { Banner } from '../ui/Banner';
import { useWindowLayout } from '../ui/useWindowLayout';

interface StaleDataBannerProps {
  isOnline: boolean;
  /** The result of `useLastUpdatedText`. */
  lastUpdatedText: string | null;
}

/** Marks data that could not be refreshed. */
export function StaleDataBanner({ isOnline, lastUpdatedText }: StaleDataBannerProps) {
  const { isNarrow } = useWindowLayout();
  const cause = isOnline ? 'No connection' : "You're offline";
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={[cause, lastUpdatedText].filter(Boolean).join(isNarrow ? ',\n' : ' · ')}
    />
  );
}
