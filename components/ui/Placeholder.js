import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { color, radius } from '../../lib/theme/tokens';
import { Card } from './Card';
import { Column, Row } from './Layout';

const PATIENCE_MS = 300;

/** A grey shape standing for a picture or a line of text. */
export const Bone = ({ width = '100%', height = 14, round = 'tag', style }) => (
  <View style={[styles.bone, { width, height, borderRadius: radius[round] }, style]} />
);

/** Cards with a `picture` of that size and three lines. */
export function RowBones({ rows = 4, picture = 86 }) {
  return Array.from({ length: rows }, (_, index) => (
    <Card key={index} padding="s">
      <Row gap="m">
        <Bone width={picture} height={picture} round="control" />
        <Column fill gap="s">
          <Bone width="45%" height={10} />
          <Bone width="85%" />
          {picture > 60 && <Bone width="30%" height={10} />}
        </Column>
      </Row>
    </Card>
  ));
}

/** Shows nothing at first, so that a quick reply never flashes, then shapes like the awaited content. */
export function Placeholder({ children = <RowBones /> }) {
  const { t } = useTranslation();
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Column gap="s" accessible role="progressbar" aria-label={t('common.loading')}>
      {due && children}
    </Column>
  );
}

const styles = StyleSheet.create({ bone: { backgroundColor: color.nested } });
