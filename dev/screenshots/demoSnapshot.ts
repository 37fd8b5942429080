import {createHash} from 'node:crypto';
import {cpSync, existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync} from 'node:fs';
import path from 'node:path';

import {FIXED_START_TIME} from 'dev/clockState';
import {Simulation} from 'dev/control/simulation';
import {seedDemo} from 'dev/demo/seed';
import {TEST_LOGINS} from 'dev/demo/testLogins';
import {exportDocuments, importDocuments, resetAppProject} from 'dev/emulatorData';
import type {DevEnvironment} from 'dev/environment';
import type {DevServices} from 'dev/functions/devServices';
import {getDiskMediaStore} from 'dev/functions/diskMediaStore';
import {PROJECT_ROOT} from 'dev/runner/paths';

const SNAPSHOT_ROOT = path.join(PROJECT_ROOT, 'build', 'demo-snapshot');

/** The directory is named after the source of dev/demo, so that a change there invalidates the snapshot. */
function getSnapshotDirectory(): string {
  const hash = createHash('sha256');
  for (const entry of readdirSync(path.join(PROJECT_ROOT, 'dev', 'demo'), {
    recursive: true,
    withFileTypes: true,
  })) {
    if (entry.isFile()) {
      hash.update(readFileSync(path.join(entry.parentPath, entry.name)));
    }
  }
  return path.join(SNAPSHOT_ROOT, hash.digest('hex').slice(0, 16));
}

/** The seeded demo, saved so that each scenario can start from it without seeding again. */
export class DemoSnapshot {
  private readonly directory = getSnapshotDirectory();

  constructor(
    private readonly environment: DevEnvironment,
    private readonly services: DevServices,
  ) {}

  exists(): boolean {
    return existsSync(this.directory);
  }

  async create(): Promise<void> {
    await resetAppProject(this.environment);
    this.services.clock.setState({fixedTime: FIXED_START_TIME});
    await seedDemo(this.services);
    await new Simulation(this.services).saveProgress(this.services.clock.now());

    const partialDirectory = `${this.directory}.partial`;
    rmSync(SNAPSHOT_ROOT, {recursive: true, force: true});
    mkdirSync(partialDirectory, {recursive: true});
    await exportDocuments(this.environment, partialDirectory);
    cpSync(this.environment.dataDirectory, path.join(partialDirectory, 'data'), {recursive: true});
    renameSync(partialDirectory, this.directory);
  }

  async restore(): Promise<void> {
    await resetAppProject(this.environment);
    cpSync(path.join(this.directory, 'data'), this.environment.dataDirectory, {recursive: true});
    getDiskMediaStore(this.services.context).setFaults({});
    await importDocuments(this.environment, this.directory);
    for (const {userId, email, password, displayName} of TEST_LOGINS) {
      await this.services.context.auth.createUser({
        uid: userId,
        email,
        password,
        displayName,
        emailVerified: true,
      });
    }
  }
}
