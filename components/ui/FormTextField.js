import { Controller } from 'react-hook-form';
import { explain } from '../../lib/i18n/explain';
import { TextField } from './TextField';

/** A TextField bound to react-hook-form. A schema's messages are error codes; `deps` are checked along with it. */
export function FormTextField({ control, name, deps, tidy = (typed) => typed, ...props }) {
  return (
    <Controller
      control={control}
      name={name}
      rules={{ deps }}
      render={({ field: { ref, value, onChange, onBlur }, fieldState: { error } }) => (
        <TextField
          ref={ref}
          value={value}
          onChangeText={(typed) => onChange(tidy(typed))}
          onBlur={onBlur}
          error={error && explain(error.message)}
          {...props}
        />
      )}
    />
  );
}
