import { NativeModules } from 'react-native';

// The library reads its native module on import.
const recognize = jest.fn();
NativeModules.TextRecognition = { recognize };
const { textReader } = require('./textReader');

const image = { uri: 'file:///cache/upright.jpg', width: 800, height: 600 };
const frame = { left: 10, top: 20, width: 120, height: 18 };
const box = { x: 10, y: 20, width: 120, height: 18 };

function createResult(...linesByBlock) {
  return {
    text: '',
    blocks: linesByBlock.map(lines => ({
      text: '',
      recognizedLanguages: [],
      lines: lines.map(line => ({
        elements: [],
        recognizedLanguages: [{ languageCode: 'und' }],
        ...line,
      })),
    })),
  };
}

test('the lines of all blocks are returned with their boxes', async () => {
  recognize.mockResolvedValue(
    createResult(
      [
        { text: 'Ana Silva', frame },
        { text: 'Design', frame },
      ],
      [{ text: '王芳', frame }],
    ),
  );
  expect(await textReader.readLines(image)).toEqual([
    { text: 'Ana Silva', box },
    { text: 'Design', box },
    { text: '王芳', box },
  ]);
});

test('a line without a frame is omitted', async () => {
  recognize.mockResolvedValue(createResult([{ text: 'Ana Silva' }]));
  expect(await textReader.readLines(image)).toEqual([]);
});

test('recognition uses the Chinese model', async () => {
  recognize.mockResolvedValue(createResult());
  await textReader.readLines(image);
  expect(recognize).toHaveBeenLastCalledWith(image.uri, 'Chinese');
});

test('a native failure rejects', async () => {
  recognize.mockRejectedValue(new Error('Text recognition failed'));
  await expect(textReader.readLines(image)).rejects.toThrow(
    'Text recognition failed',
  );
});
