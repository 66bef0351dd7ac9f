import { findNextLesson } from '../src/screens/learn/findNextLesson';
import {
  lessonMarked,
  lessonProgressSlice,
  progressLoaded,
  progressSaved,
  selectDoneByLessonId,
} from '../src/store/lessonProgressSlice';

const COURSE = { lessons: [{ id: 'first' }, { id: 'second' }, { id: 'third' }] };

function reduceActions(actions) {
  return actions.reduce(lessonProgressSlice.reducer, undefined);
}

test("an unsent mark survives loading the account's progress", () => {
  const lessonProgress = reduceActions([
    lessonMarked({ lessonId: 'first', done: true }),
    progressLoaded([{ lessonId: 'second' }]),
  ]);
  expect(selectDoneByLessonId({ lessonProgress })).toEqual({ first: true, second: true });
});

test('a mark that is undone during its upload stays pending', () => {
  const change = { lessonId: 'first', done: true };
  const { pending } = reduceActions([
    lessonMarked(change),
    lessonMarked({ ...change, done: false }),
    progressSaved([change]),
  ]);
  expect(pending).toEqual({ first: false });
});

test.each([
  { done: {}, lastOpenedId: 'second', expectedId: 'second' },
  { done: { second: true }, lastOpenedId: 'second', expectedId: 'third' },
  { done: { third: true }, lastOpenedId: 'third', expectedId: 'first' },
  { done: { first: true }, lastOpenedId: 'deleted', expectedId: 'second' },
])('continuing from $lastOpenedId with $done opens $expectedId', ({ done, lastOpenedId, expectedId }) => {
  expect(findNextLesson(COURSE, done, lastOpenedId).id).toBe(expectedId);
});
