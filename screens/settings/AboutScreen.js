import Constants from 'expo-constants';
import { openBrowserAsync } from 'expo-web-browser';
import Earth from 'lucide-react-native/icons/earth';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Column } from '../../components/ui/Layout';
import { LinkRow } from '../../components/ui/LinkRow';
import { Mark } from '../../components/ui/Mark';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { toast } from '../../lib/feedback/toast';
import { settings } from '../../lib/settings';

const PUBLISHER_LINKS = [
  {
    name: 'contact',
    icon: Mail,
    detail: settings.contactEmail,
    url: settings.contactEmail && `mailto:${settings.contactEmail}`,
  },
  { name: 'terms', icon: FileText, url: settings.termsUrl },
  { name: 'privacy', icon: Lock, url: settings.privacyUrl },
].filter((link) => link.url);

const CREDITS = [
  {
    name: 'towns',
    icon: Landmark,
    detail: 'INSEE, La Poste, DGCL, Etalab · Licence Ouverte',
    url: 'https://www.etalab.gouv.fr/licence-ouverte-open-licence/',
  },
  { name: 'points', icon: MapPin, detail: 'GeoNames · CC BY 4.0', url: 'https://www.geonames.org' },
  { name: 'outlines', icon: Earth, detail: 'Natural Earth', url: 'https://www.naturalearthdata.com' },
];

const open = (url) => (url.startsWith('mailto:') ? Linking.openURL(url) : openBrowserAsync(url));

export default function AboutScreen() {
  const { t } = useTranslation();
  const row = ({ name, url, ...look }) => (
    <LinkRow
      key={name}
      role="link"
      tone="link"
      title={t(`settings.about.${name}`)}
      arrow={ExternalLink}
      onPress={() => open(url).catch(() => toast(t('settings.about.noApp')))}
      {...look}
    />
  );
  return (
    <Screen title={t('settings.about.title')}>
      <Column centred gap="xs">
        <Mark size={96} />
        <Text variant="display" aria-level={2}>
          Lampion
        </Text>
        <Text variant="reading" tone="secondary" centred>
          {t('account.welcome.tagline')}
        </Text>
        <Text variant="label" tone="secondary" selectable>
          {t('settings.about.version', { version: Constants.expoConfig.version })}
        </Text>
      </Column>
      {PUBLISHER_LINKS.length > 0 && <RowGroup>{PUBLISHER_LINKS.map(row)}</RowGroup>}
      <RowGroup title={t('settings.about.credits')}>{CREDITS.map(row)}</RowGroup>
    </Screen>
  );
}
