import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { isDateQuestion, type QuestionKey } from '../domain/questions';
import { getAnswer } from '../domain/score';
import { useNotebookRecords } from './records';

/** Opens the screen that answers a question: a date question is answered in the Date Editor. */
export function useOpenQuestion(
  notebookId: string,
  navigationMode: 'push' | 'replace' = 'push',
): (key: QuestionKey) => void {
  const navigation = useNavigation();
  const dates = useNotebookRecords('dates', notebookId);

  const openScreen = <Name extends keyof ReactNavigation.RootParamList>(
    name: Name,
    params: ReactNavigation.RootParamList[Name],
  ): void =>
    navigation.dispatch(
      navigationMode === 'replace'
        ? StackActions.replace(name, params)
        : CommonActions.navigate(name, params),
    );

  return (key) =>
    isDateQuestion(key)
      ? openScreen('DateEditor', {
          notebookId,
          kind: key,
          dateId: getAnswer(key, [], dates).date?.id,
        })
      : openScreen('QuestionDetail', { notebookId, questionKey: key });
}
