import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** Lets a screen reader say a whole sentence where the eye needs only "5 days". */
export function SpokenAs({ sentence, ...view }: ViewProps & { sentence: string }): ReactNode {
  return <View role="img" aria-label={sentence} {...view} />;
}
