import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { themeCover } from '../../lib/events/covers';
import { useFormat } from '../../lib/format/useFormat';
import { Banner } from '../events/Banner';
import { Column, Row } from '../ui/Layout';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';

export function ThemeHeader({ theme, total, near, nearNote, onNear }) {
  const { t } = useTranslation();
  const format = useFormat();
  const scopes = [
    { value: false, icon: MapIcon, label: t('discovery.allFrance') },
    { value: true, icon: LocateFixed, label: t('discovery.theme.nearMe') },
  ];
  return (
    <Column>
      <Banner bleed event={themeCover(theme.slug)} />
      <Column gap="m">
        <Row spread wrap gap="xs">
          <Text variant="display" shrink>
            {format.themeName(theme)}
          </Text>
          {total !== undefined && <Text tone="secondary">{format.eventCount(total)}</Text>}
        </Row>
        <Segments label={t('discovery.position.where')} options={scopes} value={near} onChange={onNear} />
        {near && (
          <Text variant="label" tone="secondary" centred>
            {nearNote}
          </Text>
        )}
      </Column>
    </Column>
  );
}
