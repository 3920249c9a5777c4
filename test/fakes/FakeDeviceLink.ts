import {EMPTY_STATUS} from '../../models/boatStatus';
import {ConnectionError} from '../../models/connectionError';
import {Emitter} from '../../models/emitter';

/** A `DeviceLink` whose connection result and events the test controls. */
export class FakeDeviceLink {
  frames = new Emitter();
  statuses = new Emitter();
  infos = new Emitter();
  closures = new Emitter();
  onFrame = this.frames.subscribe;
  onStatus = this.statuses.subscribe;
  onInfo = this.infos.subscribe;
  onClose = this.closures.subscribe;

  sentCommands = [];
  options = null;
  isDisconnected = false;
  rejectConnect = null;

  constructor(getInfo) {
    this.getInfo = getInfo;
  }

  connect(options) {
    this.options = options;
    return new Promise((resolve, reject) => {
      this.rejectConnect = reject;
      Promise.resolve().then(this.getInfo).then(resolve, reject);
    });
  }

  async send(command) {
    this.sentCommands.push(command);
  }

  disconnect() {
    this.isDisconnected = true;
    this.rejectConnect?.(new ConnectionError('unreachable'));
  }

  emitStatus(fields = {}) {
    this.statuses.emit({...EMPTY_STATUS, ...fields});
  }
}
