import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../lib/account/useAccount';
import { LinkRow } from '../ui/LinkRow';
import { Tag } from '../ui/Tag';

const TONES = { pending: 'waiting', active: 'good', restricted: 'bad' };

export function BankStatusTag({ status }) {
  const { t } = useTranslation();
  return <Tag tone={TONES[status]} label={t(`hosting.bank.${status}.tag`)} />;
}

/** The bank account's status in a line, leading to its screen. */
export function BankRow() {
  const status = useProfile().payoutStatus;
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.bank' });
  const navigation = useNavigation();
  return (
    <LinkRow
      icon={Landmark}
      tone={TONES[status]}
      title={t(`${status}.line`)}
      detail={t(`${status}.short`)}
      onPress={() => navigation.navigate('BecomeOrganiser')}
    />
  );
}
