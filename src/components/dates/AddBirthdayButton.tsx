import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Notebook } from '../../domain/records';
import { useTranslator } from '../../hooks/translator';
import { Button } from '../controls/Button';

interface Props {
  notebook: Notebook;
  filled: boolean;
  style: StyleProp<ViewStyle>;
}

export function AddBirthdayButton({ notebook, ...button }: Props): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslator();
  return (
    <Button
      {...button}
      icon="cake-variant-outline"
      label={t('dates.addBirthday', { name: notebook.name })}
      onPress={() =>
        navigation.navigate('DateEditor', { notebookId: notebook.id, kind: 'birthday' })
      }
    />
  );
}
