import type { ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session';
import { GrowerProfile } from './GrowerProfile';
import { VisitorProfile } from './VisitorProfile';

export function MeScreen(): ReactElement {
  const user = useAppSelector(selectUser);
  return user ? (
    <GrowerProfile key={user.id} user={user} />
  ) : (
    <VisitorProfile />
  );
}
