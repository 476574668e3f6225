import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { toTab } from '../navigation/toTab';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('common.notFound.title')}>
      <EmptyState
        title={t('common.notFound.heading')}
        message={t('common.notFound.message')}
        action={{ label: t('common.discover'), onPress: () => navigation.dispatch(toTab('Home')) }}
      />
    </Screen>
  );
}
