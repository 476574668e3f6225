import { Field } from './Field';
import { Input } from './Input';

/** A labelled Input. `limit` shows a counter but cuts nothing, so that a long paste is not lost. */
export function TextField({ label, note, hint, error, limit, style, ...input }) {
  const counter = limit && `${[...(input.value ?? '')].length} / ${limit}`;
  return (
    <Field label={label} note={counter ?? note} hint={hint} error={error} style={style}>
      {/* iOS lifts a field of several lines above the keyboard only if it grows instead of scrolling. */}
      <Input label={label} invalid={Boolean(error)} scrollEnabled={!input.multiline} {...input} />
    </Field>
  );
}
