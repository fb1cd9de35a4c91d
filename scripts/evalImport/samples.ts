import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { LayoutFamily } from './layouts/screen';
import { Random } from './random';
import type { LayoutSamples } from './types';

/** Reads one annotated roster from each JSON file in `directory`. */
export function readSamples(directory: string): LayoutSamples[] {
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => ({
      name: path.basename(fileName, '.json'),
      rosters: [
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
      ],
    }));
}

export function generateSamples(
  families: Record<string, LayoutFamily>,
  sampleCount: number,
): LayoutSamples[] {
  return Object.entries(families).map(([name, createRoster]) => ({
    name,
    rosters: Array.from({ length: sampleCount }, (_, index) =>
      createRoster(new Random(`${index} ${name}`)),
    ),
  }));
}
