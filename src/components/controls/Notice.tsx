import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/theme';
import { space } from '../../theme/tokens';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { Panel } from './Panel';
import { Row } from './Row';

interface Props {
  icon: IconName;
  title: string;
  body: string;
  actions: readonly Action[];
  /** A suggestion has no error colour or outline. */
  isSuggestion?: boolean;
}

/** A card that states a problem and offers its remedy. */
export function Notice({ icon, title, body, actions, isSuggestion }: Props): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Panel
      style={[styles.notice, !isSuggestion && [styles.outlined, { borderColor: colors.error }]]}
    >
      <Row
        bold
        icon={icon}
        iconColor={isSuggestion ? colors.primary : colors.error}
        title={title}
        subtitle={body}
      />
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} {...action} />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: space.xs },
  outlined: { borderWidth: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -space.sm,
    paddingHorizontal: space.xs,
  },
});
