import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../ui/LinkRow';

export function DashboardRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow
      icon={ChartColumn}
      title={t('hosting.published.dashboard')}
      onPress={() => navigation.popTo('Dashboard')}
    />
  );
}
