import { MS_PER_DAY, MS_PER_HOUR } from '@/domain/time/time';
import { NOW } from '@tests/support/factories';

import { createFixedClock } from './adjustableClock';
import { createFakeNotifier } from './fakeNotifier';
import { createRecordingNotifier } from './recordingNotifier';

const OPTIONS = { identifier: 'first', target: { type: 'route', routeId: 'route-1' } } as const;

afterEach(() => jest.restoreAllMocks());

it('schedules on the device in system time', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  const deviceNotifier = createFakeNotifier(createFixedClock(NOW), 'granted');
  const notifier = createRecordingNotifier(deviceNotifier, createFixedClock(NOW - MS_PER_DAY));

  await notifier.schedule(NOW - MS_PER_DAY + MS_PER_HOUR, 'Title', 'Body', OPTIONS);

  expect(deviceNotifier.getPending()).toMatchObject([{ at: NOW + MS_PER_HOUR }]);
});

it('records what it posts on the device', async () => {
  const deviceNotifier = createFakeNotifier(createFixedClock(NOW), 'granted');
  const notifier = createRecordingNotifier(deviceNotifier, createFixedClock(NOW));

  await notifier.post('Title', 'Body', OPTIONS);

  expect(notifier.getDelivered()).toMatchObject([{ title: 'Title' }]);
  expect(deviceNotifier.getDelivered()).toEqual(notifier.getDelivered());
});
