import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { useUnsavedForms } from '../../lib/hosting/unsavedForms';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';

export function UnsavedForms() {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting' });
  const navigation = useNavigation();
  const forms = useUnsavedForms();
  if (!forms?.length) return null;
  return (
    <RowGroup>
      {forms.map(({ eventId, values, params }) => (
        <LinkRow
          key={eventId}
          icon={PencilLine}
          tone="link"
          title={values.title.trim() || t('untitled')}
          detail={t('dashboard.unsaved')}
          onPress={() => navigation.navigate('EventForm', params)}
        />
      ))}
    </RowGroup>
  );
}
