import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { color, radius, size, tint } from '../../lib/theme/tokens';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const twoDigitSteps = (count, step) => Array.from({ length: count }, (_, index) => `${index * step}`.padStart(2, '0'));
const HOURS = twoDigitSteps(24, 1);
const MINUTES = twoDigitSteps(12, 5);

const Dial = ({ label, options, value, onChange }) => (
  <Column gap="xs">
    <Text variant="caps" tone="secondary">
      {label}
    </Text>
    <Row wrap gap={null} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          style={[styles.option, option === value && styles.chosen]}
          onPress={() => onChange(option)}
        >
          <Text variant="figure" tone={option === value ? 'link' : 'text'}>
            {option}
          </Text>
        </Touchable>
      ))}
    </Row>
  </Column>
);

/** A time of day in two taps. */
export function ClockGrid({ value, onPick }) {
  const { t } = useTranslation();
  const [[hour, minute], setTime] = useState((value || '19:00').split(':'));
  return (
    <Column gap="m">
      <Dial label={t('common.picker.hour')} options={HOURS} value={hour} onChange={(to) => setTime([to, minute])} />
      <Dial
        label={t('common.picker.minutes')}
        options={MINUTES}
        value={minute}
        onChange={(to) => setTime([hour, to])}
      />
      <Button label={`${t('common.done')} · ${hour}:${minute}`} onPress={() => onPick(`${hour}:${minute}`)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    width: '16.66%',
    minHeight: size.touch,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { backgroundColor: tint.link, borderWidth: 1, borderColor: color.link },
});
