import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { BatchGroups } from '../../components/import/BatchGroupChips';
import { DraftList } from '../../components/import/DraftList';
import { selectHasReview } from '../../components/import/draftListItems';
import {
  IMPORT_KINDS,
  type ImportKind,
} from '../../components/import/importKinds';
import { ImportStart } from '../../components/import/ImportStart';
import { ReadingFooter } from '../../components/import/ReadingFooter';
import { SaveFooter } from '../../components/import/SaveFooter';
import { useBatchState } from '../../components/import/useBatchState';
import { useImagePicking } from '../../components/import/useImagePicking';
import { usePresentedEffect } from '../../components/import/usePresentedEffect';
import { useReview } from '../../components/import/useReview';
import { useSaveDrafts } from '../../components/import/useSaveDrafts';
import {
  Button,
  Header,
  Screen,
  SkeletonList,
  useLeaveGuard,
} from '../../components/ui';
import { useImageWorkspace } from '../../hooks/useImageWorkspace';
import type { StackRoutes } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

/** Picks images, reads them into one review and saves its people together. */
function ImageImport({ kind }: { kind: ImportKind }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();
  const workspace = useImageWorkspace();
  const { review, isEditingPhoto, reviewOverlays } = useReview(kind, workspace);
  const { batch, actions } = review;
  const { pickImages, isPicking, progress, cancelReading } = useImagePicking(
    kind,
    batch,
    workspace,
  );
  const [groups, setGroups] = useState<BatchGroups>({ tags: [] });
  const hasReview = useBatchState(batch, state => selectHasReview(state, kind));
  const { discardDialog, allowLeaving } = useLeaveGuard(
    useBatchState(batch, state => state.keptDrafts.length > 0),
  );
  const save = useSaveDrafts(review, groups, () => {
    allowLeaving();
    if (navigation.isFocused()) {
      navigation.popTo('Tabs', { screen: 'People' });
    }
  });
  usePresentedEffect(pickImages);

  const header = (
    <Header title={t(`imports.${kind}.${hasReview ? 'reviewTitle' : 'title'}`)}>
      {isEditingPhoto && <ActivityIndicator aria-label={t('common.loading')} />}
    </Header>
  );
  const readingFooter = progress && (
    <ReadingFooter kind={kind} progress={progress} onCancel={cancelReading} />
  );

  if (!hasReview) {
    return (
      <Screen header={header} footer={readingFooter}>
        {progress ? (
          <SkeletonList />
        ) : (
          <ImportStart
            review={review}
            isPicking={isPicking}
            onPick={pickImages}
          />
        )}
      </Screen>
    );
  }

  const saveFooter = (
    <SaveFooter
      review={review}
      groups={groups}
      onChangeGroups={setGroups}
      isSaving={save.isPending}
      onSave={save.runAction}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={readingFooter ?? saveFooter}
    >
      <DraftList review={review}>
        {progress ? (
          <SkeletonList rowCount={2} />
        ) : (
          <View style={styles.actions}>
            {kind === 'screenshot' && (
              <Button
                variant="plain"
                icon="add-circle-outline"
                label={t('imports.screenshot.addRow')}
                onPress={actions.addRow}
              />
            )}
            <Button
              variant="plain"
              icon={IMPORT_KINDS[kind].icon}
              label={t(`imports.${kind}.addAnother`)}
              isPending={isPicking}
              onPress={pickImages}
            />
          </View>
        )}
      </DraftList>
      {reviewOverlays}
      {discardDialog}
    </Screen>
  );
}

export function PhotoImportScreen(): ReactElement {
  return <ImageImport kind="photo" />;
}

export function ScreenshotImportScreen(): ReactElement {
  return <ImageImport kind="screenshot" />;
}

const styles = StyleSheet.create({
  actions: { alignItems: 'flex-start', marginLeft: -spacing.xs },
});
