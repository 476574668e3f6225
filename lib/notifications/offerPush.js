import { DAY } from '../../supabase/functions/_shared/rules/wallTime';
import { readStored, writeStored } from '../cache/accountStorage';
import { askToConfirm } from '../feedback/askToConfirm';
import { i18n } from '../i18n/i18n';
import { readPermission } from './pushService';
import { askPushPermission } from './usePushPermission';

const LAST_OFFER = 'pushOfferedAt';
const BETWEEN_OFFERS = 30 * DAY;

/**
 * Says what notifications bring. Only a yes leads to the system's prompt, which iOS shows just once.
 * Does nothing where the question is settled, or was asked lately.
 */
export async function offerPush() {
  if ((await readPermission()) !== 'askable') return;
  if (Date.now() - ((await readStored(LAST_OFFER)) ?? 0) < BETWEEN_OFFERS) return;
  await writeStored(LAST_OFFER, Date.now());

  const wanted = await askToConfirm({
    title: i18n.t('inbox.push.title'),
    message: i18n.t('inbox.push.message'),
    confirmLabel: i18n.t('inbox.push.accept'),
    cancelLabel: i18n.t('common.notNow'),
  });
  if (wanted) await askPushPermission();
}
