import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import type { Tone } from '../../domain/colors';
import { useAppTheme } from '../../hooks/theme';
import { radius, space } from '../../theme/tokens';

interface PanelProps {
  children: ReactNode;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** A tile, without border or shadow. */
export function Panel({ children, tone, style }: PanelProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.panel, { backgroundColor: tone?.tint ?? colors.surface }, style]}>
      {children}
    </View>
  );
}

function RowDivider(): ReactNode {
  return <Divider bold style={styles.divider} />;
}

/** Rows in one panel, with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Panel>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowDivider />}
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

/** One row's share of a RowGroup, for a virtualised list that renders its rows separately. */
export function GroupSlice({ children, index, count }: SliceProps): ReactNode {
  return (
    <Panel style={[index > 0 && styles.openTop, index < count - 1 && styles.openBottom]}>
      {index > 0 && <RowDivider />}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.tile, overflow: 'hidden' },
  divider: { marginHorizontal: space.lg },
  openTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
