import type {PickedDocument} from '../../adapters/documents';
import type {Adapters} from '../../adapters';
import type {
  NotificationActionId,
  NotificationContent,
} from '../../adapters/background';
import type {FileAdapter} from '../../adapters/storage';
import type {
  HapticEffect,
  LocationAdapter,
  PermissionAdapter,
  PermissionName,
} from '../../adapters/system';
import {Emitter} from '../../models/emitter';
import type {Position} from '../../models/position';
import type {SoundName} from '../../models/sound';
import {markExternal} from '../simulators/externalCallbacks';
import type {FailureStore} from '../simulators/failures';
import {createBackgroundStandIns} from './phone/createBackgroundStandIns';
import {createPhoneStore, type PhoneState} from './phone/phoneStore';
import {SimulatedProcess} from './phone/SimulatedProcess';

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
  | 'foregroundService'
  | 'haptics'
  | 'keepAwake'
  | 'location'
  | 'network'
  | 'notifications'
  | 'permissions'
  | 'sound'
  | 'systemSettings'
>;

/** Stands in for the phone's system services, and records what the app asked of them. */
export class SimulatedPhone {
  readonly store = createPhoneStore();
  readonly process = new SimulatedProcess(this.store);
  clipboardText = '';
  isKeptAwake = false;
  readonly hapticEffects: HapticEffect[] = [];
  readonly playedSounds: SoundName[] = [];
  readonly openedSettings: ('app' | 'wifi' | 'bluetooth')[] = [];
  readonly sharedFiles: DocumentFile[] = [];
  readonly savedFiles: DocumentFile[] = [];
  /** What the user chooses in the file picker; by default the file saved last, or else shared last. */
  pickFile = async (): Promise<DocumentFile | DocumentFile[] | null> =>
    this.savedFiles.at(-1) ?? this.sharedFiles.at(-1) ?? null;

  private foregroundChanges = new Emitter<boolean>();
  private isInteractive = true;
  private readonly openedFiles: DocumentFile[] = [];
  private readonly openedUrls = new Emitter<string>();
  private interactiveChanges = new Emitter<boolean>();
  private notificationActions = new Emitter<NotificationActionId>();
  private readonly exportedFiles = new Emitter<DocumentFile>();
  readonly onExport = this.exportedFiles.subscribe;

  constructor(
    private readonly failures: FailureStore,
    /** Null is no fix. */
    public position: Position | null,
  ) {
    this.store.subscribe(({sound}, previous) => {
      if (sound && sound !== previous.sound) {
        this.playedSounds.push(sound.name);
      }
    });
  }

  /** False locks the phone. True opens the app, which after `kill` is a new process that needs new services. */
  setForeground(isForeground: boolean): void {
    this.store.setState(({isKilled}) => ({
      isForeground,
      isKilled: isKilled && !isForeground,
    }));
    this.process.timers.fireOverdue();
    this.setInteractive(isForeground);
    this.foregroundChanges.emit(isForeground);
  }

  /** False alone is an overlay such as iOS's Control Centre. */
  setInteractive(isInteractive: boolean): void {
    this.isInteractive = isInteractive;
    this.interactiveChanges.emit(isInteractive);
  }

  /** Ends the process without notice, so no cleanup runs. `process.timers` must be installed. */
  kill(): void {
    this.foregroundChanges = new Emitter();
    this.interactiveChanges = new Emitter();
    this.notificationActions = new Emitter();
    this.isKeptAwake = false;
    this.store.setState({
      isKilled: true,
      isForeground: false,
      service: null,
      hasLocationSession: false,
      sound: null,
    });
  }

  setPermission(
    name: PermissionName,
    state: PhoneState['permissions'][PermissionName],
  ): void {
    this.store.setState(({permissions}) => ({
      permissions: {...permissions, [name]: state},
    }));
  }

  /** What the lock screen shows. */
  getNotifications(): NotificationContent[] {
    const {notifications, permissions, service} = this.store.getState();
    return permissions.notifications === 'granted'
      ? Object.values(notifications).concat(service?.content ?? [])
      : [];
  }

  pressAction(actionId: NotificationActionId): void {
    if (!this.getNotifications().some(({action}) => action?.id === actionId)) {
      throw new Error(`No notification has action ${actionId}`);
    }
    this.notificationActions.emit(actionId);
  }

  createAdapters(files: FileAdapter): SystemAdapters {
    return {
      ...createBackgroundStandIns(this.store, listener =>
        this.notificationActions.subscribe(listener),
      ),
      appState: {
        isForeground: () => this.store.getState().isForeground,
        onChange: listener => this.foregroundChanges.subscribe(listener),
        isInteractive: () => this.isInteractive,
        onInteractiveChange: listener =>
          this.interactiveChanges.subscribe(listener),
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
      location: this.createLocationAdapter(),
      network: {
        isOnline: () => !this.failures.getState().offline,
        onChange: listener =>
          this.failures.subscribe(({offline}, previous) => {
            if (offline !== previous.offline) {
              listener(!offline);
            }
          }),
      },
      permissions: this.createPermissionAdapter(),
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
    setTimeout(
      markExternal(() => this.setForeground(true)),
      500,
    );
  }

  private createPermissionAdapter(): PermissionAdapter {
    const isGranted = async (name: PermissionName): Promise<boolean> =>
      this.store.getState().permissions[name] === 'granted' &&
      (name === 'notifications' || !this.failures.getState().permissionDenied);
    return {
      isGranted,
      request: name => {
        if (this.store.getState().permissions[name] === 'unasked') {
          this.setPermission(name, 'granted');
        }
        return isGranted(name);
      },
    };
  }

  private createLocationAdapter(): LocationAdapter {
    const hasAccess = (): boolean => {
      const {hasLocationSession, isForeground, platform, service} =
        this.store.getState();
      const hasBackgroundAccess =
        platform === 'ios'
          ? hasLocationSession
          : service?.types.includes('location') === true;
      return isForeground || hasBackgroundAccess;
    };
    return {
      watch: listener => {
        const reportFix = (): void => {
          if (this.position && hasAccess()) {
            listener({...this.position, accuracyM: 4});
          }
        };
        const timer = setInterval(reportFix, FIX_INTERVAL_MS);
        this.store.setState(({isForeground}) => ({
          hasLocationSession: isForeground,
        }));
        return () => {
          clearInterval(timer);
          this.store.setState({hasLocationSession: false});
        };
      },
    };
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
      getOpenedDocuments: url => [toDocument(this.openedFiles[Number(url)])],
      removeAbandonedCopies: async () => undefined,
      share: path => exportFile(path, this.sharedFiles),
      save: path => exportFile(path, this.savedFiles),
    };
  }
}
