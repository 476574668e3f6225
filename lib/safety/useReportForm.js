import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { MAX_REPORT_NOTE } from '../../supabase/functions/_shared/rules/reports';
import { sendReport } from './reportsRepository';

// The id outlives a failed send, so that a retry does not count twice towards the flag.
const blankReport = () => ({ reportId: randomUUID(), reason: null, note: '', submitted: false });

export function useReportForm(eventId) {
  const [report, setReport] = useState(blankReport);
  const sending = useMutation({ mutationFn: sendReport, onSuccess: () => setReport(blankReport()) });
  const change = (fields) => setReport((current) => ({ ...current, ...fields }));
  const tooLong = [...report.note].length > MAX_REPORT_NOTE;

  return {
    report,
    change,
    sending,
    reasonError: report.submitted && !report.reason && 'report_reason_required',
    noteError: tooLong && 'report_note_length',
    submit() {
      change({ submitted: true });
      if (report.reason && !tooLong) sending.mutate({ ...report, eventId });
    },
  };
}
