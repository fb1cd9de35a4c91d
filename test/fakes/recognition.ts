export function createFakeFaceFinder(temporaryFiles) {
  return {
    findFaces: async ({ uri }) => temporaryFiles.files.get(uri).faces ?? [],
  };
}

export function createFakeTextReader(temporaryFiles) {
  return {
    readLines: async ({ uri }) => temporaryFiles.files.get(uri).lines ?? [],
  };
}
