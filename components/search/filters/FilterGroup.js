import { Column, Row } from '../../ui/Layout';
import { Slider } from '../../ui/Slider';
import { Text } from '../../ui/Text';

/** One filter's title, its current `reading`, and its controls. */
export const FilterGroup = ({ title, reading, children }) => (
  <Column gap="s" role="group" aria-label={title}>
    <Row spread>
      <Text variant="strong">{title}</Text>
      {Boolean(reading) && (
        <Text variant="labelStrong" tone="link" shrink>
          {reading}
        </Text>
      )}
    </Row>
    {children}
  </Column>
);

/** A slider that stops at each of `steps`, with a word under both `ends`. */
export const StepSlider = ({ steps, value, ends, onChange, ...slider }) => (
  <Column>
    <Slider
      value={steps.indexOf(value)}
      max={steps.length - 1}
      onChange={(index) => onChange(steps[index])}
      {...slider}
    />
    <Row spread aria-hidden>
      {ends.map((end) => (
        <Text key={end} variant="label" tone="secondary">
          {end}
        </Text>
      ))}
    </Row>
  </Column>
);
