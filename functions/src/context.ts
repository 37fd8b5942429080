import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';

import type {EpochMs} from 'domain/time';

import type {SiteCache} from './ingest/siteCache';
import type {Mailer} from './mail/mailer';
import type {MediaStore} from './media/mediaStore';
import type {MediaUrlSigner} from './media/urlSigner';
import type {PushService} from './notifications/pushService';

export interface ServerClock {
  now(): EpochMs;
}

/** Everything outside the process that server code uses, and its cache. The entry point hands it in. */
export interface ServerContext {
  /** The page from which people install the app, if the operator has set one. */
  appDownloadUrl: string | null;
  auth: Auth;
  clock: ServerClock;
  firestore: Firestore;
  /** The address under which each HTTP function is reached by its name, with no trailing slash. */
  functionsUrl: string;
  mailer: Mailer;
  mediaStore: MediaStore;
  mediaUrlSigner: MediaUrlSigner;
  pushService: PushService;
  siteCache: SiteCache;
}
