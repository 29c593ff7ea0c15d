import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  /** Set while he is being asked whether to discard his changes. */
  question: { discard: () => void; stay: () => void } | null;
  /** Runs `work` and, if it succeeds, `leave` without a question. A second tap does nothing. */
  finish: (work: () => boolean | void, leave?: () => void) => void;
}

export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const finished = useRef(false);

  usePreventRemove(hasChanges, ({ data }) =>
    finished.current ? navigation.dispatch(data.action) : setHeldAction(data.action),
  );

  return {
    question: heldAction && {
      discard: () => navigation.dispatch(heldAction),
      stay: () => setHeldAction(null),
    },
    finish(work, leave) {
      if (finished.current || work() === false) return;
      finished.current = true;
      (leave ?? navigation.goBack)();
    },
  };
}
