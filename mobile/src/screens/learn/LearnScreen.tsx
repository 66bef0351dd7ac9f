import { useListCoursesQuery } from '../../api/coursesApi';
import { AsyncContent, Screen, SkeletonList } from '../../components';
import { useLearnText } from '../../i18n/learn';
import { CartButton, InboxButton } from '../../navigation/HeaderButtons';
import { PlannerCard } from '../catalogue/components/home/PlannerCard';
import { ContinueCard } from './components/ContinueCard';
import { CourseList } from './components/CourseList';

const COURSE_CARD_HEIGHT = 196;

export function LearnScreen() {
  const t = useLearnText();
  const query = useListCoursesQuery();
  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      showBack={false}
      width="wide"
      actions={
        <>
          <CartButton />
          <InboxButton />
        </>
      }
      onRefresh={query.refetch}
    >
      <ContinueCard courses={query.data?.items ?? []} />
      <PlannerCard />
      <AsyncContent query={query} skeleton={<SkeletonList height={COURSE_CARD_HEIGHT} />}>
        {({ items }) => <CourseList courses={items} />}
      </AsyncContent>
    </Screen>
  );
}
