/** Lets the first screen's data and photos download before the service worker fills its cache. */
const REGISTRATION_DELAY_MS = 3_000;

/** Makes the web app installable and able to start offline. Browsers allow this on HTTPS and localhost. */
export function registerServiceWorker(): void {
  if (!('serviceWorker' in navigator)) return;
  setTimeout(() => {
    // The app works without it, and the next visit registers again.
    navigator.serviceWorker.register('/sw.js').catch(() => undefined);
  }, REGISTRATION_DELAY_MS);
}
