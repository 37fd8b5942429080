import type {ReactElement} from 'react';

import {useSessionStore} from 'src/hooks/useSession';
import {useBackend} from 'src/networking/backend';
import {updateOwnMemberships} from 'src/networking/members';
import type {RootScreenProps} from 'src/routes/types';

import {Tour} from './components/Tour';

/** Takes the place of the navigator until `tourDone` is set. */
export function FirstTourScreen(): ReactElement {
  const backend = useBackend();
  const store = useSessionStore();

  function finishTour(): void {
    const memberships = store.getState().memberships ?? [];
    // The store changes first, so that the tour also ends offline. If the write is refused, the tour shows again.
    store.getState().setMemberships(memberships.map(member => ({...member, tourDone: true})));
    updateOwnMemberships(backend, memberships, {tourDone: true}).catch(error =>
      console.warn('Failed to write tourDone', error),
    );
  }

  return <Tour finishLabel="Get started" onFinish={finishTour} />;
}

export function TourScreen({navigation}: RootScreenProps<'Tour'>): ReactElement {
  return <Tour finishLabel="Done" onFinish={navigation.goBack} />;
}
