import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CERTAINTY_LOOKS } from '../../components/Badge';
import { CATEGORY_ICONS } from '../../components/categoryIcons';
import { Disc } from '../../components/Disc';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { CATEGORIES, type Category } from '../../domain/questions';
import { useChildren } from '../../hooks/records';
import { useWords } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { spoken } from '../../i18n/phrases';
import { space } from '../../theme/tokens';

function Tile({ notebookId, category }: { notebookId: string; category: Category }): ReactNode {
  const navigation = useNavigation();
  const { t } = useWords();
  const { colors, tones } = useAppTheme();
  const notes = useChildren('notes', notebookId).filter((note) => note.category === category);
  const dates = useChildren('dates', notebookId);
  const count = notes.length + (category === 'dates' ? dates.length : 0);
  const toAsk = notes.filter((note) => note.certainty === 'ask_again').length;
  const name = t(`categories.${category}`);

  return (
    <Panel style={styles.grow}>
      <Touchable
        aria-label={spoken(
          t('home.tile', { category: name, count }),
          toAsk > 0 && t('home.toAskAgain', { count: toAsk }),
        )}
        onPress={() => navigation.navigate('CategoryList', { notebookId, category })}
        style={[styles.grow, styles.tile]}
      >
        <Text variant="labelMedium">{name}</Text>
        <View style={styles.top}>
          <View style={styles.grow}>
            <Icon name={CATEGORY_ICONS[category]} color={colors.primary} />
          </View>
          {toAsk > 0 && <Disc size={22} tone={tones[CERTAINTY_LOOKS.ask_again.tone]} icon="help" />}
          <Text muted>{count}</Text>
        </View>
      </Touchable>
    </Panel>
  );
}

export function CategoryTiles({ notebookId }: { notebookId: string }): ReactNode {
  const width = useWindowDimensions().fontScale > 1.3 ? '50%' : '33.3%';
  return (
    <View style={styles.grid}>
      {CATEGORIES.map((category) => (
        <View key={category} style={[styles.cell, { width }]}>
          <Tile notebookId={notebookId} category={category} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  // Reversed, so that the name is read before the count.
  tile: {
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    gap: 6,
    paddingVertical: 10,
    paddingLeft: space.md,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.md },
});
