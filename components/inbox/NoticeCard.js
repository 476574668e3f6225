import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../lib/account/useAccount';
import { useFormat } from '../../lib/format/useFormat';
import { radius, tint } from '../../lib/theme/tokens';
import { describeNotice, INBOX_PATH } from '../../supabase/functions/_shared/rules/notices/describeNotice';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { lookOf } from './noticeLooks';

export function NoticeCard({ notice }) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const linkTo = useLinkTo();
  const { title, body, path } = describeNotice(notice, i18n.language, useProfile()?.town.timeZone);
  const look = lookOf(notice.kind);
  return (
    <Card padding="m" style={styles.card} onPress={path === INBOX_PATH ? undefined : () => linkTo(path)}>
      <View style={[styles.disc, { backgroundColor: tint[look.tone] }]}>
        <Icon {...look} />
      </View>
      <Column fill gap="xs">
        <Text variant="strong">{title}</Text>
        <Text variant="label" tone={notice.isNew ? 'text' : 'secondary'}>
          {body}
        </Text>
        <Row spread wrap>
          <Text variant="small" tone="secondary">
            {format.moment(notice.createdAt)}
          </Text>
          {notice.isNew && <Tag tone="link" label={t('inbox.unread')} />}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  disc: { width: 40, height: 40, borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
