import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/controls/Row';
import { Text } from '../../components/controls/Text';
import type { Lists } from '../../domain/collections';
import type { Conflict } from '../../domain/restore/mergeLists';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { formatConflictHeading, formatVersion } from '../../i18n/conflictText';
import { radius, space } from '../../theme/tokens';

interface Props {
  conflict: Conflict;
  /** The lists after the restore, in which both versions' parents exist. */
  lists: Lists;
  usesFileVersion: boolean;
  onChange: (usesFileVersion: boolean) => void;
}

export function ConflictChoice({ conflict, lists, usesFileVersion, onChange }: Props): ReactNode {
  const translator = useTranslator();
  const { colors } = useAppTheme();
  const heading = formatConflictHeading(conflict, lists);

  return (
    <View
      role="radiogroup"
      aria-label={heading}
      style={[styles.card, { borderColor: colors.outlineVariant }]}
    >
      <Text variant="labelSmall" muted style={styles.heading}>
        {heading}
      </Text>
      {[false, true].map((isFileVersion) => (
        <Row
          key={String(isFileVersion)}
          role="radio"
          aria-checked={isFileVersion === usesFileVersion}
          icon={isFileVersion === usesFileVersion ? 'radiobox-marked' : 'circle-outline'}
          iconColor={colors.primary}
          title={formatVersion(
            translator,
            isFileVersion ? conflict.fileRecord : conflict.phoneRecord,
            conflict.fields,
            lists,
          )}
          subtitle={translator.t(isFileVersion ? 'backup.inFile' : 'backup.onPhone')}
          onPress={() => onChange(isFileVersion)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    borderWidth: 1,
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
  heading: { paddingHorizontal: space.lg, paddingTop: space.md },
});
