import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { getHintLetter } from '../../../domain/scheduling/hint';
import { useAppState } from '../../../hooks/useAppState';
import {
  selectAnswerText,
  selectIsUnpractisedPerson,
} from '../../../store/selectors/session';
import { spacing } from '../../../theme/tokens';
import { Chip } from '../../ui';

interface Props {
  itemId: string;
  /** Offered if `itemId` is a person who has never been practised. */
  onMeet?(): void;
}

function HintChip({ letter }: { letter: string }): ReactElement {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  const hint = t('practice.session.startsWith', { letter });
  return (
    <Chip
      icon={isShown ? undefined : 'bulb-outline'}
      text={isShown ? hint : t('practice.session.hint')}
      isSelected={isShown}
      onPress={() => {
        setIsShown(true);
        AccessibilityInfo.announceForAccessibility(hint);
      }}
    />
  );
}

/** The first-letter hint and "Meet them first". */
export function HelpChips({ itemId, onMeet }: Props): ReactElement {
  const { t } = useTranslation();
  const letter = getHintLetter(
    useAppState(state => selectAnswerText(state, itemId)),
  );
  const isUnpractised = useAppState(state =>
    selectIsUnpractisedPerson(state, itemId),
  );
  return (
    <View style={styles.chips}>
      {letter && <HintChip letter={letter} />}
      {onMeet && isUnpractised && (
        <Chip
          icon="eye-outline"
          text={t('practice.meet.offer')}
          onPress={onMeet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
