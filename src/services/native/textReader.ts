import TextRecognition, {
  TextRecognitionScript,
} from '@react-native-ml-kit/text-recognition';
import type { TextReader } from '../recognition';
import { convertFrame } from './mlKitFrame';

export const textReader: TextReader = {
  async readLines({ uri }) {
    // The Chinese model also reads Latin text.
    const { blocks } = await TextRecognition.recognize(
      uri,
      TextRecognitionScript.CHINESE,
    );
    return blocks
      .flatMap(block => block.lines)
      .flatMap(({ text, frame }) =>
        frame ? [{ text, box: convertFrame(frame) }] : [],
      );
  },
};
