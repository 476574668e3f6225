import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { explain } from '../../lib/i18n/explain';
import { EmptyState } from './EmptyState';

/** A read that failed with nothing to show instead. */
export function ErrorState({ query }) {
  const { t } = useTranslation();
  const offline = query.error?.code === 'offline';
  return (
    <EmptyState
      role="alert"
      title={t(offline ? 'common.offlineTitle' : 'common.failedTitle')}
      message={offline ? t('common.offlineUnsaved') : explain(query.error)}
      action={{ label: t('common.retry'), icon: RotateCcw, kind: 'outlined', onPress: () => query.refetch() }}
    />
  );
}
