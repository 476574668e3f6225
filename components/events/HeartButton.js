import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { useAsMember } from '../../lib/account/useAsMember';
import { setFavourite, useIsFavourite } from '../../lib/favourites/hearts';
import { toast } from '../../lib/feedback/toast';
import { IconButton } from '../ui/IconButton';

/** It is `undoable` where letting go of an event also takes its card away. */
export function HeartButton({ event, kind = 'smoked', undoable, style }) {
  const { t } = useTranslation();
  const saved = useIsFavourite(event.id);
  const asMember = useAsMember();
  const restingTone = kind === 'plain' ? 'secondary' : 'text';
  const save = () => setFavourite(event.id, true);

  function remove() {
    if (undoable) toast(t('event.favourites.removed'), { label: t('common.undo'), onPress: save });
    setFavourite(event.id, false);
  }

  return (
    <IconButton
      icon={Heart}
      kind={kind}
      tone={saved ? 'lantern' : restingTone}
      filled={saved}
      label={t(saved ? 'cards.unsave' : 'cards.save', { title: event.title })}
      style={style}
      onPress={saved ? remove : () => asMember(save)}
    />
  );
}
