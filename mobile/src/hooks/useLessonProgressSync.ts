import { COURSE_LIMITS } from '@nahar/shared/courses/limits';
import { useEffect, useRef } from 'react';
import { useGetLessonProgressQuery, useSaveLessonProgressMutation } from '../api/lessonProgressApi';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { progressLoaded, progressSaved, selectPendingProgress } from '../store/lessonProgressSlice';
import { selectIsSignedIn } from '../store/sessionSlice';

/** Loads the account's progress, and uploads what was marked on this device, offline or as a guest. */
export function useLessonProgressSync(): void {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const pending = useAppSelector(selectPendingProgress);
  const { currentData, fulfilledTimeStamp } = useGetLessonProgressQuery(undefined, { skip: !isSignedIn });
  const [saveProgress] = useSaveLessonProgressMutation();
  const uploadQueueRef = useRef(Promise.resolve());

  useEffect(() => {
    if (currentData) dispatch(progressLoaded(currentData.progress));
  }, [currentData, dispatch]);

  // The query refetches on reconnect and on focus, so `fulfilledTimeStamp` retries a failed upload.
  useEffect(() => {
    const changes = Object.entries(pending)
      .slice(0, COURSE_LIMITS.progressChangeCount)
      .map(([lessonId, done]) => ({ lessonId, done }));
    if (!isSignedIn || changes.length === 0) return;

    let isCurrent = true;
    // Uploads run one at a time, so that the server applies a toggle in order.
    uploadQueueRef.current = uploadQueueRef.current.then(async () => {
      if (!isCurrent) return;
      const { error } = await saveProgress(changes);
      if (isCurrent && !error) dispatch(progressSaved(changes));
    });
    return () => {
      isCurrent = false;
    };
  }, [pending, isSignedIn, fulfilledTimeStamp, saveProgress, dispatch]);
}
