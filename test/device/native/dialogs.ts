// The share sheet, the document picker, and Android's date and time dialogs.
import { createExpoModule } from './expoModule';
import { system } from './system';

const createInitialState = () => ({
  sharedFiles: [],
  /** What the user selects in the document picker. Null cancels it. */
  selectedUri: null,
  openPickers: [],
});

export const dialogs = {
  ...createInitialState(),
  reset: () => Object.assign(dialogs, createInitialState()),
};

export const sharingExpoModule = createExpoModule('ExpoSharing', {
  async shareAsync(uri, options) {
    dialogs.sharedFiles.push({ uri, ...options });
    await system.showSystemUi();
  },
});

export async function pickFileAsync() {
  await system.showSystemUi();
  if (dialogs.selectedUri === null) throw new Error('File picking was cancelled');
  return { uri: dialogs.selectedUri };
}

function createPickerModule(confirmAction) {
  return {
    open: (options) =>
      new Promise((resolve) => {
        const closePicker = (result) => {
          dialogs.openPickers.pop();
          resolve(result);
        };
        dialogs.openPickers.push({
          options,
          confirm: (timestamp) => closePicker({ action: confirmAction, timestamp }),
          cancel: () => closePicker({ action: 'dismissedAction' }),
        });
      }),
    dismiss: async () => dialogs.openPickers.at(-1)?.cancel(),
  };
}

export const pickerTurboModules = {
  RNCDatePicker: createPickerModule('dateSetAction'),
  RNCTimePicker: createPickerModule('timeSetAction'),
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
};
