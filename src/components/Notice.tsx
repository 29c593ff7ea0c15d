import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../hooks/theme';
import { space } from '../theme/tokens';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { Panel } from './Panel';
import { Row } from './Row';

interface Props {
  icon: IconName;
  title: string;
  body: string;
  actions: readonly Action[];
}

/** A banner about something that is wrong, with its remedy. Outlined, unlike a rose notebook. */
export function Notice({ icon, title, body, actions }: Props): ReactNode {
  const { ink } = useAppTheme().tones.error;
  return (
    <Panel style={[styles.notice, { borderColor: ink }]}>
      <Row bold icon={icon} title={title} subtitle={body} color={ink} />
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
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -space.sm,
    paddingHorizontal: space.xs,
  },
});
