import {createFakeDevice} from 'dev/fakes';
import {MINUTE_MS} from 'domain/time';

const NOTIFICATION = {
  id: 'reminder',
  title: 'Title',
  body: 'Body',
  severity: 'info',
  data: {visitId: 'v1'},
} as const;

describe('the fake device', () => {
  it('reports the intervening fixes when the clock advances', () => {
    const {clock, location} = createFakeDevice();
    const startTime = clock.now();
    const elapsedTimes = [];
    location.watchFixes(fix => elapsedTimes.push(fix.ts - startTime));
    clock.advance(MINUTE_MS);
    expect(elapsedTimes).toEqual([15_000, 30_000, 45_000, 60_000]);
  });

  it('reports no fix without the location permission', async () => {
    const {location} = createFakeDevice({permissions: {location: 'denied'}});
    await expect(location.getCurrentFix()).rejects.toThrow('No location fix');
  });

  it('displays a scheduled notification at its time', async () => {
    const {clock, notifications} = createFakeDevice();
    await notifications.schedule(NOTIFICATION, clock.now() + MINUTE_MS);
    clock.advance(MINUTE_MS - 1);
    expect(notifications.state.getState().displayed).toEqual([]);
    clock.advance(1);
    expect(notifications.state.getState().displayed).toEqual([NOTIFICATION]);
  });

  it('reports a press that precedes the subscription', async () => {
    const {notifications} = createFakeDevice();
    const onPress = jest.fn();
    await notifications.display(NOTIFICATION);
    notifications.press(NOTIFICATION.id);
    notifications.subscribeToPresses(onPress);
    expect(onPress.mock.calls).toEqual([[NOTIFICATION.data]]);
  });

  it('keeps only the copy of a photo when the cache is emptied', async () => {
    const {camera, files} = createFakeDevice();
    const photo = await camera.takePhoto();
    const copyUri = files.getUri('documents', 'media/photo.jpg');
    await files.copy(photo.uri, copyUri);
    await files.clearCache();
    expect([await files.exists(photo.uri), await files.exists(copyUri)]).toEqual([false, true]);
  });
});
