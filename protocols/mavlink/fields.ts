import {strFromU8, strToU8} from 'fflate';

/** One little-endian field of a payload. */
export interface Field<Value> {
  byteCount: number;
  read(view: DataView, offset: number): Value;
  write(view: DataView, offset: number, value: Value): void;
}

type NumberType =
  'Int8' | 'Uint8' | 'Int16' | 'Uint16' | 'Int32' | 'Uint32' | 'Float32';

function createNumberField(type: NumberType, byteCount: number): Field<number> {
  const getter = `get${type}` as const;
  const setter = `set${type}` as const;
  return {
    byteCount,
    read: (view, offset) => view[getter](offset, true),
    write: (view, offset, value) => view[setter](offset, value, true),
  };
}

export const INT8 = createNumberField('Int8', 1);
export const UINT8 = createNumberField('Uint8', 1);
export const INT16 = createNumberField('Int16', 2);
export const UINT16 = createNumberField('Uint16', 2);
export const INT32 = createNumberField('Int32', 4);
export const UINT32 = createNumberField('Uint32', 4);
export const FLOAT = createNumberField('Float32', 4);

export function createArrayField(
  element: Field<number>,
  length: number,
): Field<number[]> {
  return {
    byteCount: element.byteCount * length,
    read: (view, offset) =>
      Array.from({length}, (_, index) =>
        element.read(view, offset + index * element.byteCount),
      ),
    write: (view, offset, values) =>
      values
        .slice(0, length)
        .forEach((value, index) =>
          element.write(view, offset + index * element.byteCount, value),
        ),
  };
}

/** Text that ends at the first zero byte, or fills the field. */
export function createTextField(length: number): Field<string> {
  const bytes = createArrayField(UINT8, length);
  return {
    byteCount: length,
    read: (view, offset) =>
      strFromU8(Uint8Array.from(bytes.read(view, offset)), true).split('\0')[0],
    write: (view, offset, text) =>
      bytes.write(view, offset, Array.from(strToU8(text, true))),
  };
}
