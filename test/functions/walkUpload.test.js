import { createStore } from 'zustand/vanilla';
import { PROJECT_ID } from '../../dev/environment.js';
import { createSamplePoints } from '../../dev/seed/sampleRoute.js';
import { seedBooking } from '../../dev/seed/seedBooking.js';
import { seedWalk } from '../../dev/seed/seedWalk.js';
import { buildRoute } from '../../functions/domain/route/routeModel.js';
import { createTrackingApi } from '../../src/tracking/createTrackingServices.js';
import { openStoredWalk } from '../../src/tracking/storedWalk.js';
import { createWalkUploader } from '../../src/tracking/walkUploader.js';
import { createSignedInBackend } from '../support/signedInBackend.js';
import { createTestContext } from '../support/testContext.js';
import { createMemoryStorage } from '../support/tracking/memoryStorage.js';

const context = createTestContext({ projectId: PROJECT_ID });

test('the rules accept an offline walk in full batches, and the server’s distance equals the phone’s', async () => {
  const startedAt = new Date(Date.now() - 3_600_000);
  const { booking, provider } = await seedBooking(context, { status: 'in_progress', start: startedAt });
  const { session } = await seedWalk(context, { booking, pointCount: 0 });
  const ids = { userId: provider.id, bookingId: booking.id, deviceId: session.deviceId };
  const walk = await openStoredWalk(createMemoryStorage(), ids, { phase: 'ended', endedAtMs: Date.now() });
  const points = createSamplePoints(250, { startedAt });
  for (const { recordedAt, ...point } of points)
    walk.queues.points.append({ ...point, recordedAtMs: recordedAt.getTime() });

  const backend = await createSignedInBackend(provider);
  const api = createTrackingApi({ backend, connectivity: createStore(() => ({ isOnline: true })) });
  const uploadLateRecords = jest.spyOn(api, 'uploadLateRecords');
  const uploader = createWalkUploader({ api, walk, onProgress() {}, onFinished: () => uploader.stop() });
  await uploader.retryNow();
  uploader.stop();
  await backend.close();

  expect(uploadLateRecords).not.toHaveBeenCalled();
  expect(await context.readDocument(`walkSessions/${booking.id}`)).toMatchObject({
    state: 'ended',
    distanceM: buildRoute(points).distanceM,
  });
});
