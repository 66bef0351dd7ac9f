import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { useCommonText } from '../../i18n';
import { useTheme } from '../../theme';

export function Spinner(props: ActivityIndicatorProps) {
  const t = useCommonText();
  return <ActivityIndicator aria-label={t('loading')} color={useTheme().colors.brand} {...props} />;
}
