import { useAdminText } from '../../../i18n/admin';
import { CannedRepliesEditor } from '../../chat/lazyChatParts';
import { AdminSectionScreen } from '../components/AdminSectionScreen';

export function AnswersScreen() {
  const t = useAdminText();
  return <CannedRepliesEditor ScreenComponent={AdminSectionScreen} title={t('sections.AdminAnswers')} />;
}
