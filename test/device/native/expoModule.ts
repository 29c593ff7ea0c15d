/** As on a phone, the module is its own event emitter and carries its name. */
export const createExpoModule = (name, members) =>
  Object.assign(new globalThis.expo.NativeModule(), { __expo_module_name__: name }, members);
