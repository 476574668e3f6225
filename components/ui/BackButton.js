import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

export function BackButton({ closes, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={closes ? X : ArrowLeft}
      label={t(closes ? 'common.close' : 'common.back')}
      onPress={() => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs'))}
      {...props}
    />
  );
}
