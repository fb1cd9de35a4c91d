import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { ListPreview } from '../../components/packs/ListPreview';
import {
  Button,
  Header,
  Notice,
  Screen,
  TextField,
  useLeaveGuard,
} from '../../components/ui';
import { useAppContext } from '../../context/AppContextProvider';
import { useShowToast } from '../../context/ToastProvider';
import { MAX_BATCH_SIZE } from '../../domain/limits';
import type { PackItemFields } from '../../domain/packs/packFields';
import {
  MAX_LIST_LENGTH,
  parseList,
  type ListParseResult,
} from '../../domain/packs/parseList';
import { useAction } from '../../hooks/useAction';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { addPackItems } from '../../usecases/packs/addPackItems';
import { closeScreen } from '../closeScreen';

/** Fixed, so that a long list scrolls inside the field and its error stays in view. */
const INPUT_HEIGHT = spacing.xxl * 4;

export function PasteListScreen({
  navigation,
  route,
}: StackScreenProps<'PasteList'>): ReactElement {
  const { packId } = route.params;
  const { t } = useTranslation();
  const context = useAppContext();
  const showToast = useShowToast();
  const [text, setText] = useState('');
  const [parseResult, setParseResult] = useState<ListParseResult>();
  const { discardDialog, allowLeaving } = useLeaveGuard(text.trim() !== '');

  const save = useAction(async (items: PackItemFields[]) => {
    await addPackItems(context, packId, items);
    showToast({ message: t('packs.added', { count: items.length }) });
    allowLeaving();
    closeScreen(navigation);
  });

  if (parseResult?.tables) {
    return (
      <>
        <ListPreview
          packId={packId}
          tables={parseResult.tables}
          isSaving={save.isPending}
          onSave={save.runAction}
          onBack={() => setParseResult(undefined)}
        />
        {discardDialog}
      </>
    );
  }

  const error = parseResult?.error;
  return (
    <Screen
      header={<Header exit="close" title={t('packs.paste.title')} />}
      footer={
        <Button
          label={t('packs.paste.preview')}
          onPress={() => {
            Keyboard.dismiss();
            setParseResult(parseList(text));
          }}
        />
      }
    >
      <TextField
        label={t('packs.paste.label')}
        placeholder={t('packs.paste.placeholder')}
        hint={t('packs.paste.hint', { maxCount: MAX_BATCH_SIZE })}
        error={
          error &&
          t(`packs.paste.errors.${error.type}`, {
            maxCount: MAX_BATCH_SIZE,
            maxLength: MAX_LIST_LENGTH.toLocaleString('en-GB'),
            line: error.type === 'tooManyRows' ? error.firstExcessLine : 0,
          })
        }
        value={text}
        onChangeText={newText => {
          setText(newText);
          setParseResult(undefined);
        }}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
      />
      <Notice icon="bulb-outline" message={t('packs.paste.tip')} />
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { height: INPUT_HEIGHT } });
