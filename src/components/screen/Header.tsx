import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { contentColumn, space } from '../../theme/tokens';
import { IconButton, type Action } from '../Button';
import { Text } from '../Text';

export interface HeaderProps {
  title: string;
  /** A tab's screen has a larger title, no way back, and the tab bar under it. */
  isTab?: boolean;
  edit?: Action;
}

export function Header({ title, isTab, edit }: HeaderProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useWords();
  const { colors } = useAppTheme();
  const { top } = useSafeAreaInsets();
  const look = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <View style={[styles.header, look, { paddingTop: top }]}>
      <View style={[styles.bar, isTab && styles.tabBar]}>
        {!isTab && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            color={colors.primary}
            onPress={() => navigation.goBack()}
          />
        )}
        <Text
          role="heading"
          variant={isTab ? 'headlineMedium' : 'titleLarge'}
          numberOfLines={2}
          maxFontSizeMultiplier={2}
          style={styles.title}
        >
          {title}
        </Text>
        {edit && <IconButton icon="pencil-outline" {...edit} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  bar: {
    ...contentColumn,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: space.xs,
  },
  tabBar: { minHeight: 68, paddingHorizontal: space.screen },
  title: { flex: 1 },
});
