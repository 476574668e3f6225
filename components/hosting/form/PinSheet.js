import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { AppError } from '../../../lib/AppError';
import { locateVenuePoint } from '../../../lib/location/locateDevice';
import { PinPicker } from '../../map/PinPicker';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { ErrorNotice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

async function locatePin() {
  const { point, isPrecise } = await locateVenuePoint();
  if (!isPrecise) throw new AppError('location_imprecise');
  return point;
}

export function PinSheet({ venue: { town, point }, visible, onChange, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.venue' });
  const locateMutation = useMutation({ mutationFn: locatePin, onSuccess: (devicePoint) => onChange(devicePoint) });
  return (
    <Sheet
      title={t('pin')}
      visible={visible}
      onClose={onClose}
      footer={<Button label={t('pinDone')} onPress={onClose} />}
    >
      <Column gap="m">
        <Text tone="secondary">{t('pinHint')}</Text>
        <PinPicker point={point ?? { lat: town.lat, lng: town.lng }} onChange={onChange} />
        <ErrorNotice error={locateMutation.error} />
        <Row spread wrap>
          <Button
            kind="outlined"
            small
            icon={LocateFixed}
            label={t('here')}
            busy={locateMutation.isPending}
            onPress={() => locateMutation.mutate()}
          />
          {point && <Button kind="plain" small label={t('pinRemove')} onPress={() => onChange(null)} />}
        </Row>
      </Column>
    </Sheet>
  );
}
