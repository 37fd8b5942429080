import {FlashList} from '@shopify/flash-list';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';

function getTopList() {
  return screen.UNSAFE_getAllByType(FlashList).at(-1);
}

/** Returns the items of the list on the top screen, once there are `itemCount` of them. */
export async function waitForListItems(itemCount: number) {
  await waitFor(() => expect(getTopList().props.data).toHaveLength(itemCount));
  return getTopList().props.data;
}

export function scrollToListEnd() {
  fireEvent(getTopList(), 'endReached');
}
