import { askToConfirm } from '../feedback/askToConfirm';
import { i18n } from '../i18n/i18n';
import { signOut } from './session';

/** Resolves to whether the person went through with it. */
export async function confirmSignOut() {
  const agreed = await askToConfirm({
    title: i18n.t('account.signOut.title'),
    message: i18n.t('account.signOut.message'),
    confirmLabel: i18n.t('account.profile.signOut'),
  });
  if (agreed) await signOut();
  return agreed;
}
