import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { useAsMember } from '../../lib/account/useAsMember';
import { useUnreadCount } from '../../lib/inbox/useUnreadCount';
import { IconButton } from '../ui/IconButton';

export function BellButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const asMember = useAsMember();
  const count = useUnreadCount();
  return (
    <IconButton
      icon={Bell}
      label={count ? t('inbox.bell', { count }) : t('inbox.title')}
      count={count}
      onPress={() => asMember(() => navigation.navigate('Inbox'))}
    />
  );
}
