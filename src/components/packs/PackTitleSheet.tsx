import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  packFieldsSchema,
  type PackFields,
} from '../../domain/packs/packFields';
import { useAction } from '../../hooks/useAction';
import { Button, FormTextField, Sheet, type OverlayProps } from '../ui';

interface Props extends Omit<OverlayProps, 'children'> {
  /** The title to change, or undefined for a new pack. */
  savedTitle?: string;
  onSave(fields: PackFields): Promise<void>;
}

/** Text that was typed but not saved is still there when the sheet reopens. */
export function PackTitleSheet({
  savedTitle,
  onSave,
  ...sheetProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const isNew = savedTitle === undefined;
  const { control, handleSubmit, reset } = useForm<PackFields>({
    resolver: zodResolver(packFieldsSchema),
    defaultValues: { title: savedTitle ?? '' },
  });
  const save = useAction(
    handleSubmit(async fields => {
      await onSave(fields);
      reset(isNew ? undefined : fields);
      sheetProps.onClose();
    }),
  );

  function closeUnlessSaving() {
    if (!save.isPending) {
      sheetProps.onClose();
    }
  }

  return (
    <Sheet
      title={t(isNew ? 'packs.new' : 'packs.rename')}
      {...sheetProps}
      onClose={closeUnlessSaving}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('packs.title')}
        placeholder={t('packs.titlePlaceholder')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => save.runAction()}
      />
      <Button
        label={t(isNew ? 'packs.create' : 'common.save')}
        isPending={save.isPending}
        onPress={save.runAction}
      />
    </Sheet>
  );
}
