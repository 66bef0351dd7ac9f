import { COURSE_TOPICS, type CourseSummary, type CourseTopic } from '@nahar/shared/courses/types';
import { useState } from 'react';
import { Card, Chip, ChipRow, EmptyState, Grid, SectionTitle } from '../../../components';
import { useCommonText } from '../../../i18n';
import { useCoursesText } from '../../../i18n/courses';
import { useLearnText } from '../../../i18n/learn';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { CourseOverview } from './CourseOverview';

const MIN_CARD_WIDTH = 320;

export function CourseList({ courses }: { courses: CourseSummary[] }) {
  const t = useLearnText();
  const coursesText = useCoursesText();
  const common = useCommonText();
  const navigation = useAppNavigation();
  const [selectedTopic, setSelectedTopic] = useState<CourseTopic | null>(null);
  const visibleCourses = courses.filter((course) => !selectedTopic || course.topic === selectedTopic);

  return (
    <>
      <SectionTitle title={t('courses')} />
      <ChipRow>
        {[null, ...COURSE_TOPICS].map((topic) => (
          <Chip
            key={topic ?? 'all'}
            label={topic ? coursesText(`topics.${topic}`) : common('all')}
            selected={topic === selectedTopic}
            onPress={() => setSelectedTopic(topic)}
          />
        ))}
      </ChipRow>
      <Grid minItemWidth={MIN_CARD_WIDTH} maxColumns={2} gap="md">
        {visibleCourses.map((course) => (
          <Card
            key={course.id}
            onPress={() => navigation.navigate('Course', { courseId: course.id })}
            style={{ flexGrow: 1 }}
          >
            <CourseOverview course={course} />
          </Card>
        ))}
      </Grid>
      {visibleCourses.length === 0 && (
        <EmptyState icon="school-outline" title={t('noCourses')} message={t('noCoursesMessage')} />
      )}
    </>
  );
}
