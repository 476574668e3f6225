import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { townLabel } from '../../lib/towns/townLabel';
import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Layout';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

export function MemberCard({ profile }) {
  const { t } = useTranslation();
  return (
    <Row gap="l">
      <Avatar person={profile} size={80} />
      <Column fill gap="xs">
        <Text variant="title" aria-level={2}>
          {profile.name}
        </Text>
        <Text variant="label" tone="secondary">
          {townLabel(profile.town)}
        </Text>
        <Row wrap gap="xs">
          {profile.verified && <Tag tone="good" icon={BadgeCheck} label={t('common.verifiedIdentity')} />}
          {profile.hosts && <Tag tone="lantern" label={t('account.profile.organiser')} />}
          {profile.role === 'staff' && <Tag tone="link" label={t('common.team')} />}
        </Row>
      </Column>
    </Row>
  );
}
