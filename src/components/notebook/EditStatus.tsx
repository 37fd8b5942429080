import type {ReactElement} from 'react';

import {Row, Text} from 'src/components/common';
import {UnsentBadge} from 'src/components/unsent/UnsentBadge';
import type {Notebook} from 'src/sync/notebooks/overlayNotebook';

/** Shows nothing once the server has the value. */
export function EditStatus({notebook, noteId}: {notebook: Notebook; noteId: string}): ReactElement | null {
  const blockingItem = notebook.unsentEdits.get(noteId);
  return blockingItem === undefined ? null : (
    <Row gap="sm" wraps>
      <UnsentBadge blockingItems={blockingItem ? [blockingItem] : []} />
      {blockingItem && (
        <Text variant="caption" color="fault">
          {blockingItem.lastFailure?.message}
        </Text>
      )}
    </Row>
  );
}
