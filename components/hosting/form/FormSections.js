import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { space } from '../../../lib/theme/tokens';
import { useReducedMotion } from '../../../lib/theme/useReducedMotion';
import { Column } from '../../ui/Layout';
import { CoverSection } from './CoverSection';
import { EssentialsSection } from './EssentialsSection';
import { GuestsSection, VisibilitySection } from './GuestsSection';
import { ScheduleSection } from './ScheduleSection';
import { TicketsSection } from './TicketsSection';
import { VenueSection } from './VenueSection';

const SECTIONS = [
  { Fields: CoverSection, names: ['coverPath', 'poster'] },
  { Fields: EssentialsSection, names: ['title', 'themeId', 'category', 'description'] },
  { Fields: ScheduleSection, names: ['start', 'end'] },
  { Fields: VenueSection, names: ['venue'] },
  { Fields: TicketsSection, names: ['capacity', 'price'] },
  { Fields: VisibilitySection, names: ['visibility'] },
  { Fields: GuestsSection, names: ['ageMin', 'ageMax', 'verifiedOnly'] },
];

/** Every field, under `children`. `ref.reveal(names)` scrolls to the first section that holds one of those fields. */
export function FormSections({ ref, scrollRef, cover, children }) {
  const animated = !useReducedMotion();
  const page = useRef(null);
  const sections = useRef([]);

  useImperativeHandle(ref, () => ({
    reveal(faulty) {
      const first = SECTIONS.findIndex(({ names }) => names.some((name) => faulty.includes(name)));
      sections.current[first]?.measureLayout(page.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: top - space.xs, animated }),
      );
    },
  }));

  return (
    <Column ref={page} collapsable={false} gap="xxl">
      {children}
      {SECTIONS.map(({ Fields, names }, index) => (
        <View key={names[0]} ref={(view) => void (sections.current[index] = view)} collapsable={false}>
          <Fields cover={cover} />
        </View>
      ))}
    </Column>
  );
}
