import { useTranslation } from 'react-i18next';
import { Column } from '../ui/Layout';
import { Section } from '../ui/Section';
import { Segments } from '../ui/Segments';
import { PayoutsCard } from './PayoutsCard';
import { SalesChart } from './SalesChart';
import { Takings } from './Takings';
import { UnsavedForms } from './UnsavedForms';

export const SECTIONS = ['upcoming', 'drafts', 'past'];

/** Everything above the dashboard's list of events. */
export function DashboardSummary({ summary, section, onSection }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.dashboard' });
  const { counts } = summary;
  const hasPublished = counts.upcoming + counts.past > 0;
  const options = SECTIONS.map((value) => ({
    value,
    label: [t(`${value}.name`), counts[value]].filter(Boolean).join('\u00a0·\u00a0'),
  }));
  return (
    <Column gap="xl">
      <Column gap="s">
        <UnsavedForms />
        {hasPublished && <Takings figures={summary} />}
        <PayoutsCard payouts={summary.payouts} />
        {summary.sold > 0 && <SalesChart days={summary.salesByDay} />}
      </Column>
      {(hasPublished || counts.drafts > 0 || section !== 'upcoming') && (
        <Section title={t('events')}>
          <Segments label={t('events')} options={options} value={section} onChange={onSection} />
        </Section>
      )}
    </Column>
  );
}
