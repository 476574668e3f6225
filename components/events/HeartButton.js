import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { useAsMember } from '../../lib/account/useAsMember';
import { useFavourite } from '../../lib/favourites/useFavourite';
import { IconButton } from '../ui/IconButton';

export function HeartButton({ event, kind = 'smoked', style }) {
  const { t } = useTranslation();
  const [saved, setSaved] = useFavourite(event.id);
  const asMember = useAsMember();
  const restingTone = kind === 'plain' ? 'secondary' : 'text';
  return (
    <IconButton
      icon={Heart}
      kind={kind}
      tone={saved ? 'lantern' : restingTone}
      filled={saved}
      label={t(saved ? 'cards.unsave' : 'cards.save', { title: event.title })}
      style={style}
      onPress={() => asMember(() => setSaved(!saved))}
    />
  );
}
