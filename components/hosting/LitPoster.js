import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useFormat } from '../../lib/format/useFormat';
import { color, space } from '../../lib/theme/tokens';
import { EventCover } from '../events/EventCover';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

const WIDTH = 360;
const HEIGHT = 76;
const SAG = 28;
const TONES = ['bad', 'lantern', 'good', 'lantern', 'link', 'waiting', 'bad'];

function Lantern({ along, tone }) {
  return (
    <G transform={`translate(${along * WIDTH} ${4 * SAG * along * (1 - along) + 17})`}>
      <Circle r={28} fill="url(#glow)" />
      <Rect x={-4} y={-16} width={8} height={31} rx={2} fill={color.outline} />
      <Ellipse rx={12} ry={13} fill={color[tone]} />
      <Ellipse rx={5} ry={13} fill={color.text} opacity={0.35} />
    </G>
  );
}

const Garland = () => (
  <Svg aria-hidden width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
    <Defs>
      <RadialGradient id="glow">
        <Stop offset={0.3} stopColor={color.lantern} stopOpacity={0.35} />
        <Stop offset={1} stopColor={color.lantern} stopOpacity={0} />
      </RadialGradient>
    </Defs>
    <Path d={`M0 1 Q${WIDTH / 2} ${2 * SAG + 1} ${WIDTH} 1`} stroke={color.outline} fill="none" />
    {TONES.map((tone, index) => (
      <Lantern key={index} along={(index + 1) / (TONES.length + 1)} tone={tone} />
    ))}
  </Svg>
);

/** A newly published event, pinned up under a string of lanterns. */
export function LitPoster({ event }) {
  const format = useFormat();
  return (
    <View style={styles.scene}>
      <Garland />
      <Card padding={null} gap={null} style={styles.poster}>
        <EventCover event={event} style={styles.cover} />
        <Column style={styles.words}>
          <Text variant="strong">{event.title}</Text>
          <Text variant="label" tone="secondary">
            {format.start(event)} · {event.city}
          </Text>
        </Column>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignItems: 'center' },
  poster: { width: 250, transform: [{ rotate: '-2deg' }] },
  cover: { width: '100%', aspectRatio: 16 / 9 },
  words: { padding: space.m },
});
