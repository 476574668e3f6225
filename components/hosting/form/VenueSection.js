import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../../lib/hosting/useFormField';
import { townLabel } from '../../../lib/towns/townLabel';
import { FieldMessage } from '../../ui/Field';
import { FormTextField } from '../../ui/FormTextField';
import { LinkRow } from '../../ui/LinkRow';
import { PickerField } from '../../ui/PickerField';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { PinSheet } from './PinSheet';
import { VenueSheet } from './VenueSheet';

function VenueDetails({ venue }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.venue' });
  const [pinning, setPinning] = useState(false);
  const point = useFormField('venue.point');
  return (
    <>
      <FormTextField name="venue.name" label={t('name')} placeholder={t('nameExample')} />
      <FormTextField
        name="venue.address"
        label={t('address')}
        placeholder={t('addressExample')}
        autoComplete="street-address"
      />
      <RowGroup>
        <LinkRow
          icon={MapPinned}
          tone={venue.point ? 'good' : 'link'}
          title={t(venue.point ? 'pinned' : 'pin')}
          detail={t(venue.point ? 'pinnedDetail' : 'approximate')}
          onPress={() => setPinning(true)}
        />
      </RowGroup>
      <FieldMessage error={point.error} />
      <PinSheet venue={venue} visible={pinning} onChange={point.set} onClose={() => setPinning(false)} />
    </>
  );
}

export function VenueSection() {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.venue' });
  const [searching, setSearching] = useState(false);
  const { value: venue, error, set } = useFormField('venue');

  function pick(picked) {
    const point = picked.town.code === venue?.town.code ? venue.point : null;
    set({ name: '', address: '', ...venue, point, ...picked });
    setSearching(false);
  }

  return (
    <Section title={t('heading')}>
      <PickerField
        label={t('town')}
        icon={MapPin}
        value={venue && townLabel(venue.town)}
        placeholder={t('choose')}
        error={error}
        onPress={() => setSearching(true)}
      />
      {venue && <VenueDetails venue={venue} />}
      <VenueSheet visible={searching} onPick={pick} onClose={() => setSearching(false)} />
    </Section>
  );
}
