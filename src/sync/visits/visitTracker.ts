import {createStore, type StoreApi} from 'zustand/vanilla';

import {MAX_RESOLUTION_NOTE_LENGTH} from 'domain/alerts/alert';
import type {EpochMs} from 'domain/time';
import {isRecent} from 'domain/visits/checkIn';
import {isAccurate} from 'domain/visits/geofence';
import type {LocationFix} from 'domain/visits/locationFix';
import {
  applyFix,
  applyTimeLimits,
  checkOut,
  extendVisit,
  isNextRoutePoint,
  startTracking,
} from 'domain/visits/tracking';
import type {Visit, VisitSummary} from 'domain/visits/types';
import type {Device} from 'src/device';
import type {Unsubscribe} from 'src/types/common';

import type {Operation} from '../operations';
import type {SyncQueue} from '../syncQueue';
import {cancelVisitNotifications, notifyOfCheckOut, scheduleVisitNotifications} from './visitNotifications';
import {VisitOutbox} from './visitOutbox';
import {VisitStorage, type LocalVisit} from './visitStorage';
import {watchVisit} from './watchVisit';

export interface TrackerState {
  /** Oldest first. At most one is active. */
  localVisits: LocalVisit[];
  routes: Record<string, LocationFix[]>;
  /** The newest accurate fix of the active visit. */
  currentFix: LocationFix | null;
}

export function selectActiveVisit({localVisits}: TrackerState): LocalVisit | undefined {
  return localVisits.find(({visit}) => visit.state === 'active');
}

/** Runs one user's visit on the phone, with or without a connection. Every change is on disk at once. */
export class VisitTracker {
  readonly store: StoreApi<TrackerState>;
  private readonly storage: VisitStorage;
  private readonly outbox: VisitOutbox;
  private stopWatching: Unsubscribe | null = null;

  constructor(
    private readonly device: Pick<Device, 'clock' | 'location' | 'notifications' | 'permissions' | 'storage'>,
    userId: string,
    queue: SyncQueue<Operation>,
  ) {
    this.storage = new VisitStorage(device.storage, userId);
    this.outbox = new VisitOutbox(queue);
    const localVisits = this.storage.readAll();
    const routes = Object.fromEntries(
      localVisits.map(({visit}) => [visit.id, this.storage.readRoute(visit.id)]),
    );
    this.store = createStore<TrackerState>(() => ({localVisits, routes, currentFix: null}));
  }

  private get activeVisit(): LocalVisit | undefined {
    return selectActiveVisit(this.store.getState());
  }

  /** Resumes the active visit, if there is one, and tracks until the returned function is called. */
  start(): Unsubscribe {
    this.removeFinishedVisits();
    this.handleTick();
    this.watchActiveVisit();
    return () => this.stopWatching?.();
  }

  checkIn(visit: Visit, fix: LocationFix | null): void {
    if (this.activeVisit !== undefined) {
      throw new Error(`Visit ${this.activeVisit.visit.id} is still active`);
    }
    const checkInFix = fix !== null && isAccurate(fix) && isRecent(fix, visit.checkInAt) ? fix : null;
    const route = checkInFix === null ? [] : [checkInFix];
    const lastQueued = {ts: visit.checkInAt, lastFixAt: visit.lastFixAt, pointCount: route.length};
    this.saveRoute(visit.id, route);
    this.store.setState({currentFix: checkInFix});
    this.saveVisit({...startTracking(visit, checkInFix), lastQueued, isSummaryDue: false});
    this.outbox.addChange(visit, {kind: 'visitCheckIn', fix: checkInFix});
    this.watchActiveVisit();
  }

  extendPlannedEnd(durationMs: number): void {
    this.changeActiveVisit(local => extendVisit(local, durationMs));
    this.scheduleNotifications();
  }

  checkOut(): void {
    this.changeActiveVisit((local, now) => checkOut(local, 'manual', now));
  }

  /** Also for a visit of which the phone has no copy. */
  saveSummary(visit: Visit, summary: VisitSummary, shouldResolveAlert: boolean): void {
    this.outbox.addChange(visit, {kind: 'visitSummary', summary});
    if (shouldResolveAlert && visit.alertId !== null) {
      const input = {alertId: visit.alertId, note: summary.workDone.slice(0, MAX_RESOLUTION_NOTE_LENGTH)};
      this.outbox.addCommand(visit, {kind: 'command', name: 'resolveAlert', input});
    }
    this.closeSummary(visit.id, summary);
  }

