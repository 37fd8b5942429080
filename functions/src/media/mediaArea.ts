import type {MediaAddress} from 'domain/media/keys';
import type {Member, Role} from 'domain/members/types';
import type {ServerContext} from 'functions/src/context';

/** A request by a member of the organisation that `key` names. */
export interface MediaRequest extends MediaAddress {
  context: ServerContext;
  member: Member;
  key: string;
}

/** The policy for the keys that share a first segment. A refusal is an `HttpError` in the user's words. */
export interface MediaArea {
  /** Who gets a URL. */
  readRoles: readonly Role[];
  /** Absent when only the server writes the area's files. */
  writer?: {
    roles: readonly Role[];
    /** Checks ownership and content, and stores the file. `bytes` is neither empty nor over the limit. */
    put(request: MediaRequest, bytes: Buffer): Promise<void>;
    remove(request: MediaRequest): Promise<void>;
  };
}
