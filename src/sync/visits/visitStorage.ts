import type {EpochMs} from 'domain/time';
import type {LocationFix} from 'domain/visits/locationFix';
import type {TrackedVisit} from 'domain/visits/tracking';
import type {KeyValueStorage} from 'src/device/storage';

const FORMAT_VERSION = 1;
/** A route is stored in chunks, so that a new point does not rewrite it. */
const ROUTE_CHUNK_POINT_COUNT = 20;

/** The phone's own copy of a visit that it runs or ran. */
export interface LocalVisit extends TrackedVisit {
  /** What was last handed to the queue, and when. `pointCount` counts from the start of the route. */
  lastQueued: {ts: EpochMs; lastFixAt: EpochMs; pointCount: number};
  /** True from the check-out until the user saves or skips the summary. */
  isSummaryDue: boolean;
}

/** One user's visits. They are under `queue/`, so that they outlast the session as unsent work does. */
export class VisitStorage {
  private readonly visitPrefix: string;
  private readonly routePrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.visitPrefix = `queue/${userId}/visits/v${FORMAT_VERSION}/`;
    this.routePrefix = `queue/${userId}/routes/v${FORMAT_VERSION}/`;
  }

  /** Returns the visits, oldest first. */
  readAll(): LocalVisit[] {
    return this.storage
      .getAllKeys()
      .filter(key => key.startsWith(this.visitPrefix))
      .map(key => this.read(key.slice(this.visitPrefix.length)))
      .sort((first, second) => first.visit.checkInAt - second.visit.checkInAt);
  }

  read(visitId: string): LocalVisit {
    const json = this.storage.getString(this.visitPrefix + visitId);
    if (json === undefined) {
      throw new Error(`Visit ${visitId} is not stored on the phone`);
    }
    return JSON.parse(json) as LocalVisit;
  }

  write(localVisit: LocalVisit): void {
    this.storage.set(this.visitPrefix + localVisit.visit.id, JSON.stringify(localVisit));
  }

  readRoute(visitId: string): LocationFix[] {
    return this.listRouteKeys(visitId).flatMap(
      key => JSON.parse(this.storage.getString(key) as string) as LocationFix[],
    );
  }

  /** Writes the last chunk of `route`, which has at most one point more than the stored route. */
  writeRouteEnd(visitId: string, route: readonly LocationFix[]): void {
    const chunkIndex = Math.floor(Math.max(0, route.length - 1) / ROUTE_CHUNK_POINT_COUNT);
    const chunk = route.slice(chunkIndex * ROUTE_CHUNK_POINT_COUNT);
    this.storage.set(this.getRouteKey(visitId, chunkIndex), JSON.stringify(chunk));
  }

  remove(visitId: string): void {
    this.listRouteKeys(visitId)
      .reverse()
      .forEach(key => this.storage.remove(key));
    this.storage.remove(this.visitPrefix + visitId);
  }

  private getRouteKey(visitId: string, chunkIndex: number): string {
    return `${this.routePrefix}${visitId}/${chunkIndex}`;
  }

  private listRouteKeys(visitId: string): string[] {
    const keys: string[] = [];
    while (this.storage.getString(this.getRouteKey(visitId, keys.length)) !== undefined) {
      keys.push(this.getRouteKey(visitId, keys.length));
    }
    return keys;
  }
}
