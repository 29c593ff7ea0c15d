import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import type { Editor } from '../../hooks/useEditor';
import { space } from '../../theme/tokens';
import { Button, type Action } from '../controls/Button';
import { DiscardDialog } from '../controls/DiscardDialog';
import { FormScrollView } from './FormScrollView';
import type { HeaderProps } from './Header';
import { Screen } from './Screen';

interface Props extends Pick<HeaderProps, 'title' | 'accessory'> {
  editor: Pick<Editor<unknown, unknown>, 'submit' | 'discardPrompt'>;
  remove?: Action;
  /** Controls beside Save. */
  footerControls?: ReactNode;
  /** The scroll offset of the first field that can be invalid. */
  errorOffset?: number;
  children: ReactNode;
}

export function EditorScreen({
  editor,
  remove,
  footerControls,
  errorOffset = 0,
  children,
  ...header
}: Props): ReactNode {
  const { t } = useTranslator();
  const { colors } = useAppTheme();
  const scrollView = useRef<ScrollView>(null);

  const submitForm = (): void => {
    if (!editor.submit()) scrollView.current?.scrollTo({ y: errorOffset, animated: false });
  };
  const footer = (
    <View style={styles.footer}>
      {footerControls}
      <Button filled label={t('common.save')} onPress={submitForm} style={styles.save} />
    </View>
  );

  return (
    <Screen {...header} footer={footer}>
      <FormScrollView ref={scrollView}>
        {children}
        {remove && <Button icon="trash-can-outline" color={colors.error} {...remove} />}
      </FormScrollView>
      <DiscardDialog discardPrompt={editor.discardPrompt} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  save: { flexGrow: 1 },
});
