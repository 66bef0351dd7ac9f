import { formatPhone } from '@nahar/shared/phone/format-phone';
import { Linking } from 'react-native';
import { showToast } from '../components';

/** Opens the dialler with an E.164 number. A device without a dialler shows the number instead. */
export function callPhone(phone: string): void {
  Linking.openURL(`tel:${phone}`).catch(() =>
    showToast({ tone: 'info', icon: 'phone', message: formatPhone(phone) }),
  );
}
