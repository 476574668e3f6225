import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/ui/EmptyState';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';

export function MissingSettingsScreen({ names }) {
  const { t } = useTranslation();
  return (
    <Screen title="Lampion" leave={null}>
      <EmptyState title={t('common.missingSettings.title')} message={t('common.missingSettings.message')}>
        {names.map((name) => (
          <Notice key={name} tone="waiting" message={name} />
        ))}
      </EmptyState>
    </Screen>
  );
}
