import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AllDatesScreen } from '../screens/AllDatesScreen';
import { CategoryListScreen } from '../screens/CategoryList/CategoryListScreen';
import { DateDetailScreen } from '../screens/DateDetail/DateDetailScreen';
import { DateEditorScreen } from '../screens/DateEditor/DateEditorScreen';
import { DoneIdeasScreen } from '../screens/DoneIdeasScreen';
import { GiftEditorScreen } from '../screens/GiftEditorScreen';
import { GiftsScreen } from '../screens/GiftsScreen';
import { NotebookHomeScreen } from '../screens/NotebookHome/NotebookHomeScreen';
import { NotebooksScreen } from '../screens/Notebooks/NotebooksScreen';
import { NotebookSettingsScreen } from '../screens/NotebookSettings/NotebookSettingsScreen';
import { NoteEditorScreen } from '../screens/NoteEditor/NoteEditorScreen';
import { PlanEditorScreen } from '../screens/PlanEditor/PlanEditorScreen';
import { QuestionDetailScreen } from '../screens/QuestionDetail/QuestionDetailScreen';
import { QuestionsScreen } from '../screens/QuestionsScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { StepEditorScreen } from '../screens/StepEditorScreen';
import { WhileRecordsExist } from './deletedRoutes';
import type { StackRoutes, TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

// Types `useNavigation()` everywhere, without screens importing from this layer.
type StackType = typeof Stack;
declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends StackType {}
}

// With Metro's inline requires, `getComponent` loads a screen's code when it is first opened.
function Tabs(): ReactNode {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Notebooks" component={NotebooksScreen} />
      <Tab.Screen name="AllDates" getComponent={() => AllDatesScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}

// `getId` lets `navigate` with `pop` return to a record's open editor instead of opening a second.
export function RootStack(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <WhileRecordsExist params={route.params}>{children}</WhileRecordsExist>
      )}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="NotebookSettings" getComponent={() => NotebookSettingsScreen} />
      <Stack.Screen name="NotebookHome" getComponent={() => NotebookHomeScreen} />
      <Stack.Screen name="CategoryList" getComponent={() => CategoryListScreen} />
      <Stack.Screen name="NoteEditor" getComponent={() => NoteEditorScreen} />
      <Stack.Screen name="Questions" getComponent={() => QuestionsScreen} />
      <Stack.Screen name="QuestionDetail" getComponent={() => QuestionDetailScreen} />
      <Stack.Screen name="Search" getComponent={() => SearchScreen} />
      <Stack.Screen name="Gifts" getComponent={() => GiftsScreen} />
      <Stack.Screen
        name="GiftEditor"
        getComponent={() => GiftEditorScreen}
        getId={({ params }) => params.giftId}
      />
      <Stack.Screen name="DoneIdeas" getComponent={() => DoneIdeasScreen} />
      <Stack.Screen
        name="DateEditor"
        getComponent={() => DateEditorScreen}
        getId={({ params }) => params.dateId}
      />
      <Stack.Screen name="DateDetail" getComponent={() => DateDetailScreen} />
      <Stack.Screen name="PlanEditor" getComponent={() => PlanEditorScreen} />
      <Stack.Screen
        name="StepEditor"
        getComponent={() => StepEditorScreen}
        getId={({ params }) => params.stepId}
      />
    </Stack.Navigator>
  );
}
