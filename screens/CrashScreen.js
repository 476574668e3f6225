import { reloadAppAsync } from 'expo';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';

export function CrashScreen() {
  const { t } = useTranslation();
  return (
    <Screen title="Lampion" leave={null}>
      <EmptyState
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.restart'), onPress: () => reloadAppAsync() }}
      />
    </Screen>
  );
}
