import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { createRouteModel } from '../../functions/domain/route/routeModel.js';
import { subscribeToWalkPoints } from '../api/walks.js';
import { useSubscription } from './useSubscription.js';

/**
 * Follows a walk's stored points while `isEnabled` and the screen is focused. Screens share the walk's model
 * through the query cache, which sign-out clears, so moving between them reads only the new points.
 * `connection` is 'connecting', 'connected' or 'disconnected'.
 */
export function useLiveRoute(bookingId, { isEnabled = true } = {}) {
  const isFocused = useIsFocused();
  const { data: model } = useQuery({
    queryKey: ['routeModel', bookingId],
    queryFn: skipToken,
    initialData: createRouteModel,
  });

  const subscribeToRoute = useCallback(
    (backend, params, { onData, onError }) =>
      subscribeToWalkPoints(
        backend,
        { ...params, afterSeq: model.getSnapshot().lastPoint?.seq },
        {
          onError,
          onData(points, metadata) {
            model.addPoints(points);
            onData(model.getSnapshot(), metadata);
          },
        },
      ),
    [model],
  );

  const { data, isFromCache } = useSubscription(
    subscribeToRoute,
    isEnabled && isFocused ? { bookingId } : null,
  );
  const route = model.getSnapshot();
  if (isFromCache) return { route, connection: 'disconnected' };
  return { route, connection: data ? 'connected' : 'connecting' };
}
