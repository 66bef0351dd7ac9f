import { useEffect } from 'react';

/**
 * Focuses the selected option, names the list's modal and hides a dialog underneath from screen readers.
 * The dropdown library has no props for these.
 */
export function MenuFocus({ listId, label }: { listId: string; label: string }) {
  useEffect(() => {
    const list = document.getElementById(listId);
    const modal = list?.closest('[aria-modal]');
    const coveredModals = Array.from(document.querySelectorAll('[aria-modal]')).filter(
      (element) => element !== modal,
    );
    const option =
      list?.querySelector<HTMLElement>('[aria-selected=true]') ??
      list?.querySelector<HTMLElement>('[role=option]');

    modal?.setAttribute('aria-label', label);
    for (const element of coveredModals) element.setAttribute('aria-hidden', 'true');
    // Waits a frame for the modal to record the trigger, to which it returns the focus on close.
    const frameId = requestAnimationFrame(() => option?.focus());

    return () => {
      cancelAnimationFrame(frameId);
      for (const element of coveredModals) element.removeAttribute('aria-hidden');
    };
  }, [listId, label]);

  return null;
}
