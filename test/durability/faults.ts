export const FAULT_TYPES = ['failure', 'killBefore', 'killAfter'];

const FAULTABLE_METHODS = {
  keyValueStore: ['getAllKeys', 'getMany', 'setMany', 'removeMany'],
  photoStore: ['savePhoto', 'deletePhoto', 'listPhotos'],
};

/**
 * Simulates one process on `services`. After a kill, every storage and file
 * call rejects without effect, which leaves the same data as a real kill.
 */
export function createProcess(services) {
  const appProcess = {
    services: { ...services },
    isKilled: false,
    /** `{ type, callIndex }`: hits the call after `callIndex` successful ones. */
    fault: undefined,
  };

  async function callWithFault(method, runCall) {
    if (appProcess.isKilled) {
      throw new Error('The process was killed.');
    }
    const { fault } = appProcess;
    if (!fault || fault.callIndex > 0) {
      appProcess.fault = fault && { ...fault, callIndex: fault.callIndex - 1 };
      return runCall();
    }
    appProcess.fault = undefined;
    appProcess.isKilled = fault.type !== 'failure';
    // A failed copy can leave a partial file; a failed transaction leaves nothing.
    if (
      fault.type === 'killAfter' ||
      (fault.type === 'failure' && method === 'savePhoto')
    ) {
      await runCall();
    }
    throw new Error(`Injected ${fault.type} in ${method}.`);
  }

  for (const [name, methods] of Object.entries(FAULTABLE_METHODS)) {
    appProcess.services[name] = { ...services[name] };
    for (const method of methods) {
      appProcess.services[name][method] = (...parameters) =>
        callWithFault(method, () => services[name][method](...parameters));
    }
  }
  return appProcess;
}
