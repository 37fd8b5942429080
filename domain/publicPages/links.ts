const EMBED_HEIGHT_PX = 440;

/** Returns the URL of the HTTP function `pages`. */
export function getPagesUrl(functionsUrl: string): string {
  return `${functionsUrl}/pages`;
}

export function getPageUrl(functionsUrl: string, slug: string): string {
  return `${getPagesUrl(functionsUrl)}/${slug}`;
}

/** Returns HTML for another website. It holds no user's text, so nothing in it needs escaping. */
export function buildEmbedSnippet(pageUrl: string): string {
  return `<iframe src="${pageUrl}/embed" title="Live energy" width="100%" height="${EMBED_HEIGHT_PX}" style="border:0;border-radius:28px"></iframe>`;
}
