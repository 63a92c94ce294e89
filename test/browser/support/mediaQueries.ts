/**
 * Runs in the page. Chromium drops a media query's change event if `matches` is read first, and
 * `useColorScheme` reads it on every render. Reading from a separate list keeps the event.
 */
export function preserveMediaQueryEvents() {
  const matchNativeMedia = window.matchMedia.bind(window);

  window.matchMedia = (query) =>
    Object.defineProperty(matchNativeMedia(query), 'matches', {
      get() {
        return matchNativeMedia(query).matches;
      },
    });
}
