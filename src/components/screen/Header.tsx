import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { contentColumn, space } from '../../theme/tokens';
import { IconButton, type IconButtonProps } from '../controls/Button';
import { Text } from '../controls/Text';

export interface HeaderProps {
  /** A string is rendered as the heading. */
  title: ReactNode;
  /** A tab's screen has no back button, and the tab bar under it. */
  isTab?: boolean;
  actions?: readonly IconButtonProps[];
  /** A control at the far end. */
  accessory?: ReactNode;
}

export function Header({ title, isTab, actions, accessory }: HeaderProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { colors } = useAppTheme();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.bar, isTab && styles.tabBar, { marginTop: top }]}>
      {!isTab && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          color={colors.onSurface}
          onPress={() => navigation.goBack()}
        />
      )}
      {typeof title === 'string' ? (
        <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
      ) : (
        title
      )}
      {actions?.map((action) => (
        <IconButton key={action.icon} color={colors.onSurface} {...action} />
      ))}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...contentColumn,
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingBottom: space.xs,
  },
  tabBar: { paddingLeft: space.lg },
  title: { flex: 1, marginHorizontal: space.xs },
});
