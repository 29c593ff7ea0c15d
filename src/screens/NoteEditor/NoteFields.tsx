import type { ReactNode, RefObject } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { ErrorText } from '../../components/controls/ErrorText';
import { Input } from '../../components/controls/Input';
import { RowGroup } from '../../components/controls/Panel';
import { useTranslator } from '../../hooks/translator';
import type { NoteEditor } from '../../hooks/useNoteEditor';
import { space } from '../../theme/tokens';

/** Longer details scroll inside the field, so that the meaning row stays above the keyboard. */
const MAX_DETAILS_HEIGHT = 120;

interface Props {
  editor: NoteEditor;
  detailsRef: RefObject<TextInput | null>;
  autoFocus: boolean;
}

export function NoteFields({
  editor: { draft, change, getError },
  detailsRef,
  autoFocus,
}: Props): ReactNode {
  const { t } = useTranslator();
  return (
    <RowGroup>
      <View>
        <Input
          variant="label"
          label={t('common.title')}
          placeholder={t('common.title')}
          aria-invalid={getError('title') !== undefined}
          value={draft.title}
          onChangeText={(title) => change({ title })}
          autoFocus={autoFocus}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => detailsRef.current?.focus()}
          style={styles.title}
        />
        <ErrorText error={getError('title')} />
      </View>
      <View>
        <Input
          ref={detailsRef}
          multiline
          label={t('noteEditor.details')}
          placeholder={t('noteEditor.details')}
          aria-invalid={getError('value') !== undefined}
          value={draft.value}
          onChangeText={(value) => change({ value })}
          style={styles.details}
        />
        <ErrorText error={getError('value')} />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: space.xs, paddingHorizontal: space.lg },
  details: {
    minHeight: 68,
    maxHeight: MAX_DETAILS_HEIGHT,
    paddingHorizontal: space.lg,
    paddingVertical: space.block,
  },
});
