import type {PickedDocument} from '../../adapters/documents';
import type {Adapters} from '../../adapters';
import type {FileAdapter} from '../../adapters/storage';
import type {HapticEffect} from '../../adapters/system';
import {Emitter} from '../../models/emitter';
import type {Position} from '../../models/position';
import type {FailureStore} from '../simulators/failures';

const FIX_INTERVAL_MS = 1000;

export interface DocumentFile {
  name: string;
  bytes: Uint8Array;
}

type SystemAdapters = Pick<
  Adapters,
  | 'appState'
  | 'clipboard'
  | 'documents'
  | 'haptics'
  | 'keepAwake'
  | 'location'
  | 'network'
  | 'permissions'
  | 'systemSettings'
>;

/** Stands in for the phone's system services, and records what the app asked of them. */
export class SimulatedPhone {
  clipboardText = '';
  isKeptAwake = false;
  readonly hapticEffects: HapticEffect[] = [];
  readonly openedSettings: ('app' | 'wifi' | 'bluetooth')[] = [];
  readonly sharedFiles: DocumentFile[] = [];
  readonly savedFiles: DocumentFile[] = [];
  /** What the user chooses in the file picker; by default the file saved last, or else shared last. */
  pickFile = async (): Promise<DocumentFile | DocumentFile[] | null> =>
    this.savedFiles.at(-1) ?? this.sharedFiles.at(-1) ?? null;

  private isForeground = true;
  private readonly foregroundChanges = new Emitter<boolean>();
  private isInteractive = true;
  private readonly interactiveChanges = new Emitter<boolean>();
  private readonly openedFiles: DocumentFile[] = [];
  private readonly openedUrls = new Emitter<string>();
  private readonly exportedFiles = new Emitter<DocumentFile>();
  readonly onExport = this.exportedFiles.subscribe;

  constructor(
    private readonly failures: FailureStore,
    /** Null is no fix. */
    public position: Position | null,
  ) {}

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.setInteractive(isForeground);
    this.foregroundChanges.emit(isForeground);
  }

  /** False alone is an overlay such as iOS's Control Centre. */
  setInteractive(isInteractive: boolean): void {
    this.isInteractive = isInteractive;
    this.interactiveChanges.emit(isInteractive);
  }

  createAdapters(files: FileAdapter): SystemAdapters {
    const isGranted = async (): Promise<boolean> =>
      !this.failures.getState().permissionDenied;
    return {
      appState: {
        isForeground: () => this.isForeground,
        onChange: this.foregroundChanges.subscribe,
        isInteractive: () => this.isInteractive,
        onInteractiveChange: this.interactiveChanges.subscribe,
      },
      clipboard: {
        setText: text => {
          this.clipboardText = text;
        },
      },
      documents: this.createDocumentAdapter(files),
      haptics: {trigger: effect => this.hapticEffects.push(effect)},
      keepAwake: {
        setEnabled: enabled => {
          this.isKeptAwake = enabled;
        },
      },
      location: {
        watch: listener => {
          const timer = setInterval(
            () => this.position && listener({...this.position, accuracyM: 4}),
            FIX_INTERVAL_MS,
          );
          return () => clearInterval(timer);
        },
      },
      network: {
        isOnline: () => !this.failures.getState().offline,
        onChange: listener =>
          this.failures.subscribe(({offline}, previous) => {
            if (offline !== previous.offline) {
              listener(!offline);
            }
          }),
      },
      permissions: {isGranted, request: isGranted},
      systemSettings: {
        canOpenRadioSettings: true,
        openAppSettings: () => this.openSettings('app'),
        openWifiSettings: () => this.openSettings('wifi'),
        openBluetoothSettings: () => this.openSettings('bluetooth'),
      },
    };
  }

  /** The user leaves the app for the system settings, and comes back a moment later. */
  private async openSettings(
    page: SimulatedPhone['openedSettings'][number],
  ): Promise<void> {
    this.openedSettings.push(page);
    this.setForeground(false);
    setTimeout(() => this.setForeground(true), 500);
  }

  /** Opens `file` from another app. Its URL is its index. */
  openFile(file: DocumentFile): void {
    this.openedUrls.emit(String(this.openedFiles.push(file) - 1));
  }

  private createDocumentAdapter(files: FileAdapter): Adapters['documents'] {
    const exportFile = async (
      path: string,
      destination: DocumentFile[],
    ): Promise<boolean> => {
      const file = {
        name: path.slice(path.lastIndexOf('/') + 1),
        bytes: await files.read(path, 0, Infinity),
      };
      destination.push(file);
      this.exportedFiles.emit(file);
      return true;
    };
    const toDocument = ({name, bytes}: DocumentFile): PickedDocument => ({
      name,
      sizeBytes: bytes.length,
      copyTo: path => files.write(path, bytes),
    });
    const pickMany = async (): Promise<PickedDocument[]> =>
      [(await this.pickFile()) ?? []].flat().map(toDocument);
    return {
      pick: async () => (await pickMany()).at(0) ?? null,
      pickMany,
      onOpen: this.openedUrls.subscribe,
      getOpenedDocument: url => toDocument(this.openedFiles[Number(url)]),
      share: path => exportFile(path, this.sharedFiles),
      save: path => exportFile(path, this.savedFiles),
    };
  }
}
