import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { townLabel } from '../../lib/towns/townLabel';
import { PickerField } from '../ui/PickerField';
import { TownSheet } from './TownSheet';

export function TownField({ town, onChange, ...field }) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <PickerField
        icon={MapPin}
        value={town && townLabel(town)}
        placeholder={t('common.town.choose')}
        onPress={() => setPicking(true)}
        {...field}
      />
      <TownSheet visible={picking} onPick={onChange} onClose={() => setPicking(false)} />
    </>
  );
}
