import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PackItem } from '../../../domain/records';
import { useAppState } from '../../../hooks/useAppState';
import { Icon, Text } from '../../ui';
import { CardLayout, type CardProps } from './CardLayout';
import { FittedText } from './FittedText';

export function PackItemCard({
  item,
  ...props
}: CardProps & { item: PackItem }): ReactElement {
  const { t } = useTranslation();
  const { prompt, answer, photoFileName, packId } = item;
  const packTitle = useAppState(state => state.packs.get(packId)?.title);
  const fallback = (
    <>
      <Text preset="overline" color="primary" isCentered numberOfLines={2}>
        {packTitle}
      </Text>
      {prompt ? <FittedText text={prompt} /> : null}
      {photoFileName ? (
        <>
          <Icon name="image-outline" size="xl" color="primary" />
          <Text color="primary" isCentered>
            {t('practice.session.imageMissing')}
          </Text>
        </>
      ) : null}
    </>
  );
  return (
    <CardLayout
      {...props}
      photoFileName={photoFileName}
      contentFit="contain"
      fallback={fallback}
      renderFront={hasPhoto => (
        <Text role="heading" preset="heading" isCentered>
          {hasPhoto && prompt ? prompt : t('practice.session.itemQuestion')}
        </Text>
      )}
      renderBack={hasPhoto => (
        <>
          <FittedText text={answer} />
          {hasPhoto && prompt ? (
            <Text color="muted" isCentered>
              {prompt}
            </Text>
          ) : null}
        </>
      )}
    />
  );
}
