import {SaxesParser} from 'saxes';

import {TransferError} from '../../TransferError';
import {assertUtf8} from '../assertUtf8';
import {
  MAX_ATTRIBUTE_COUNT,
  MAX_ELEMENT_LENGTH,
  MAX_NESTING_DEPTH,
} from '../limits';

/** Names are in lower case and without their namespace prefix. */
export interface XmlElement {
  name: string;
  /** Empty for the default namespace. */
  prefix: string;
  parent: XmlElement | null;
  attributes: Record<string, string>;
  /** The element's own text; complete only once it has closed. */
  text: string;
}

export interface XmlHandler {
  onOpen(element: XmlElement): void;
  onClose(element: XmlElement): void;
}

/** Streams elements to a handler without building a document. */
export class XmlReader {
  private readonly parser = new SaxesParser();
  private element: XmlElement | null = null;
  private hasStarted = false;
  private depth = 0;
  private attributeCount = 0;
  /** The parser buffers everything up to the next tag. */
  private lengthSinceTag = 0;

  constructor(handler: XmlHandler) {
    const {parser} = this;
    const appendText = (text: string): void => {
      if (this.element && text.trim() !== '') {
        this.element.text += text;
        assertElementSize(this.element.text.length, MAX_ELEMENT_LENGTH);
      }
    };
    parser.on('text', appendText);
    parser.on('cdata', appendText);
    parser.on('attribute', () =>
      assertElementSize(++this.attributeCount, MAX_ATTRIBUTE_COUNT),
    );
    parser.on('opentag', ({name, attributes}) => {
      if (++this.depth > MAX_NESTING_DEPTH) {
        throw new TransferError({reason: 'tooDeeplyNested'});
      }
      this.attributeCount = 0;
      this.lengthSinceTag = 0;
      const colonIndex = name.indexOf(':');
      this.element = {
        name: name.slice(colonIndex + 1).toLowerCase(),
        prefix: name.substring(0, colonIndex),
        parent: this.element,
        attributes,
        text: '',
      };
      handler.onOpen(this.element);
    });
    parser.on('closetag', () => {
      this.depth--;
      if (this.element) {
        handler.onClose(this.element);
        this.element = this.element.parent;
      }
    });
    parser.on('error', cause => {
      throw new TransferError(
        {reason: 'malformedXml', line: parser.line},
        {cause},
      );
    });
  }

  write(text: string): void {
    assertUtf8(text);
    this.lengthSinceTag += text.length;
    assertElementSize(this.lengthSinceTag, MAX_ELEMENT_LENGTH);
    // XML forbids the blank lines that editors leave before the declaration.
    this.parser.write(this.hasStarted ? text : text.trimStart());
    this.hasStarted = true;
  }

  end(): void {
    this.parser.close();
  }
}

/** The URI that the element's prefix stands for; null when the file does not declare it. */
export function findNamespace(element: XmlElement): string | null {
  const attribute = element.prefix ? `xmlns:${element.prefix}` : 'xmlns';
  let scope: XmlElement | null = element;
  while (scope && !(attribute in scope.attributes)) {
    scope = scope.parent;
  }
  return scope && scope.attributes[attribute];
}

function assertElementSize(size: number, limit: number): void {
  if (size > limit) {
    throw new TransferError({reason: 'elementTooLarge'});
  }
}
