import { LIMITS } from '../limits';
import { idField } from '../validation/fields';
import { array, object } from '../validation/yup';

export const markNotificationsReadSchema = object({ ids: array(idField.required()).max(LIMITS.pageSize) });
