import {openTab, press} from '../../support/renderApp';
import {toBytes} from '../../services/transfer/support';

export async function openSettingsRow(name) {
  await openTab('Settings');
  await press(name);
}

export function setPickedFile({phone}, name, content) {
  phone.pickFile = async () => ({name, bytes: toBytes(content)});
}

/** Holds the next call of a file method until the returned function is called. */
export function pauseFileMethod({files}, method) {
  const original = files[method].bind(files);
  let resume;
  const pause = new Promise(resolve => (resume = resolve));
  jest.spyOn(files, method).mockImplementationOnce(async (...parameters) => {
    await pause;
    return original(...parameters);
  });
  return resume;
}
