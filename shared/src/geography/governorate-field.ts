import { createChoiceField } from '../validation/fields';
import { GOVERNORATES } from './governorates';

export const governorateField = createChoiceField(GOVERNORATES);
