import { Button, Row, type Action } from '../../../components';
import { useLearnText } from '../../../i18n/learn';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { lessonMarked, selectDoneByLessonId } from '../../../store/lessonProgressSlice';

/** The primary button always leads to `nextAction`, and first marks an unfinished lesson done. */
export function LessonFooter({ lessonId, nextAction }: { lessonId: string; nextAction: Action }) {
  const t = useLearnText();
  const dispatch = useAppDispatch();
  const isDone = useAppSelector(selectDoneByLessonId)[lessonId];

  function completeLesson() {
    dispatch(lessonMarked({ lessonId, done: true }));
    nextAction.onPress();
  }

  if (!isDone) {
    return (
      <Row>
        <Button flex icon="check" label={t('markDone')} onPress={completeLesson} />
        <Button variant="secondary" label={t('skip')} onPress={nextAction.onPress} />
      </Row>
    );
  }
  return (
    <Row>
      <Button flex {...nextAction} />
      <Button
        variant="secondary"
        icon="check-circle"
        label={t('done')}
        accessibilityLabel={t('markNotDone')}
        onPress={() => dispatch(lessonMarked({ lessonId, done: false }))}
      />
    </Row>
  );
}
