import type { ComponentProps, ReactElement } from 'react';
import type { Person } from '../../domain/records';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { Avatar } from '../ui';

interface Props extends Pick<ComponentProps<typeof Avatar>, 'size' | 'shape'> {
  person: Pick<Person, 'name' | 'photoFileName'>;
}

export function PersonAvatar({ person, ...props }: Props): ReactElement {
  return (
    <Avatar
      name={person.name}
      uri={usePhotoUri(person.photoFileName)}
      {...props}
    />
  );
}
