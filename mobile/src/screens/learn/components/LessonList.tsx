import type { LessonSummary } from '@nahar/shared/courses/types';
import { Fragment } from 'react';
import { View } from 'react-native';
import { Card, Divider, ListRow, Text } from '../../../components';
import { useCoursesText } from '../../../i18n/courses';
import { useLearnText } from '../../../i18n/learn';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppSelector } from '../../../store/hooks';
import { selectDoneByLessonId } from '../../../store/lessonProgressSlice';
import { createStyles } from '../../../theme';

const DISC_SIZE = 40;

function LessonRow({
  lesson,
  position,
  isNext,
}: {
  lesson: LessonSummary;
  position: number;
  isNext: boolean;
}) {
  const t = useLearnText();
  const coursesText = useCoursesText();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isDone = useAppSelector(selectDoneByLessonId)[lesson.id];
  const details = [
    coursesText('minutes', { count: lesson.readingMinutes }),
    isDone && t('done'),
    isNext && t('upNext'),
  ];

  return (
    <ListRow
      title={lesson.title}
      subtitle={details.filter(Boolean).join(' · ')}
      icon={isDone ? 'check-bold' : undefined}
      tone="success"
      leading={
        <View style={[styles.disc, isNext && styles.nextDisc]}>
          <Text weight="bold" tone={isNext ? 'onBrand' : 'secondary'} maxFontSizeMultiplier={1.5}>
            {position}
          </Text>
        </View>
      }
      onPress={() => navigation.navigate('Lesson', { courseId: lesson.courseId, lessonId: lesson.id })}
    />
  );
}

export function LessonList({ lessons, nextLessonId }: { lessons: LessonSummary[]; nextLessonId?: string }) {
  return (
    <Card>
      {lessons.map((lesson, index) => (
        <Fragment key={lesson.id}>
          {index > 0 && <Divider />}
          <LessonRow lesson={lesson} position={index + 1} isNext={lesson.id === nextLessonId} />
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.backdrop,
  },
  nextDisc: { backgroundColor: colors.brand },
}));
