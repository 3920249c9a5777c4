import {v4 as createUuid} from 'uuid';

import type {PhotoSource} from '../../adapters/photos';
import {getAttachmentPath} from '../../models/attachment';
import {removeJpegMetadata} from '../../models/jpeg';
import {
  MAX_PHOTO_SIDE_PX,
  type Photo,
  PHOTO_ATTACHMENT,
} from '../../models/photo';
import type {CoreServices} from '../core';

/** The photos of catches. The journal removes a file that a failure or a crash leaves without its record. */
export class PhotoLibrary {
  constructor(private readonly core: CoreServices) {}

  /** Null when the user cancels. It is apart from `add`, so that a failed save can be repeated. */
  pick(source: PhotoSource): Promise<Uint8Array | null> {
    return this.core.adapters.photos.pick(source, MAX_PHOTO_SIDE_PX);
  }

  add(catchId: string, jpeg: Uint8Array): Promise<void> {
    const {adapters, journal, records} = this.core;
    const id = createUuid();
    const filePath = getAttachmentPath(PHOTO_ATTACHMENT, id);
    const createdAt = new Date().toISOString();
    return journal.run([filePath], async () => {
      await adapters.files.write(filePath, removeJpegMetadata(jpeg));
      await records.photos.save({id, catchId, filePath, createdAt});
    });
  }

  remove({id, filePath}: Photo): Promise<void> {
    const {journal, records} = this.core;
    return journal.run([filePath], () => records.photos.remove(id));
  }
}
