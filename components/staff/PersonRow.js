import { nameOf } from '../../lib/staff/nameOf';
import { useConsoleNavigation } from '../../lib/staff/useConsoleNavigation';
import { Avatar } from '../ui/Avatar';
import { LinkRow } from '../ui/LinkRow';

/** Names a person in someone else's file, and leads to theirs. */
export function PersonRow({ person, ...row }) {
  const { follow } = useConsoleNavigation();
  return (
    <LinkRow
      leading={<Avatar person={person} />}
      title={nameOf(person)}
      onPress={() => follow('people', person.id)}
      {...row}
    />
  );
}
