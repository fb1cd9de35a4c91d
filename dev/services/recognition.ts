import type { FaceFinder, TextReader } from '../../src/services/recognition';

export const faceFinder: FaceFinder = { findFaces: async () => [] };

export const textReader: TextReader = { readLines: async () => [] };
