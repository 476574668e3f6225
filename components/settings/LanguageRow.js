import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguageChoice } from '../../lib/preferences/useLanguageChoice';
import { LANGUAGES } from '../../supabase/functions/_shared/rules/locales';
import { ChoiceList } from '../ui/ChoiceList';
import { LinkRow } from '../ui/LinkRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function LanguageRow() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.language' });
  const [choice, choose] = useLanguageChoice();
  const [choosing, setChoosing] = useState(false);
  // Each is named in its own words, for someone who cannot read the current one.
  const options = [
    { value: null, label: t('device') },
    ...LANGUAGES.map((language) => ({ value: language, label: t('ownName', { lng: language }) })),
  ];

  function pick(language) {
    choose(language);
    setChoosing(false);
  }

  return (
    <>
      <LinkRow
        icon={Languages}
        tone="link"
        title={t('title')}
        detail={t('ownName')}
        onPress={() => setChoosing(true)}
      />
      <Sheet visible={choosing} title={t('title')} onClose={() => setChoosing(false)}>
        <ChoiceList label={t('title')} options={options} value={choice} onChange={pick} />
        <Text variant="label" tone="secondary">
          {t('reach')}
        </Text>
      </Sheet>
    </>
  );
}
