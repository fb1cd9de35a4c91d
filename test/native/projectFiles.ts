import { XMLParser } from 'fast-xml-parser';
import fs from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from '../../scripts/native/project';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: name =>
    ['uses-permission', 'exclude', 'include', 'font'].includes(name),
});

export function parseXml(text: string) {
  return parser.parse(text);
}

export function readProjectFile(filePath: string) {
  return fs.readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8');
}

export function readXml(filePath: string) {
  return parseXml(readProjectFile(filePath));
}
