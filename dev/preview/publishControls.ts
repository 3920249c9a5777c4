import type {DocumentFile} from '../adapters/SimulatedPhone';
import type {DevControls} from '../devControls';

export const READY_EVENT = 'leadlineReady';

function pickBrowserFiles(): Promise<DocumentFile[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = true;
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        Promise.all(
          Array.from(input.files ?? [], async file => ({
            name: file.name,
            bytes: new Uint8Array(await file.arrayBuffer()),
          })),
        ),
      );
    input.click();
  });
}

function downloadFile({name, bytes}: DocumentFile): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([bytes.slice()]));
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Connects the file dialogs to the browser, and hands the controls to the frame. */
export function publishControls(controls: DevControls): void {
  controls.phone.pickFile = pickBrowserFiles;
  controls.phone.onExport(downloadFile);
  globalThis.leadlineDev = controls;
  window.parent.dispatchEvent(new CustomEvent(READY_EVENT, {detail: controls}));
}
