import type {Photo} from '../../../../models/photo';
import {useRecordQuery} from '../../../queries/useRecordQuery';

/** The photos of a catch, oldest first; undefined while they load. */
export function usePhotos(catchId: string): Photo[] | undefined {
  return useRecordQuery('photos', ['ofCatch', catchId], records =>
    records.photos.listByCatch(catchId),
  ).data;
}
