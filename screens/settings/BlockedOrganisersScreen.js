import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconRow } from '../../components/ui/IconRow';
import { groupedRow } from '../../components/ui/LinkRow';
import { RowBones } from '../../components/ui/Placeholder';
import { QueryState } from '../../components/ui/QueryState';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useBlockedOrganisers, useUnblock } from '../../lib/preferences/useBlockedOrganisers';

function BlockedRow({ organiser }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.blocked' });
  const unblocking = useUnblock();
  return (
    <IconRow leading={<Avatar person={organiser} />} title={organiser.name} style={groupedRow}>
      <Button
        kind="outlined"
        small
        label={t('unblock')}
        aria-label={t('unblockNamed', { name: organiser.name })}
        busy={unblocking.isPending}
        onPress={() => unblocking.mutate(organiser.id)}
      />
    </IconRow>
  );
}

export default function BlockedOrganisersScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.blocked' });
  return (
    <Screen title={t('title')}>
      <QueryState query={useBlockedOrganisers()} placeholder={<RowBones rows={2} picture={40} />}>
        {(organisers) =>
          organisers.length === 0 ? (
            <EmptyState title={t('empty.title')} message={t('empty.message')} />
          ) : (
            <>
              <Text tone="secondary">{t('intro')}</Text>
              <RowGroup>
                {organisers.map((organiser) => (
                  <BlockedRow key={organiser.id} organiser={organiser} />
                ))}
              </RowGroup>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
