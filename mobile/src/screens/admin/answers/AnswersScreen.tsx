import { useAdminSupportText } from '../../../i18n/adminSupport';
import { CannedRepliesEditor } from '../../chat/lazyChatParts';
import { AdminSectionScreen } from '../components/AdminSectionScreen';

export function AnswersScreen() {
  const t = useAdminSupportText();
  return <CannedRepliesEditor ScreenComponent={AdminSectionScreen} title={t('answers')} />;
}
