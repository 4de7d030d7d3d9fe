import { skipToken, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { PAGE_SIZE } from '../api/requests.js';
import { fetchEvidence, subscribeToPendingSubmissions, subscribeToSubmission } from '../api/verification.js';
import { useCurrentUser } from '../context/CurrentUserContext.js';
import { useServices } from '../context/ServicesContext.js';
import { usePhotoUri } from './usePhotoUri.js';
import { useSubscription } from './useSubscription.js';

const MAX_LINK_REFRESH_COUNT = 2;

// The images stay in memory only while they are on screen or next in line, so each later view is logged.
function useEvidence(submissionId) {
  const { backend } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['evidence', submissionId],
    queryFn: submissionId ? () => fetchEvidence(backend, submissionId) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
    retry: (failureCount, { code }) => code === 'link-refused' && failureCount < MAX_LINK_REFRESH_COUNT,
    retryDelay: 0,
  });
  return { data, error, retry: refetch };
}

// Continuing from the current position keeps verifiers who started on different rows apart.
function findNextSubmission(queue, current, verifierId) {
  const candidates = queue.filter(({ id, providerId }) => id !== current.id && providerId !== verifierId);
  return candidates.find(({ submittedAt }) => submittedAt >= current.submittedAt) ?? candidates[0];
}

/** Returns the async results `submission` and `evidence`, and `nextSubmissionId`, whose evidence it preloads. */
export function useSubmissionReview(submissionId) {
  const verifierId = useCurrentUser().id;
  // Stays true once a pending submission was shown: the listener reports a decision before the callable returns.
  const [isFollowingQueue, setIsFollowingQueue] = useState(false);
  const { data: queue = [] } = useSubscription(
    subscribeToPendingSubmissions,
    isFollowingQueue ? { itemLimit: PAGE_SIZE } : null,
  );
  const live = useSubscription(subscribeToSubmission, { submissionId });
  const current = live.data === undefined ? queue.find(({ id }) => id === submissionId) : live.data;
  if (current?.status === 'pending' && !isFollowingQueue) setIsFollowingQueue(true);

  const next = current && findNextSubmission(queue, current, verifierId);
  const evidence = useEvidence(submissionId);
  useEvidence(evidence.data && next?.id);
  const nextPhotoUri = usePhotoUri(next?.photoUrl);
  useEffect(() => {
    if (nextPhotoUri) Image.prefetch(nextPhotoUri);
  }, [nextPhotoUri]);

  return { submission: { ...live, data: current }, evidence, nextSubmissionId: next?.id };
}
