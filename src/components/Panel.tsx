import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import type { Tone } from '../domain/colors';
import { useAppTheme } from '../hooks/theme';
import { radius, space } from '../theme/tokens';

interface PanelProps {
  children: ReactNode;
  /** Tints the panel in place of its border. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** The app's flat card. */
export function Panel({ children, tone, style }: PanelProps): ReactNode {
  const { colors } = useAppTheme();
  const look = tone
    ? [styles.tinted, { backgroundColor: tone.tint }]
    : [styles.plain, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }];
  return <View style={[look, style]}>{children}</View>;
}

/** Rows in one panel, with a rule between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Panel>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold style={styles.rule} />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}

interface SliceProps {
  children: ReactNode;
  index: number;
  count: number;
}

/** One row's share of a RowGroup, for a virtualised list that draws its rows apart. */
export function GroupSlice({ children, index, count }: SliceProps): ReactNode {
  return (
    <Panel style={[index > 0 && styles.openTop, index < count - 1 && styles.openBottom]}>
      {index > 0 && <Divider bold style={styles.rule} />}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  plain: { borderWidth: 1, borderRadius: radius.md, overflow: 'hidden' },
  tinted: { borderRadius: radius.lg, overflow: 'hidden' },
  rule: { marginHorizontal: space.screen },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
