import type { LessonProgress, LessonRef, ProgressChange } from '@nahar/shared/courses/types';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type DoneByLessonId = Record<string, boolean>;

interface LessonProgressState {
  /** The account's progress as the server last confirmed it. */
  saved: DoneByLessonId;
  /** Changes that the server has not confirmed. A guest's progress stays here until sign-in. */
  pending: DoneByLessonId;
  lastOpened: LessonRef | null;
}

const initialState: LessonProgressState = { saved: {}, pending: {}, lastOpened: null };

export const lessonProgressSlice = createSlice({
  name: 'lessonProgress',
  initialState,
  reducers: {
    lessonOpened(state, { payload }: PayloadAction<LessonRef>) {
      state.lastOpened = payload;
    },
    lessonMarked(state, { payload: { lessonId, done } }: PayloadAction<ProgressChange>) {
      state.pending[lessonId] = done;
    },
    progressLoaded(state, { payload: progress }: PayloadAction<LessonProgress[]>) {
      state.saved = Object.fromEntries(progress.map(({ lessonId }) => [lessonId, true]));
    },
    progressSaved(state, { payload: changes }: PayloadAction<ProgressChange[]>) {
      for (const { lessonId, done } of changes) {
        state.saved[lessonId] = done;
        // A lesson that was toggled during the request stays pending.
        if (state.pending[lessonId] === done) delete state.pending[lessonId];
      }
    },
  },
  selectors: {
    selectLastOpenedLesson: (state) => state.lastOpened,
    selectPendingProgress: (state) => state.pending,
    selectDoneByLessonId: createSelector(
      [(state: LessonProgressState) => state.saved, (state: LessonProgressState) => state.pending],
      (saved, pending) => ({ ...saved, ...pending }),
    ),
  },
});

export const { lessonOpened, lessonMarked, progressLoaded, progressSaved } = lessonProgressSlice.actions;
export const { selectLastOpenedLesson, selectPendingProgress, selectDoneByLessonId } =
  lessonProgressSlice.selectors;
