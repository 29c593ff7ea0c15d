import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTapGuard } from './tapGuard';

export interface LeaveGuard {
  /** Set while the user is being asked whether to discard the changes. */
  discardPrompt: { discard: () => void; cancel: () => void } | null;
  /** Runs `work` and, if it succeeds, `leave` without a question. A second tap does nothing. */
  finish: (work: () => boolean | void, leave?: () => void) => void;
}

export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const blockTaps = useTapGuard();
  const finished = useRef(false);

  usePreventRemove(hasChanges, ({ data }) =>
    finished.current ? navigation.dispatch(data.action) : setBlockedAction(data.action),
  );

  return {
    discardPrompt: blockedAction && {
      discard: () => navigation.dispatch(blockedAction),
      cancel: () => setBlockedAction(null),
    },
    finish(work, leave) {
      if (finished.current || work() === false) return;
      finished.current = true;
      blockTaps();
      (leave ?? navigation.goBack)();
    },
  };
}
