import Eye from 'lucide-react-native/icons/eye';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../../lib/hosting/useFormField';
import { ChoiceList } from '../../ui/ChoiceList';
import { FieldMessage } from '../../ui/Field';
import { FormTextField } from '../../ui/FormTextField';
import { Notice } from '../../ui/Notice';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { FieldPair } from './FieldPair';

const VISIBILITIES = { public: Globe, private: Lock };

export function VisibilitySection() {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.visibility' });
  const { value, error, set } = useFormField('visibility');
  const options = Object.entries(VISIBILITIES).map(([name, icon]) => ({
    value: name,
    icon,
    label: t(`${name}.name`),
    detail: t(`${name}.detail`),
  }));
  return (
    <Section title={t('heading')}>
      <ChoiceList label={t('heading')} options={options} value={value} onChange={set} />
      <FieldMessage error={error} />
      <Notice icon={Eye} title={t('whoSeesAddress')} message={t(`${value}.address`)} />
    </Section>
  );
}

export function GuestsSection() {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.guests' });
  const { value, error, set } = useFormField('verifiedOnly');
  return (
    <Section title={t('heading')}>
      <FieldPair>
        <FormTextField name="ageMin" deps="ageMax" label={t('ageMin')} inputMode="numeric" selectTextOnFocus />
        <FormTextField name="ageMax" label={t('ageMax')} inputMode="numeric" selectTextOnFocus />
      </FieldPair>
      <RowGroup>
        <SwitchRow
          icon={ShieldCheck}
          tone="good"
          title={t('verifiedOnly')}
          detail={t('verifiedOnlyDetail')}
          value={value}
          onChange={set}
        />
      </RowGroup>
      <FieldMessage error={error} />
    </Section>
  );
}
