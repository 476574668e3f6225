import { i18n } from '../i18n/i18n';

/** The console still meets deleted accounts, which have no name, in old reports, refunds and decisions. */
export const nameOf = (person) => person.name || i18n.t('staff.person.deleted');

/** A decision without an author was the schedule's. */
export const authorOf = ({ author }) => (author ? nameOf(author) : i18n.t('staff.log.automatic'));
