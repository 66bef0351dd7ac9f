import { useRoute } from '@react-navigation/native';
import { ErrorState, Screen } from '../components';
import { useCommonText } from '../i18n';
import { isTabName } from './tabs';

/** Replaces a screen that failed to load or render. */
export function ScreenError({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const common = useCommonText();
  const route = useRoute();
  return (
    <Screen title={common('appName')} showBack={!isTabName(route.name)}>
      <ErrorState error={error} onRetry={onRetry} />
    </Screen>
  );
}
