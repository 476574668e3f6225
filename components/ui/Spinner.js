import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { color } from '../../lib/theme/tokens';

export function Spinner({ size = 24, tone = 'secondary', ...props }) {
  const { t } = useTranslation();
  return <ActivityIndicator size={size} color={color[tone]} aria-label={t('common.loading')} {...props} />;
}
