import { useState, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppContext } from '../../context/AppContextProvider';
import {
  nameSchema,
  type PersonFields,
} from '../../domain/people/personFields';
import { selectNamesakeFinder } from '../../store/selectors/duplicates';
import { avatarSizes, spacing } from '../../theme/tokens';
import { Notice, Text } from '../ui';
import { PersonAvatar } from './PersonAvatar';

interface Props {
  control: Control<PersonFields>;
  field: 'name' | 'altName';
  personId?: string;
}

/** Shows who already has the name in `field`. It does not prevent saving. */
export function NamesakeNotice({
  control,
  field,
  personId,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { store } = useAppContext();
  // Read once, so that the person is not marked as their own duplicate on save.
  const [findNamesakes] = useState(() =>
    selectNamesakeFinder(store.getState()),
  );
  const [name, altName] = useWatch({ control, name: ['name', 'altName'] });

  function findNamesake(text: string) {
    const validName = nameSchema.safeParse(text).data;
    return (
      validName && findNamesakes(validName).find(({ id }) => id !== personId)
    );
  }

  // One notice is enough when both names match.
  const namesake =
    field === 'name'
      ? findNamesake(name)
      : !findNamesake(name) && findNamesake(altName);
  if (!namesake) {
    return null;
  }
  return (
    <Notice
      tone="slipping"
      icon="people-outline"
      message={t(
        personId
          ? 'personForm.duplicateEditMessage'
          : 'personForm.duplicateMessage',
      )}
    >
      <View style={styles.namesake}>
        <PersonAvatar person={namesake} size={avatarSizes.sm} />
        <Text
          preset="secondaryStrong"
          color="slipping"
          numberOfLines={2}
          style={styles.name}
        >
          {[namesake.name, namesake.note || namesake.tags[0]]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  namesake: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  name: { flex: 1 },
});
