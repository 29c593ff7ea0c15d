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

/** A banner about something that is wrong, with what he can do about it. */
export function Notice({ icon, title, body, actions }: Props): ReactNode {
  const tone = useAppTheme().tones.error;
  return (
    <Panel tone={tone} style={styles.notice}>
      <Row bold icon={icon} title={title} subtitle={body} color={tone.ink} />
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} color={tone.ink} {...action} />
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