  /** Stops asking for the visit's summary. */
  closeSummary(visitId: string, summary?: VisitSummary): void {
    const local = this.findVisit(visitId);
    if (local !== undefined) {
      this.saveVisit({...local, visit: {...local.visit, ...summary}, isSummaryDue: false});
      cancelVisitNotifications(this.device.notifications, local.visit);
    }
  }

  /** Removes the phone's copy. The queue must hold nothing of the visit. */
  discardVisit(visitId: string): void {
    const local = this.findVisit(visitId);
    if (local === undefined) {
      return;
    }
    if (local === this.activeVisit) {
      this.stopWatching?.();
    }
    cancelVisitNotifications(this.device.notifications, local.visit);
    this.storage.remove(visitId);
    this.store.setState(({localVisits, routes: {[visitId]: _route, ...routes}}) => ({
      localVisits: localVisits.filter(({visit}) => visit.id !== visitId),
      routes,
    }));
  }

  private findVisit(visitId: string): LocalVisit | undefined {
    return this.store.getState().localVisits.find(({visit}) => visit.id === visitId);
  }

  private removeFinishedVisits(): void {
    for (const {visit, isSummaryDue} of this.store.getState().localVisits) {
      if (visit.state !== 'active' && !isSummaryDue && !this.outbox.hasItems(visit.id)) {
        this.discardVisit(visit.id);
      }
    }
  }

  private watchActiveVisit(): void {
    if (this.activeVisit === undefined) {
      return;
    }
    const stopWatching = watchVisit(this.device, this.activeVisit.visit, {
      onTick: () => this.handleTick(),
      onRescheduleDue: () => this.scheduleNotifications(),
      onFix: fix => this.handleFix(fix),
    });
    this.stopWatching = () => {
      this.stopWatching = null;
      stopWatching();
    };
    this.scheduleNotifications();
  }

  private scheduleNotifications(): void {
    if (this.activeVisit !== undefined) {
      scheduleVisitNotifications(this.device.notifications, this.activeVisit.visit, this.device.clock.now());
    }
  }

  private handleTick(): void {
    this.changeActiveVisit(local => local);
  }

  private handleFix(fix: LocationFix): void {
    this.changeActiveVisit(local => {
      const {routes, currentFix} = this.store.getState();
      const route = routes[local.visit.id];
      if (isNextRoutePoint(route[route.length - 1], fix) && fix.ts >= local.visit.checkInAt) {
        this.saveRoute(local.visit.id, [...route, fix]);
      }
      if (isAccurate(fix) && fix.ts >= (currentFix?.ts ?? 0)) {
        this.store.setState({currentFix: fix});
      }
      return applyFix(local, fix);
    });
  }

  /** Applies the time limits first, and `change` only if the visit is still active after them. */
  private changeActiveVisit(change: (local: LocalVisit, now: EpochMs) => LocalVisit): void {
    const now = this.device.clock.now();
    for (const applyStep of [applyTimeLimits<LocalVisit>, change]) {
      const previous = this.activeVisit;
      if (previous !== undefined) {
        this.commitChange(previous, applyStep(previous, now), now);
      }
    }
  }

  private commitChange(previous: LocalVisit, changed: LocalVisit, now: EpochMs): void {
    const {visit} = changed;
    const hasEnded = visit.state !== 'active';
    const hasTrackingChanged = changed.isTrackingLost !== previous.isTrackingLost;
    const isUrgent = hasEnded || hasTrackingChanged || visit.plannedEndAt !== previous.visit.plannedEndAt;
    const local = {...changed, isSummaryDue: hasEnded};
    if (changed !== previous) {
      this.saveVisit(local);
    }
    if (isUrgent || this.outbox.isProgressDue(local, now)) {
      const lastQueued = this.outbox.addProgress(local, this.store.getState().routes[visit.id], now);
      this.saveVisit({...local, lastQueued});
    }
    if (hasTrackingChanged && changed.isTrackingLost) {
      const input = {visitId: visit.id, lastFixAt: visit.lastFixAt};
      this.outbox.addCommand(visit, {kind: 'command', name: 'reportTrackingLost', input});
    }
    if (hasEnded) {
      this.stopWatching?.();
      notifyOfCheckOut(this.device.notifications, visit);
    }
  }

  private saveVisit(local: LocalVisit): void {
    this.storage.write(local);
    this.store.setState(({localVisits}) => ({
      localVisits: this.findVisit(local.visit.id)
        ? localVisits.map(other => (other.visit.id === local.visit.id ? local : other))
        : [...localVisits, local],
    }));
  }

  private saveRoute(visitId: string, route: LocationFix[]): void {
    this.storage.writeRouteEnd(visitId, route);
    this.store.setState(({routes}) => ({routes: {...routes, [visitId]: route}}));
  }
}
