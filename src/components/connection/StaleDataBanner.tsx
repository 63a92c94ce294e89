import { Banner } from '../ui/Banner';

interface StaleDataBannerProps {
  isOnline: boolean;
  /** The result of `useLastUpdatedText`. */
  lastUpdatedText: string | null;
}

/** Marks data that could not be refreshed. */
export function StaleDataBanner({ isOnline, lastUpdatedText }: StaleDataBannerProps) {
  const cause = isOnline ? 'No connection' : "You're offline";
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={lastUpdatedText ? `${cause} · ${lastUpdatedText}` : cause}
    />
  );
}
