import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeContext, useReducedMotion } from '../../context/ThemeProvider';
import { moveSquare, resizeSquare } from '../../domain/crop';
import { getCenteredSquare, type Rectangle } from '../../domain/geometry';
import { useAction } from '../../hooks/useAction';
import type { LocalImage } from '../../services/images';
import { darkTheme } from '../../theme/tokens';
import { Button, Header, IconButton, Screen, Text } from '../ui';
import { CropCanvas } from './CropCanvas';

/** One button press moves or resizes by this share of the side. */
const STEP_SHARE = 0.15;

interface Props {
  /** An upright image. */
  image: LocalImage;
  initialSquare?: Rectangle;
  onConfirm(square: Rectangle): Promise<void>;
  onCancel(): void;
}

/** The full-screen square crop. It shows while mounted. */
export function CropModal({
  image,
  initialSquare,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [square, setSquare] = useState(
    initialSquare ?? getCenteredSquare(image),
  );
  const confirmation = useAction(() => onConfirm(square));

  function cancelCrop() {
    if (!confirmation.isPending) {
      onCancel();
    }
  }

  const step = square.width * STEP_SHARE;
  const controls = [
    {
      icon: 'arrow-back',
      name: 'left',
      result: moveSquare(square, -step, 0, image),
    },
    {
      icon: 'arrow-forward',
      name: 'right',
      result: moveSquare(square, step, 0, image),
    },
    {
      icon: 'arrow-up',
      name: 'up',
      result: moveSquare(square, 0, -step, image),
    },
    {
      icon: 'arrow-down',
      name: 'down',
      result: moveSquare(square, 0, step, image),
    },
    {
      icon: 'remove',
      name: 'smaller',
      result: resizeSquare(square, -step, image),
    },
    { icon: 'add', name: 'larger', result: resizeSquare(square, step, image) },
  ] as const;

  const footer = (
    <>
      <Text preset="secondary" color="muted" isCentered>
        {t('common.crop.hint')}
      </Text>
      <View style={styles.controls}>
        {controls.map(({ icon, name, result }) => (
          <IconButton
            key={name}
            icon={icon}
            variant="outlined"
            label={t(`common.crop.${name}`)}
            onPress={() => setSquare(result)}
          />
        ))}
      </View>
      <Button
        label={t('common.crop.confirm')}
        isPending={confirmation.isPending}
        onPress={confirmation.runAction}
      />
    </>
  );

  return (
    <Modal
      animationType={isMotionReduced ? 'none' : 'fade'}
      statusBarTranslucent
      navigationBarTranslucent
      // iOS then keeps the screen below attached, so its fields can take focus.
      transparent
      onRequestClose={cancelCrop}
    >
      <StatusBar barStyle="light-content" />
      <ThemeContext value={darkTheme}>
        <GestureHandlerRootView>
          <Screen
            isScrollable={false}
            header={
              <Header
                title={t('common.crop.title')}
                exit="close"
                onExit={cancelCrop}
              />
            }
            footer={footer}
          >
            <CropCanvas image={image} square={square} onChange={setSquare} />
          </Screen>
        </GestureHandlerRootView>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'space-between' },
});
