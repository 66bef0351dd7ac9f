import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { adminApi } from '../../api/adminApi';
import { SidebarLayout } from '../../components/navigation/SidebarLayout';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import { renderScreenLayout } from '../../navigation/ScreenLayout';
import { useAppDispatch } from '../../store/hooks';
import { AnswersScreen } from './answers/AnswersScreen';
import { BuyersScreen } from './buyers/BuyersScreen';
import { AdminSidebar } from './components/AdminSidebar';
import { CourseEditorScreen } from './courses/CourseEditorScreen';
import { CoursesScreen } from './courses/CoursesScreen';
import { LessonEditorScreen } from './courses/LessonEditorScreen';
import { AuditLogScreen } from './log/AuditLogScreen';
import { AdminOrdersScreen } from './orders/AdminOrdersScreen';
import { OverviewScreen } from './overview/OverviewScreen';
import { ProductModerationScreen } from './products/ProductModerationScreen';
import { ReviewModerationScreen } from './reviews/ReviewModerationScreen';
import type { AdminStackParams } from './routes';
import { AdminStoresScreen } from './stores/AdminStoresScreen';
import { ApplicationsScreen } from './stores/ApplicationsScreen';
import { SupportInboxScreen } from './support/SupportInboxScreen';

const Stack = createNativeStackNavigator<AdminStackParams>();

export function AdminNavigator() {
  const dispatch = useAppDispatch();
  useSocketEvent('notification:new', ({ type }) => {
    if (type === 'application_received') dispatch(adminApi.util.invalidateTags(['Admin']));
  });

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      layout={({ state, children }) => (
        <SidebarLayout sidebar={<AdminSidebar routeName={state.routes[state.index]?.name} />}>
          {children}
        </SidebarLayout>
      )}
    >
      <Stack.Screen name="AdminOverview" component={OverviewScreen} />
      <Stack.Screen name="AdminApplications" component={ApplicationsScreen} />
      <Stack.Screen name="AdminStores" component={AdminStoresScreen} />
      <Stack.Screen name="AdminSupport" component={SupportInboxScreen} />
      <Stack.Screen name="AdminOrders" component={AdminOrdersScreen} />
      <Stack.Screen name="AdminBuyers" component={BuyersScreen} />
      <Stack.Screen name="AdminProducts" component={ProductModerationScreen} />
      <Stack.Screen name="AdminReviews" component={ReviewModerationScreen} />
      <Stack.Screen name="AdminAnswers" component={AnswersScreen} />
      <Stack.Screen name="AdminCourses" component={CoursesScreen} />
      <Stack.Screen name="AdminCourse" component={CourseEditorScreen} />
      <Stack.Screen name="AdminLesson" component={LessonEditorScreen} />
      <Stack.Screen name="AdminLog" component={AuditLogScreen} />
    </Stack.Navigator>
  );
}
