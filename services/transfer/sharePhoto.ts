import {type Photo, PHOTO_ATTACHMENT} from '../../models/photo';
import type {CoreServices} from '../core';
import type {Workspace} from './Workspace';

/** Offers a copy of `photo` through the share sheet; false when the user cancels. */
export function sharePhoto(
  {adapters, workspace}: CoreServices & {workspace: Workspace},
  photo: Photo,
): Promise<boolean> {
  const file = {
    title: `Leadline ${photo.createdAt.slice(0, 10)}`,
    extension: PHOTO_ATTACHMENT.extension,
    mimeType: 'image/jpeg',
  };
  return workspace.shareFile(file, async path => {
    const source = {path: photo.filePath, offset: 0, length: Infinity};
    await adapters.files.appendRange(path, source);
  });
}
