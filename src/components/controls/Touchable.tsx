import type { ReactNode } from 'react';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

export interface TouchableProps extends Omit<TouchableRippleProps, 'children'> {
  children: ReactNode;
}

/** Paper's ripple as a button by default, clipped to its corners, around any children. */
export function Touchable({ children, ...rest }: TouchableProps): ReactNode {
  return (
    <TouchableRipple role="button" borderless {...rest}>
      <>{children}</>
    </TouchableRipple>
  );
}
