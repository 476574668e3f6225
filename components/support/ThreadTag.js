import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Tag } from '../ui/Tag';

const LOOKS = {
  open: { icon: Clock, tone: 'waiting' },
  answered: { icon: Check, tone: 'good' },
  closed: { icon: Archive },
};

export function ThreadTag({ status, ...tag }) {
  const { t } = useTranslation();
  return <Tag {...LOOKS[status]} label={t(`support.status.${status}`)} {...tag} />;
}
