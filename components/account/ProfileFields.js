import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { explain } from '../../lib/i18n/explain';
import { TownField } from '../towns/TownField';
import { FormTextField } from '../ui/FormTextField';
import { PhotoPicker } from './PhotoPicker';

/** The fields that setup and editing share. `children` is the birth date, which only setup can write. */
export function ProfileFields({ control, children }) {
  const { t } = useTranslation();
  const name = useWatch({ control, name: 'name' });
  const { value: photo, onChange: setPhoto } = useController({ control, name: 'photo' }).field;
  const {
    field: { value: town, onChange: setTown },
    fieldState: { error },
  } = useController({ control, name: 'town' });
  return (
    <>
      <PhotoPicker name={name} photo={photo} onChange={setPhoto} />
      <FormTextField
        control={control}
        name="name"
        label={t('account.form.name')}
        hint={t('account.form.nameHint')}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      {children}
      <TownField
        label={t('account.form.town')}
        hint={t('account.form.townHint')}
        error={error && explain(error.message)}
        town={town}
        onChange={setTown}
      />
    </>
  );
}
