import {mergeHistory} from 'domain/notebooks/history';

const lists = {
  snapshots: [
    {id: 'edit-2', takenAt: 50},
    {id: 'edit-1', takenAt: 10},
  ],
  visits: [{id: 'visit', checkInAt: 40}],
  alerts: [
    {id: 'alert-2', openedAt: 60},
    {id: 'alert-1', openedAt: 20},
  ],
} as Parameters<typeof mergeHistory>[0];

it('returns the newest items of all kinds, newest first', () => {
  expect(mergeHistory(lists, 'all', 3).map(({id}) => id)).toEqual(['alert-2', 'edit-2', 'visit']);
});

it('filters before it limits', () => {
  expect(mergeHistory(lists, 'snapshot', 2).map(({id}) => id)).toEqual(['edit-2', 'edit-1']);
});
