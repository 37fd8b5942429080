/** Returns null when the optional setting APP_DOWNLOAD_URL is unset or empty. */
export function parseAppDownloadUrl(value: string | undefined): string | null {
  if (!value) {
    return null;
  }
  if (!URL.canParse(value) || new URL(value).protocol !== 'https:') {
    throw new Error(`APP_DOWNLOAD_URL must be an https URL, not "${value}"`);
  }
  return value;
}
