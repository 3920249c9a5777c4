import {SaxesParser} from 'saxes';

import {TransferError} from '../../TransferError';

/** Names are in lower case and without their namespace prefix. */
export interface XmlElement {
  name: string;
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

  constructor(handler: XmlHandler) {
    const {parser} = this;
    const appendText = (text: string): void => {
      if (this.element && /\S/.test(text)) {
        this.element.text += text;
      }
    };
    parser.on('text', appendText);
    parser.on('cdata', appendText);
    parser.on('opentag', ({name, attributes}) => {
      this.element = {
        name: name.slice(name.indexOf(':') + 1).toLowerCase(),
        parent: this.element,
        attributes,
        text: '',
      };
      handler.onOpen(this.element);
    });
    parser.on('closetag', () => {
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
    // Importing a name with a replacement character would corrupt it silently.
    if (text.includes('\uFFFD')) {
      throw new TransferError({reason: 'notUtf8'});
    }
    // XML forbids the blank lines that editors leave before the declaration.
    this.parser.write(this.hasStarted ? text : text.trimStart());
    this.hasStarted = true;
  }

  end(): void {
    this.parser.close();
  }
}
