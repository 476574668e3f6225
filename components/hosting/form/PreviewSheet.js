import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../lib/account/useAccount';
import { previewOf } from '../../../lib/hosting/previewOf';
import { EventPreview } from '../../eventPage/EventPreview';
import { EventCard } from '../../events/EventCard';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';

function Previews() {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting' });
  const values = useWatch();
  const event = previewOf(values, useProfile(), t('untitled'));
  return (
    <>
      {!(values.start && values.venue) && <Notice message={t('preview.incomplete')} />}
      <EventPreview event={event} />
      {event.visibility === 'public' && (
        <Section title={t('preview.inLists')}>
          <EventCard event={event} preview />
        </Section>
      )}
    </>
  );
}

export function PreviewSheet(sheet) {
  const { t } = useTranslation();
  return (
    <Sheet tall title={t('hosting.preview.title')} {...sheet}>
      <Previews />
    </Sheet>
  );
}
