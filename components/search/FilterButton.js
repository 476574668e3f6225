import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';

export function FilterButton({ count, onPress }) {
  const { t } = useTranslation();
  const tone = count ? 'link' : 'text';
  return (
    <IconButton
      kind="field"
      icon={SlidersHorizontal}
      label={t('discovery.filters.title')}
      {...{ tone, count, onPress }}
    />
  );
}
