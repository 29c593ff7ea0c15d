import { useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useWords } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import type { Editor } from '../../hooks/useEditor';
import { Button, type Action } from '../Button';
import { DiscardDialog } from '../DiscardDialog';
import { blocksBody, Screen } from './Screen';

interface Props {
  title: string;
  editor: Pick<Editor<unknown, unknown>, 'submit' | 'question'>;
  remove?: Action;
  children: ReactNode;
}

export function EditorScreen({ title, editor, remove, children }: Props): ReactNode {
  const { t } = useWords();
  const { colors } = useAppTheme();
  const scroller = useRef<ScrollView>(null);

  const save = (): void => {
    // Every field that can be wrong stands at the top of its form.
    if (!editor.submit()) scroller.current?.scrollTo({ y: 0, animated: false });
  };
  return (
    <Screen title={title} footer={<Button filled label={t('common.save')} onPress={save} />}>
      <ScrollView ref={scroller} {...blocksBody}>
        {children}
        {remove && <Button icon="trash-can-outline" color={colors.error} {...remove} />}
      </ScrollView>
      <DiscardDialog question={editor.question} />
    </Screen>
  );
}
