import type {ReactElement} from 'react';

import {MINUTE_MS, type EpochMs} from 'domain/time';
import {useNow} from 'src/hooks/useNow';
import {usePhoneUtcOffsets} from 'src/hooks/usePhoneUtcOffsets';
import {formatLastUpdated} from 'src/utils/freshness';
import {joinParenthesisedWords} from 'src/utils/lineBreaks';

import {Notice} from './Notice';

interface OfflineNoticeProps {
  /** When the server last confirmed what is on screen. */
  updatedAt?: EpochMs;
  cause?: string;
}

export function OfflineNotice({updatedAt, cause = 'You’re offline.'}: OfflineNoticeProps): ReactElement {
  const now = useNow(MINUTE_MS);
  const utcOffsets = usePhoneUtcOffsets();
  const message =
    updatedAt === undefined ? cause : `${cause} ${formatLastUpdated(utcOffsets, updatedAt, now)}`;
  return <Notice tone="warning" icon="cloud-off" message={joinParenthesisedWords(message)} />;
}
