import BadgeEuro from 'lucide-react-native/icons/badge-euro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { explain } from '../../lib/i18n/explain';
import { useBlockOrganiser } from '../../lib/safety/useBlockOrganiser';
import { useReportForm } from '../../lib/safety/useReportForm';
import { duration } from '../../lib/theme/tokens';
import { MAX_REPORT_NOTE, REPORT_REASONS } from '../../supabase/functions/_shared/rules/reports';
import { Button } from '../ui/Button';
import { ChoiceList } from '../ui/ChoiceList';
import { LinkRow } from '../ui/LinkRow';
import { ErrorNotice, Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { useAnnouncement } from '../ui/useAnnouncement';
import { EmergencyNumbers } from './EmergencyNumbers';

const REASON_ICONS = { scam: BadgeEuro, unsafe: TriangleAlert, inappropriate: EyeOff, other: Ellipsis };

function Questions({ form: { report, change, noteError } }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'safety.report' });
  const reasons = REPORT_REASONS.map((value) => ({
    value,
    icon: REASON_ICONS[value],
    label: t(`reasons.${value}`),
    detail: t(`examples.${value}`),
  }));
  return (
    <>
      <ChoiceList
        label={t('reason')}
        options={reasons}
        value={report.reason}
        onChange={(reason) => change({ reason })}
      />
      {report.reason === 'unsafe' && <EmergencyNumbers />}
      <TextField
        multiline
        label={t('note')}
        hint={t('anonymous')}
        limit={MAX_REPORT_NOTE}
        error={noteError && explain(noteError)}
        value={report.note}
        onChangeText={(note) => change({ note })}
      />
    </>
  );
}

function Thanks({ reason, organiser, onBlocked }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'safety' });
  const block = useBlockOrganiser();
  useAnnouncement(t('report.thanks'));
  return (
    <>
      <Notice role="status" icon={CircleCheck} tone="good" title={t('report.thanks')} message={t('report.next')} />
      {reason === 'unsafe' && <EmergencyNumbers />}
      {organiser && (
        <RowGroup>
          <LinkRow
            icon={UserRoundX}
            tone="bad"
            title={t('block.action', { name: organiser.name })}
            detail={t('block.offer')}
            onPress={() => block(organiser, { onBlocked })}
          />
        </RowGroup>
      )}
    </>
  );
}

/** For members. An unsent report is still there when the sheet opens again. */
export function ReportSheet({ event, visible, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'safety.report' });
  const form = useReportForm(event.id);
  const { isSuccess: sent, isPending, error, variables, reset } = form.sending;

  function close() {
    onClose();
    // Once the sheet has slid away, so that the blank form does not flash.
    if (sent) setTimeout(reset, duration.slow);
  }

  const footer = sent ? (
    <Button label={t('done')} onPress={close} />
  ) : (
    <>
      <ErrorNotice error={form.reasonError || error} />
      <Button label={t('send')} busy={isPending} onPress={form.submit} />
    </>
  );
  return (
    <Sheet title={t(sent ? 'sent' : 'title')} visible={visible} onClose={close} footer={footer}>
      {sent ? (
        <Thanks reason={variables.reason} organiser={event.organiser} onBlocked={close} />
      ) : (
        <Questions form={form} />
      )}
    </Sheet>
  );
}
