import {strFromU8, strToU8} from 'fflate';

/** A position in a payload. */
export class Cursor {
  readonly view: DataView;
  offset = 0;

  constructor(readonly bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  /** Moves past `byteCount` bytes and returns the offset of the first. */
  advance(byteCount: number): number {
    const start = this.offset;
    this.offset += byteCount;
    assertInRange(this.offset, 0, this.bytes.length);
    return start;
  }
}

/** One layout for both directions. Both methods throw a `RangeError` for a value or payload that does not fit it. */
export interface Field<Value> {
  read(cursor: Cursor): Value;
  write(cursor: Cursor, value: Value): void;
}

export type Layout<Value> = {[Key in keyof Value]: Field<Value[Key]>};

function assertInRange(value: number, min: number, max: number): void {
  if (!(value >= min && value <= max)) {
    throw new RangeError(`Value ${value} is outside [${min}, ${max}]`);
  }
}

function defineInteger(
  type: `${'Int' | 'Uint'}${8 | 16 | 32}`,
  byteCount: number,
): Field<number> {
  const getter = `get${type}` as const;
  const setter = `set${type}` as const;
  const valueCount = 256 ** byteCount;
  const min = type.startsWith('Int') ? -valueCount / 2 : 0;
  return {
    read: cursor => cursor.view[getter](cursor.advance(byteCount), true),
    write: (cursor, value) => {
      const integer = Math.round(value);
      assertInRange(integer, min, min + valueCount - 1);
      cursor.view[setter](cursor.advance(byteCount), integer, true);
    },
  };
}

export const UINT8 = defineInteger('Uint8', 1);
export const UINT16 = defineInteger('Uint16', 2);
export const UINT32 = defineInteger('Uint32', 4);
export const INT8 = defineInteger('Int8', 1);
export const INT16 = defineInteger('Int16', 2);
export const INT32 = defineInteger('Int32', 4);

export function mapField<Wire, Value>(
  field: Field<Wire>,
  fromWire: (wire: Wire) => Value,
  toWire: (value: Value) => Wire,
): Field<Value> {
  return {
    read: cursor => fromWire(field.read(cursor)),
    write: (cursor, value) => field.write(cursor, toWire(value)),
  };
}

export const BOOLEAN = mapField<number, boolean>(UINT8, Boolean, Number);

/** A fixed-point number with `scale` steps per unit. */
export function defineScaled(
  integer: Field<number>,
  scale: number,
): Field<number> {
  return mapField(
    integer,
    wire => wire / scale,
    value => value * scale,
  );
}

/** One byte, the index into `values`. An unknown index reads as `fallback`, if there is one. */
export function defineEnum<const Value>(
  values: readonly Value[],
  fallback?: Value,
): Field<Value> {
  const getValue = (index: number): Value => {
    const value = values[index] ?? fallback;
    if (value === undefined) {
      throw new RangeError(`Enumeration index ${index} is unknown`);
    }
    return value;
  };
  return mapField(UINT8, getValue, value => values.indexOf(value));
}

/** 16 bits; bit `i` stands for `values[i]`. */
export function defineFlags<const Value>(
  values: readonly Value[],
): Field<Value[]> {
  return mapField(
    UINT16,
    bits => values.filter((_, index) => bits & (1 << index)),
    flags =>
      flags.reduce((bits, flag) => bits | (1 << values.indexOf(flag)), 0),
  );
}

/** A presence byte, then the value if it is present. */
export function defineOptional<Value>(
  field: Field<Value>,
): Field<Value | null> {
  return {
    read: cursor => (BOOLEAN.read(cursor) ? field.read(cursor) : null),
    write: (cursor, value) => {
      BOOLEAN.write(cursor, value !== null);
      if (value !== null) {
        field.write(cursor, value);
      }
    },
  };
}

/** A count byte, then the items. */
export function defineList<Item>(field: Field<Item>): Field<Item[]> {
  return {
    read: cursor => {
      const items: Item[] = [];
      for (let count = UINT8.read(cursor); count > 0; count--) {
        items.push(field.read(cursor));
      }
      return items;
    },
    write: (cursor, items) => {
      UINT8.write(cursor, items.length);
      items.forEach(item => field.write(cursor, item));
    },
  };
}

/** A length, then the bytes. They are read as a view of the payload. */
export function defineBytes(
  lengthField: Field<number>,
  maxByteCount: number,
): Field<Uint8Array> {
  return {
    read: cursor => {
      const byteCount = lengthField.read(cursor);
      assertInRange(byteCount, 0, maxByteCount);
      const start = cursor.advance(byteCount);
      return cursor.bytes.subarray(start, start + byteCount);
    },
    write: (cursor, bytes) => {
      assertInRange(bytes.length, 0, maxByteCount);
      lengthField.write(cursor, bytes.length);
      cursor.bytes.set(bytes, cursor.advance(bytes.length));
    },
  };
}

export const TEXT = mapField<Uint8Array, string>(
  defineBytes(UINT8, 255),
  strFromU8,
  strToU8,
);

/** The fields of `layout`, in the order of its keys. */
export function defineStruct<Value>(layout: Layout<Value>): Field<Value> {
  const keys = Object.keys(layout) as (keyof Value)[];
  const fields = keys.map(key => layout[key]);
  return {
    read: cursor => {
      const value = {} as Value;
      for (let index = 0; index < keys.length; index++) {
        value[keys[index]] = fields[index].read(cursor);
      }
      return value;
    },
    write: (cursor, value) => {
      for (const key of keys) {
        layout[key].write(cursor, value[key]);
      }
    },
  };
}
