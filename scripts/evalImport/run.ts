import { existsSync } from 'node:fs';
import path from 'node:path';
import { evaluateLayout, type LayoutResult } from './evaluate';
import { DEVELOPMENT_FAMILIES } from './layouts/developmentFamilies';
import { TEST_FAMILIES } from './layouts/testFamilies';
import { VALIDATION_FAMILIES } from './layouts/validationFamilies';
import { computeF1 } from './metrics';
import { generateSamples, readSamples } from './samples';
import type { LayoutSamples } from './types';

const SAMPLES_PER_FAMILY = 40;
const GENERATED_SETS = {
  development: DEVELOPMENT_FAMILIES,
  validation: VALIDATION_FAMILIES,
  test: TEST_FAMILIES,
};

function printRow(label: string, ...cells: string[]): void {
  console.log(label.padEnd(36) + cells.map(cell => cell.padStart(10)).join(''));
}

function printResult({ name, clean, noisy }: LayoutResult): void {
  const personCount = clean.reduce(
    (sum, { correctCount, missing }) => sum + correctCount + missing.length,
    0,
  );
  printRow(
    `  ${name}`,
    String(personCount),
    computeF1(clean).toFixed(3),
    computeF1(noisy).toFixed(3),
  );
}

function printReport(title: string, layouts: LayoutSamples[]): void {
  const results = layouts.map(evaluateLayout);
  printRow(title, 'People', 'Clean F1', 'Noisy F1');
  results.forEach(printResult);
  printResult({
    name: 'overall',
    clean: results.flatMap(result => result.clean),
    noisy: results.flatMap(result => result.noisy),
  });
  console.log();
}

function exitWithError(message: string): never {
  console.error(`${message}\nUsage: npm run eval:import -- [data directory]`);
  process.exit(1);
}

function readAnnotatedSamples(dataDirectory: string): LayoutSamples[] {
  const directory = path.resolve(dataDirectory, 'rosters');
  const samples = existsSync(directory) ? readSamples(directory) : [];
  return samples.length > 0
    ? samples
    : exitWithError(`No JSON annotations found in ${directory}.`);
}

const dataDirectory = process.argv[2];
if (dataDirectory !== undefined) {
  printReport('Annotated screenshots', readAnnotatedSamples(dataDirectory));
}
for (const [setName, families] of Object.entries(GENERATED_SETS)) {
  printReport(
    `Generated: ${setName}`,
    generateSamples(families, SAMPLES_PER_FAMILY),
  );
}
