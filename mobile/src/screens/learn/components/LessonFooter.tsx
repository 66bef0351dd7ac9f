import { Button, Row, type Action } from '../../../components';
import { useLearnText } from '../../../i18n/learn';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { lessonMarked, selectDoneByLessonId } from '../../../store/lessonProgressSlice';

/** Marking the lesson done is the primary action until it is done; `nextAction` is after that. */
export function LessonFooter({ lessonId, nextAction }: { lessonId: string; nextAction: Action }) {
  const t = useLearnText();
  const dispatch = useAppDispatch();
  const isDone = useAppSelector(selectDoneByLessonId)[lessonId];
  return (
    <Row>
      <Button
        flex
        variant={isDone ? 'secondary' : 'primary'}
        icon={isDone ? 'check-circle' : 'check'}
        label={t(isDone ? 'done' : 'markDone')}
        accessibilityLabel={t(isDone ? 'markNotDone' : 'markDone')}
        onPress={() => dispatch(lessonMarked({ lessonId, done: !isDone }))}
      />
      <Button flex variant={isDone ? 'primary' : 'secondary'} {...nextAction} />
    </Row>
  );
}
