/** The ids that locate a site. An asset, a key or an alert can be passed as one. */
export interface SiteAddress {
  orgId: string;
  siteId: string;
}

/** One or more sites of an organisation that are read together. */
export interface SiteGroup {
  orgId: string;
  siteIds: readonly string[];
}
