import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '../../lib/feedback/askToConfirm';
import { DECISIONS } from '../../lib/staff/decisions';
import { nameOf } from '../../lib/staff/nameOf';
import { useDecision } from '../../lib/staff/useDecision';
import { Button } from '../ui/Button';
import { ReasonSheet } from './ReasonSheet';

const ICONS = {
  feature: Sparkles,
  suspendEvent: Ban,
  restoreEvent: Undo2,
  suspendUser: UserRoundX,
  restoreUser: Undo2,
  approve: ShieldCheck,
  closeThread: Archive,
  retryTransfer: RotateCcw,
};

/** Makes the decision `name`, about `person`, once it has what that decision asks for. */
export function DecisionButton({ name, input, person, main, onDecided, ...button }) {
  const { t } = useTranslation(undefined, { keyPrefix: `staff.decisions.${name}` });
  const { asks, danger, usualReasons } = DECISIONS[name];
  const deciding = useDecision(name, { onDecided, inForm: asks === 'reason' });
  // Kept from the tap, so that a report which arrives behind the sheet is not decided unread.
  const [awaitingReason, setAwaitingReason] = useState(null);
  const question = asks && {
    title: t('question', { name: nameOf(person) }),
    message: t('effect'),
    confirmLabel: t('action'),
    danger,
  };

  async function begin() {
    if (asks === 'reason') setAwaitingReason(input);
    else if (!asks || (await askToConfirm(question))) deciding.mutate(input);
  }

  return (
    <>
      <Button
        kind={main ? 'filled' : 'outlined'}
        tone={danger ? 'bad' : undefined}
        icon={ICONS[name]}
        label={t('action')}
        busy={deciding.isPending}
        onPress={begin}
        {...button}
      />
      {asks === 'reason' && (
        <ReasonSheet
          visible={Boolean(awaitingReason)}
          question={question}
          usualReasons={usualReasons}
          reader={person}
          deciding={deciding}
          onSubmit={({ reason }) =>
            deciding.mutate({ ...awaitingReason, reason }, { onSuccess: () => setAwaitingReason(null) })
          }
          onClose={() => setAwaitingReason(null)}
        />
      )}
    </>
  );
}
