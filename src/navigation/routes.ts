import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Category, QuestionKey } from '../domain/questions';
import type { DateKind } from '../domain/records';

export type TabRoutes = { Notebooks: undefined; AllDates: undefined; Settings: undefined };

/** An editor without the id of its record makes a new one. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  NotebookSettings: { notebookId?: string };
  NotebookHome: { notebookId: string };
  CategoryList: { notebookId: string; category: Category };
  /** Without `category`, a new note's category is suggested from its text. */
  NoteEditor: { notebookId: string; category?: Category; noteId?: string };
  /** Without `notebookId`, it searches every notebook. */
  Search: { notebookId?: string };
  Gifts: { notebookId: string };
  GiftEditor: { giftId: string };
  DoneIdeas: { notebookId: string };
  Questions: { notebookId: string };
  QuestionDetail: { notebookId: string; questionKey: QuestionKey };
  DateEditor: { notebookId: string; dateId?: string; kind?: DateKind };
  DateDetail: { dateId: string };
  PlanEditor: { dateId: string };
  StepEditor: { dateId: string; stepId: string };
};
