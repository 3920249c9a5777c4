import {strFromU8, strToU8} from 'fflate';

import {mapField, UINT8, type Field} from '../fields';

export const FLOAT: Field<number> = {
  read: cursor => cursor.view.getFloat32(cursor.advance(4), true),
  write: (cursor, value) =>
    cursor.view.setFloat32(cursor.advance(4), value, true),
};

/** Exactly `length` elements; missing ones are written as zero. */
export function defineArray(
  element: Field<number>,
  length: number,
): Field<number[]> {
  return {
    read: cursor => Array.from({length}, () => element.read(cursor)),
    write: (cursor, values) => {
      for (let index = 0; index < length; index++) {
        element.write(cursor, values[index] ?? 0);
      }
    },
  };
}

/** Text that ends at the first zero byte, or fills the field. */
export function defineText(length: number): Field<string> {
  return mapField(
    defineArray(UINT8, length),
    bytes => strFromU8(Uint8Array.from(bytes), true).split('\0')[0],
    text => Array.from(strToU8(text, true)),
  );
}
