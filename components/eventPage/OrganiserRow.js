import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function OrganiserRow({ organiser, children }) {
  const { t } = useTranslation();
  return (
    <Row gap="m">
      <Avatar person={organiser} />
      <Column fill>
        <Text variant="strong">
          {organiser.name ? t('event.hostedBy', { name: organiser.name }) : t('event.hostGone')}
        </Text>
        {organiser.verified && (
          <Row gap="xs">
            <Icon icon={BadgeCheck} size={14} tone="good" />
            <Text variant="label" tone="secondary" shrink>
              {t('common.verifiedIdentity')}
            </Text>
          </Row>
        )}
      </Column>
      {children}
    </Row>
  );
}
