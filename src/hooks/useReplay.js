import { useCallback, useEffect, useState } from 'react';

const REPLAY_DURATION_MS = 15_000;
const MIN_SPEED_FACTOR = 10;

/** Replays the time from `startMs` to `endMs`. `timeMs` is null while no replay is shown. */
export function useReplay(startMs, endMs) {
  const [{ timeMs, isPlaying }, setReplay] = useState({ timeMs: null, isPlaying: false });

  useEffect(() => {
    if (!isPlaying) return undefined;
    const speedFactor = Math.max(MIN_SPEED_FACTOR, (endMs - startMs) / REPLAY_DURATION_MS);
    let lastFrameMs;
    let frameId = requestAnimationFrame(advanceReplay);

    function advanceReplay(frameMs) {
      const stepMs = (frameMs - (lastFrameMs ?? frameMs)) * speedFactor;
      lastFrameMs = frameMs;
      frameId = requestAnimationFrame(advanceReplay);
      setReplay((replay) => {
        if (!replay.isPlaying) return replay;
        const nextTimeMs = replay.timeMs + stepMs;
        return nextTimeMs < endMs ? { ...replay, timeMs: nextTimeMs } : { timeMs: null, isPlaying: false };
      });
    }

    return () => cancelAnimationFrame(frameId);
  }, [isPlaying, startMs, endMs]);

  const seekTo = useCallback(
    (nextTimeMs) => setReplay({ timeMs: Math.min(nextTimeMs, endMs), isPlaying: false }),
    [endMs],
  );

  return {
    timeMs,
    isPlaying,
    seekTo,
    togglePlayback: () =>
      setReplay({ timeMs: timeMs === null || timeMs >= endMs ? startMs : timeMs, isPlaying: !isPlaying }),
  };
}
