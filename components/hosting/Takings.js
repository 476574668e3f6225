import { useTranslation } from 'react-i18next';
import { useFormat } from '../../lib/format/useFormat';
import { FEE_PERCENT } from '../../supabase/functions/_shared/rules/money';
import { Figure } from '../ui/Figure';
import { Row } from '../ui/Layout';

export function Takings({ figures: { sold, grossCents, netCents } }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.figures' });
  const format = useFormat();
  return (
    <Row wrap>
      <Figure label={t('sold')} value={format.number(sold)} />
      <Figure label={t('gross')} value={format.money(grossCents)} />
      <Figure label={t('net', { fee: FEE_PERCENT })} value={format.money(netCents)} tone="good" />
    </Row>
  );
}
