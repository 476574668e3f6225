import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { color, radius, space } from '../../lib/theme/tokens';
import { useReducedMotion } from '../../lib/theme/useReducedMotion';
import { useContentWidth } from '../ui/frame';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { TicketStub } from './TicketStub';

const MAX_STUB_WIDTH = 380;

/** An order's tickets, one to a page, so that a camera never sees two codes. */
export function TicketPager({ order, index, onChange }) {
  const { t } = useTranslation();
  const pages = useRef(null);
  const animated = !useReducedMotion();
  const room = useContentWidth();
  const pageWidth = room + 2 * space.page;
  const last = order.tickets.length - 1;
  const turn = (step) => pages.current.scrollTo({ x: (index + step) * pageWidth, animated });
  const follow = ({ nativeEvent }) =>
    onChange(Math.max(0, Math.min(last, Math.round(nativeEvent.contentOffset.x / pageWidth))));
  return (
    <Column>
      <ScrollView
        ref={pages}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        style={styles.pages}
        onScroll={follow}
      >
        {order.tickets.map((ticket) => (
          <Column key={ticket.id} centred style={{ width: pageWidth }}>
            <TicketStub order={order} ticket={ticket} width={Math.min(room, MAX_STUB_WIDTH)} />
          </Column>
        ))}
      </ScrollView>
      {last > 0 && (
        <Row style={styles.turner}>
          <IconButton
            kind="plain"
            icon={ChevronLeft}
            label={t('tickets.previous')}
            disabled={index === 0}
            onPress={() => turn(-1)}
          />
          {order.tickets.map((ticket, place) => (
            <View key={ticket.id} style={[styles.dot, place === index && styles.current]} />
          ))}
          <IconButton
            kind="plain"
            icon={ChevronRight}
            label={t('tickets.next')}
            disabled={index === last}
            onPress={() => turn(1)}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  pages: { marginHorizontal: -space.page },
  turner: { justifyContent: 'center', marginBottom: -space.m },
  dot: { width: 6, height: 6, borderRadius: radius.round, backgroundColor: color.outline },
  current: { width: 20, backgroundColor: color.text },
});
