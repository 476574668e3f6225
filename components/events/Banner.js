import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme/tokens';
import { Fade } from '../ui/Fade';
import { EventCover } from './EventCover';

/** A cover that melts into the page. What follows it overlaps its foot. With `bleed` it crosses the page's margins. */
export const Banner = ({ event, bleed }) => (
  <View style={[styles.banner, bleed && styles.bleed]}>
    <EventCover full event={event} style={styles.cover} />
    <Fade height="42%" />
  </View>
);

const MOSTLY_GONE = 140;

/** Whether the banner has left the top of the list that `onScroll` is given to. */
export function useBannerScroll() {
  const [pastBanner, setPastBanner] = useState(false);
  return { pastBanner, onScroll: ({ nativeEvent }) => setPastBanner(nativeEvent.contentOffset.y > MOSTLY_GONE) };
}

const styles = StyleSheet.create({
  banner: { marginBottom: -space.xxl },
  bleed: { marginHorizontal: -space.page, marginTop: -space.xs },
  cover: { width: '100%', aspectRatio: 1.4, maxHeight: 360 },
});
