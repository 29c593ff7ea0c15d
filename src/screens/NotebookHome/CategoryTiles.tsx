import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Disc } from '../../components/controls/Disc';
import { Icon } from '../../components/controls/Icon';
import { Panel } from '../../components/controls/Panel';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { CATEGORY_ICONS } from '../../components/notes/categoryIcons';
import { listOccurrences } from '../../domain/occurrence';
import { CATEGORIES, type Category } from '../../domain/questions';
import type { Note, Notebook } from '../../domain/records';
import { toSingleLine } from '../../domain/text';
import { useNotebookRecords } from '../../hooks/records';
import { useToday } from '../../hooks/runtime';
import { useAppTheme, useNotebookTone } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { hasOfferedTitle, joinForSpeech, joinList } from '../../i18n/phrases';
import type { Translator } from '../../i18n/translator';
import { space } from '../../theme/tokens';

const PREVIEW_COUNT = 3;
const MIN_TILE_WIDTH = 112;

function previewNote({ t }: Translator, note: Note): string {
  if (note.category === 'sizes') return toSingleLine(`${note.title} ${note.value}`);
  const text =
    hasOfferedTitle(note) && note.meaning !== null ? toSingleLine(note.value) : note.title;
  // An allergen must not look like a favourite.
  return note.meaning === 'avoid' && note.category !== 'fears' ? t('home.avoid', { text }) : text;
}

function Tile({ notebook, category }: { notebook: Notebook; category: Category }): ReactNode {
  const navigation = useNavigation();
  const translator = useTranslator();
  const today = useToday();
  const { tones } = useAppTheme();
  const { ink } = useNotebookTone(notebook.color);
  const notes = useNotebookRecords('notes', notebook.id).filter(
    (note) => note.category === category,
  );
  const allDates = useNotebookRecords('dates', notebook.id);

  const { t, format } = translator;
  const dates = category === 'dates' ? allDates : [];
  const count = notes.length + dates.length;
  const askAgainCount = notes.filter((note) => note.certainty === 'ask_again').length;
  const name = t(`categories.${category}`);
  const preview = joinList(translator, [
    ...listOccurrences(dates, today)
      .slice(0, PREVIEW_COUNT)
      .map(({ day }) => format.day(day, 'dayAndMonth')),
    ...notes
      .slice(-PREVIEW_COUNT)
      .reverse()
      .map((note) => previewNote(translator, note)),
  ]);

  const spokenSummary = joinForSpeech(
    t('home.tile', { category: name, count }),
    askAgainCount > 0 && t('home.toAskAgain', { count: askAgainCount }),
  );

  return (
    <Panel style={styles.grow}>
      <Touchable
        onPress={() => navigation.navigate('CategoryList', { notebookId: notebook.id, category })}
        style={[styles.grow, styles.tile]}
      >
        <View role="img" aria-label={spokenSummary}>
          <View style={styles.top}>
            <View style={styles.grow}>
              <Icon name={CATEGORY_ICONS[category]} color={ink} />
            </View>
            {askAgainCount > 0 && <Disc size={22} tone={tones.soon} icon="help" />}
            <Text muted>{count}</Text>
          </View>
          <Text variant="labelSmall">{name}</Text>
        </View>
        <Text variant="caption" muted numberOfLines={1}>
          {preview || t('home.emptyTile')}
        </Text>
      </Touchable>
    </Panel>
  );
}

export function CategoryTiles({ notebook }: { notebook: Notebook }): ReactNode {
  const { fontScale } = useAppTheme();
  const contentWidth = useWindowDimensions().width - 2 * space.gutter;
  const width = contentWidth >= 3 * MIN_TILE_WIDTH * fontScale ? '33.3%' : '50%';
  return (
    <View style={styles.grid}>
      {CATEGORIES.map((category) => (
        <View key={category} style={[styles.cell, { width }]}>
          <Tile notebook={notebook} category={category} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  tile: { padding: space.md, paddingVertical: space.block },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
