import { useFormikContext } from 'formik';
import type { ComponentProps } from 'react';
import { Dialog } from '../modals/Dialog';

/** The dialog of a form that unmounts when it closes. It asks before discarding edited values. */
export function FormDialog(props: Omit<ComponentProps<typeof Dialog>, 'visible' | 'hasChanges'>) {
  const { dirty } = useFormikContext();
  return <Dialog {...props} visible hasChanges={dirty} />;
}
