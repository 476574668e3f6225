import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../lib/format/useFormat';
import { nameOf } from '../../lib/staff/nameOf';
import { useEventReports } from '../../lib/staff/useConsole';
import { useConsoleNavigation } from '../../lib/staff/useConsoleNavigation';
import { space } from '../../lib/theme/tokens';
import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Layout';
import { NextPage } from '../ui/List';
import { RowBones } from '../ui/Placeholder';
import { QueryState } from '../ui/QueryState';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ReasonTag } from './tags';

function Report({ report: { person, reason, note, at } }) {
  const format = useFormat();
  const { follow } = useConsoleNavigation();
  return (
    <Touchable style={styles.report} onPress={() => follow('people', person.id)}>
      <Avatar person={person} size={36} />
      <Column fill gap="xs">
        <Row wrap spread gap="xs">
          <Row wrap style={styles.who}>
            <Text variant="strong">{nameOf(person)}</Text>
            <ReasonTag reason={reason} />
          </Row>
          <Text variant="label" tone="secondary">
            {format.briefMoment(at)}
          </Text>
        </Row>
        {Boolean(note) && <Text>{note}</Text>}
      </Column>
    </Touchable>
  );
}

/** An event's reports of one status, the latest first. Draws nothing if there are none. */
export function EventReports({ event, list, children }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'staff.reports' });
  const query = useEventReports(event, list);
  if (!event.reports[list]) return null;
  return (
    <Section title={t(list)}>
      <QueryState query={query} placeholder={<RowBones rows={2} picture={36} />}>
        {(reports) => (
          <RowGroup>
            {reports.map((report) => (
              <Report key={report.id} report={report} />
            ))}
            {query.hasNextPage && <NextPage query={query} />}
            {children}
          </RowGroup>
        )}
      </QueryState>
    </Section>
  );
}

const styles = StyleSheet.create({
  report: { flexDirection: 'row', gap: space.m, padding: space.m },
  who: { flexShrink: 1 },
});
