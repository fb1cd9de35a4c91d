/** Runs the script at `url` and returns the global `globalName` that it defines. */
export function loadScript<Library>(
  url: string,
  globalName: string,
): Promise<Library> {
  return new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = url;
    script.onload = () => resolve(Reflect.get(window, globalName));
    script.onerror = () => reject(new Error(`Cannot load script ${url}.`));
    document.head.append(script);
  });
}
