import {useState, type ReactElement} from 'react';

import type {Visit} from 'domain/visits/types';
import {Button, ConfirmSheet} from 'src/components/common';
import {useVisitTracker} from 'src/hooks/useVisitTracker';

export function CheckOutButton({visit}: {visit: Visit}): ReactElement {
  const tracker = useVisitTracker();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Check out"
        icon="logout"
        variant="secondary"
        isFlexible
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={`Check out of ${visit.siteName}?`}
        message={`This stops the timer${visit.isTracked ? ' and your route' : ''}. You can still add to the logbook afterwards.`}
        confirmLabel="Check out now"
        cancelLabel="Stay checked in"
        isDestructive={false}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          tracker.checkOut();
        }}
      />
    </>
  );
}
