import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { PackItem, Person } from '../../../domain/records';
import { useAppState } from '../../../hooks/useAppState';
import { usePhotoUri } from '../../../hooks/usePhotoUri';
import { avatarSizes, radii, spacing } from '../../../theme/tokens';
import { PersonAvatar } from '../../people/PersonAvatar';
import {
  IconTile,
  ListRow,
  Photo,
  RowGroup,
  Section,
  Text,
  Touchable,
} from '../../ui';

const FACE_SIZE = 88;
/** In points at the default text size. Narrower columns split names mid-word. */
const MIN_WIDTH_FOR_THREE_COLUMNS = 280;

/** Opens the person, where a better note can be added. */
function FaceTile({ person }: { person: Person }): ReactElement {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasThreeColumns = width / fontScale >= MIN_WIDTH_FOR_THREE_COLUMNS;
  return (
    <Touchable
      label={person.name}
      onPress={() =>
        navigation.navigate('PersonDetail', { personId: person.id })
      }
      style={[
        styles.tile,
        hasThreeColumns ? styles.thirdWidth : styles.halfWidth,
      ]}
    >
      <PersonAvatar person={person} size={FACE_SIZE} shape="square" />
      <Text
        preset="secondaryStrong"
        isCentered
        numberOfLines={3}
        style={styles.name}
      >
        {person.name}
      </Text>
    </Touchable>
  );
}

function PackItemRow({ item }: { item: PackItem }): ReactElement {
  const uri = usePhotoUri(item.photoFileName);
  return (
    <ListRow
      title={item.answer}
      subtitle={item.prompt}
      maxLineCount={2}
      leading={
        uri ? (
          <Photo uri={uri} style={styles.thumbnail} />
        ) : (
          <IconTile icon="albums-outline" />
        )
      }
    />
  );
}

/** Lists the people or pack items of `itemIds`, leaving out any since deleted. */
export function DifficultItems({
  itemIds,
}: {
  itemIds: readonly string[];
}): ReactElement {
  const { t } = useTranslation();
  const people = useAppState(
    useShallow(state => itemIds.flatMap(id => state.people.get(id) ?? [])),
  );
  const packItems = useAppState(
    useShallow(state => itemIds.flatMap(id => state.packItems.get(id) ?? [])),
  );
  return (
    <>
      {people.length > 0 && (
        <Section title={t('practice.summary.faces')}>
          <View style={styles.grid}>
            {people.map(person => (
              <FaceTile key={person.id} person={person} />
            ))}
          </View>
        </Section>
      )}
      {packItems.length > 0 && (
        <Section title={t('practice.summary.items')}>
          <RowGroup>
            {packItems.map(item => (
              <PackItemRow key={item.id} item={item} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  tile: { alignItems: 'center', gap: spacing.xs },
  thirdWidth: { width: '33.3%' },
  halfWidth: { width: '50%' },
  name: { alignSelf: 'stretch', paddingHorizontal: spacing.xs },
  thumbnail: {
    width: avatarSizes.sm,
    height: avatarSizes.sm,
    borderRadius: radii.lg,
  },
});
