import {MINUTE_MS} from 'domain/time';

/**
 * Runs in the visitor's browser. Each minute it replaces the regions marked `data-refresh` with those of a
 * new copy of the page, except one that the visitor is using. A failure shows the notice of class `if-disconnected`.
 */
export const REFRESH_SCRIPT = `
async function refreshPage() {
  if (document.hidden) return;
  try {
    const response = await fetch(location.href, {signal: AbortSignal.timeout(${MINUTE_MS / 2})});
    if (response.status === 404) return location.reload();
    if (!response.ok) throw new Error('Refresh failed with status ' + response.status);
    const copy = new DOMParser().parseFromString(await response.text(), 'text/html');
    for (const region of document.querySelectorAll('[data-refresh]')) {
      if (!region.querySelector(':focus-visible, [open]')) region.replaceWith(copy.getElementById(region.id));
    }
    document.body.classList.remove('disconnected');
  } catch {
    document.body.classList.add('disconnected');
  }
}
setInterval(refreshPage, ${MINUTE_MS});
document.addEventListener('visibilitychange', refreshPage);
`;
