import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useIsAppActive } from './useIsAppActive.js';

const EASING = Easing.inOut(Easing.quad);

const interpolateFields = (from, to, progress) =>
  Object.fromEntries(Object.keys(to).map((key) => [key, from[key] + (to[key] - from[key]) * progress]));

/**
 * Eases an object of numbers from its current value to `target`. Returns `{ value, progress }`.
 * A change from or to null, with a `durationMs` of 0 or with a new `resetKey` applies at once. So does one in
 * the background, where a walk keeps animation frames running.
 */
export function useTween(target, durationMs, resetKey) {
  const isAppActive = useIsAppActive();
  const [tween, setTween] = useState({ from: null, to: target, progress: 1, resetKey });
  const { from, to, progress } = tween;

  useEffect(() => {
    if (!from) return undefined;
    const driver = new Animated.Value(0);
    driver.addListener(({ value }) =>
      setTween((current) => (current.to === to ? { ...current, progress: value } : current)),
    );
    const animation = Animated.timing(driver, {
      toValue: 1,
      duration: durationMs,
      easing: EASING,
      useNativeDriver: false,
    });
    animation.start();
    return animation.stop;
  }, [from, to, durationMs]);

  const value = progress < 1 ? interpolateFields(from, to, progress) : to;
  const isReset = resetKey !== tween.resetKey;
  if (!isReset && shallow(target, to) && (durationMs > 0 || !from)) return { value, progress };

  const isAnimated = isAppActive && !isReset && value !== null && target !== null && durationMs > 0;
  setTween({ from: isAnimated ? value : null, to: target, progress: isAnimated ? 0 : 1, resetKey });
  return isAnimated ? { value, progress: 0 } : { value: target, progress: 1 };
}
