import { createContext, use, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { MOTION_MS } from '../theme/tokens';

export const ReducedMotionContext = createContext(false);

export function useSystemReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return reduced;
}

/** A value that animates to each new target, or jumps there under reduced motion. */
export function useAnimatedNumber(target: number, start: number = target): Animated.Value {
  const reduced = use(ReducedMotionContext);
  const [value] = useState(() => new Animated.Value(start));
  const lastTarget = useRef(start);

  useEffect(() => {
    if (lastTarget.current === target) return;
    lastTarget.current = target;
    Animated.timing(value, {
      toValue: target,
      duration: reduced ? 0 : MOTION_MS,
      easing: Easing.out(Easing.cubic),
      // It also drives widths, which the native driver cannot.
      useNativeDriver: false,
    }).start();
  }, [value, target, reduced]);
  return value;
}
