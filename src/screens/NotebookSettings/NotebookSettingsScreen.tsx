import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppDialog } from '../../components/controls/AppDialog';
import { Choices } from '../../components/controls/Choices';
import { Disc } from '../../components/controls/Disc';
import { Section } from '../../components/controls/Section';
import { TextField } from '../../components/controls/TextField';
import { EditorScreen } from '../../components/screen/EditorScreen';
import type { ParamsOf, RouteProps } from '../../components/screen/recordScreens';
import { rankColorsByUse } from '../../domain/colors';
import { parseNotebookForm, type NotebookValues } from '../../domain/forms/notebookForm';
import { findById } from '../../domain/lists';
import { RELATIONS, type Notebook } from '../../domain/records';
import { useActions, useAppState } from '../../hooks/runtime';
import { useNotebookTone } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { useEditor } from '../../hooks/useEditor';
import { ColorSwatches } from './ColorSwatches';

function createDefaultValues(notebooks: readonly Notebook[]): NotebookValues {
  const hasPartner = notebooks.some((notebook) => notebook.relation === 'partner');
  // Only a partner gets romantic ideas, so a second person never becomes one by default.
  return {
    name: '',
    relation: hasPartner ? 'friend' : 'partner',
    color: rankColorsByUse(notebooks)[0] ?? '',
  };
}

export function NotebookSettingsScreen({
  route,
}: RouteProps<ParamsOf<'NotebookSettings'>>): ReactNode {
  const { t } = useTranslator();
  const { saveNotebook, deleteNotebook } = useActions();
  const notebooks = useAppState((state) => state.data.notebooks);
  const notebook = findById(notebooks, route.params.notebookId);
  const others = notebooks.filter((each) => each !== notebook);
  const [confirming, setConfirming] = useState(false);

  const editor = useEditor<NotebookValues, NotebookValues>({
    initial: notebook ?? createDefaultValues(notebooks),
    parse: (values) => parseNotebookForm(values, others),
    save: (values) => saveNotebook(notebook?.id, values),
  });
  const { draft, change } = editor;
  const tone = useNotebookTone(draft.color);

  return (
    <EditorScreen
      title={t(notebook ? 'notebookEditor.editTitle' : 'notebookEditor.newTitle')}
      editor={editor}
      remove={notebook && { label: t('notebookEditor.delete'), onPress: () => setConfirming(true) }}
    >
      <Disc size={72} tone={tone} name={draft.name} style={styles.avatar} />
      <TextField
        label={t('notebookEditor.name')}
        value={draft.name}
        onChangeText={(name) => change({ name })}
        error={editor.getError('name')}
        autoFocus={!notebook}
        autoCorrect={false}
        autoCapitalize="words"
      />
      <Section title={t('notebookEditor.relation')}>
        <Choices
          label={t('notebookEditor.relation')}
          options={RELATIONS}
          value={draft.relation}
          getLabel={(relation) => t(`relations.${relation}`)}
          onChange={(relation) => change({ relation })}
        />
      </Section>
      <Section title={t('notebookEditor.color')}>
        <ColorSwatches value={draft.color} onChange={(color) => change({ color })} />
      </Section>
      {confirming && notebook && (
        <AppDialog
          title={t('notebookEditor.deleteTitle', { name: notebook.name })}
          message={t('notebookEditor.deleteBody')}
          onClose={() => setConfirming(false)}
          confirm={{
            label: t('common.delete'),
            destructive: true,
            onPress: () => deleteNotebook(notebook.id),
          }}
        />
      )}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({ avatar: { alignSelf: 'center' } });
