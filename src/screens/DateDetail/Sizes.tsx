import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel } from '../../components/controls/Panel';
import { ShowMoreRow } from '../../components/controls/Row';
import { Section } from '../../components/controls/Section';
import { Text } from '../../components/controls/Text';
import { useNotebookRecords } from '../../hooks/records';
import { useTranslator } from '../../hooks/translator';
import { useTruncatedList } from '../../hooks/useTruncatedList';
import { joinWithDots } from '../../i18n/phrases';
import { radius, space } from '../../theme/tokens';

const INITIAL_TILE_COUNT = 6;

export function Sizes({ notebookId }: { notebookId: string }): ReactNode {
  const { t } = useTranslator();
  const sizes = useNotebookRecords('notes', notebookId).filter((note) => note.category === 'sizes');
  const { visibleItems, ...truncation } = useTruncatedList(sizes, INITIAL_TILE_COUNT);
  if (sizes.length === 0) return null;

  return (
    <Section title={t('categories.sizes')}>
      <View style={styles.tiles}>
        {visibleItems.map(({ id, title, value, certainty }) => (
          <Panel key={id} style={styles.tile}>
            <View accessible>
              <Text variant="caption" muted>
                {joinWithDots(
                  value !== '' && title,
                  certainty === 'ask_again' && t('certainties.ask_again'),
                )}
              </Text>
              <Text variant="body">{value || title}</Text>
            </View>
          </Panel>
        ))}
      </View>
      {truncation.nextCount > 0 && <ShowMoreRow {...truncation} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
});
