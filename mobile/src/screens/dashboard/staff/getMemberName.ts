import { formatPhone } from '@nahar/shared/phone/format-phone';
import type { StaffMember } from '@nahar/shared/stores/types';

/** An invitation has no name until it is accepted, so it goes by its phone number. */
export function getMemberName({ name, phone }: StaffMember): string {
  return name ?? formatPhone(phone);
}
