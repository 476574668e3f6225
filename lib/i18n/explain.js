import { i18n } from './i18n';

/** Plain words for an AppError or a bare error code. Nothing raw ever reaches a screen. */
export const explain = (error) => i18n.t([`errors.${error?.code ?? error}`, 'errors.server_error']);
